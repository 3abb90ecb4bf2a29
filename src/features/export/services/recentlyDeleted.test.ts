import { deleteTree, getTreeSummary } from '@/features/trees/core';
import { deleteVisit } from '@/features/visits/core';
import { writeRecords } from '@/lib/diary';
import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { readDiaryState } from '@test/readDiaryState';

import { listDeletedItems, purgeExpiredItems, restoreDeletedItem } from './recentlyDeleted';

const THIRTY_DAYS_MS = 30 * 86_400_000;

async function createDiaryWithVisit(userId = 'guest') {
  const diary = await createTestDiary(createFakePlatform(), userId);
  const treeId = await createTestTree(diary);
  return { diary, treeId, ...(await createTestVisit(diary, treeId)) };
}

it('lists a deleted tree with its cover, and hides its deleted visits', async () => {
  const { diary, treeId, photoId } = await createDiaryWithVisit();
  await deleteVisit(diary, (await createTestVisit(diary, treeId)).visitId);
  await deleteTree(diary, treeId);

  expect(await listDeletedItems(diary)).toMatchObject([
    { entity: 'tree', id: treeId, photo: { thumbnailPath: `thumbnails/${photoId}.jpg` } },
  ]);
});

it('restores a tree as private, with its visits', async () => {
  const { diary, treeId } = await createDiaryWithVisit();
  await writeRecords(diary, (writer) => writer.update('tree', treeId, { privacy: 'public' }));
  await deleteTree(diary, treeId);

  await restoreDeletedItem(diary, { entity: 'tree', id: treeId });

  expect(await getTreeSummary(diary, treeId)).toMatchObject({
    tree: { privacy: 'private' },
    visitCount: 1,
  });
});

it('restores a single photo', async () => {
  const { diary, photoId } = await createDiaryWithVisit();
  await writeRecords(diary, (writer) =>
    writer.update('photo', photoId, { deletedAt: writer.timestamp }),
  );

  await restoreDeletedItem(diary, { entity: 'photo', id: photoId });

  expect((await readDiaryState(diary)).photos).toMatchObject([{ deletedAt: null }]);
});

it.each([
  { ownerId: 'me', authorId: 'other', deletedBy: 'me', expectedCount: 1 },
  { ownerId: 'me', authorId: 'other', deletedBy: 'other', expectedCount: 0 },
  { ownerId: 'other', authorId: 'me', deletedBy: 'me', expectedCount: 1 },
  { ownerId: 'other', authorId: 'me', deletedBy: 'other', expectedCount: 0 },
])(
  'lists $expectedCount for a visit by $authorId on a tree of $ownerId, deleted by $deletedBy',
  async ({ ownerId, authorId, deletedBy, expectedCount }) => {
    const { diary, treeId, visitId } = await createDiaryWithVisit('me');
    await writeRecords(diary, async (writer) => {
      await writer.update('tree', treeId, { ownerId });
      await writer.update('visit', visitId, { authorId, deletedBy, deletedAt: writer.timestamp });
    });

    expect(await listDeletedItems(diary)).toHaveLength(expectedCount);
  },
);

it('refuses to restore a visit of a deleted tree', async () => {
  const { diary, treeId, visitId } = await createDiaryWithVisit();
  await deleteVisit(diary, visitId);
  await deleteTree(diary, treeId);

  await expect(restoreDeletedItem(diary, { entity: 'visit', id: visitId })).rejects.toThrow(
    'can’t be restored',
  );
});

async function purgeAfterDeletion(userId: string, elapsedMs: number) {
  const { diary, treeId } = await createDiaryWithVisit(userId);
  await deleteTree(diary, treeId);
  diary.platform.clock.advance(elapsedMs);
  await purgeExpiredItems(diary);
  return readDiaryState(diary);
}

it('purges a guest’s tree with its visits and files after 30 days', async () => {
  expect(await purgeAfterDeletion('guest', THIRTY_DAYS_MS)).toEqual({
    trees: [],
    visits: [],
    photos: [],
    paths: [],
  });
});

it('keeps a deletion until 30 days have passed', async () => {
  expect((await purgeAfterDeletion('guest', THIRTY_DAYS_MS - 1)).trees).toHaveLength(1);
});

it('keeps an account’s deletion that has not been pushed', async () => {
  expect((await purgeAfterDeletion('me', 12 * THIRTY_DAYS_MS)).trees).toHaveLength(1);
});
