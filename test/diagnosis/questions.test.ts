import { describe, expect, test } from '@jest/globals';

import {
  getAnsweredOptionIds,
  getSelectionLimit,
  isValidSelection,
  selectQuestions,
  upsertAnswer,
} from '../../features/diagnosis';
import { createAnswer, createQuestion } from './contentFactories';

const binaryQuestion = createQuestion('binary', [{}, {}], { kind: 'binary' });
const tagQuestion = createQuestion('tags', [{}, {}, {}, {}]);

describe('selectQuestions', () => {
  const questions = [
    createQuestion('shared', [{}, {}], { mode: 'both', orderIndex: 3 }),
    createQuestion('thorough-only', [{}, {}], { mode: 'thorough', orderIndex: 2 }),
    createQuestion('quick-only', [{}, {}], { mode: 'quick', orderIndex: 1 }),
  ];

  test('quick asks the questions marked quick or both, by orderIndex', () => {
    const questionIds = selectQuestions(questions, 'quick').map(({ id }) => id);

    expect(questionIds).toEqual(['quick-only', 'shared']);
  });

  test('thorough asks the questions marked thorough or both, by orderIndex', () => {
    const questionIds = selectQuestions(questions, 'thorough').map(({ id }) => id);

    expect(questionIds).toEqual(['thorough-only', 'shared']);
  });
});

describe('getSelectionLimit', () => {
  test('does not exceed the option count', () => {
    expect(getSelectionLimit(createQuestion('two-tags', [{}, {}]))).toBe(2);
  });
});

describe('isValidSelection', () => {
  test.each([
    { name: '1 binary option', question: binaryQuestion, indexes: [1] },
    { name: '1 tag', question: tagQuestion, indexes: [0] },
    { name: '3 tags', question: tagQuestion, indexes: [3, 0, 1] },
  ])('accepts $name', ({ question, indexes }) => {
    expect(isValidSelection(question, createAnswer(question.id, indexes).optionIds)).toBe(true);
  });

  test.each([
    { name: 'both binary options', question: binaryQuestion, indexes: [0, 1] },
    { name: '0 tags', question: tagQuestion, indexes: [] },
    { name: '4 tags', question: tagQuestion, indexes: [0, 1, 2, 3] },
    { name: 'a duplicate tag', question: tagQuestion, indexes: [0, 0] },
    { name: 'an unknown tag', question: tagQuestion, indexes: [0, 99] },
  ])('rejects $name', ({ question, indexes }) => {
    expect(isValidSelection(question, createAnswer(question.id, indexes).optionIds)).toBe(false);
  });
});

describe('getAnsweredOptionIds', () => {
  const answers = [createAnswer('other', [1]), createAnswer('tags', [2, 0])];

  test('returns the option ids of the answer to the question', () => {
    expect(getAnsweredOptionIds(tagQuestion, answers)).toEqual(['option-2', 'option-0']);
  });

  test('returns an empty list for an unanswered question', () => {
    expect(getAnsweredOptionIds(binaryQuestion, answers)).toEqual([]);
  });
});

describe('upsertAnswer', () => {
  const firstAnswer = createAnswer('first', [0]);
  const secondAnswer = createAnswer('second', [0]);

  test('appends the answer to a new question', () => {
    expect(upsertAnswer([firstAnswer], secondAnswer)).toEqual([firstAnswer, secondAnswer]);
  });

  test('replaces an earlier answer and keeps the later ones', () => {
    const changedAnswer = createAnswer('first', [1]);

    const answers = upsertAnswer([firstAnswer, secondAnswer], changedAnswer);

    expect(answers).toEqual([changedAnswer, secondAnswer]);
  });
});
