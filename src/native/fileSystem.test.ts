import { randomUUID } from 'node:crypto';

import type { FileStore } from '@/lib/platform';

import { createFileSystem } from './fileSystem';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));

const BYTES = Uint8Array.of(1, 2, 3);
let store: FileStore;

beforeEach(() => {
  store = createFileSystem().getDocumentStore(`diaries/${randomUUID()}`);
});

it('creates the parents of a written file', async () => {
  await store.writeBytes('photos/a.jpg', BYTES);

  expect(await store.readBytes('photos/a.jpg')).toEqual(BYTES);
});

it('replaces the destination of a copy', async () => {
  await store.writeBytes('source.jpg', BYTES);
  await store.writeBytes('photos/a.jpg', Uint8Array.of(9));

  await store.copyFrom(store.getUri('source.jpg'), 'photos/a.jpg');

  expect(await store.getByteCount('photos/a.jpg')).toBe(3);
});

it('has no byte count for a missing file', async () => {
  expect(await store.getByteCount('missing.jpg')).toBeNull();
});

it('lists files by their path in the store, without subdirectories', async () => {
  await store.writeBytes('photos/a.jpg', BYTES);
  await store.writeBytes('photos/nested/b.jpg', BYTES);

  expect(await store.listFiles('photos')).toEqual(['photos/a.jpg']);
});

it.each(['photos/a.jpg', 'photos', ''])('deletes the path "%s"', async (path) => {
  await store.writeBytes('photos/a.jpg', BYTES);

  await store.delete(path);

  expect(await store.listFiles('photos')).toEqual([]);
});

it('ignores the deletion of a missing path', async () => {
  await expect(store.delete('missing.jpg')).resolves.toBeUndefined();
});

it('leaves nothing of a longer file that it replaces', async () => {
  await store.writeBytes('a.jpg', BYTES);

  await store.writeBytes('a.jpg', Uint8Array.of(9));

  expect(await store.readBytes('a.jpg')).toEqual(Uint8Array.of(9));
});

it('appends at the end after an overwrite', async () => {
  const writer = await store.openWriter('videos/a.mp4');

  await writer.append(BYTES);
  await writer.overwrite(0, Uint8Array.of(9));
  await writer.append(Uint8Array.of(4));
  await writer.close();

  expect(await store.readBytes('videos/a.mp4')).toEqual(Uint8Array.of(9, 2, 3, 4));
});

it('reads each range from its own offset', async () => {
  await store.writeBytes('a.zip', BYTES);
  const reader = await createFileSystem().openReader(store.getUri('a.zip'));

  const ranges = [await reader.read(2, 5), await reader.read(0, 2)];
  await reader.close();

  expect(ranges).toEqual([Uint8Array.of(3), Uint8Array.of(1, 2)]);
});

it('rejects a reader of a missing file', async () => {
  await expect(createFileSystem().openReader(store.getUri('a.zip'))).rejects.toThrow('ENOENT');
});
