import { expect, test } from '@jest/globals';

import type { Question } from '../../features/content';
import { validateContent } from '../../features/diagnosis';
import { createContent, createSuggestionMaps } from './contentFactories';

const validContent = createContent();

function createContentWithTagQuestions(tagQuestionCount: number) {
  const questions = validContent.questions.map((question, index): Question => ({
    ...question,
    kind: index < tagQuestionCount ? 'tags' : 'binary',
  }));
  return createContent({ questions });
}

test('returns valid content unchanged', () => {
  expect(validateContent(validContent)).toEqual(validContent);
});

test('rejects content that does not match the schema', () => {
  expect(() => validateContent(null)).toThrow('Content does not match its schema');
});

test('rejects 7 quick questions', () => {
  const content = createContent({ questions: validContent.questions.slice(1) });

  expect(() => validateContent(content)).toThrow('Mode "quick" has 7 questions, expected 8');
});

test('rejects 23 thorough questions', () => {
  const content = createContent({ questions: validContent.questions.slice(0, -1) });

  expect(() => validateContent(content)).toThrow('Mode "thorough" has 23 questions, expected 24');
});

test('accepts 4 tag questions', () => {
  expect(() => validateContent(createContentWithTagQuestions(4))).not.toThrow();
});

test('rejects 3 tag questions', () => {
  expect(() => validateContent(createContentWithTagQuestions(3))).toThrow('has 3 tag questions');
});

test('accepts a missing suggestion id when the list has another candidate', () => {
  const suggestions = createSuggestionMaps({ cat: { topIds: ['missing', 'cat-top'] } });

  expect(() => validateContent(createContent({ suggestions }))).not.toThrow();
});

test('rejects content in which a single pair lacks three distinct suggestions', () => {
  const suggestions = createSuggestionMaps({
    cat: { surpriseIds: ['cat-runner-up'] },
    owl: { surpriseIds: ['cat-top'] },
  });

  expect(() => validateContent(createContent({ suggestions }))).toThrow(
    'mainTypeId "cat", secondTypeId "owl"',
  );
});
