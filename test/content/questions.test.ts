import { describe, expect, test } from '@jest/globals';

import {
  getAnimalType,
  type Option,
  type Question,
  readBundledContent,
  TYPE_IDS,
  type TypeId,
} from '../../features/content';
import {
  computeScores,
  type QuizMode,
  rankTypes,
  selectQuestions,
  validateContent,
} from '../../features/diagnosis';
import { createAnswerSimulator } from '../../scripts/quality/answerSimulator';
import { countCharacters } from '../../scripts/quality/countCharacters';

const SEED = 1;
const content = validateContent(readBundledContent());
const binaryQuestions = content.questions.filter(({ kind }) => kind === 'binary');
const tagQuestions = content.questions.filter(({ kind }) => kind === 'tags');

function listOptions(questions: Question[]): Option[] {
  return questions.flatMap(({ options }) => options);
}

function listPrimaryTypeIds({ weights }: Option): TypeId[] {
  const maxWeight = Math.max(...Object.values(weights));
  return TYPE_IDS.filter((typeId) => weights[typeId] === maxWeight);
}

describe.each<{ mode: QuizMode; questionCount: number; characterBudget: number }>([
  { mode: 'quick', questionCount: 8, characterBudget: 420 },
  { mode: 'thorough', questionCount: 24, characterBudget: 1260 },
])('$mode', ({ mode, questionCount, characterBudget }) => {
  const questions = selectQuestions(content.questions, mode);

  test(`asks ${questionCount} questions`, () => {
    expect(questions).toHaveLength(questionCount);
  });

  test('most questions are binary', () => {
    const binaryCount = questions.filter(({ kind }) => kind === 'binary').length;

    expect(binaryCount).toBeGreaterThan(questionCount / 2);
  });

  test('the first question is binary', () => {
    expect(questions[0]?.kind).toBe('binary');
  });

  test('no two tag questions are adjacent', () => {
    const adjacentQuestions = questions.filter(
      ({ kind }, index) => kind === 'tags' && questions[index + 1]?.kind === 'tags',
    );

    expect(adjacentQuestions).toEqual([]);
  });

  test('asks whether the qualification is for work or enjoyment', () => {
    const question = questions.find(({ id }) => id === 'qualification-purpose');

    expect(question?.options.map(({ label }) => label)).toEqual([
      expect.stringContaining('仕事'),
      expect.stringContaining('楽し'),
    ]);
  });

  test(`has at most ${characterBudget} characters to read`, () => {
    expect(countCharacters(questions)).toBeLessThanOrEqual(characterBudget);
  });
});

test('every option scores for 1 to 4 types', () => {
  const invalidOptions = listOptions(content.questions).filter(({ weights }) => {
    const typeCount = Object.values(weights).filter((weight) => weight > 0).length;
    return typeCount < 1 || typeCount > 4;
  });

  expect(invalidOptions).toEqual([]);
});

describe.each(tagQuestions)('tag question $id', ({ options }) => {
  const primaryTypeIds = options.flatMap(listPrimaryTypeIds);

  test('has exactly one chip for each type', () => {
    expect(primaryTypeIds.toSorted()).toEqual(TYPE_IDS.toSorted());
  });

  test('does not list its chips in type order', () => {
    const orders = primaryTypeIds.map((typeId) => getAnimalType(content, typeId).order);

    expect(orders).not.toEqual(orders.toSorted((left, right) => left - right));
    expect(orders).not.toEqual(orders.toSorted((left, right) => right - left));
  });
});

describe('layout limits', () => {
  test('a question text has at most 2 lines', () => {
    expect(content.questions.filter(({ text }) => text.split('\n').length > 2)).toEqual([]);
  });

  test('a line of question text has at most 12 characters', () => {
    const lines = content.questions.flatMap(({ text }) => text.split('\n'));

    expect(lines.filter((line) => line.length > 12)).toEqual([]);
  });

  test('a binary label has at most 14 characters', () => {
    expect(listOptions(binaryQuestions).filter(({ label }) => label.length > 14)).toEqual([]);
  });

  test('a tag question has 12 chips', () => {
    expect(tagQuestions.filter(({ options }) => options.length !== 12)).toEqual([]);
  });

  test('a chip label has at most 7 characters', () => {
    expect(listOptions(tagQuestions).filter(({ label }) => label.length > 7)).toEqual([]);
  });
});

test('each of the 132 (main, second) pairs is reachable in thorough', () => {
  const questions = selectQuestions(content.questions, 'thorough');
  const simulator = createAnswerSimulator(questions, SEED);

  const pairs = Array.from({ length: 5000 }, () => {
    const scores = computeScores(questions, simulator.simulateRandomPerson());
    return rankTypes(scores, content.types).slice(0, 2).join();
  });

  expect(new Set(pairs).size).toBe(132);
});
