export interface FileReader {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  /** Replaces bytes that have been appended. The next `append` still goes to the end. */
  overwrite(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** One directory. Paths are relative to it; a write creates parents and replaces the file. */
export interface FileStore {
  /** Returns a URI that is valid for this launch only, because iOS moves the directory on update. */
  getUri(path: string): string;
  /** Returns `null` if there is no file at `path`. */
  getByteCount(path: string): Promise<number | null>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  copyFrom(sourceUri: string, path: string): Promise<void>;
  /** Deletes a file or a directory (`''` is the store itself). A missing path is no error. */
  delete(path: string): Promise<void>;
  /** Returns the paths of the files directly inside `directory`, which may be missing. */
  listFiles(directory: string): Promise<string[]>;
}

export interface FileSystem {
  /** Returns a store in `directory` of the document directory, which the system never clears. */
  getDocumentStore(directory: string): FileStore;
  /** Temporary files, which the system may clear at any time. */
  cacheStore: FileStore;
  /** Opens a URI from a store, the camera, a picker or the photo library. */
  openReader(uri: string): Promise<FileReader>;
  /** Deletes a temporary file that the camera, a picker or the image processor produced. */
  deleteTemporaryFile(uri: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
