import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AutoFocusHeading } from '../../components/AutoFocusHeading';
import { Badge } from '../../components/Badge';
import { FiguresCard } from '../../components/FiguresCard';
import { PhraseText } from '../../components/PhraseText';
import { WrapRow } from '../../components/WrapRow';
import { formatCostRange, formatMonthRange } from '../../lib/formats';
import { useLayout } from '../../lib/layout';
import { CATALOGUE_TEXT } from '../../lib/text/catalogue';
import { QUALIFICATION_TEXT } from '../../lib/text/qualification';
import { SPACING } from '../../lib/theme';
import { MAX_DIFFICULTY, type Qualification } from '../content';
import { ConditionBadges } from './ConditionBadges';
import { DifficultyStars } from './DifficultyStars';

interface Props {
  qualification: Qualification;
}

/** The top of the detail screen: badges, name, organiser and the three figures. */
export function QualificationSummary({ qualification }: Props) {
  const { isNarrow } = useLayout();
  const { difficulty, costMinYen, costMaxYen, periodMinMonths, periodMaxMonths } = qualification;
  const hasNoConditions =
    qualification.entry === 'open' && qualification.minimumAge === null && !qualification.isPaused;

  const figures = [
    {
      label: QUALIFICATION_TEXT.formatDifficulty(difficulty, MAX_DIFFICULTY),
      value: <DifficultyStars difficulty={difficulty} size="md" />,
    },
    {
      label: QUALIFICATION_TEXT.cost,
      value: <AppText isBold>{formatCostRange(costMinYen, costMaxYen)}</AppText>,
    },
    {
      label: QUALIFICATION_TEXT.period,
      value: <AppText isBold>{formatMonthRange(periodMinMonths, periodMaxMonths)}</AppText>,
    },
  ];

  return (
    <View style={styles.summary}>
      <WrapRow>
        <Badge tone="coral" label={CATALOGUE_TEXT.categories[qualification.category]} />
        {qualification.isNational && <Badge tone="teal" label={QUALIFICATION_TEXT.national} />}
        {hasNoConditions && <Badge tone="teal" label={QUALIFICATION_TEXT.entryBadges.open} />}
        <ConditionBadges qualification={qualification} />
      </WrapRow>
      <View>
        <AutoFocusHeading label={qualification.name}>
          <PhraseText phrases={qualification.namePhrases} size={isNarrow ? 'xl' : 'xxl'} isBold />
        </AutoFocusHeading>
        <AppText size="sm" color="muted">
          {qualification.organiser}
        </AppText>
      </View>
      <FiguresCard figures={figures} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
