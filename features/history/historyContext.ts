import { type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from '../../lib/createRequiredContext';
import type { HistoryState } from './historyStore';

const [HistoryStoreProvider, useHistoryStore] =
  createRequiredContext<StoreApi<HistoryState>>('HistoryStore');

export { HistoryStoreProvider };

export function useHistory(): HistoryState {
  return useStore(useHistoryStore());
}
