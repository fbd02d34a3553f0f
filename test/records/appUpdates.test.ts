import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildRecord, buildSession, shippedContent } from '../../dev/sampleRecords';
import { selectQuestions } from '../../features/diagnosis';
import { createResult } from '../../features/records';
import { answerQuestion, launchStores } from './launchStores';
import { buildEntries } from './storedEntries';

const { questions, qualifications, subtypes, types } = shippedContent;

function omitById(items, omittedId) {
  return items.filter(({ id }) => id !== omittedId);
}

function mapOptions(question, mapOption) {
  return { ...question, options: question.options.map(mapOption) };
}

describe('a stored result', () => {
  const { result, session } = buildRecord({ mode: 'thorough' });
  const reweightedQuestions = questions.map((question) =>
    mapOptions(question, (option) => ({ ...option, weights: { panda: 3 } })),
  );

  test.each([
    ['weights change', { questions: reweightedQuestions }],
    [
      'its qualification is removed',
      { qualifications: omitById(qualifications, result.topQualId) },
    ],
    ['its subtype is removed', { subtypes: omitById(subtypes, result.subtypeId) }],
    ['a question is removed', { questions: omitById(questions, session.answers[0].questionId) }],
    ['its type is renamed', { types: types.map((type) => ({ ...type, name: '新しい名前' })) }],
  ])('is unchanged when %s', async (_name, contentChanges) => {
    const content = { ...shippedContent, ...contentChanges };
    const storage = createMemoryStorage(await buildEntries({ records: [{ result, session }] }));
    const recomputedResult = createResult(content, session, result.id, new Date(result.createdAt));

    const { historyStore } = await launchStores(storage, { content });
    await historyStore.getState().refreshResults();

    expect(recomputedResult).not.toEqual(result);
    expect(historyStore.getState().results).toEqual([result]);
  });
});

describe('an unfinished quiz whose fourth question has new options', () => {
  const session = buildSession({ mode: 'thorough', answerCount: 9 });
  const changedQuestion = mapOptions(selectQuestions(questions, 'thorough')[3], (option) => ({
    ...option,
    id: `new-${option.id}`,
  }));
  const content = {
    ...shippedContent,
    questions: [...omitById(questions, changedQuestion.id), changedQuestion],
  };
  let repository, quizStore;

  beforeEach(async () => {
    const storage = createMemoryStorage(await buildEntries({ sessions: [session] }));
    ({ repository, quizStore } = await launchStores(storage, { content }));
  });

  test('resumes at that question with nothing selected', () => {
    expect(quizStore.getState()).toMatchObject({
      question: changedQuestion,
      selectedOptionIds: [],
    });
  });

  test('stores the new answer beside the other eight', async () => {
    await answerQuestion(quizStore);

    expect((await repository.getInProgress()).answers).toEqual([
      ...session.answers.filter(({ questionId }) => questionId !== changedQuestion.id),
      { questionId: changedQuestion.id, optionIds: [changedQuestion.options[0].id] },
    ]);
  });
});
