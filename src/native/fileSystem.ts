import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileReader, FileStore, FileSystem, FileWriter } from '@/lib/platform';

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function openWriter(file: File): FileWriter {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    append: async (bytes) => handle.writeBytes(bytes),
    async overwrite(offset, bytes) {
      handle.offset = offset;
      handle.writeBytes(bytes);
      handle.offset = handle.size;
    },
    close: async () => handle.close(),
  };
}

function openReader(file: File): FileReader {
  // The default mode also asks for write access, which a library photo does not grant.
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: handle.size ?? 0,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

function createFileStore(root: Directory): FileStore {
  return {
    // `Paths.join` stays in JavaScript; a `File` would allocate a native object for each list row.
    getUri: (path) => Paths.join(root, path),
    async getByteCount(path) {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },
    readBytes: async (path) => new File(root, path).bytes(),
    async writeBytes(path, bytes) {
      // On a full disk, Android's `File.write` stores only a part and reports no error.
      const writer = openWriter(new File(root, path));
      await writer.append(bytes).finally(writer.close);
    },
    openWriter: async (path) => openWriter(new File(root, path)),
    async copyFrom(sourceUri, path) {
      const file = new File(root, path);
      createParentDirectory(file);
      await new File(sourceUri).copy(file, { overwrite: true });
    },
    async delete(path) {
      const uri = Paths.join(root, path);
      deleteIfPresent(Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri));
    },
    async listFiles(directoryPath) {
      const directory = new Directory(root, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      const prefix = directoryPath === '' ? '' : `${directoryPath}/`;
      return entries.filter((entry) => entry instanceof File).map((file) => prefix + file.name);
    },
  };
}

export function createFileSystem(): FileSystem {
  return {
    getDocumentStore: (directory) => createFileStore(new Directory(Paths.document, directory)),
    // Libraries keep their own files in the cache directory, so the store has a subdirectory.
    cacheStore: createFileStore(new Directory(Paths.cache, 'leafback')),
    openReader: async (uri) => openReader(new File(uri)),
    deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
