import { expect, it } from 'vitest';

import { createSharedTree, createVisit } from '../../../test/scenarios.ts';
import { createTestServer, type TestUser } from '../../../test/testServer.ts';

const server = await createTestServer();

async function createKeeperWithVisit(privacy: 'public' | 'private') {
  const { tree, keeper } = await createSharedTree(server, { privacy });
  await createVisit(keeper, tree.id);
  return { tree, keeper };
}

async function leaveTree(keeper: TestUser, treeId: string) {
  await keeper.request('DELETE', `/trees/${treeId}/members/${keeper.id}`);
}

async function listMemberships(user: TestUser) {
  return (await (await user.request('GET', '/me/former-memberships')).json()).memberships;
}

it('lists a public tree that the user has left', async () => {
  const { tree, keeper } = await createKeeperWithVisit('public');

  await leaveTree(keeper, tree.id);

  expect(await listMemberships(keeper)).toEqual([
    {
      treeId: tree.id,
      treeName: 'Old oak',
      endedAt: '2027-01-10T12:00:00.000Z',
      visitCount: 1,
      isHiddenFromPublic: false,
    },
  ]);
});

it('withholds the name of a private tree', async () => {
  const { tree, keeper } = await createKeeperWithVisit('private');

  await leaveTree(keeper, tree.id);

  expect(await listMemberships(keeper)).toMatchObject([{ treeName: null }]);
});

it('omits a tree that the user still keeps', async () => {
  const { keeper } = await createKeeperWithVisit('public');

  expect(await listMemberships(keeper)).toEqual([]);
});

it('omits a tree without visits of the user', async () => {
  const { tree, owner, keeper } = await createSharedTree(server);
  await createVisit(owner, tree.id);

  await leaveTree(keeper, tree.id);

  expect(await listMemberships(keeper)).toEqual([]);
});
