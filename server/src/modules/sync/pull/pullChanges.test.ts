import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildEdit, buildTree, buildVisit } from '../../../../test/changes.ts';
import { createTree } from '../../../../test/scenarios.ts';
import { pull, pushAccepted } from '../../../../test/syncClient.ts';
import { createTestServer } from '../../../../test/testServer.ts';

const server = await createTestServer();

describe('a pull', () => {
  it('returns only what changed after its cursor', async () => {
    const user = await server.createUser();
    const [editedTree] = [await createTree(user), await createTree(user)];
    const { cursor } = await pull(user);

    await pushAccepted(user, buildEdit(editedTree, 'details', { name: 'Ash' }));

    expect((await pull(user, cursor)).changes.map(({ id }) => id)).toEqual([editedTree.id]);
  });

  it('keeps its cursor when nothing changed', async () => {
    const user = await server.createUser();
    const { cursor } = await pull(user);

    expect(await pull(user, cursor)).toMatchObject({
      changes: [],
      removals: [],
      cursor,
      hasMore: false,
    });
  });

  it('returns 1,000 records a page', async () => {
    const user = await server.createUser();
    const tree = await createTree(user);
    await pushAccepted(user, ...Array.from({ length: 500 }, () => buildVisit(tree.id)));
    await pushAccepted(user, ...Array.from({ length: 500 }, () => buildVisit(tree.id)));

    const firstPage = await pull(user);
    const secondPage = await pull(user, firstPage.cursor);

    // The user, the tree and the membership come before the visits.
    expect([firstPage.changes.length, firstPage.hasMore]).toEqual([1000, true]);
    expect([secondPage.changes.length, secondPage.hasMore]).toEqual([3, false]);
  });

  it.each(['', 'abc', '1.', '-1.00000000-0000-0000-0000-000000000000'])(
    'refuses the cursor %j',
    async (cursor) => {
      const user = await server.createUser();

      expect((await user.request('GET', `/sync/pull?since=${cursor}`)).status).toBe(400);
    },
  );
});

describe('a commit that the server does not know', () => {
  it('in a cursor requires a reset', async () => {
    const user = await server.createUser();

    const response = await user.request('GET', `/sync/pull?since=1.${randomUUID()}`);

    expect([response.status, await response.json()]).toMatchObject([
      409,
      { code: 'reset_required' },
    ]);
  });

  it('in a push requires a reset', async () => {
    const user = await server.createUser();

    const response = await user.request('POST', '/sync/push', {
      json: { lastCommitId: randomUUID(), changes: [buildTree()] },
    });

    expect([response.status, await response.json()]).toMatchObject([
      409,
      { code: 'reset_required' },
    ]);
  });
});
