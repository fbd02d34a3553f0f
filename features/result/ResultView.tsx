import { Deferred } from '../../components/Deferred';
import { ScrollColumn } from '../../components/ScrollColumn';
import { getAnimalType, useContent } from '../content';
import { SUGGESTION_SLOTS } from '../diagnosis';
import type { Result } from '../records';
import { AlternativesList } from './AlternativesList';
import { BalanceCard } from './BalanceCard';
import { FitFigures } from './FitFigures';
import { ReasonsCard } from './ReasonsCard';
import { ResultActions } from './ResultActions';
import { SuggestionCard } from './SuggestionCard';
import { TypeAdvice } from './TypeAdvice';
import { TypeSummary } from './TypeSummary';

interface Props {
  result: Result;
}

export function ResultView({ result }: Props) {
  const content = useContent();
  const { mode, typeId, scores, fitPercent, snapshot } = result;

  return (
    <ScrollColumn>
      <TypeSummary result={result} />
      {fitPercent !== null && snapshot.subtypeName !== null && (
        <FitFigures fitPercent={fitPercent} subtypeName={snapshot.subtypeName} />
      )}
      {SUGGESTION_SLOTS.map((slot) => (
        <SuggestionCard key={slot} result={result} slot={slot} />
      ))}
      <Deferred>
        <ReasonsCard reasons={snapshot.reasons} />
        {content && mode === 'thorough' && <BalanceCard content={content} scores={scores} />}
        {content && <TypeAdvice animalType={getAnimalType(content, typeId)} />}
        {content && <AlternativesList content={content} result={result} />}
        <ResultActions result={result} />
      </Deferred>
    </ScrollColumn>
  );
}
