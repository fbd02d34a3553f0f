import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildRecord, buildRecords, buildSession, saveRecords } from '../../dev/sampleRecords';
import { createRepository } from '../../features/records';
import { createMemoryRepository } from '../support/memoryRepository';

const [newest, middle, oldest] = buildRecords(3);
const unfinishedSession = buildSession({ index: 10, mode: 'thorough', answerCount: 9 });

describe.each([
  ['in-memory repository', () => createMemoryRepository()],
  ['key-value repository', () => createRepository(createMemoryStorage())],
])('%s', (_name, createEmptyRepository) => {
  let repository;

  beforeEach(() => {
    repository = createEmptyRepository();
  });

  test('starts empty', async () => {
    expect(await repository.getInProgress()).toBeNull();
    expect(await repository.listResults()).toEqual([]);
  });

  test('runs calls in the order that they were made', async () => {
    const [, resultsAfterSave, , resultsAfterDelete] = await Promise.all([
      repository.saveResult(oldest.result, oldest.session),
      repository.listResults(),
      repository.deleteResult(oldest.result.id),
      repository.listResults(),
    ]);

    expect(resultsAfterSave).toEqual([oldest.result]);
    expect(resultsAfterDelete).toEqual([]);
  });

  describe('saveSession', () => {
    test('keeps the latest state of a session', async () => {
      await repository.saveSession(buildSession({ answerCount: 1 }));
      await repository.saveSession(buildSession({ answerCount: 2 }));

      expect(await repository.getInProgress()).toEqual(buildSession({ answerCount: 2 }));
    });

    test('replaces the session in progress with a new one', async () => {
      await repository.saveSession(buildSession());
      await repository.saveSession(unfinishedSession);

      expect(await repository.getInProgress()).toEqual(unfinishedSession);
    });

    test('does not reopen a session that has a result', async () => {
      await saveRecords(repository, [buildRecord({ index: 5 })]);
      await repository.saveSession(buildSession({ index: 5, answerCount: 3 }));

      expect(await repository.getInProgress()).toBeNull();
    });
  });

  describe('saveResult', () => {
    test.each(['quick', 'thorough'])('stores every field of a %s result', async (mode) => {
      const { result, session } = buildRecord({ mode });
      await repository.saveResult(result, session);

      expect(await repository.getResult(result.id)).toEqual(result);
    });

    test('ends its session without resuming the abandoned one', async () => {
      await repository.saveSession(unfinishedSession);
      await repository.saveSession(buildSession({ index: 11, answerCount: 7 }));
      await saveRecords(repository, [buildRecord({ index: 11 })]);

      expect(await repository.getInProgress()).toBeNull();
    });

    test('keeps another session in progress', async () => {
      await repository.saveSession(unfinishedSession);
      await saveRecords(repository, [oldest]);

      expect(await repository.getInProgress()).toEqual(unfinishedSession);
    });

    test('is idempotent', async () => {
      await saveRecords(repository, [oldest, oldest]);

      expect(await repository.listResults()).toEqual([oldest.result]);
    });
  });

  test('pages through results with an equal createdAt', async () => {
    const { createdAt } = oldest.result;
    const simultaneous = { ...newest, result: { ...newest.result, createdAt } };
    await saveRecords(repository, [oldest, simultaneous]);

    const firstPage = await repository.listResults({ limit: 1 });
    const secondPage = await repository.listResults({ limit: 1, olderThan: firstPage[0] });

    expect([...firstPage, ...secondPage]).toEqual([simultaneous.result, oldest.result]);
  });

  describe('with three results and an unfinished session', () => {
    beforeEach(async () => {
      await saveRecords(repository, [middle, newest, oldest]);
      await repository.saveSession(unfinishedSession);
    });

    test('getResult returns null for an unknown id', async () => {
      expect(await repository.getResult('unknown')).toBeNull();
    });

    test('listResults sorts newest first', async () => {
      expect(await repository.listResults()).toEqual([newest.result, middle.result, oldest.result]);
    });

    test('listResults stops at limit', async () => {
      expect(await repository.listResults({ limit: 2 })).toEqual([newest.result, middle.result]);
    });

    test('listResults starts after olderThan', async () => {
      expect(await repository.listResults({ olderThan: middle.result })).toEqual([oldest.result]);
    });

    test('listResults accepts a deleted result as olderThan', async () => {
      await repository.deleteResult(middle.result.id);

      expect(await repository.listResults({ olderThan: middle.result })).toEqual([oldest.result]);
    });

    test('deleteResult removes only that result', async () => {
      await repository.deleteResult(middle.result.id);

      expect(await repository.listResults()).toEqual([newest.result, oldest.result]);
      expect(await repository.getInProgress()).toEqual(unfinishedSession);
    });

    test('deleteResult ignores an unknown id', async () => {
      await repository.deleteResult('unknown');

      expect(await repository.listResults()).toHaveLength(3);
    });

    test('discardSessions removes the unfinished session and keeps every result', async () => {
      await repository.discardSessions();

      expect(await repository.getInProgress()).toBeNull();
      expect(await repository.listResults()).toHaveLength(3);
    });

    test('clearAll removes every result and session', async () => {
      await repository.clearAll();

      expect(await repository.listResults()).toEqual([]);
      expect(await repository.getInProgress()).toBeNull();
    });

    test('saves again after clearAll', async () => {
      await repository.clearAll();
      await saveRecords(repository, [oldest]);

      expect(await repository.listResults()).toEqual([oldest.result]);
    });
  });
});
