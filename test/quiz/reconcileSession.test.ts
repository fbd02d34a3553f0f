import { buildSession } from '../../dev/sampleRecords';
import { reconcileSession } from '../../features/quiz/reconcileSession';

function buildQuestion(id, kind = 'binary', optionIds = ['a', 'b']) {
  return { id, kind, options: optionIds.map((optionId) => ({ id: optionId })) };
}

const first = buildQuestion('first');
const second = buildQuestion('second', 'tags');
const third = buildQuestion('third');
const fourth = buildQuestion('fourth');

const session = {
  ...buildSession(),
  currentIndex: 3,
  answers: [
    { questionId: 'first', optionIds: ['a'] },
    { questionId: 'second', optionIds: ['a', 'b'] },
    { questionId: 'third', optionIds: ['b'] },
  ],
};

test.each([0, 1, 3])('unchanged questions keep a session at index %i as it is', (currentIndex) => {
  const storedSession = { ...session, currentIndex };

  expect(reconcileSession(storedSession, [first, second, third, fourth])).toEqual(storedSession);
});

test.each([
  {
    change: 'an answered question is removed',
    questions: [first, third, fourth],
    expectedIndex: 2,
    expectedAnswerIds: ['first', 'third'],
  },
  {
    change: 'a selected option is removed',
    questions: [first, buildQuestion('second', 'tags', ['a', 'c']), third, fourth],
    expectedIndex: 1,
    expectedAnswerIds: ['first', 'third'],
  },
  {
    change: 'a tag question becomes binary',
    questions: [first, buildQuestion('second', 'binary'), third, fourth],
    expectedIndex: 1,
    expectedAnswerIds: ['first', 'third'],
  },
  {
    change: 'a question is inserted',
    questions: [first, buildQuestion('new'), second, third, fourth],
    expectedIndex: 1,
    expectedAnswerIds: ['first', 'second', 'third'],
  },
  {
    change: 'the unanswered question moves to the front',
    questions: [fourth, first, second, third],
    expectedIndex: 0,
    expectedAnswerIds: ['first', 'second', 'third'],
  },
  {
    change: 'the only unanswered question is removed',
    questions: [first, second, third],
    expectedIndex: 2,
    expectedAnswerIds: ['first', 'second', 'third'],
  },
  {
    change: 'every question is replaced',
    questions: [buildQuestion('new-1'), buildQuestion('new-2')],
    expectedIndex: 0,
    expectedAnswerIds: [],
  },
])(
  'resumes at index $expectedIndex when $change',
  ({ questions, expectedIndex, expectedAnswerIds }) => {
    const { currentIndex, answers } = reconcileSession(session, questions);

    expect(currentIndex).toBe(expectedIndex);
    expect(answers.map(({ questionId }) => questionId)).toEqual(expectedAnswerIds);
  },
);
