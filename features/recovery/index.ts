export { ContentErrorView } from './ContentErrorView';
export { RenderErrorView } from './RenderErrorView';
export { ResetProvider } from './resetContext';
export { StorageErrorView } from './StorageErrorView';
export { useStorageRead } from './useStorageRead';
