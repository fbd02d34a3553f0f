import { type StoreApi, useStore } from 'zustand';

import type { HistoryState } from './historyStore';
import { createRequiredContext } from '../../lib/createRequiredContext';

const [HistoryStoreProvider, useHistoryStore] =
  createRequiredContext<StoreApi<HistoryState>>('HistoryStore');

export { HistoryStoreProvider };

export function useHistory(): HistoryState {
  return useStore(useHistoryStore());
}
