import { describe, expect, it } from 'vitest';

import {
  buildDeletion,
  buildEdit,
  buildPhoto,
  buildRestoration,
  buildVisit,
  EDITED_AGAIN_AT,
} from '../../../../test/changes.ts';
import {
  createKeeper,
  createSharedTree,
  createTree,
  createVisit,
} from '../../../../test/scenarios.ts';
import {
  createReplica,
  pullRecord,
  pushAccepted,
  pushChange,
} from '../../../../test/syncClient.ts';
import { createTestServer } from '../../../../test/testServer.ts';

const LATEST_EDIT_AT = '2026-01-04T09:00:00.000Z';

const server = await createTestServer();

describe('a deleted tree', () => {
  it('stays with its owner, stamped with the time at which the server received the deletion', async () => {
    const { tree, owner } = await createSharedTree(server);

    await pushAccepted(owner, buildDeletion(tree));

    expect(await pullRecord(owner, tree.id)).toMatchObject({
      deletionReceivedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  it('is removed from its keepers with all its records', async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { visit, photo } = await createVisit(keeper, tree.id);
    const replica = await createReplica(keeper);

    await pushAccepted(owner, buildDeletion(tree));

    await replica.pull();
    for (const id of [tree.id, visit.id, photo.id, owner.id])
      expect(replica.get(id)).toBe('access_lost');
  });

  it('refuses a visit that its owner made after the deletion', async () => {
    const { tree, owner } = await createSharedTree(server);
    await pushAccepted(owner, buildDeletion(tree));

    expect(await pushChange(owner, { ...buildVisit(tree.id), createdAt: EDITED_AGAIN_AT })).toBe(
      'deleted',
    );
  });

  it('is not restored by an edit', async () => {
    const { tree, owner } = await createSharedTree(server);
    await pushAccepted(owner, buildDeletion(tree));

    await pushAccepted(owner, buildEdit(tree, 'details', { name: 'Later' }, EDITED_AGAIN_AT));

    expect(await pullRecord(owner, tree.id)).toMatchObject({
      groups: { deletion: { deletedAt: '2026-01-02T09:00:00.000Z' } },
    });
  });

  it.each([
    ['owner', 'ok'],
    ['keeper', 'deleted'],
  ] as const)("answers its %s's new visit with %s", async (actor, expectedStatus) => {
    const shared = await createSharedTree(server);
    await pushAccepted(shared.owner, buildDeletion(shared.tree));

    expect(await pushChange(shared[actor], buildVisit(shared.tree.id))).toBe(expectedStatus);
  });
});

describe('a restored tree', () => {
  it('returns to its keepers with its visits', async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { photo } = await createVisit(owner, tree.id);
    await pushAccepted(owner, buildDeletion(tree));
    const replica = await createReplica(keeper);

    await pushAccepted(owner, buildRestoration(tree));

    expect((await replica.pull()).get(photo.id)).toMatchObject({ entity: 'photo' });
  });

  it('is private', async () => {
    const { tree, owner } = await createSharedTree(server, { privacy: 'public' });
    await pushAccepted(owner, buildDeletion(tree));

    await pushAccepted(owner, buildRestoration(tree));

    expect(await pullRecord(owner, tree.id)).toMatchObject({
      deletionReceivedAt: null,
      groups: { privacy: { privacy: 'private' } },
    });
  });

  it('is public when the same change publishes it after the restore', async () => {
    const { tree, owner } = await createSharedTree(server);
    await pushAccepted(owner, buildDeletion(tree));
    const groups = {
      deletion: { updatedAt: EDITED_AGAIN_AT, deletedAt: null },
      privacy: { updatedAt: LATEST_EDIT_AT, privacy: 'public', exactLocation: false },
    };

    await pushAccepted(owner, { ...tree, groups });

    expect(await pullRecord(owner, tree.id)).toMatchObject({
      groups: { privacy: { privacy: 'public' } },
    });
  });
});

describe("a keeper's deleted visit", () => {
  async function createDeletedVisit(deleter: 'owner' | 'keeper') {
    const shared = await createSharedTree(server);
    const { visit, photo } = await createVisit(shared.keeper, shared.tree.id);
    const otherReplica = await createReplica(await createKeeper(server, shared.tree.id));
    await pushAccepted(shared[deleter], buildDeletion(visit));
    return { ...shared, visit, photo, otherReplica };
  }

  it('reaches other keepers as a removal, with its photos', async () => {
    const { visit, photo, otherReplica } = await createDeletedVisit('keeper');

    await otherReplica.pull();

    expect([otherReplica.get(visit.id), otherReplica.get(photo.id)]).toEqual([
      'deleted',
      'deleted',
    ]);
  });

  it('tells its author who deleted it', async () => {
    const { visit, owner, keeper } = await createDeletedVisit('owner');

    expect(await pullRecord(keeper, visit.id)).toMatchObject({ deletedBy: owner.id });
  });

  it.each([
    ['keeper', 'keeper', 'ok'],
    ['owner', 'owner', 'ok'],
    ['owner', 'keeper', 'forbidden'],
    ['keeper', 'owner', 'forbidden'],
  ] as const)(
    'deleted by the %s and restored by the %s gives %s',
    async (deleter, restorer, expectedStatus) => {
      const deleted = await createDeletedVisit(deleter);

      expect(await pushChange(deleted[restorer], buildRestoration(deleted.visit))).toBe(
        expectedStatus,
      );
    },
  );

  it("keeps the owner's deletion when the keeper deletes it again and then restores it", async () => {
    const { visit, keeper } = await createDeletedVisit('owner');
    await pushAccepted(keeper, buildDeletion(visit, EDITED_AGAIN_AT));

    expect(await pushChange(keeper, buildRestoration(visit, LATEST_EDIT_AT))).toBe('forbidden');
  });
});

it('accepts a tree, visit and photo that were all deleted before their first push', async () => {
  const owner = await server.createUser();
  const tree = await createTree(owner);
  const visit = buildVisit(tree.id);
  visit.groups.deletion.deletedAt = visit.createdAt;
  const photo = buildPhoto(visit.id);

  await pushAccepted(owner, buildDeletion(tree), visit, photo);

  expect(await pullRecord(owner, photo.id)).toMatchObject({ visitId: visit.id });
});
