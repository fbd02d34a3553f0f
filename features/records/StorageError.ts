export type StorageErrorKind =
  'read' | 'write' | 'delete' | 'damaged' | 'unknownVersion' | 'migration';

export class StorageError extends Error {
  readonly kind: StorageErrorKind;

  constructor(kind: StorageErrorKind, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'StorageError';
    this.kind = kind;
  }
}

/** Narrows a caught `error`. Anything but a `StorageError` is a programming error and is rethrown. */
export function requireStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) {
    return error;
  }
  throw error;
}
