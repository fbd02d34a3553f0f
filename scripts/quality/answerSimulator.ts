import { randomInt, randomLcg, randomNormal } from 'd3-random';

import { type Option, type Question, TYPE_IDS, type TypeId } from '../../features/content';
import { type Answer, getSelectionLimit } from '../../features/diagnosis';

const NOISE_STANDARD_DEVIATION = 0.45;
const OWN_TYPE_LEANING = 3;

/** A missing type has a leaning of 0. */
type Leanings = Partial<Record<TypeId, number>>;

/** Returns (leanings · weights) / |weights|, the appeal of `option` before noise. */
function computeAppeal(leanings: Leanings, { weights }: Option): number {
  let dotProduct = 0;
  let squaredNorm = 0;
  for (const typeId of TYPE_IDS) {
    const weight = weights[typeId] ?? 0;
    dotProduct += (leanings[typeId] ?? 0) * weight;
    squaredNorm += weight ** 2;
  }
  return squaredNorm === 0 ? 0 : dotProduct / Math.sqrt(squaredNorm);
}

/** Each call to a returned function answers `questions` as a new simulated person. */
export function createAnswerSimulator(questions: readonly Question[], seed: number) {
  const source = randomLcg(seed);
  const sampleLeaning = randomNormal.source(source)(0, 1);
  const sampleNoise = randomNormal.source(source)(0, NOISE_STANDARD_DEVIATION);
  const createIntegerSampler = randomInt.source(source);

  function simulateAnswer(question: Question, leanings: Leanings): Answer {
    const sampleOptionCount = createIntegerSampler(1, getSelectionLimit(question) + 1);
    const optionIds = question.options
      .map((option) => ({ id: option.id, appeal: computeAppeal(leanings, option) + sampleNoise() }))
      .sort((left, right) => right.appeal - left.appeal)
      .slice(0, sampleOptionCount())
      .map(({ id }) => id);
    return { questionId: question.id, optionIds };
  }

  function simulateRandomPerson(): Answer[] {
    return questions.map((question) => simulateAnswer(question, {}));
  }

  function simulateClearPerson(ownTypeId: TypeId): Answer[] {
    const leanings: Leanings = {};
    for (const typeId of TYPE_IDS) {
      leanings[typeId] = typeId === ownTypeId ? OWN_TYPE_LEANING : sampleLeaning();
    }
    return questions.map((question) => simulateAnswer(question, leanings));
  }

  return { simulateRandomPerson, simulateClearPerson };
}
