import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { LinkCard } from '../../components/LinkCard';
import { PhraseText } from '../../components/PhraseText';
import { WrapRow } from '../../components/WrapRow';
import { useLayout } from '../../lib/layout';
import { useStackNavigation } from '../../lib/routes';
import { RESULT_TEXT } from '../../lib/text/result';
import { COLORS } from '../../lib/theme';
import { ConditionBadges, FactsLine } from '../catalogue';
import { findQualification, useContent } from '../content';
import type { SuggestionSlot } from '../diagnosis';
import type { Result } from '../records';

const SLOT_TONES = { top: 'coral', runnerUp: 'teal', surprise: 'gold' } as const;

interface Props {
  result: Result;
  slot: SuggestionSlot;
}

/** The name and reason come from the stored result; stars, cost and period from today's content. */
export function SuggestionCard({ result, slot }: Props) {
  const navigation = useStackNavigation();
  const content = useContent();
  const { isNarrow } = useLayout();
  const qualificationId = result[`${slot}QualId`];
  const qualification = content && findQualification(content, qualificationId);
  const { name, reason } = result.snapshot.suggestions[slot];
  const namePhrases = qualification?.name === name ? qualification.namePhrases : [name];

  return (
    <LinkCard
      disabled={!qualification}
      style={slot === 'top' && styles.topCard}
      onPress={() => navigation.navigate('Qualification', { qualificationId })}
    >
      <WrapRow>
        <Badge tone={SLOT_TONES[slot]} label={RESULT_TEXT.slotLabels[slot]} />
        {qualification && <ConditionBadges qualification={qualification} />}
      </WrapRow>
      <PhraseText phrases={namePhrases} size="lg" isBold />
      <AppText size={isNarrow ? 'xs' : 'sm'}>{reason}</AppText>
      {qualification && <FactsLine qualification={qualification} />}
      {content && !qualification && (
        <AppText size="xs" color="muted">
          {RESULT_TEXT.unlistedQualification}
        </AppText>
      )}
      {slot === 'surprise' && (
        <PhraseText
          phrases={RESULT_TEXT.listSurprisePhrases(result.snapshot.surpriseTrait)}
          size="xs"
          color="gold"
        />
      )}
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  topCard: { borderWidth: 2, borderColor: COLORS.coral },
});
