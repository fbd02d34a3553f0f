import { buildSession, shippedContent } from '../../dev/sampleRecords';
import { canSubmitSelection, createQuizStore } from '../../features/quiz/quizStore';
import { StorageError } from '../../features/records';
import { answerQuestions, createQuizServices } from '../records/launchStores';
import { createMemoryRepository } from '../support/memoryRepository';

function buildQuestion(orderIndex, id, kind, optionIds) {
  const options = optionIds.map((optionId) => ({
    id: optionId,
    label: optionId,
    weights: { owl: 1 },
  }));
  return { id, mode: 'both', kind, text: id, options, orderIndex };
}

const content = {
  ...shippedContent,
  questions: [
    buildQuestion(0, 'first', 'binary', ['yes', 'no']),
    buildQuestion(1, 'tags', 'tags', ['a', 'b', 'c', 'd']),
    buildQuestion(2, 'last', 'binary', ['left', 'right']),
  ],
};
const writeError = new StorageError('write', 'Injected write failure');

let repository, services, store, actions;

beforeEach(() => {
  repository = createMemoryRepository();
  jest.spyOn(repository, 'saveSession');
  jest.spyOn(repository, 'saveResult');
  services = createQuizServices(repository);
  store = createQuizStore(services, content, null);
  actions = store.getState();
});

async function advanceToQuestion(questionIndex) {
  await actions.startQuiz('quick');
  await answerQuestions(store, questionIndex);
  jest.clearAllMocks();
}

function toggleTags(optionIds) {
  optionIds.forEach((optionId) => actions.toggleTag(optionId));
}

describe('starting', () => {
  test('stores an empty session and shows the first question', async () => {
    await actions.startQuiz('thorough');

    expect(store.getState().question.id).toBe('first');
    expect(await repository.getInProgress()).toEqual({
      id: 'id-1',
      mode: 'thorough',
      status: 'inProgress',
      startedAt: services.getCurrentTime().toISOString(),
      currentIndex: 0,
      answers: [],
    });
  });

  test('a stored session resumes at its currentIndex', async () => {
    await advanceToQuestion(2);
    const session = await repository.getInProgress();

    const resumedStore = createQuizStore(services, content, session);

    expect(resumedStore.getState()).toMatchObject({ session, question: { id: 'last' } });
  });
});

describe('a binary question', () => {
  beforeEach(() => advanceToQuestion(0));

  test('advances only after the answer is stored', async () => {
    const answering = actions.answerBinary('no');
    expect(store.getState().question.id).toBe('first');

    await answering;
    expect(store.getState().question.id).toBe('tags');
  });

  test('a double tap makes one write and one tick, for the first tap', async () => {
    await Promise.all([actions.answerBinary('no'), actions.answerBinary('yes')]);

    expect(repository.saveSession).toHaveBeenCalledTimes(1);
    expect(services.playHapticTick).toHaveBeenCalledTimes(1);
    expect((await repository.getInProgress()).answers).toEqual([
      { questionId: 'first', optionIds: ['no'] },
    ]);
  });

  test('a late second tap does not select its option on the next question', async () => {
    await actions.answerBinary('no');
    await actions.answerBinary('no');

    expect(store.getState()).toMatchObject({ question: { id: 'tags' }, selectedOptionIds: [] });
    expect(services.playHapticTick).toHaveBeenCalledTimes(1);
  });
});

describe('a tag question', () => {
  beforeEach(() => advanceToQuestion(1));

  test.each([
    [[], false],
    [['a'], true],
    [['a', 'b', 'c'], true],
  ])('with %j selected, canSubmitSelection is %s', (optionIds, expected) => {
    toggleTags(optionIds);

    expect(canSubmitSelection(store.getState())).toBe(expected);
  });

  test('refuses a fourth tag', () => {
    toggleTags(['a', 'b', 'c', 'd']);

    expect(store.getState()).toMatchObject({
      selectedOptionIds: ['a', 'b', 'c'],
      isTagLimitExceeded: true,
    });
  });

  test('deselecting a tag clears isTagLimitExceeded', () => {
    toggleTags(['a', 'b', 'c', 'd', 'b']);

    expect(store.getState()).toMatchObject({
      selectedOptionIds: ['a', 'c'],
      isTagLimitExceeded: false,
    });
  });

  test('ignores an option of another question', () => {
    toggleTags(['yes', 'a']);

    expect(store.getState().selectedOptionIds).toEqual(['a']);
  });

  test('does not submit an empty selection', async () => {
    await actions.submitSelection();

    expect(repository.saveSession).not.toHaveBeenCalled();
  });

  test('a double submit makes one write', async () => {
    toggleTags(['c', 'a']);

    await Promise.all([actions.submitSelection(), actions.submitSelection()]);

    expect(repository.saveSession).toHaveBeenCalledTimes(1);
    expect((await repository.getInProgress()).answers[1].optionIds).toEqual(['c', 'a']);
  });
});

describe('going back', () => {
  test('shows the previous answer', async () => {
    await advanceToQuestion(2);

    await actions.goToPreviousQuestion();

    expect(store.getState()).toMatchObject({ question: { id: 'tags' }, selectedOptionIds: ['a'] });
  });

  test('keeps later answers when an earlier one changes', async () => {
    await advanceToQuestion(2);

    await actions.goToPreviousQuestion();
    await actions.goToPreviousQuestion();
    await actions.answerBinary('no');

    expect((await repository.getInProgress()).answers).toEqual([
      { questionId: 'first', optionIds: ['no'] },
      { questionId: 'tags', optionIds: ['a'] },
    ]);
  });

  test('does nothing on the first question', async () => {
    await advanceToQuestion(0);

    await actions.goToPreviousQuestion();

    expect(repository.saveSession).not.toHaveBeenCalled();
  });
});

describe('finishing', () => {
  beforeEach(() => advanceToQuestion(2));

  test('saves the result with its completed session', async () => {
    await actions.answerBinary('left');

    expect(repository.saveResult).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'id-2', sessionId: 'id-1', typeId: 'owl' }),
      expect.objectContaining({ id: 'id-1', status: 'completed' }),
    );
  });

  test('sets savedResultId only after the write', async () => {
    const finishing = actions.answerBinary('left');
    expect(store.getState().savedResultId).toBeNull();

    await finishing;
    expect(store.getState().savedResultId).toBe('id-2');
  });

  test('a double tap makes one result', async () => {
    await Promise.all([actions.answerBinary('left'), actions.answerBinary('right')]);

    expect(repository.saveResult).toHaveBeenCalledTimes(1);
  });

  test('input after the result is saved writes nothing more', async () => {
    await actions.answerBinary('left');

    await actions.answerBinary('right');
    await actions.goToPreviousQuestion();
    await actions.retryWrite();

    expect(repository.saveResult).toHaveBeenCalledTimes(1);
    expect(repository.saveSession).not.toHaveBeenCalled();
  });

  test('a retake never overwrites the earlier result', async () => {
    await actions.answerBinary('left');
    const [earlierResult] = await repository.listResults();

    await actions.startQuiz('quick');
    await answerQuestions(store, 3);

    expect(await repository.listResults()).toEqual([
      expect.objectContaining({ id: 'id-4', sessionId: 'id-3' }),
      earlierResult,
    ]);
  });

  test('a retry saves the result that failed, with the same id', async () => {
    repository.saveResult.mockRejectedValueOnce(writeError);
    await actions.answerBinary('left');

    await actions.retryWrite();

    expect(store.getState()).toMatchObject({ savedResultId: 'id-2', storageError: null });
    expect(await repository.listResults()).toMatchObject([{ id: 'id-2' }]);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    await advanceToQuestion(1);
    repository.saveSession.mockRejectedValueOnce(writeError);
    toggleTags(['b', 'd']);
    await actions.submitSelection();
    jest.clearAllMocks();
  });

  test('the quiz stays on the question and reports the error', () => {
    expect(store.getState()).toMatchObject({ question: { id: 'tags' }, storageError: writeError });
  });

  test('other input is ignored', async () => {
    actions.toggleTag('a');
    await actions.submitSelection();
    await actions.goToPreviousQuestion();

    expect(store.getState().selectedOptionIds).toEqual(['b', 'd']);
    expect(repository.saveSession).not.toHaveBeenCalled();
  });

  test('a retry keeps the answer that was being saved', async () => {
    await actions.retryWrite();

    expect(store.getState()).toMatchObject({ question: { id: 'last' }, storageError: null });
    expect((await repository.getInProgress()).answers[1].optionIds).toEqual(['b', 'd']);
  });

  test('a double retry makes one write', async () => {
    await Promise.all([actions.retryWrite(), actions.retryWrite()]);

    expect(repository.saveSession).toHaveBeenCalledTimes(1);
  });

  test('a new quiz discards the failed write', async () => {
    await actions.startQuiz('quick');

    expect(store.getState()).toMatchObject({ pendingWrite: null, storageError: null });
  });
});

describe('clearQuiz', () => {
  beforeEach(() => advanceToQuestion(0));

  test('leaves the stored session', async () => {
    actions.clearQuiz();

    expect(store.getState().session).toBeNull();
    expect(await repository.getInProgress()).toMatchObject({ id: 'id-1' });
  });

  test('is not undone by a write in flight', async () => {
    const answering = actions.answerBinary('yes');
    actions.clearQuiz();
    await answering;

    expect(store.getState().session).toBeNull();
  });
});

describe('with null content', () => {
  beforeEach(() => {
    store = createQuizStore(services, null, buildSession({ answerCount: 2 }));
    actions = store.getState();
  });

  test('a stored session is not resumed', () => {
    expect(store.getState()).toMatchObject({ session: null, question: null });
  });

  test('a quiz cannot start', async () => {
    await actions.startQuiz('quick');

    expect(store.getState().session).toBeNull();
    expect(repository.saveSession).not.toHaveBeenCalled();
  });

  test('an answer is ignored', async () => {
    await actions.answerBinary('yes');

    expect(store.getState().selectedOptionIds).toEqual([]);
    expect(services.playHapticTick).not.toHaveBeenCalled();
  });
});
