import { createTestTree, createTestVisit } from '@test/factories';
import {
  createSharedTree,
  createSyncedPair,
  interceptResponses,
  readNotes,
} from '@test/sync/devices';
import { setUpRealServer } from '@test/sync/setUpRealServer';

import { getTreeSummary } from '@/features/trees/core';
import { deleteVisit } from '@/features/visits/core';

import { listDetachedTrees } from './detachedTrees';
import { syncRecords } from './syncRecords';

const DELETED_AT = '2026-12-01T00:00:00.000Z';
const server = setUpRealServer();

it('removes a purged tree from a device that was offline', async () => {
  const { first, second, treeId } = await createSyncedPair(server);
  await first.update('tree', treeId, { deletedAt: DELETED_AT });
  await first.sync();
  await server.purgeDeletions();

  await second.sync();

  expect(await second.readTrees()).toEqual([]);
  expect(await second.diary.files.listFiles('photos')).toEqual([]);
});

it('keeps a visit that an offline device added to a purged tree', async () => {
  const { first, second, treeId } = await createSyncedPair(server);
  await createTestVisit(second.diary, treeId, { note: 'Offline' });
  await first.update('tree', treeId, { deletedAt: DELETED_AT });
  await first.sync();
  await server.purgeDeletions();

  await second.sync();

  expect(await readNotes(second)).toEqual(['Offline']);
  expect(await listDetachedTrees(second.diary)).toMatchObject([{ visitCount: 1 }]);
});

it('keeps a refused visit apart from its tree', async () => {
  const { first, treeId } = await createSyncedPair(server);
  await createTestVisit(first.diary, treeId, { note: 'Refused', headingDeg: 999 });

  await first.sync();

  expect(await getTreeSummary(first.diary, treeId)).toMatchObject({ visitCount: 1 });
  expect(await listDetachedTrees(first.diary)).toMatchObject([{ visitCount: 1 }]);
});

it('keeps a tree that was restored offline and purged before the next sync', async () => {
  const { first, treeId } = await createSyncedPair(server);
  await first.update('tree', treeId, { deletedAt: DELETED_AT });
  await first.sync();
  await first.update('tree', treeId, { deletedAt: null });
  await server.purgeDeletions();

  await first.sync();

  expect(await listDetachedTrees(first.diary)).toMatchObject([{ visitCount: 1 }]);
  expect(await first.diary.files.listFiles('photos')).toHaveLength(1);
});

it('keeps a visit that was restored offline and purged before the next sync', async () => {
  const { first, visitId } = await createSyncedPair(server);
  await deleteVisit(first.diary, visitId);
  await first.sync();
  await first.update('visit', visitId, { deletedAt: null, deletedBy: null });
  await server.purgeDeletions();

  await first.sync();

  expect(await listDetachedTrees(first.diary)).toMatchObject([{ visitCount: 1 }]);
});

async function purgeDeletedPhoto() {
  const pair = await createSyncedPair(server);
  await pair.first.update('photo', pair.photoId, { deletedAt: DELETED_AT });
  await pair.first.sync();
  await server.purgeDeletions();
  return pair;
}

it('backs up a photo that was restored offline and purged before the next sync', async () => {
  const { first, second, visitId, photoId } = await purgeDeletedPhoto();
  await first.update('photo', photoId, { deletedAt: null });

  await first.sync();
  await first.sync();

  await second.sync();
  expect(await second.readPhotos()).toMatchObject([{ visitId, localPath: expect.any(String) }]);
});

it('keeps a purged photo that is restored between the push and the pull', async () => {
  const { first, photoId } = await purgeDeletedPhoto();
  const api = interceptResponses(first.api, () =>
    first.update('photo', photoId, { deletedAt: null }),
  );

  await syncRecords({ diary: first.diary, api });

  expect(await first.diary.files.listFiles('photos')).toHaveLength(1);
});

it('does not bring back a purged photo that an offline device only aligned', async () => {
  const { second, photoId } = await purgeDeletedPhoto();
  const transform = { scale: 1, rotationDeg: 0, translateX: 0, translateY: 0 };
  const alignment = { ...transform, source: 'automatic', referenceFrameId: photoId };
  await second.update('photo', photoId, { alignment });

  await second.sync();

  expect(await second.readPhotos()).toEqual([]);
});

it('keeps a visit that an offline device moved out of a purged tree', async () => {
  const { first, second, treeId, visitId } = await createSyncedPair(server);
  await second.update('visit', visitId, { treeId: await createTestTree(second.diary) });
  await first.update('tree', treeId, { deletedAt: DELETED_AT });
  await first.sync();
  await server.purgeDeletions();

  await second.sync();

  expect(await readNotes(second)).toEqual(['First leaves']);
});

async function purgeKeeperVisit(deleter: 'owner' | 'keeper') {
  const devices = await createSharedTree(server);
  const { owner, keeper, treeId } = devices;
  const { visitId } = await createTestVisit(keeper.diary, treeId, { note: 'By the keeper' });
  await keeper.sync();
  await owner.sync();
  await deleteVisit(devices[deleter].diary, visitId);
  await owner.sync();
  await keeper.sync();
  await server.purgeDeletions();
  await keeper.sync();
  return keeper;
}

it("offers a keeper their visit when the owner's deletion of it is purged", async () => {
  const keeper = await purgeKeeperVisit('owner');

  expect(await listDetachedTrees(keeper.diary)).toMatchObject([{ visitCount: 1 }]);
  expect(await keeper.diary.files.listFiles('photos')).toHaveLength(1);
});

it("removes a keeper's visit when their own deletion of it is purged", async () => {
  const keeper = await purgeKeeperVisit('keeper');

  expect(await keeper.readVisits()).toEqual([]);
});

it('offers a visit that an offline device added to a tree after its deletion', async () => {
  const { first, second, treeId } = await createSyncedPair(server);
  await first.update('tree', treeId, { deletedAt: DELETED_AT });
  await first.sync();
  second.platform.clock.advance(60_000);
  await createTestVisit(second.diary, treeId);

  await second.sync();

  expect(await listDetachedTrees(second.diary)).toMatchObject([{ visitCount: 1 }]);
});

it('undoes a move into a tree that another device had deleted', async () => {
  const { first, second, treeId, visitId } = await createSyncedPair(server);
  const deletedTreeId = await createTestTree(second.diary);
  await second.sync();
  await first.sync();
  await first.update('tree', deletedTreeId, { deletedAt: DELETED_AT });
  await first.sync();
  second.platform.clock.advance(60_000);
  await second.update('visit', visitId, { treeId: deletedTreeId });

  await second.sync();

  expect(await second.readVisits()).toMatchObject([{ treeId }]);
});
