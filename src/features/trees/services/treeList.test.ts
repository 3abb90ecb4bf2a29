import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';

import { countTrees, listSortedTrees } from './treeList';
import { deleteTree } from './treeMutations';

async function createDiaryWithTrees() {
  const diary = await createTestDiary();
  const rows = [
    { name: 'cherry', reminderDays: null, takenAtLocal: '2027-01-05T10:00:00' },
    { name: 'Érable', reminderDays: 30, takenAtLocal: '2027-01-01T10:00:00' },
    { name: 'Fir', reminderDays: 30, takenAtLocal: '2026-12-11T12:00:00' },
  ];
  for (const { takenAtLocal, ...tree } of rows) {
    await createTestVisit(diary, await createTestTree(diary, tree), { takenAtLocal });
  }
  const unvisitedTreeId = await createTestTree(diary, { name: 'Ash', reminderDays: 7 });
  return { diary, unvisitedTreeId };
}

it.each([
  ['name', ['Ash', 'cherry', 'Érable', 'Fir']],
  ['lastVisit', ['cherry', 'Érable', 'Fir', 'Ash']],
  ['dueDate', ['Fir', 'Érable', 'cherry', 'Ash']],
] as const)('sorts by %s', async (sortOrder, expectedNames) => {
  const { diary } = await createDiaryWithTrees();

  const summaries = await listSortedTrees(diary, sortOrder, { limit: 10, offset: 0 });

  expect(summaries.map(({ tree }) => tree.name)).toEqual(expectedNames);
});

it('returns only the requested page', async () => {
  const { diary } = await createDiaryWithTrees();

  const summaries = await listSortedTrees(diary, 'name', { limit: 2, offset: 1 });

  expect(summaries.map(({ tree }) => tree.name)).toEqual(['cherry', 'Érable']);
});

it.each([
  ['2027-01-10T11:59:59.999Z', 0],
  ['2027-01-10T12:00:00.000Z', 1],
])('counts the due trees at %s', async (now, expectedCount) => {
  const { diary } = await createDiaryWithTrees();
  diary.platform.clock.setNow(now);

  expect((await countTrees(diary)).dueCount).toBe(expectedCount);
});

it('does not count a deleted tree', async () => {
  const { diary, unvisitedTreeId } = await createDiaryWithTrees();

  await deleteTree(diary, unvisitedTreeId);

  expect((await countTrees(diary)).treeCount).toBe(3);
});
