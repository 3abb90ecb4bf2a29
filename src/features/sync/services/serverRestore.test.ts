import { createTestTree, createTestVisit } from '@test/factories';
import { createDevice, createSharedTree, createSyncedPair } from '@test/sync/devices';
import { setUpRealServer } from '@test/sync/setUpRealServer';

import { setFormerOptOut } from '@/features/memberships/services/formerMemberships';
import {
  createInvite,
  listOpenInvites,
  revokeInvite,
} from '@/features/memberships/services/invites';
import { removeMember, setHiddenFromPublic } from '@/features/memberships/services/memberMutations';

import { syncDiary } from './syncDiary';

const DELETED_AT = '2026-12-01T00:00:00.000Z';
const server = setUpRealServer();

it('refills a server that was restored from an older backup', async () => {
  const { first, second, treeId } = await createSyncedPair(server);
  await server.backUpDatabase();
  await createTestVisit(first.diary, treeId, { note: 'From the first phone' });
  await createTestVisit(second.diary, treeId, { note: 'From the second phone' });
  await first.sync();
  await second.sync();
  await server.restoreDatabase();

  await first.sync();
  await second.sync();

  const newPhone = await createDevice(server, first.account);
  await newPhone.sync();
  expect((await newPhone.readVisits()).map(({ note }) => note).sort()).toEqual([
    'First leaves',
    'From the first phone',
    'From the second phone',
  ]);
  expect((await newPhone.readPhotos()).filter(({ localPath }) => localPath)).toHaveLength(3);
});

it("keeps a keeper's visits out of the story when the restored server lacks their opt-out", async () => {
  const { owner, keeper, treeId } = await createSharedTree(server);
  await owner.update('tree', treeId, { privacy: 'public' });
  await owner.sync();
  await server.backUpDatabase();
  await keeper.api.request('put', '/trees/{treeId}/membership', {
    path: { treeId },
    body: { isHiddenFromPublic: true },
  });
  await createTestVisit(keeper.diary, treeId);
  await keeper.sync();
  await server.restoreDatabase();

  await keeper.sync();

  const story = await owner.api.request('get', '/stories/{id}', { path: { id: treeId } });
  expect(story.visits).toEqual([]);
});

it('keeps a live tree that a restored server purges before the device syncs', async () => {
  const { first, treeId } = await createSyncedPair(server);
  await first.update('tree', treeId, { deletedAt: DELETED_AT });
  await first.sync();
  await server.backUpDatabase();
  await first.update('tree', treeId, { deletedAt: null });
  await first.sync();
  await server.restoreDatabase();
  await server.purgeDeletions();

  await first.sync();

  expect(await first.diary.files.listFiles('photos')).toHaveLength(1);
});

async function backUpSharedTree(privacy = 'private') {
  const devices = await createSharedTree(server);
  await devices.owner.update('tree', devices.treeId, { privacy });
  await devices.owner.sync();
  await server.backUpDatabase();
  return devices;
}

async function pullNotes({ account }) {
  const newPhone = await createDevice(server, account);
  await newPhone.sync();
  return (await newPhone.readVisits()).map(({ note }) => note);
}

function fetchStory({ api }, treeId) {
  return api.request('get', '/stories/{id}', { path: { id: treeId } });
}

it('keeps later visits from a keeper who was removed after the backup', async () => {
  const { owner, keeper, treeId } = await backUpSharedTree();
  await server.removeMember(treeId, keeper.account.id);
  await createTestVisit(owner.diary, treeId, { note: 'After the removal' });
  await owner.sync();
  await server.restoreDatabase();

  await owner.sync();

  expect(await pullNotes(keeper)).toEqual([]);
});

it('leaves a keeper who was removed and joined again', async () => {
  const { owner, keeper, treeId } = await backUpSharedTree();
  await server.removeMember(treeId, keeper.account.id);
  await owner.sync();
  await server.addMember(treeId, keeper.account.id);
  await createTestVisit(owner.diary, treeId, { note: 'After the return' });
  await owner.sync();
  await server.restoreDatabase();

  await owner.sync();

  expect(await pullNotes(keeper)).toEqual(['After the return']);
});

it('repeats the opt-out of a keeper who has left since', async () => {
  const { owner, keeper, treeId } = await createSharedTree(server);
  await owner.update('tree', treeId, { privacy: 'public' });
  await owner.sync();
  await createTestVisit(keeper.diary, treeId);
  await keeper.sync();
  await server.backUpDatabase();
  const body = { isHiddenFromPublic: true };
  await keeper.api.request('put', '/trees/{treeId}/membership', { path: { treeId }, body });
  await keeper.sync();
  await server.removeMember(treeId, keeper.account.id);
  await keeper.sync();
  await server.restoreDatabase();

  await keeper.sync();

  expect((await fetchStory(owner, treeId)).visits).toEqual([]);
});

it('repeats an opt-out that a former keeper made after the backup', async () => {
  const { owner, keeper, treeId } = await createSharedTree(server);
  await owner.update('tree', treeId, { privacy: 'public' });
  await owner.sync();
  await createTestVisit(keeper.diary, treeId);
  await keeper.sync();
  await server.removeMember(treeId, keeper.account.id);
  await keeper.sync();
  await server.backUpDatabase();
  keeper.activateSession();
  await setFormerOptOut(keeper.diary, { treeId, isHiddenFromPublic: true });
  await keeper.sync();
  await server.restoreDatabase();

  await keeper.sync();

  expect((await fetchStory(owner, treeId)).visits).toEqual([]);
});

it("repeats the owner's opt-out for a tree that was created after the backup", async () => {
  const owner = await createDevice(server, await server.createAccount());
  await server.backUpDatabase();
  const treeId = await createTestTree(owner.diary);
  await owner.update('tree', treeId, { privacy: 'public' });
  await owner.sync();
  await setHiddenFromPublic(owner.diary, { treeId, isHiddenFromPublic: true });
  await createTestVisit(owner.diary, treeId);
  await owner.sync();
  await server.restoreDatabase();

  await owner.sync();

  expect((await fetchStory(owner, treeId)).visits).toEqual([]);
});

it.each([
  ['made private', { privacy: 'private' }],
  ['deleted', { deletedAt: DELETED_AT }],
])('withdraws the story of a tree that was %s after the backup', async (_, patch) => {
  const { owner, treeId } = await backUpSharedTree('public');
  await owner.update('tree', treeId, patch);
  await owner.sync();
  await server.restoreDatabase();

  await owner.sync();

  await expect(fetchStory(owner, treeId)).rejects.toMatchObject({ code: 'not_found' });
});

describe('an invite that was open at the backup', () => {
  async function backUpOpenInvite() {
    const { first: owner, treeId } = await createSyncedPair(server);
    owner.activateSession();
    await createInvite(owner.diary, treeId);
    await syncDiary(owner.diary);
    await server.backUpDatabase();
    return { owner, treeId };
  }

  async function listInvitesAfterRestore(owner, treeId) {
    await syncDiary(owner.diary);
    await server.restoreDatabase();
    await owner.sync();
    return (await owner.api.request('get', '/invites', { query: { treeId } })).invites;
  }

  it('is revoked again', async () => {
    const { owner, treeId } = await backUpOpenInvite();
    const [invite] = await listOpenInvites(owner.diary, treeId);

    await revokeInvite(owner.diary, invite.id);

    expect(await listInvitesAfterRestore(owner, treeId)).toEqual([]);
  });

  it('does not readmit someone who joined and was removed since', async () => {
    const { owner, treeId } = await backUpOpenInvite();
    const { id: userId } = await server.createAccount();
    await server.addMember(treeId, userId);

    await removeMember(owner.diary, { treeId, userId });

    expect(await listInvitesAfterRestore(owner, treeId)).toEqual([]);
  });
});
