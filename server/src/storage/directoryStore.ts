import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { getErrorCode } from '../db/errors.ts';
import { throwStorageError, type ObjectStore, type StoredObject } from './objectStore.ts';

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function writeFileAtomically(filePath: string, bytes: Uint8Array): Promise<void> {
  const directory = path.dirname(filePath);
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(directory, { recursive: true });
  try {
    await writeFile(temporaryPath, bytes, { flush: true, mode: 0o600 });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  await flushDirectory(directory);
}

async function openFile(filePath: string): Promise<StoredObject | null> {
  try {
    const handle = await open(filePath);
    const { size } = await handle.stat();
    const body = Readable.toWeb(handle.createReadStream()) as ReadableStream<Uint8Array>;
    return { body, byteCount: size };
  } catch (error) {
    if (getErrorCode(error) === 'ENOENT') return null;
    throw error;
  }
}

export function createDirectoryStore(directory: string): ObjectStore {
  return {
    put: (key, bytes) =>
      writeFileAtomically(path.join(directory, key), bytes).catch(throwStorageError),
    get: (key) => openFile(path.join(directory, key)).catch(throwStorageError),
    delete: (key) => rm(path.join(directory, key), { force: true }).catch(throwStorageError),
  };
}
