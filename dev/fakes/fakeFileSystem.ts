import type { FileReader, FileStore, FileSystem } from '@/lib/platform';

import { deviceStore } from '../device/deviceStore';
import {
  deleteRecursively,
  findFile,
  getFileUri,
  listFileNames,
  readFile,
  writeFile,
} from '../device/fileStorage';

function createBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function assertFreeSpace(content: Blob): void {
  if (content.size > deviceStore.getState().freeByteCount) {
    throw new Error(`ENOSPC: no space left on device for ${content.size} bytes`);
  }
}

function createFileStore(root: string): FileStore {
  function getUri(path: string): string {
    return getFileUri(`${root}/${path}`);
  }

  async function writeBlob(path: string, content: Blob): Promise<void> {
    assertFreeSpace(content);
    await writeFile(getUri(path), content);
  }

  return {
    getUri,
    getByteCount: async (path) => (await findFile(getUri(path)))?.size ?? null,
    readBytes: async (path) => readBlobBytes(await readFile(getUri(path))),
    writeBytes: (path, bytes) => writeBlob(path, createBlob(bytes)),
    async openWriter(path) {
      let content = new Blob();
      return {
        async append(bytes) {
          const part = createBlob(bytes);
          assertFreeSpace(part);
          content = new Blob([content, part]);
        },
        async overwrite(offset, bytes) {
          const tail = content.slice(offset + bytes.length);
          content = new Blob([content.slice(0, offset), createBlob(bytes), tail]);
        },
        close: () => writeFile(getUri(path), content),
      };
    },
    copyFrom: async (sourceUri, path) => writeBlob(path, await readFile(sourceUri)),
    delete: (path) => deleteRecursively(getUri(path)),
    async listFiles(directory) {
      const fileNames = await listFileNames(getUri(directory));
      return fileNames.map((fileName) =>
        directory === '' ? fileName : `${directory}/${fileName}`,
      );
    },
  };
}

async function openReader(uri: string): Promise<FileReader> {
  const file = await readFile(uri);
  return {
    byteCount: file.size,
    read: (offset, length) => readBlobBytes(file.slice(offset, offset + length)),
    close: () => Promise.resolve(),
  };
}

export const fakeFileSystem: FileSystem = {
  getDocumentStore: (directory) => createFileStore(`documents/${directory}`),
  cacheStore: createFileStore('cache'),
  openReader,
  deleteTemporaryFile: deleteRecursively,
  getFreeByteCount: async () => deviceStore.getState().freeByteCount,
};
