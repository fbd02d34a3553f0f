import { type Content, TYPE_IDS, type TypeId } from '../../features/content';
import { computeDiagnosis, type QuizMode, selectQuestions } from '../../features/diagnosis';
import { computeMean, computeMedian } from '../statistics';
import { createAnswerSimulator } from './answerSimulator';
import { countCharacters } from './countCharacters';

interface SimulationOptions {
  seed: number;
  /** Each population, clear and random, has `personCountPerType` × 12 people. */
  personCountPerType: number;
}

export type QualityMetrics = ReturnType<typeof measureQuality>;

export function measureQuality(content: Content, mode: QuizMode, options: SimulationOptions) {
  return {
    ...measureClearPeople(content, mode, options),
    ...measureRandomPeople(content, mode, options),
    characterCount: countCharacters(selectQuestions(content.questions, mode)),
  };
}

function measureClearPeople(
  content: Content,
  mode: QuizMode,
  { seed, personCountPerType }: SimulationOptions,
) {
  const simulator = createAnswerSimulator(selectQuestions(content.questions, mode), seed);
  const accuracyPercents: number[] = [];
  const fitPercents: number[] = [];

  for (const ownTypeId of TYPE_IDS) {
    const diagnoses = Array.from({ length: personCountPerType }, () =>
      computeDiagnosis(content, mode, simulator.simulateClearPerson(ownTypeId)),
    );
    accuracyPercents.push((100 * countByType(diagnoses, ownTypeId)) / personCountPerType);
    fitPercents.push(...diagnoses.flatMap(({ fitPercent }) => fitPercent ?? []));
  }

  return {
    accuracyPercent: computeMean(accuracyPercents),
    worstTypeAccuracyPercent: Math.min(...accuracyPercents),
    medianFitPercent: fitPercents.length === 0 ? null : computeMedian(fitPercents),
  };
}

function measureRandomPeople(
  content: Content,
  mode: QuizMode,
  { seed, personCountPerType }: SimulationOptions,
) {
  const simulator = createAnswerSimulator(selectQuestions(content.questions, mode), seed);
  const diagnoses = Array.from({ length: personCountPerType * TYPE_IDS.length }, () =>
    computeDiagnosis(content, mode, simulator.simulateRandomPerson()),
  );
  const typeCounts = TYPE_IDS.map((typeId) => countByType(diagnoses, typeId));
  const tieCount = diagnoses.filter(({ tiedTypeIds }) => tiedTypeIds.length > 0).length;

  return {
    typeFrequencyRatio: Math.max(...typeCounts) / Math.min(...typeCounts),
    tiePercent: (100 * tieCount) / diagnoses.length,
  };
}

function countByType(diagnoses: readonly { typeId: TypeId }[], typeId: TypeId): number {
  return diagnoses.filter((diagnosis) => diagnosis.typeId === typeId).length;
}
