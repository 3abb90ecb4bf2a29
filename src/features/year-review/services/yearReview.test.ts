import { deleteTree } from '@/features/trees/core';
import { deleteVisit } from '@/features/visits/core';
import { createTestDiary, createTestTree, createTestVisit, type TestDiary } from '@test/factories';

import { listVisitYears } from './visitYears';
import { getYearReview } from './yearReview';
import { listYearTrees } from './yearTrees';

let diary: TestDiary;

beforeEach(async () => {
  diary = await createTestDiary();
});

async function createVisitedTree(name: string, dates: string[]) {
  const treeId = await createTestTree(diary, { name });
  const visits = [];
  for (const date of dates) {
    visits.push(await createTestVisit(diary, treeId, { takenAtLocal: `${date}T10:00:00` }));
  }
  return { treeId, visits };
}

it('counts the trees met, the new trees and the visits of one year', async () => {
  await createVisitedTree('Oak', ['2024-06-01', '2025-01-01', '2025-12-31']);
  await createVisitedTree('Ash', ['2025-03-01', '2026-01-01']);
  await createVisitedTree('Elm', ['2024-03-01']);

  expect(await getYearReview(diary, 2025)).toMatchObject({
    treeCount: 2,
    newTreeCount: 1,
    visitCount: 3,
  });
});

it('counts the visits of each month', async () => {
  await createVisitedTree('Oak', ['2025-01-05', '2025-04-01', '2025-04-30', '2025-12-31']);

  const review = await getYearReview(diary, 2025);

  expect(review?.monthlyVisitCounts).toEqual([1, 0, 0, 2, 0, 0, 0, 0, 0, 0, 0, 1]);
});

it('names the tree with the most visits in that year', async () => {
  await createVisitedTree('Ash', ['2024-01-01', '2024-02-01', '2025-03-01']);
  await createVisitedTree('Oak', ['2025-01-01', '2025-02-01']);

  const review = await getYearReview(diary, 2025);

  expect(review?.mostVisitedTree).toMatchObject({
    name: 'Oak',
    visitCount: 2,
    isVisitedInEverySeason: false,
  });
});

it('notices visits in every season', async () => {
  await createVisitedTree('Oak', ['2025-01-01', '2025-04-01', '2025-07-01', '2025-10-01']);

  const review = await getYearReview(diary, 2025);

  expect(review?.mostVisitedTree.isVisitedInEverySeason).toBe(true);
});

it('fills the collage with different visits when there is one tree', async () => {
  const { visits } = await createVisitedTree('Oak', ['2025-04-01', '2025-10-01']);

  const review = await getYearReview(diary, 2025);

  expect(review?.collagePhotos.map((photo) => photo.visitId)).toEqual(
    visits.map((visit) => visit.visitId),
  );
});

it('returns null for a year without visits', async () => {
  await createVisitedTree('Oak', ['2024-06-01']);

  expect(await getYearReview(diary, 2025)).toBeNull();
});

it('leaves out deleted trees and visits', async () => {
  const oak = await createVisitedTree('Oak', ['2024-06-01', '2025-06-01']);
  const ash = await createVisitedTree('Ash', ['2023-06-01', '2025-06-01']);
  await deleteVisit(diary, oak.visits[0]!.visitId);
  await deleteTree(diary, ash.treeId);

  expect(await getYearReview(diary, 2025)).toMatchObject({
    treeCount: 1,
    newTreeCount: 1,
    visitCount: 1,
  });
  expect(await listVisitYears(diary)).toEqual([2025]);
});

it('puts a visit in its local year, which here is before its UTC year', async () => {
  const capture = { takenAtLocal: '2024-12-31T23:30:00', utcOffsetMinutes: -300 };
  await createTestVisit(diary, await createTestTree(diary), capture);

  expect(await listVisitYears(diary)).toEqual([2024]);
  expect((await getYearReview(diary, 2024))?.monthlyVisitCounts[11]).toBe(1);
});

it('shows each tree with the photo of its last visit in the year', async () => {
  const { visits } = await createVisitedTree('Oak', ['2025-09-01', '2025-03-01', '2026-01-01']);

  const [tree] = await listYearTrees(diary, 2025, { limit: 30, offset: 0 });

  expect(tree?.thumbnailPath).toBe(`thumbnails/${visits[0]!.photoId}.jpg`);
});

it('lists each year with a visit once, latest first', async () => {
  await createVisitedTree('Oak', ['2019-01-01', '2025-01-01', '2025-12-31', '2024-12-31']);

  expect(await listVisitYears(diary)).toEqual([2025, 2024, 2019]);
});
