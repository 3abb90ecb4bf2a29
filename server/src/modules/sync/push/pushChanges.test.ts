import { describe, expect, it } from 'vitest';

import {
  buildEdit,
  buildPhoto,
  buildTree,
  buildVisit,
  EDITED_AGAIN_AT,
  EDITED_AT,
} from '../../../../test/changes.ts';
import { createSharedTree, createTree, createVisit } from '../../../../test/scenarios.ts';
import {
  createReplica,
  pull,
  pullRecord,
  push,
  pushAccepted,
  pushChange,
} from '../../../../test/syncClient.ts';
import { createTestServer } from '../../../../test/testServer.ts';

const server = await createTestServer();

describe('a new record', () => {
  it('comes back as it was pushed, with the fields that the server sets', async () => {
    const user = await server.createUser();
    const memorial = {
      personName: 'Nan',
      bornDate: '1931',
      diedDate: '2020-02-29',
      dedication: '公園の桜 🌳',
      remembranceDay: '02-29',
    };
    const tree = buildTree({ name: `<b>"Nan's", ../\n\\`, memorial });
    const visit = buildVisit(tree.id, { takenAt: '1887-06-01T10:00:00.123Z' });
    const photo = buildPhoto(visit.id);

    await pushAccepted(user, tree, visit, photo);

    const replica = await createReplica(user);
    expect(replica.get(tree.id)).toEqual({ ...tree, ownerId: user.id, deletionReceivedAt: null });
    expect(replica.get(visit.id)).toEqual({
      ...visit,
      authorId: user.id,
      deletedBy: null,
      deletionReceivedAt: null,
    });
    expect(replica.get(photo.id)).toEqual({ ...photo, remoteKey: null, deletionReceivedAt: null });
  });

  it('may precede its parent in the request', async () => {
    const tree = buildTree();
    const visit = buildVisit(tree.id);

    const { results } = await push(await server.createUser(), [buildPhoto(visit.id), visit, tree]);

    expect(results.map(({ status }) => status)).toEqual(['ok', 'ok', 'ok']);
  });

  it('needs every group', async () => {
    const change = buildEdit(buildTree(), 'details', { name: 'Ash' });

    expect(await pushChange(await server.createUser(), change)).toBe('not_found');
  });

  it('needs its parent', async () => {
    expect(await pushChange(await server.createUser(), buildVisit(buildTree().id))).toBe(
      'not_found',
    );
  });

  it('ignores a pushed authorId and remoteKey', async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const visit = { ...buildVisit(tree.id), authorId: owner.id };
    const photo = { ...buildPhoto(visit.id), remoteKey: 'photos/other' };

    await pushAccepted(keeper, visit, photo);

    const replica = await createReplica(owner);
    expect(replica.get(visit.id)).toMatchObject({ authorId: keeper.id });
    expect(replica.get(photo.id)).toMatchObject({ remoteKey: null });
  });

  it('belongs to one user when two create its id at once', async () => {
    const users = [await server.createUser(), await server.createUser()];
    const tree = buildTree();

    const statuses = await Promise.all(users.map((user) => pushChange(user, tree)));

    expect(statuses.toSorted()).toEqual(['not_found', 'ok']);
  });
});

describe('conflicting edits', () => {
  it('keep the newer version of a group, whichever arrives last', async () => {
    const user = await server.createUser();
    const tree = await createTree(user);

    await pushAccepted(user, buildEdit(tree, 'details', { name: 'Newer' }, EDITED_AGAIN_AT));
    await pushAccepted(user, buildEdit(tree, 'details', { name: 'Older' }, EDITED_AT));

    expect(await pullRecord(user, tree.id)).toMatchObject({
      groups: { details: { name: 'Newer' } },
    });
  });

  it('keep the stored version on equal timestamps', async () => {
    const user = await server.createUser();
    const tree = await createTree(user);

    await pushAccepted(user, buildEdit(tree, 'details', { name: 'First' }));
    await pushAccepted(user, buildEdit(tree, 'details', { name: 'Second' }));

    expect(await pullRecord(user, tree.id)).toMatchObject({
      groups: { details: { name: 'First' } },
    });
  });

  it('both apply when they are in different groups', async () => {
    const user = await server.createUser();
    const tree = await createTree(user, { privacy: 'public' });

    await pushAccepted(user, buildEdit(tree, 'privacy', { privacy: 'private' }, EDITED_AGAIN_AT));
    await pushAccepted(user, buildEdit(tree, 'details', { name: 'Stale rename' }, EDITED_AT));

    expect(await pullRecord(user, tree.id)).toMatchObject({
      groups: { details: { name: 'Stale rename' }, privacy: { privacy: 'private' } },
    });
  });

  it('send the stored record to a sender whose edit was rejected', async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { visit } = await createVisit(owner, tree.id, { note: 'By the owner' });
    const { cursor } = await createReplica(keeper);

    await push(keeper, [buildEdit(visit, 'note', { note: 'Overwritten' })]);

    expect((await pull(keeper, cursor)).changes).toMatchObject([
      { groups: { note: { note: 'By the owner' } } },
    ]);
  });
});

describe('a timestamp ahead of the server', () => {
  it.each([
    ['2027-01-10T12:05:00.000Z', 'ok'],
    ['2027-01-10T12:05:00.001Z', 'clock_skew'],
  ])('at %s gives %s', async (updatedAt, expectedStatus) => {
    const user = await server.createUser();
    const tree = await createTree(user);

    expect(await pushChange(user, buildEdit(tree, 'details', {}, updatedAt))).toBe(expectedStatus);
  });
});

describe('an invalid row', () => {
  it('fails alone, with the field named', async () => {
    const [invalidTree, validTree] = [buildTree({ lat: 91 }), buildTree()];

    const { results } = await push(await server.createUser(), [invalidTree, null, validTree]);

    expect(results).toEqual([
      {
        id: invalidTree.id,
        status: 'invalid',
        message: expect.stringContaining('groups.location.lat'),
      },
      { id: '', status: 'invalid', message: expect.any(String) },
      { id: validTree.id, status: 'ok' },
    ]);
  });

  it('yields no removal, so the device keeps its copy', async () => {
    const user = await server.createUser();
    const tree = buildTree({ name: '' });

    await push(user, [tree]);

    expect(await pullRecord(user, tree.id)).toBeUndefined();
  });

  it.each([
    ['only spaces', '  '],
    ['a NUL', 'a\0b'],
    ['a lone surrogate', 'a\ud83c'],
  ])('is one whose name has %s', async (_description, name) => {
    expect(await pushChange(await server.createUser(), buildTree({ name }))).toBe('invalid');
  });
});

describe('the row limit', () => {
  it('admits 500 rows with the longest notes', async () => {
    const user = await server.createUser();
    const tree = await createTree(user);
    const visits = Array.from({ length: 500 }, () =>
      buildVisit(tree.id, { note: '\u0001'.repeat(2000) }),
    );

    const { results } = await push(user, visits);

    expect(results.filter(({ status }) => status === 'ok')).toHaveLength(500);
  });

  it('refuses 501 rows and names the limit', async () => {
    const user = await server.createUser();

    const response = await user.request('POST', '/sync/push', {
      json: { changes: Array(501).fill({}) },
    });

    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({
      code: 'invalid_request',
      message: 'changes: must have at most 500 rows',
    });
  });
});
