import { expect, test } from '@jest/globals';

import { selectReasons } from '../../features/diagnosis/reasons';
import { createAnswer, createQuestion } from './contentFactories';

/** Answers one question per entry with an option of that weight, and lists the reasons' texts. */
function listReasonTexts(weightByQuestionText: Record<string, number>): string[] {
  const questions = Object.entries(weightByQuestionText).map(([text, weight]) =>
    createQuestion(text, [{ cat: weight }, { dog: 1 }]),
  );
  const answers = questions.map(({ id }) => createAnswer(id, [0]));
  return selectReasons(questions, answers, 'cat').map(({ questionText }) => questionText);
}

test('returns the three answers that scored most, highest first', () => {
  expect(listReasonTexts({ first: 1, second: 2, third: 3, fourth: 2 })).toEqual([
    'third',
    'second',
    'fourth',
  ]);
});

test('equal scores keep the order of the questions', () => {
  expect(listReasonTexts({ first: 2, second: 2 })).toEqual(['first', 'second']);
});

test('omits an answer that scored nothing for the type', () => {
  expect(listReasonTexts({ first: 0, second: 1 })).toEqual(['second']);
});

test('ranks a tag answer by its divided score', () => {
  const questions = [
    createQuestion('tags', [{ cat: 3 }, { dog: 3 }]),
    createQuestion('binary', [{ cat: 2 }, { dog: 2 }], { kind: 'binary' }),
  ];
  const answers = [createAnswer('tags', [0, 1]), createAnswer('binary', [0])];

  const reasons = selectReasons(questions, answers, 'cat');

  expect(reasons.map(({ questionText }) => questionText)).toEqual(['binary', 'tags']);
});

test('quotes only the selected tags that scored for the type', () => {
  const question = createQuestion('tags', [{ cat: 3 }, { dog: 3 }, { cat: 1 }, { cat: 2 }]);

  const [reason] = selectReasons([question], [createAnswer('tags', [0, 1, 2])], 'cat');

  expect(reason?.optionLabels).toEqual(['Label 0', 'Label 2']);
});

test('removes the line break from the question text', () => {
  const question = createQuestion('tags', [{ cat: 3 }, { dog: 3 }], {
    text: '休みの日に\nしたいことは？',
  });

  const [reason] = selectReasons([question], [createAnswer('tags', [0])], 'cat');

  expect(reason?.questionText).toBe('休みの日にしたいことは？');
});
