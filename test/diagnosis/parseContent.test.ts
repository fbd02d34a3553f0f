import { describe, expect, test } from '@jest/globals';

import { type Content, parseContent } from '../../features/content';
import { createContent, createQualification, createQuestion } from './contentFactories';

const validContent = createContent();
const question = createQuestion('tags', [{ cat: 3 }, { dog: 3 }]);

function parseWithOverrides(overrides: Partial<Record<keyof Content, unknown>>) {
  return parseContent({ ...validContent, ...overrides });
}

describe('schema', () => {
  test.each(Object.keys(validContent))('rejects content without %s', (fileName) => {
    expect(() => parseWithOverrides({ [fileName]: undefined })).toThrow(`at ${fileName}`);
  });

  test.each([-1, 1.5, 4])('rejects a weight of %d', (weight) => {
    const questions = [createQuestion('tags', [{ cat: weight }, { dog: 3 }])];

    expect(() => parseWithOverrides({ questions })).toThrow('questions.0.options.0.weights.cat');
  });

  test('rejects a weight for an unknown type', () => {
    const options = question.options.map((option) => ({ ...option, weights: { lion: 1 } }));

    expect(() => parseWithOverrides({ questions: [{ ...question, options }] })).toThrow('lion');
  });

  test('rejects an empty question text', () => {
    const questions = [{ ...question, text: '' }];

    expect(() => parseWithOverrides({ questions })).toThrow('questions.0.text');
  });

  test('rejects a binary question with 3 options', () => {
    const questions = [createQuestion('binary', [{}, {}, {}], { kind: 'binary' })];

    expect(() => parseWithOverrides({ questions })).toThrow('must have exactly 2 options');
  });

  test.each([
    { overrides: { difficulty: 6 }, expectedMessage: 'qualifications.0.difficulty' },
    { overrides: { costMaxYen: 0 }, expectedMessage: 'costMinYen exceeds costMaxYen' },
    { overrides: { periodMinMonths: 99 }, expectedMessage: 'exceeds periodMaxMonths' },
    { overrides: { namePhrases: ['other'] }, expectedMessage: 'namePhrases must join to name' },
  ])('rejects a qualification: $expectedMessage', ({ overrides, expectedMessage }) => {
    const qualifications = [createQualification('invalid', overrides)];

    expect(() => parseWithOverrides({ qualifications })).toThrow(expectedMessage);
  });
});

describe('uniqueness', () => {
  test.each<[keyof Content, string]>([
    ['types', 'Duplicate id "beaver" in types'],
    ['subtypes', 'Duplicate id "beaver-beaver" in subtypes'],
    ['questions', 'Duplicate id "question-0" in questions'],
    ['qualifications', 'Duplicate id "beaver-top" in qualifications'],
    ['suggestions', 'Duplicate typeId "beaver" in suggestions'],
  ])('rejects a duplicate record in %s', (fileName, expectedMessage) => {
    const records = [...validContent[fileName], validContent[fileName][0]];

    expect(() => parseWithOverrides({ [fileName]: records })).toThrow(expectedMessage);
  });

  test('rejects types with the same order', () => {
    const types = validContent.types.map((type) => ({ ...type, order: 1 }));

    expect(() => parseWithOverrides({ types })).toThrow('Duplicate order "1"');
  });

  test('rejects questions with the same orderIndex', () => {
    const questions = [question, { ...question, id: 'other' }];

    expect(() => parseWithOverrides({ questions })).toThrow('Duplicate orderIndex "0"');
  });

  test('rejects a duplicate option id within a question', () => {
    const questions = [{ ...question, options: [...question.options, ...question.options] }];

    expect(() => parseWithOverrides({ questions })).toThrow('Duplicate id "option-0"');
  });
});

describe('required records', () => {
  test('rejects a missing animal type', () => {
    const types = validContent.types.filter(({ id }) => id !== 'cat');

    expect(() => parseWithOverrides({ types })).toThrow('no animal type for typeId "cat"');
  });

  test('rejects a missing default subtype', () => {
    const subtypes = validContent.subtypes.filter(({ id }) => id !== 'cat-cat');

    expect(() => parseWithOverrides({ subtypes })).toThrow('no default subtype for typeId "cat"');
  });

  test('rejects a missing suggestion map', () => {
    const suggestions = validContent.suggestions.filter(({ typeId }) => typeId !== 'cat');

    expect(() => parseWithOverrides({ suggestions })).toThrow('no suggestion map for typeId "cat"');
  });
});
