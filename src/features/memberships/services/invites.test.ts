import { CREATED_INVITE, createSharedTreeDiary } from '@test/sharedTreeFactories';

import { syncDiary } from '@/features/sync/core';
import { deleteTree } from '@/features/trees/core';

import { createInvite, listOpenInvites, refreshInvites, revokeInvite } from './invites';
import { removeMember } from './memberMutations';

const { id, createdAt, expiresAt } = CREATED_INVITE;
const LISTED_INVITE = { id, createdAt, expiresAt };

let api;
let diary;
let treeId;

beforeEach(async () => {
  ({ api, diary, treeId } = await createSharedTreeDiary('owner'));
  api.routes['post /invites'] = () => CREATED_INVITE;
  api.routes['delete /invites'] = () => null;
});

afterEach(() => syncDiary(diary));

async function listOpenUrls() {
  return (await listOpenInvites(diary, treeId)).map(({ url }) => url);
}

it('pushes the tree before it requests an invite', async () => {
  let pushedIds;
  api.routes['post /invites'] = () => {
    pushedIds = api.pushedChanges.map((change) => change.id);
    return CREATED_INVITE;
  };

  await createInvite(diary, treeId);

  expect(pushedIds).toEqual([treeId]);
});

it('omits an expired invite', async () => {
  await createInvite(diary, treeId);

  diary.platform.clock.setNow(new Date(expiresAt));

  expect(await listOpenUrls()).toEqual([]);
});

it('drops the invites of a deleted tree', async () => {
  await createInvite(diary, treeId);

  await deleteTree(diary, treeId);

  expect(await listOpenUrls()).toEqual([]);
});

it('drops the invites when a keeper is removed', async () => {
  api.routes[`delete /trees/${treeId}/members/maya`] = () => null;
  await createInvite(diary, treeId);

  await removeMember(diary, { treeId, userId: 'maya' });

  expect(await listOpenUrls()).toEqual([]);
});

describe('refreshInvites', () => {
  it('keeps the URL of an open invite, and adds those of other devices without one', async () => {
    await createInvite(diary, treeId);
    const olderInvite = { id: 'invite-0', createdAt: '2027-01-09T12:00:00.000Z', expiresAt };
    api.routes['get /invites'] = () => ({ invites: [LISTED_INVITE, olderInvite] });

    await refreshInvites(diary, treeId);

    expect(await listOpenUrls()).toEqual([CREATED_INVITE.url, null]);
  });

  it('drops an invite that another device revoked', async () => {
    await createInvite(diary, treeId);

    await refreshInvites(diary, treeId);

    expect(await listOpenUrls()).toEqual([]);
  });

  it('keeps an invite that was created during the request', async () => {
    api.routes['get /invites'] = async () => {
      await createInvite(diary, treeId);
      return { invites: [] };
    };

    await refreshInvites(diary, treeId);

    expect(await listOpenUrls()).toEqual([CREATED_INVITE.url]);
  });

  it('does not reopen an invite that was revoked during the request', async () => {
    await createInvite(diary, treeId);
    api.routes['get /invites'] = async () => {
      await revokeInvite(diary, id);
      return { invites: [LISTED_INVITE] };
    };

    await refreshInvites(diary, treeId);

    expect(await listOpenUrls()).toEqual([]);
  });
});
