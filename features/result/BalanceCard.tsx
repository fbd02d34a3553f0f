import { useState } from 'react';

import { DisclosureButton } from '../../components/DisclosureButton';
import { SectionCard } from '../../components/SectionCard';
import { RESULT_TEXT } from '../../lib/text/result';
import { type Content, getAnimalType } from '../content';
import { rankTypes, type Scores } from '../diagnosis';
import { RadarChart } from './RadarChart';
import { ScoreRanking } from './ScoreRanking';

const SPOKEN_TYPE_COUNT = 3;

interface Props {
  content: Content;
  scores: Scores;
}

/** The twelve scores as a radar chart and, on request, as a ranked list. */
export function BalanceCard({ content, scores }: Props) {
  const [isRankingShown, setIsRankingShown] = useState(false);
  const rankedTypes = rankTypes(scores, content.types).map((id) => getAnimalType(content, id));
  const topAnimals = rankedTypes.slice(0, SPOKEN_TYPE_COUNT).map(({ animal }) => animal);

  return (
    <SectionCard title={RESULT_TEXT.balanceTitle}>
      <RadarChart scores={scores} label={RESULT_TEXT.formatChartLabel(topAnimals)} />
      <DisclosureButton
        label={isRankingShown ? RESULT_TEXT.hideRanking : RESULT_TEXT.showRanking}
        isExpanded={isRankingShown}
        onChange={setIsRankingShown}
      />
      {isRankingShown && <ScoreRanking rankedTypes={rankedTypes} scores={scores} />}
    </SectionCard>
  );
}
