import { inflateSync, strFromU8 } from 'fflate';

import type { FileReader } from '@/lib/platform';

import {
  CENTRAL_HEADER,
  decodeField,
  ENCRYPTED_FLAG,
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  STORED_METHOD,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
} from './zipFormat';

/** Enough for 300,000 photos. */
const MAX_DIRECTORY_BYTES = 50_000_000;

export interface ZipEntry {
  path: string;
  isStored: boolean;
  isEncrypted: boolean;
  crc32: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

async function readRange(file: FileReader, offset: number, byteCount: number): Promise<Uint8Array> {
  if (offset + byteCount > file.byteCount) {
    throw new RangeError(`${byteCount} bytes at ${offset} exceed a file of ${file.byteCount}`);
  }
  return file.read(offset, byteCount);
}

function hasSignature(bytes: Uint8Array, offset: number, record: { signature: number }): boolean {
  return offset >= 0 && decodeField(bytes, offset, 4) === record.signature;
}

/** True for a ZIP file even if its end is missing. */
export async function startsWithZipHeader(file: FileReader): Promise<boolean> {
  return file.byteCount >= 4 && hasSignature(await file.read(0, 4), 0, LOCAL_HEADER);
}

async function findDirectory(file: FileReader): Promise<{ offset: number; byteCount: number }> {
  // A comment of up to `MAX_UINT16` bytes may follow the end record.
  const maxTailByteCount = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_UINT16;
  const tailByteCount = Math.min(file.byteCount, maxTailByteCount);
  const tail = await file.read(file.byteCount - tailByteCount, tailByteCount);
  let endOffset = tail.length - END_RECORD.byteCount;
  while (endOffset >= 0 && !hasSignature(tail, endOffset, END_RECORD)) {
    endOffset -= 1;
  }
  if (endOffset < 0) {
    throw new Error('The file has no end of central directory record');
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (!hasSignature(tail, locatorOffset, ZIP64_LOCATOR)) {
    return {
      byteCount: decodeField(tail, endOffset + 12, 4),
      offset: decodeField(tail, endOffset + 16, 4),
    };
  }
  const recordOffset = decodeField(tail, locatorOffset + 8, 8);
  const record = await readRange(file, recordOffset, ZIP64_END_RECORD.byteCount);
  return { byteCount: decodeField(record, 40, 8), offset: decodeField(record, 48, 8) };
}

/** Returns the offset of the ZIP64 values in an entry's extra fields. */
function findZip64Values(extra: Uint8Array): number {
  let offset = 0;
  while (decodeField(extra, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + decodeField(extra, offset + 2, 2);
  }
  return offset + 4;
}

function parseEntry(header: Uint8Array, name: Uint8Array, extra: Uint8Array): ZipEntry {
  let zip64ValueCount = 0;
  function decodeWideField(offset: number): number {
    const value = decodeField(header, offset, 4);
    if (value < MAX_UINT32) {
      return value;
    }
    zip64ValueCount += 1;
    return decodeField(extra, findZip64Values(extra) + 8 * (zip64ValueCount - 1), 8);
  }

  return {
    path: strFromU8(name),
    isEncrypted: (decodeField(header, 8, 2) & ENCRYPTED_FLAG) !== 0,
    isStored: decodeField(header, 10, 2) === STORED_METHOD,
    crc32: decodeField(header, 16, 4),
    // The ZIP64 values are in this order.
    byteCount: decodeWideField(24),
    compressedByteCount: decodeWideField(20),
    headerOffset: decodeWideField(42),
  };
}

/** Reads the central directory. Rejects if it is malformed. */
export async function listZipEntries(file: FileReader): Promise<ZipEntry[]> {
  const { offset, byteCount } = await findDirectory(file);
  if (byteCount > MAX_DIRECTORY_BYTES) {
    throw new RangeError(`The central directory has ${byteCount} bytes`);
  }
  let remaining = await readRange(file, offset, byteCount);
  const entries: ZipEntry[] = [];
  while (remaining.length > 0) {
    if (!hasSignature(remaining, 0, CENTRAL_HEADER)) {
      throw new Error(`Entry ${entries.length} has no central header`);
    }
    const nameEnd = CENTRAL_HEADER.byteCount + decodeField(remaining, 28, 2);
    const extraEnd = nameEnd + decodeField(remaining, 30, 2);
    const name = remaining.subarray(CENTRAL_HEADER.byteCount, nameEnd);
    entries.push(parseEntry(remaining, name, remaining.subarray(nameEnd, extraEnd)));
    remaining = remaining.subarray(extraEnd + decodeField(remaining, 32, 2));
  }
  return entries;
}

/** Returns a stored or deflated entry. The caller verifies the content. */
export async function readZipEntry(
  file: FileReader,
  entry: ZipEntry,
  maxByteCount: number,
): Promise<Uint8Array> {
  if (Math.max(entry.byteCount, entry.compressedByteCount) > maxByteCount) {
    throw new RangeError(`Entry ${entry.path} has more than ${maxByteCount} bytes`);
  }
  const header = await readRange(file, entry.headerOffset, LOCAL_HEADER.byteCount);
  const nameAndExtraByteCount = decodeField(header, 26, 2) + decodeField(header, 28, 2);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.byteCount + nameAndExtraByteCount;
  const data = await readRange(file, dataOffset, entry.compressedByteCount);
  // With `out`, fflate never allocates more than the declared size.
  return entry.isStored ? data : inflateSync(data, { out: new Uint8Array(entry.byteCount) });
}
