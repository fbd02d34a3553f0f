import { AppText } from '../../components/AppText';
import { WrapRow } from '../../components/WrapRow';
import { formatCostRange, formatMonthRange } from '../../lib/formats';
import type { Qualification } from '../content';
import { DifficultyStars } from './DifficultyStars';

interface Props {
  qualification: Qualification;
}

/** Stars, cost and study period on one line of a card. */
export function FactsLine({ qualification }: Props) {
  const { difficulty, costMinYen, costMaxYen, periodMinMonths, periodMaxMonths } = qualification;
  return (
    <WrapRow>
      <DifficultyStars difficulty={difficulty} size="xs" />
      <AppText size="xs" color="muted">
        {formatCostRange(costMinYen, costMaxYen)}
      </AppText>
      <AppText size="xs" color="muted">
        {formatMonthRange(periodMinMonths, periodMaxMonths)}
      </AppText>
    </WrapRow>
  );
}
