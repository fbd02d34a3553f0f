import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AutoFocusHeading } from '../../components/AutoFocusHeading';
import { Entrance } from '../../components/Entrance';
import { PhraseText } from '../../components/PhraseText';
import { useLayout } from '../../lib/layout';
import { COMMON_TEXT } from '../../lib/text/common';
import { RESULT_TEXT } from '../../lib/text/result';
import { COLORS, RADII, SHADOW, SPACING } from '../../lib/theme';
import { AnimalPortrait } from '../animals';
import type { Result } from '../records';

interface Props {
  result: Result;
}

export function TypeSummary({ result: { typeId, snapshot } }: Props) {
  const { isShort } = useLayout();
  const animalTypeText = COMMON_TEXT.formatAnimalType(snapshot.animal);

  return (
    <View style={styles.summary}>
      <Entrance effect="zoom">
        <AnimalPortrait typeId={typeId} size={isShort ? 136 : 176} style={styles.portrait} />
      </Entrance>
      <AutoFocusHeading label={RESULT_TEXT.formatAnnouncement(animalTypeText, snapshot.typeName)}>
        <AppText color="coral" isBold isCentered>
          {animalTypeText}
        </AppText>
        <AppText size="xxl" isBold isCentered>
          {snapshot.typeName}
        </AppText>
      </AutoFocusHeading>
      <AppText size="sm" isCentered>
        {snapshot.description}
      </AppText>
      {snapshot.tiedAnimals.length > 0 && (
        <View accessible style={styles.tieNote}>
          <PhraseText
            phrases={RESULT_TEXT.listTiePhrases(snapshot.tiedAnimals)}
            size="sm"
            color="gold"
            isCentered
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm },
  portrait: { borderWidth: 5, borderColor: COLORS.card, boxShadow: SHADOW },
  tieNote: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    backgroundColor: COLORS.goldSoft,
  },
});
