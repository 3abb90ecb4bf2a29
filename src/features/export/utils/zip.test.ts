import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { FileReader } from '@/lib/platform';

import { createZipWriter } from './createZipWriter';
import { listZipEntries, readZipEntry } from './readZip';

/** A file that keeps the appended arrays, so that one array can stand for gigabytes. */
function createMemoryFile() {
  const parts: { offset: number; bytes: Uint8Array }[] = [];
  const file = {
    byteCount: 0,
    async append(bytes: Uint8Array) {
      parts.push({ offset: file.byteCount, bytes });
      file.byteCount += bytes.length;
    },
    async read(start: number, length: number) {
      const slices = parts
        .filter(({ offset }) => offset < start + length)
        .map(({ offset, bytes }) =>
          bytes.subarray(Math.max(start - offset, 0), start + length - offset),
        );
      return new Uint8Array(Buffer.concat(slices));
    },
    close: async () => {},
  };
  return file;
}

async function writeZip(files: [path: string, bytes: Uint8Array][]) {
  const file = createMemoryFile();
  const zip = createZipWriter(file, new Date('2027-01-10T12:00:00'));
  for (const [path, bytes] of files) {
    await zip.addFile(path, bytes);
  }
  await zip.finish();
  return file;
}

async function createFile(bytes: Uint8Array) {
  const file = createMemoryFile();
  await file.append(bytes);
  return file;
}

async function readLastText(file: FileReader, maxByteCount = 1_000) {
  const entries = await listZipEntries(file);
  return strFromU8(await readZipEntry(file, entries.at(-1)!, maxByteCount));
}

// Checksums of gigabytes would make the test slow.
jest.mock('crc-32', () => ({ buf: () => 0 }));

it('writes a file that fflate reads', async () => {
  const file = await writeZip([['photos/桜 🌸/a.txt', strToU8('blossom')]]);

  const files = unzipSync(await file.read(0, file.byteCount));

  expect(files).toEqual({ 'photos/桜 🌸/a.txt': strToU8('blossom') });
});

it('reads a deflated entry that fflate wrote', async () => {
  const file = await createFile(zipSync({ 'a.txt': strToU8('leaf '.repeat(100)) }));

  expect(await readLastText(file)).toBe('leaf '.repeat(100));
});

it('reads back an entry that starts beyond 4 GB', async () => {
  const padding = new Uint8Array(100_000_000);
  const largeFiles = Array.from({ length: 44 }, (_, index): [string, Uint8Array] => [
    `${index}.jpg`,
    padding,
  ]);

  const file = await writeZip([...largeFiles, ['last.txt', strToU8('the end')]]);

  expect(file.byteCount).toBeGreaterThan(2 ** 32);
  expect(await readLastText(file)).toBe('the end');
});

it('refuses an entry over the size limit before inflating it', async () => {
  const file = await createFile(zipSync({ 'a.txt': new Uint8Array(1_001) }));

  await expect(readLastText(file, 1_000)).rejects.toThrow('a.txt has more than 1000 bytes');
});
