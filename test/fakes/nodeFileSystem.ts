import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore, FileSystem } from '@/lib/platform';

export interface NodeFileSystem extends FileSystem {
  /** Set it to 0 to make every write fail as on a full disk. */
  freeByteCount: number;
}

function createStore(root: string, assertFreeSpace: () => void): FileStore {
  function prepareWrite(relativePath: string): string {
    assertFreeSpace();
    const filePath = path.join(root, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    return filePath;
  }

  return {
    getUri: (relativePath) => pathToFileURL(path.join(root, relativePath)).href,
    getByteCount: async (relativePath) =>
      fs.statSync(path.join(root, relativePath), { throwIfNoEntry: false })?.size ?? null,
    readBytes: async (relativePath) =>
      new Uint8Array(fs.readFileSync(path.join(root, relativePath))),
    writeBytes: async (relativePath, bytes) => fs.writeFileSync(prepareWrite(relativePath), bytes),
    copyFrom: async (sourceUri, relativePath) =>
      fs.copyFileSync(fileURLToPath(sourceUri), prepareWrite(relativePath)),
    delete: async (relativePath) =>
      fs.rmSync(path.join(root, relativePath), { recursive: true, force: true }),
    async openWriter(relativePath) {
      const descriptor = fs.openSync(prepareWrite(relativePath), 'w');
      return {
        async append(bytes) {
          assertFreeSpace();
          fs.appendFileSync(descriptor, bytes);
        },
        overwrite: async (offset, bytes) =>
          void fs.writeSync(descriptor, bytes, 0, bytes.length, offset),
        close: async () => fs.closeSync(descriptor),
      };
    },
    async listFiles(directory) {
      const directoryPath = path.join(root, directory);
      if (!fs.existsSync(directoryPath)) {
        return [];
      }
      return fs
        .readdirSync(directoryPath, { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => path.posix.join(directory, entry.name));
    },
  };
}

/** Real files under `directory`. The calls are synchronous, so they settle under fake timers. */
export function createNodeFileSystem(directory: string): NodeFileSystem {
  function assertFreeSpace(): void {
    if (fileSystem.freeByteCount === 0) {
      throw new Error('ENOSPC: No space left on device');
    }
  }

  const fileSystem: NodeFileSystem = {
    freeByteCount: 10_000_000_000,
    getFreeByteCount: async () => fileSystem.freeByteCount,
    getDocumentStore: (subdirectory) =>
      createStore(path.join(directory, 'documents', subdirectory), assertFreeSpace),
    cacheStore: createStore(path.join(directory, 'cache'), assertFreeSpace),
    deleteTemporaryFile: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
    async openReader(uri) {
      const descriptor = fs.openSync(fileURLToPath(uri), 'r');
      return {
        byteCount: fs.fstatSync(descriptor).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
  return fileSystem;
}
