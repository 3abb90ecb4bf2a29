import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { createTestBucket, TEST_S3_URL } from '../../test/s3.ts';
import { createDirectoryStore } from './directoryStore.ts';
import type { ObjectStore } from './objectStore.ts';
import { createS3Store } from './s3Store.ts';

const directory = await mkdtemp(path.join(tmpdir(), 'leafback-store-'));
afterAll(() => rm(directory, { recursive: true }));

const stores: Record<string, ObjectStore> = { directory: createDirectoryStore(directory) };
if (TEST_S3_URL) stores.S3 = createS3Store(await createTestBucket());

describe.each(Object.entries(stores))('the %s store', (_name, store) => {
  function generateKey() {
    return `photos/ab/${randomUUID()}.jpg`;
  }

  async function readBytes(key: string) {
    return Buffer.from(await new Response((await store.get(key))?.body).arrayBuffer());
  }

  it('returns the bytes that were put', async () => {
    const [key, bytes] = [generateKey(), randomBytes(5_000_000)];

    await store.put(key, bytes);

    expect((await readBytes(key)).equals(bytes)).toBe(true);
  });

  it('reports the size of an object', async () => {
    const key = generateKey();
    await store.put(key, Buffer.alloc(12_345));

    const object = await store.get(key);
    await object?.body.cancel();

    expect(object?.byteCount).toBe(12_345);
  });

  it('keeps one whole version when a key is put twice at once', async () => {
    const key = generateKey();

    await Promise.all([
      store.put(key, Buffer.from('first')),
      store.put(key, Buffer.from('the second')),
    ]);

    expect(['first', 'the second']).toContain((await readBytes(key)).toString());
  });

  it('returns null for a missing key', async () => {
    expect(await store.get(generateKey())).toBeNull();
  });

  it('deletes an object', async () => {
    const key = generateKey();
    await store.put(key, Buffer.from('photo'));

    await store.delete(key);

    expect(await store.get(key)).toBeNull();
  });

  it('deletes a missing key without an error', async () => {
    await expect(store.delete(generateKey())).resolves.toBeUndefined();
  });
});
