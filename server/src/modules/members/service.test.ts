import { describe, expect, it } from 'vitest';

import { buildDeletion, buildEdit } from '../../../test/changes.ts';
import { createKeeper, createSharedTree, createVisit } from '../../../test/scenarios.ts';
import {
  createReplica,
  pull,
  pullRecord,
  pushAccepted,
  pushChange,
} from '../../../test/syncClient.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { addMember, removeMember, setHiddenFromPublic, transferOwnership } from './service.ts';

const server = await createTestServer();
const { dependencies } = server;

describe('addMember', () => {
  it("sends the new keeper the tree's earlier records and members", async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { visit, photo } = await createVisit(keeper, tree.id);

    const replica = await createReplica(await createKeeper(server, tree.id));

    for (const id of [tree.id, visit.id, photo.id, owner.id, keeper.id, `${tree.id}:${owner.id}`]) {
      expect(replica.get(id)).toMatchObject({ id });
    }
  });

  it('sends the members the new keeper, without the email address', async () => {
    const { owner, keeper } = await createSharedTree(server);

    expect(await pullRecord(owner, keeper.id)).toEqual({
      entity: 'user',
      id: keeper.id,
      createdAt: '2027-01-10T12:00:00.000Z',
      displayName: 'Kit',
      avatarUrl: null,
    });
  });

  it('changes nothing for a current member', async () => {
    const { tree, keeper } = await createSharedTree(server);
    const { cursor } = await pull(keeper);

    const result = await addMember(dependencies, { treeId: tree.id, userId: keeper.id });

    expect(result).toEqual({ wasAlreadyMember: true });
    expect((await pull(keeper, cursor)).changes).toEqual([]);
  });

  it('admits the 100th member and refuses the 101st', async () => {
    const { tree } = await createSharedTree(server);
    for (let count = 2; count < 100; count += 1) await createKeeper(server, tree.id);

    await expect(createKeeper(server, tree.id)).rejects.toThrow('A tree has at most 100 members.');
  });
});

describe('removeMember', () => {
  it("removes the tree's records from the keeper", async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { visit } = await createVisit(keeper, tree.id);
    const replica = await createReplica(keeper);

    await removeMember(dependencies, { treeId: tree.id, userId: keeper.id, actorId: owner.id });

    await replica.pull();
    expect([replica.get(tree.id), replica.get(visit.id)]).toEqual(['access_lost', 'access_lost']);
  });

  it("keeps the former keeper's visits credited, also for later members", async () => {
    const { tree, keeper } = await createSharedTree(server);
    const { visit } = await createVisit(keeper, tree.id);

    await removeMember(dependencies, { treeId: tree.id, userId: keeper.id, actorId: keeper.id });

    const replica = await createReplica(await createKeeper(server, tree.id, 'Lee'));
    expect(replica.get(visit.id)).toMatchObject({ authorId: keeper.id });
    expect(replica.get(keeper.id)).toMatchObject({ displayName: 'Kit' });
  });

  it('forbids a keeper to remove another', async () => {
    const { tree, keeper } = await createSharedTree(server);
    const other = await createKeeper(server, tree.id);

    await expect(
      removeMember(dependencies, { treeId: tree.id, userId: other.id, actorId: keeper.id }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('does not let the owner leave', async () => {
    const { tree, owner } = await createSharedTree(server);

    await expect(
      removeMember(dependencies, { treeId: tree.id, userId: owner.id, actorId: owner.id }),
    ).rejects.toMatchObject({ code: 'owner_cannot_leave' });
  });
});

describe('transferOwnership', () => {
  it('moves the right to edit the tree', async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const rename = buildEdit(tree, 'details', { name: 'Renamed' });

    await transferOwnership(dependencies, {
      treeId: tree.id,
      userId: keeper.id,
      actorId: owner.id,
    });

    expect([await pushChange(owner, rename), await pushChange(keeper, rename)]).toEqual([
      'forbidden',
      'ok',
    ]);
  });

  it("shows the new owner other authors' deleted visits", async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { visit } = await createVisit(owner, tree.id);
    await pushAccepted(owner, buildDeletion(visit));
    const replica = await createReplica(keeper);

    await transferOwnership(dependencies, {
      treeId: tree.id,
      userId: keeper.id,
      actorId: owner.id,
    });

    expect((await replica.pull()).get(visit.id)).toMatchObject({ deletedBy: owner.id });
  });

  it('succeeds when the former owner repeats it', async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const transfer = { treeId: tree.id, userId: keeper.id, actorId: owner.id };
    await transferOwnership(dependencies, transfer);

    await expect(transferOwnership(dependencies, transfer)).resolves.toBeUndefined();
  });

  it('refuses a new owner who is no keeper', async () => {
    const { tree, owner } = await createSharedTree(server);
    const stranger = await server.createUser();

    await expect(
      transferOwnership(dependencies, { treeId: tree.id, userId: stranger.id, actorId: owner.id }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('setHiddenFromPublic', () => {
  it('still hides the photos after the keeper has left', async () => {
    const { tree, keeper } = await createSharedTree(server, { privacy: 'public' });
    const { photo } = await createVisit(keeper, tree.id);
    const member = { treeId: tree.id, userId: keeper.id };

    await setHiddenFromPublic(dependencies, { ...member, isHiddenFromPublic: true });
    await removeMember(dependencies, { ...member, actorId: keeper.id });

    expect((await server.request('GET', `/photos/${photo.id}/display`)).status).toBe(404);
  });
});
