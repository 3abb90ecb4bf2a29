import { createTestVisit } from '@test/factories';
import { createDevice, createSharedTree, readNotes } from '@test/sync/devices';
import { setUpRealServer } from '@test/sync/setUpRealServer';

import { getTreeSummary } from '@/features/trees/core';

import { getBackupSummary } from './backupSummary';
import { discardDetachedTree, keepDetachedTree } from './detachedTrees';

const server = setUpRealServer();

/** The keeper has one synced and one unsynced visit when the membership ends. */
async function createRemovedKeeper() {
  const { owner, keeper, treeId } = await createSharedTree(server);
  await createTestVisit(owner.diary, treeId, { note: 'By the owner' });
  await owner.sync();
  await createTestVisit(keeper.diary, treeId, { note: 'Synced' });
  await keeper.sync();
  await createTestVisit(keeper.diary, treeId, { note: 'Unsynced' });
  await server.removeMember(treeId, keeper.account.id);
  await keeper.sync();
  keeper.activateSession();
  return { owner, keeper, treeId };
}

it("hides a lost tree and keeps only the user's own visits", async () => {
  const { keeper, treeId } = await createRemovedKeeper();

  expect(await getTreeSummary(keeper.diary, treeId)).toBeNull();
  expect(await readNotes(keeper)).toEqual(['Synced', 'Unsynced']);
  expect(await keeper.diary.files.listFiles('photos')).toHaveLength(2);
});

it('removes a lost tree that holds no visit of the user', async () => {
  const { keeper, treeId } = await createSharedTree(server);
  await server.removeMember(treeId, keeper.account.id);

  await keeper.sync();

  expect(await keeper.readTrees()).toEqual([]);
});

it('backs up a detached tree that the user keeps as their own', async () => {
  const { keeper, treeId } = await createRemovedKeeper();

  await keepDetachedTree(keeper.diary, treeId);

  await keeper.sync();
  const newPhone = await createDevice(server, keeper.account);
  await newPhone.sync();
  expect(await newPhone.readTrees()).toMatchObject([{ ownerId: keeper.account.id }]);
  expect(await readNotes(newPhone)).toEqual(['Synced', 'Unsynced']);
  expect(await newPhone.diary.files.listFiles('photos')).toHaveLength(2);
});

it('deletes the rows and files of a discarded tree', async () => {
  const { keeper, treeId } = await createRemovedKeeper();

  await discardDetachedTree(keeper.diary, treeId);

  expect(await keeper.readVisits()).toEqual([]);
  expect(await keeper.diary.files.listFiles('photos')).toEqual([]);
});

it('sends the unsynced visit when the keeper joins again', async () => {
  const { owner, keeper, treeId } = await createRemovedKeeper();
  await server.addMember(treeId, keeper.account.id);

  await keeper.sync();
  await keeper.sync();

  await owner.sync();
  expect(await readNotes(owner)).toEqual(['By the owner', 'Synced', 'Unsynced']);
});

it('counts the uploaded photos of a detached tree as outside the backup', async () => {
  const { keeper } = await createRemovedKeeper();

  expect(await getBackupSummary(keeper.diary)).toMatchObject({
    localOnlyPhotoCount: 1,
    unsavedPhotoCount: 1,
  });
});

it('downloads a file that has gone missing before it keeps a detached tree', async () => {
  const { keeper, treeId } = await createRemovedKeeper();
  const photo = (await keeper.readPhotos()).find(({ remoteKey }) => remoteKey !== null);
  await keeper.diary.files.delete(photo.localPath);

  await keepDetachedTree(keeper.diary, treeId);

  expect(await keeper.diary.files.listFiles('photos')).toHaveLength(2);
});
