export { createRepository } from './createRepository';
export { createResult } from './createResult';
export type { QuizSession, Result } from './recordSchemas';
export type { Repository } from './repository';
export { RepositoryProvider, useRepository } from './repositoryContext';
export type { KeyValueStorage } from './storageClient';
export { requireStorageError, StorageError } from './StorageError';
