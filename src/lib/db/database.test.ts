import { createTestDiary, createTestTree } from '@test/factories';

import { trees } from './schema';

function readTreeNames(diary) {
  return diary.database.read.select({ name: trees.name }).from(trees);
}

it('rolls back a transaction that throws', async () => {
  const diary = await createTestDiary();
  await createTestTree(diary, { name: 'Old oak' });

  const write = diary.database.write(async (tx) => {
    await tx.update(trees).set({ name: 'Renamed' });
    throw new Error('Interrupted');
  });

  await expect(write).rejects.toThrow('Interrupted');
  expect(await readTreeNames(diary)).toEqual([{ name: 'Old oak' }]);
});

it('hides uncommitted rows from a concurrent read', async () => {
  const diary = await createTestDiary();
  await createTestTree(diary, { name: 'Old oak' });
  let concurrentRead;

  await diary.database.write(async (tx) => {
    await tx.update(trees).set({ name: 'Intermediate' });
    concurrentRead = readTreeNames(diary).execute();
    await tx.select().from(trees);
    await tx.update(trees).set({ name: 'Final' });
  });

  expect(await concurrentRead).toEqual([{ name: 'Final' }]);
});

it('reports a full database as the cause of a failed write', async () => {
  const diary = await createTestDiary();
  await diary.database.write((tx) => tx.connection.execute('PRAGMA max_page_count = 1'));

  const write = createTestTree(diary, { storyNote: 'x'.repeat(100_000) });

  await expect(write).rejects.toMatchObject({ message: 'database or disk is full' });
});
