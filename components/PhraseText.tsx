import { StyleSheet, View } from 'react-native';

import { AppText, type TextAppearance } from './AppText';

interface Props extends TextAppearance {
  phrases: readonly string[];
}

/** Breaks lines between `phrases`. React Native on its own breaks Japanese at any character. */
export function PhraseText({ phrases, ...appearance }: Props) {
  return (
    <View style={[styles.row, appearance.isCentered && styles.centered]}>
      {phrases.map((phrase, index) => (
        <AppText key={index} {...appearance}>
          {phrase}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  centered: { justifyContent: 'center' },
});
