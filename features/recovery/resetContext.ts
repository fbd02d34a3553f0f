import { createRequiredContext } from '../../lib/createRequiredContext';

/** The function clears the app's storage keys and restarts it. It rejects with a `StorageError`. */
export const [ResetProvider, useResetLocalData] =
  createRequiredContext<() => Promise<void>>('Reset');
