import { useCallback, useEffect, useState } from 'react';

import { requireStorageError, type StorageError } from '../records';

type ReadState<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; error: StorageError };

/** Runs `readValue`, which must be memoised, on mount and again on each call of `reload`. */
export function useStorageRead<Value>(readValue: () => Promise<Value>) {
  const [state, setState] = useState<ReadState<Value>>({ status: 'loading' });
  const reload = useCallback(() => setState({ status: 'loading' }), []);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    readValue().then(
      (value) => setState({ status: 'loaded', value }),
      (error: unknown) => setState({ status: 'failed', error: requireStorageError(error) }),
    );
  }, [readValue, isLoading]);

  return [state, reload] as const;
}
