import { ApiError } from '../http/errors.ts';

export interface StoredObject {
  body: ReadableStream<Uint8Array>;
  byteCount: number;
}

/**
 * Stores JPEG files under slash-separated keys that the server generates. Every method throws
 * `storage_unavailable` when the store fails.
 */
export interface ObjectStore {
  /** Resolves once the object is durable. A reader never sees a partial object. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  get(key: string): Promise<StoredObject | null>;
  /** Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
}

export function throwStorageError(cause: unknown): never {
  throw new ApiError('storage_unavailable', 'The object store is unavailable. Retry later.', {
    cause,
  });
}
