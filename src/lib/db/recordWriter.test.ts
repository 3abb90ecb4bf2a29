import { createTestDiary, createTestTree } from '@test/factories';

import { writeRecords } from '@/lib/diary';

import { syncState, trees } from './schema';

async function createSyncedTree() {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  await diary.database.write((tx) => tx.update(trees).set({ pendingGroups: null }));
  return {
    diary,
    updateTree: (patch) => writeRecords(diary, (writer) => writer.update('tree', treeId, patch)),
    readTree: () => diary.database.read.select().from(trees).get(),
  };
}

it('marks every group of a new record as pending', async () => {
  const diary = await createTestDiary();

  await createTestTree(diary);

  const tree = await diary.database.read.select().from(trees).get();
  expect(tree.pendingGroups).toEqual([
    'details',
    'location',
    'privacy',
    'reminder',
    'memorial',
    'deletion',
  ]);
});

it('marks only the groups whose values change', async () => {
  const { updateTree, readTree } = await createSyncedTree();

  await updateTree({ name: 'Renamed', privacy: 'private' });

  expect((await readTree()).pendingGroups).toEqual(['details']);
});

it('advances a group timestamp when the device clock was set back', async () => {
  const { diary, updateTree, readTree } = await createSyncedTree();
  diary.platform.clock.setNow('2020-01-01T00:00:00Z');

  await updateTree({ name: 'Renamed' });

  expect((await readTree()).groupTimestamps.details).toBe('2027-01-10T12:00:00.001Z');
});

it('corrects timestamps by the server clock offset', async () => {
  const { diary, updateTree, readTree } = await createSyncedTree();
  await diary.database.write((tx) => tx.insert(syncState).values({ clockOffsetMs: 60_000 }));

  await updateTree({ name: 'Renamed' });

  expect((await readTree()).groupTimestamps.details).toBe('2027-01-10T12:01:00.000Z');
});

it('updates the search text with the row', async () => {
  const { updateTree, readTree } = await createSyncedTree();

  await updateTree({ name: 'Le Chêne' });

  expect((await readTree()).searchText).toContain('le chene');
});
