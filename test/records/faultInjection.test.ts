import { createFaultyStorage } from '../../dev/faultyStorage';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { createRepository } from '../../features/records';
import { FAULT_SCENARIOS } from './faultScenarios';
import { openIosStorage } from './iosStorage';
import { launchStores } from './launchStores';
import { buildEntries } from './storedEntries';

// After a kill no later call reaches the disk, which is a failure that never ends.
const KILLS = [
  ['a kill before the call takes effect', { failureCount: Infinity, effect: 'none' }],
  ['a kill during multiRemove', { failureCount: Infinity, effect: 'partial' }],
  ['a kill after the call takes effect', { failureCount: Infinity, effect: 'complete' }],
];

const BACKENDS = [
  {
    name: 'uncached storage',
    openStorage: async (disk) => disk,
    failures: [
      ['one failure', { failureCount: 1 }],
      ['two failures', { failureCount: 2 }],
      ['two failures with a partial multiRemove', { failureCount: 2, effect: 'partial' }],
      ['two failures of a call that took effect', { failureCount: 2, effect: 'complete' }],
    ],
  },
  {
    name: 'iOS storage',
    openStorage: openIosStorage,
    failures: [
      ['one failed file write', { methods: ['setItem'], failureCount: 1 }],
      ['two failed file writes', { methods: ['setItem'], failureCount: 2 }],
    ],
  },
];

function getStoreError({ quizStore, historyStore }) {
  return quizStore.getState().storageError ?? historyStore.getState().failure?.error ?? null;
}

async function retryFailedOperation({ quizStore, historyStore }) {
  await quizStore.getState().retryWrite();
  await historyStore.getState().failure?.retryOperation();
}

describe.each(BACKENDS)('$name', ({ openStorage, failures }) => {
  /** Returns what a new launch reads from `disk`. */
  async function readRestartState(disk) {
    const repository = createRepository(await openStorage(disk));
    return {
      inProgress: await repository.getInProgress(),
      results: await repository.listResults(),
    };
  }

  describe.each(FAULT_SCENARIOS)('$name', ({ records, sessions, steps, partialStates = [] }) => {
    /** From a run with no fault. The entry at index `i` is the state after `i` steps. */
    const expectedStates = [];
    let faultFreeCalls;

    async function launchScenario() {
      const disk = createMemoryStorage();
      const storage = await openStorage(disk);
      for (const [key, value] of Object.entries(await buildEntries({ records, sessions }))) {
        await storage.setItem(key, value);
      }
      const faultyDisk = createFaultyStorage(disk);
      return { disk, faultyDisk, stores: await launchStores(await openStorage(faultyDisk)) };
    }

    /** Launches the scenario once for each call that `fault` can affect. */
    function launchAtEveryCall(fault) {
      const calls = faultFreeCalls.filter((method) => fault.methods?.includes(method) ?? true);
      return Promise.all(
        calls.map(async (_method, callIndex) => {
          const launch = await launchScenario();
          launch.faultyDisk.injectFault({ ...fault, skipCount: callIndex });
          return launch;
        }),
      );
    }

    /** Returns the number of steps that were acknowledged before the first error. */
    async function runUntilError(stores) {
      for (const [stepIndex, runStep] of steps.entries()) {
        await runStep(stores);
        if (getStoreError(stores)) return stepIndex;
      }
      return steps.length;
    }

    beforeAll(async () => {
      const { disk, faultyDisk, stores } = await launchScenario();
      const launchCallCount = faultyDisk.calls.length;
      expectedStates.push(await readRestartState(disk));
      for (const runStep of steps) {
        await runStep(stores);
        expectedStates.push(await readRestartState(disk));
      }
      faultFreeCalls = faultyDisk.calls.slice(launchCallCount);
    });

    test('every step changes the stored state', () => {
      steps.forEach((_step, index) => {
        expect(expectedStates[index + 1]).not.toEqual(expectedStates[index]);
      });
    });

    test.each([...failures, ...KILLS])('%s loses no acknowledged step', async (_name, fault) => {
      expect.hasAssertions();
      for (const { disk, stores } of await launchAtEveryCall(fault)) {
        const stepCount = await runUntilError(stores);

        // A step that reported an error may or may not have been applied.
        const allowedStates = getStoreError(stores)
          ? [expectedStates[stepCount], ...partialStates, expectedStates[stepCount + 1]]
          : [expectedStates[stepCount]];
        expect(allowedStates).toContainEqual(await readRestartState(disk));
      }
    });

    test.each(failures)('a retry after %s stores the step once', async (_name, fault) => {
      expect.hasAssertions();
      for (const { disk, faultyDisk, stores } of await launchAtEveryCall(fault)) {
        for (const [stepIndex, runStep] of steps.entries()) {
          await runStep(stores);
          if (getStoreError(stores)) {
            faultyDisk.clearFault();
            await retryFailedOperation(stores);
          }

          expect(getStoreError(stores)).toBeNull();
          expect(await readRestartState(disk)).toEqual(expectedStates[stepIndex + 1]);
        }
      }
    });
  });
});
