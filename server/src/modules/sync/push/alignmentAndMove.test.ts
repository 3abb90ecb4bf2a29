import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildEdit, EDITED_AGAIN_AT, EDITED_AT } from '../../../../test/changes.ts';
import { createSharedTree, createTree, createVisit } from '../../../../test/scenarios.ts';
import {
  createReplica,
  pullRecord,
  pushAccepted,
  pushChange,
} from '../../../../test/syncClient.ts';
import { createTestServer } from '../../../../test/testServer.ts';

const TRANSFORM = {
  scale: 1.1,
  rotationDeg: -2,
  translateX: 0.1,
  translateY: 0,
  referenceFrameId: randomUUID(),
};
const MANUAL = { alignment: { ...TRANSFORM, source: 'manual' as const } };
const AUTOMATIC = { alignment: { ...TRANSFORM, source: 'automatic' as const } };

const server = await createTestServer();

async function createKeeperVisit() {
  const shared = await createSharedTree(server);
  return { ...shared, ...(await createVisit(shared.keeper, shared.tree.id)) };
}

describe('a manual alignment', () => {
  it('is not replaced by a newer automatic one', async () => {
    const { owner, keeper, photo } = await createKeeperVisit();

    await pushAccepted(keeper, buildEdit(photo, 'alignment', MANUAL, EDITED_AT));
    await pushAccepted(owner, buildEdit(photo, 'alignment', AUTOMATIC, EDITED_AGAIN_AT));

    expect(await pullRecord(owner, photo.id)).toMatchObject({ groups: { alignment: MANUAL } });
  });

  it('is cleared by a newer null', async () => {
    const { keeper, photo } = await createKeeperVisit();

    await pushAccepted(keeper, buildEdit(photo, 'alignment', MANUAL, EDITED_AT));
    await pushAccepted(keeper, buildEdit(photo, 'alignment', { alignment: null }, EDITED_AGAIN_AT));

    expect(await pullRecord(keeper, photo.id)).toMatchObject({
      groups: { alignment: { alignment: null } },
    });
  });

  it('replaces a newer automatic one that arrived first', async () => {
    const { owner, keeper, photo } = await createKeeperVisit();

    await pushAccepted(owner, buildEdit(photo, 'alignment', AUTOMATIC, EDITED_AGAIN_AT));
    await pushAccepted(keeper, buildEdit(photo, 'alignment', MANUAL, EDITED_AT));

    expect(await pullRecord(owner, photo.id)).toMatchObject({ groups: { alignment: MANUAL } });
  });
});

describe('a moved visit', () => {
  it("is removed from the old tree's members, with its photos", async () => {
    const { owner, keeper, visit, photo } = await createKeeperVisit();
    const destination = await createTree(keeper);
    const replica = await createReplica(owner);

    await pushAccepted(keeper, buildEdit(visit, 'parent', { treeId: destination.id }));

    await replica.pull();
    expect([replica.get(visit.id), replica.get(photo.id)]).toEqual(['access_lost', 'access_lost']);
  });

  it("reaches the new tree's members, with its photos unaligned", async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { visit, photo } = await createVisit(keeper, (await createTree(keeper)).id);
    await pushAccepted(keeper, buildEdit(photo, 'alignment', MANUAL));
    const replica = await createReplica(owner);

    await pushAccepted(keeper, buildEdit(visit, 'parent', { treeId: tree.id }));

    expect((await replica.pull()).get(photo.id)).toMatchObject({
      groups: { alignment: { alignment: null } },
    });
  });

  it("cannot enter a stranger's tree", async () => {
    const { keeper, visit } = await createKeeperVisit();
    const destination = await createTree(await server.createUser());

    expect(await pushChange(keeper, buildEdit(visit, 'parent', { treeId: destination.id }))).toBe(
      'not_found',
    );
  });
});
