import { buf as computeCrc32 } from 'crc-32';
import { strToU8 } from 'fflate';

import type { FileWriter } from '@/lib/platform';

import {
  CENTRAL_HEADER,
  encodeFields,
  END_RECORD,
  type Field,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  STORED_METHOD,
  UTF8_FLAG,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
} from './zipFormat';

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
/** With the default host, MS-DOS, Info-ZIP's `unzip` misreads UTF-8 names. */
const MADE_BY_UNIX = (3 << 8) | ZIP64_VERSION;
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 2 ** 16;
const DOS_EPOCH_YEAR = 1980;

export interface ZipWriter {
  addFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Writes the central directory. The caller closes the file. */
  finish(): Promise<void>;
}

function getDosTimeFields(time: Date): Field[] {
  const year = Math.max(time.getFullYear() - DOS_EPOCH_YEAR, 0);
  return [
    [2, (time.getHours() << 11) | (time.getMinutes() << 5) | (time.getSeconds() >> 1)],
    [2, (year << 9) | ((time.getMonth() + 1) << 5) | time.getDate()],
  ];
}

function encodeCentralHeader(entryFields: Field[], name: Uint8Array, offset: number): Uint8Array {
  const extra =
    offset < MAX_UINT32 ? [] : encodeFields([2, ZIP64_EXTRA_FIELD_ID], [2, 8], [8, offset]);
  const header = encodeFields(
    [4, CENTRAL_HEADER.signature],
    [2, MADE_BY_UNIX],
    ...entryFields,
    [2, extra.length],
    [2, 0], // comment length
    [2, 0], // disk number
    [2, 0], // internal attributes
    [4, REGULAR_FILE_ATTRIBUTES],
    [4, Math.min(offset, MAX_UINT32)],
  );
  return Uint8Array.from([...header, ...name, ...extra]);
}

function encodeEndRecords(entryCount: number, startOffset: number, endOffset: number): Uint8Array {
  const directoryByteCount = endOffset - startOffset;
  const endRecord = encodeFields(
    [4, END_RECORD.signature],
    [4, 0], // disk numbers
    [2, Math.min(entryCount, MAX_UINT16)], // on this disk
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, directoryByteCount],
    [4, Math.min(startOffset, MAX_UINT32)],
    [2, 0], // comment length
  );
  if (entryCount < MAX_UINT16 && startOffset < MAX_UINT32) {
    return Uint8Array.from(endRecord);
  }
  const zip64Records = encodeFields(
    [4, ZIP64_END_RECORD.signature],
    [8, ZIP64_END_RECORD.byteCount - 12], // without these first two fields
    [2, MADE_BY_UNIX],
    [2, ZIP64_VERSION], // needed
    [8, 0], // disk numbers
    [8, entryCount], // on this disk
    [8, entryCount],
    [8, directoryByteCount],
    [8, startOffset],
    [4, ZIP64_LOCATOR.signature],
    [4, 0], // disk number
    [8, endOffset],
    [4, 1], // disk count
  );
  return Uint8Array.from([...zip64Records, ...endRecord]);
}

/** Writes each file at once and uncompressed, so only the directory stays in memory. */
export function createZipWriter(output: Pick<FileWriter, 'append'>, modifiedAt: Date): ZipWriter {
  const centralHeaders: Uint8Array[] = [];
  let offset = 0;

  async function appendBytes(bytes: Uint8Array): Promise<void> {
    await output.append(bytes);
    offset += bytes.length;
  }

  return {
    async addFile(path, bytes) {
      const name = strToU8(path);
      const entryFields: Field[] = [
        [2, offset < MAX_UINT32 ? BASE_VERSION : ZIP64_VERSION],
        [2, UTF8_FLAG],
        [2, STORED_METHOD],
        ...getDosTimeFields(modifiedAt),
        [4, computeCrc32(bytes) >>> 0],
        [4, bytes.length], // compressed
        [4, bytes.length],
        [2, name.length],
      ];
      centralHeaders.push(encodeCentralHeader(entryFields, name, offset));
      const header = encodeFields([4, LOCAL_HEADER.signature], ...entryFields, [2, 0]);
      await appendBytes(Uint8Array.from([...header, ...name]));
      await appendBytes(bytes);
    },
    async finish() {
      const startOffset = offset;
      for (const header of centralHeaders) {
        await appendBytes(header);
      }
      await appendBytes(encodeEndRecords(centralHeaders.length, startOffset, offset));
    },
  };
}
