import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';

import { deleteTree } from '@/features/trees/core';
import { users } from '@/lib/db';

import { getVisitDetails, listTimelineVisits } from './timeline';

it('pages the visits newest first', async () => {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  for (const year of ['2023', '2026', '2024', '2025']) {
    await createTestVisit(diary, treeId, { takenAtLocal: `${year}-05-01T10:00:00`, note: year });
  }

  const page = await listTimelineVisits(diary, treeId, { limit: 2, offset: 1 });

  expect(page.map(({ visit }) => visit.note)).toEqual(['2025', '2024']);
});

it('credits a visit to its author', async () => {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  const maya = { id: 'maya', displayName: 'Maya', createdAt: '2026-01-01T00:00:00.000Z' };
  await diary.database.write((tx) => tx.insert(users).values(maya));
  await createTestVisit({ ...diary, userId: maya.id }, treeId);

  const [entry] = await listTimelineVisits(diary, treeId, { limit: 1, offset: 0 });

  expect(entry?.author).toEqual({ displayName: 'Maya', avatarUrl: null });
});

it('finds no visit in a deleted tree', async () => {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  const { visitId } = await createTestVisit(diary, treeId);

  await deleteTree(diary, treeId);

  expect(await getVisitDetails(diary, visitId)).toBeNull();
});
