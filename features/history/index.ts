export { HistoryStoreProvider, useHistory } from './historyContext';
export { HistoryList } from './HistoryList';
export { createHistoryStore } from './historyStore';
