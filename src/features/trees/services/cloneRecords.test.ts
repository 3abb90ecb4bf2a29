import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';

import { photos, trees, visits } from '@/lib/db';

import { cloneRecords } from './cloneRecords';

async function readRecords({ database: { read } }) {
  return {
    trees: await read.select().from(trees),
    visits: await read.select().from(visits),
    photos: await read.select().from(photos),
  };
}

async function createCloneRequest() {
  const source = await createTestDiary();
  const treeId = await createTestTree(source);
  await createTestVisit(source, treeId, { note: 'First leaves.' });
  await source.database.write((tx) => tx.update(trees).set({ privacy: 'public' }));
  const target = await createTestDiary(undefined, 'jo');
  async function storeFiles(photo, newPhotoId) {
    const path = `photos/${newPhotoId}.jpg`;
    await target.files.copyFrom(source.files.getUri(photo.localPath), path);
    return { localPath: path, thumbnailPath: path };
  }
  return { target, request: { ...(await readRecords(source)), storeFiles } };
}

it('links the clones to each other by new ids', async () => {
  const { target, request } = await createCloneRequest();

  await cloneRecords(target, request);

  const clones = await readRecords(target);
  expect(clones.trees[0].id).not.toBe(request.trees[0].id);
  expect(clones.visits[0].treeId).toBe(clones.trees[0].id);
  expect(clones.photos[0].visitId).toBe(clones.visits[0].id);
});

it("makes the clone of a public tree the user's own private tree", async () => {
  const { target, request } = await createCloneRequest();

  await cloneRecords(target, request);

  expect((await readRecords(target)).trees).toMatchObject([{ ownerId: 'jo', privacy: 'private' }]);
});

it("names another person's visit in its note", async () => {
  const { target, request } = await createCloneRequest();

  await cloneRecords(target, {
    ...request,
    visits: [{ ...request.visits[0], authorName: 'Maya' }],
  });

  expect((await readRecords(target)).visits[0].note).toBe('First leaves.\n— Maya');
});

it('leaves no row and no file when the transaction fails', async () => {
  const { target, request } = await createCloneRequest();
  const writeMore = () => Promise.reject(new Error('Interrupted'));

  await expect(cloneRecords(target, { ...request, writeMore })).rejects.toThrow('Interrupted');

  expect(await readRecords(target)).toEqual({ trees: [], visits: [], photos: [] });
  expect(await target.files.listFiles('photos')).toEqual([]);
});
