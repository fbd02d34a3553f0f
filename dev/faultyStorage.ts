import type { KeyValueStorage } from '../features/records';

type MethodName = keyof KeyValueStorage;

interface Fault {
  /** The methods whose calls are counted and rejected. Defaults to all. */
  methods?: MethodName[];
  /** The number of calls that succeed before the first failure. Defaults to 0. */
  skipCount?: number;
  /** The number of consecutive calls that reject. Defaults to `Infinity`. */
  failureCount?: number;
  /**
   * How much of the first rejected call is applied. Defaults to "none".
   * With "partial", `multiRemove` removes only its first key and other calls have no effect.
   */
  effect?: 'none' | 'partial' | 'complete';
}

interface FaultyStorage extends KeyValueStorage {
  /** The method name of every call so far, rejected ones included. */
  calls: MethodName[];
  injectFault(fault?: Fault): void;
  clearFault(): void;
}

/** Passes calls on to `storage`, except those that the injected fault rejects. */
export function createFaultyStorage(storage: KeyValueStorage): FaultyStorage {
  const calls: MethodName[] = [];
  let activeFault: Fault | null = null;
  let matchingCallCount = 0;

  async function runCall<Value>(
    method: MethodName,
    applyCall: () => Promise<Value>,
    applyPartialCall?: () => Promise<Value>,
  ) {
    calls.push(method);
    if (!activeFault) return applyCall();
    const { methods, skipCount = 0, failureCount = Infinity, effect = 'none' } = activeFault;
    if (methods && !methods.includes(method)) return applyCall();

    const failureIndex = matchingCallCount - skipCount;
    matchingCallCount += 1;
    if (failureIndex < 0 || failureIndex >= failureCount) return applyCall();

    if (failureIndex === 0 && effect === 'complete') await applyCall();
    if (failureIndex === 0 && effect === 'partial') await applyPartialCall?.();
    throw new Error(`Injected fault in ${method}`);
  }

  return {
    getItem: (key) => runCall('getItem', () => storage.getItem(key)),
    setItem: (key, value) => runCall('setItem', () => storage.setItem(key, value)),
    getAllKeys: () => runCall('getAllKeys', () => storage.getAllKeys()),
    multiGet: (keys) => runCall('multiGet', () => storage.multiGet(keys)),
    multiRemove: (keys) =>
      runCall(
        'multiRemove',
        () => storage.multiRemove(keys),
        () => storage.multiRemove(keys.slice(0, 1)),
      ),
    calls,
    injectFault(fault = {}) {
      activeFault = fault;
      matchingCallCount = 0;
    },
    clearFault() {
      activeFault = null;
    },
  };
}
