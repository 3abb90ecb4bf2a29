import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../temporaryDirectory';

// The part of expo-file-system that src/native/ uses, on plain paths. Like the native module, it
// throws on a missing parent, on deleting a missing entry and on an overwrite without the option.

type Segment = string | Entry;

function joinSegments(...segments: Segment[]) {
  return path.join(
    ...segments.map((segment) => (segment instanceof Entry ? segment.uri : segment)),
  );
}

function readStats(uri: string) {
  return fs.statSync(uri, { throwIfNoEntry: false });
}

class Entry {
  uri: string;

  constructor(...segments: Segment[]) {
    this.uri = joinSegments(...segments);
  }
  get name() {
    return path.basename(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return readStats(this.uri)?.isDirectory() ?? false;
  }
  create({ intermediates = false }) {
    fs.mkdirSync(this.uri, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const UploadType = { BINARY_CONTENT: 0 };

/** Like the native handle, it needs an existing file and does not truncate it. */
class FileHandle {
  offset = 0;
  private descriptor: number;

  constructor(uri: string, mode: string) {
    this.descriptor = fs.openSync(uri, mode === FileMode.ReadOnly ? 'r' : 'r+');
  }
  get size() {
    return fs.fstatSync(this.descriptor).size;
  }
  readBytes(length: number) {
    const bytes = new Uint8Array(length);
    const byteCount = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += byteCount;
    return bytes.slice(0, byteCount);
  }
  writeBytes(bytes: Uint8Array) {
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }
  close() {
    fs.closeSync(this.descriptor);
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get exists() {
    return readStats(this.uri)?.isFile() ?? false;
  }
  get size() {
    return readStats(this.uri)?.size ?? 0;
  }
  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }
  create({ intermediates = false, overwrite = false }) {
    if (intermediates) {
      this.parentDirectory.create({ intermediates });
    }
    fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  }
  open(mode: string) {
    return new FileHandle(this.uri, mode);
  }
  async upload() {
    throw new Error('File.upload has no stubbed response');
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }
  write(bytes: Uint8Array) {
    fs.writeFileSync(this.uri, bytes);
  }
  async copy(destination: File, { overwrite = false } = {}) {
    fs.copyFileSync(this.uri, destination.uri, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(destination: File, options = {}) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}

const rootDirectory = createTemporaryDirectory();

export const Paths = {
  document: new Directory(rootDirectory, 'document'),
  cache: new Directory(rootDirectory),
  join: joinSegments,
  info: (uri: string) => ({ isDirectory: readStats(uri)?.isDirectory() ?? null }),
};
