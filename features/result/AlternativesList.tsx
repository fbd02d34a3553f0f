import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DisclosureButton } from '../../components/DisclosureButton';
import { LinkCard } from '../../components/LinkCard';
import { PhraseText } from '../../components/PhraseText';
import { SectionCard } from '../../components/SectionCard';
import { WrapRow } from '../../components/WrapRow';
import { useStackNavigation } from '../../lib/routes';
import { RESULT_TEXT } from '../../lib/text/result';
import { COLORS, SPACING } from '../../lib/theme';
import { ConditionBadges, FactsLine } from '../catalogue';
import type { Content } from '../content';
import { listAlternatives } from '../diagnosis';
import type { Result } from '../records';

const COLLAPSED_COUNT = 4;

interface Props {
  content: Content;
  result: Result;
}

export function AlternativesList({ content, result }: Props) {
  const navigation = useStackNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { typeId, topQualId, runnerUpQualId, surpriseQualId } = result;
  const alternatives = listAlternatives(content, typeId, [
    topQualId,
    runnerUpQualId,
    surpriseQualId,
  ]);
  const visibleAlternatives = isExpanded ? alternatives : alternatives.slice(0, COLLAPSED_COUNT);

  if (alternatives.length === 0) return null;
  return (
    <SectionCard title={RESULT_TEXT.alternativesTitle}>
      <AppText size="sm" color="muted">
        {RESULT_TEXT.alternativesHint}
      </AppText>
      <View>
        {visibleAlternatives.map((qualification) => (
          <LinkCard
            key={qualification.id}
            style={styles.row}
            onPress={() =>
              navigation.navigate('Qualification', { qualificationId: qualification.id })
            }
          >
            <WrapRow>
              <PhraseText phrases={qualification.namePhrases} size="sm" isBold />
              <ConditionBadges qualification={qualification} />
            </WrapRow>
            <FactsLine qualification={qualification} />
          </LinkCard>
        ))}
      </View>
      {alternatives.length > COLLAPSED_COUNT && (
        <DisclosureButton
          label={
            isExpanded ? RESULT_TEXT.showFewer : RESULT_TEXT.formatShowAll(alternatives.length)
          }
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: SPACING.sm,
    paddingLeft: 0,
    paddingRight: 0,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    borderRadius: 0,
    boxShadow: 'none',
  },
});
