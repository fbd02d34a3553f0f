import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FiguresCard } from '../../components/FiguresCard';
import { PhraseText } from '../../components/PhraseText';
import { RESULT_TEXT } from '../../lib/text/result';
import { SPACING } from '../../lib/theme';

interface Props {
  fitPercent: number;
  subtypeName: string;
}

export function FitFigures({ fitPercent, subtypeName }: Props) {
  const figures = [
    {
      label: RESULT_TEXT.fit,
      value: <AppText size="xl" color="coral" isBold>{`${fitPercent}%`}</AppText>,
    },
    {
      label: RESULT_TEXT.subtype,
      value: (
        <AppText isBold isCentered>
          {subtypeName}
        </AppText>
      ),
    },
  ];
  return (
    <View style={styles.figures}>
      <FiguresCard figures={figures} />
      <View accessible>
        <PhraseText phrases={RESULT_TEXT.fitNote} size="xs" color="muted" isCentered />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.sm },
});
