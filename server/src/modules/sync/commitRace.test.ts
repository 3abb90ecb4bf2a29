import { expect, it } from 'vitest';

import { buildVisit } from '../../../test/changes.ts';
import { waitForBlockedStatement } from '../../../test/locks.ts';
import { createTree } from '../../../test/scenarios.ts';
import { createReplica, pushAccepted } from '../../../test/syncClient.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { runTransaction } from '../../db/client.ts';
import { addMember } from '../members/service.ts';
import { FeedBatch } from './feed.ts';

const WRITER_COUNT = 8;
const PUSH_COUNT = 25;
const ROWS_PER_PUSH = 25;

const server = await createTestServer({ DATABASE_POOL_SIZE: '12' });

it('delivers every row to a reader that polls during concurrent pushes', async () => {
  const reader = await server.createUser();
  // Each writer has its own tree, so that no tree lock orders the commits.
  const writers = [];
  for (let index = 0; index < WRITER_COUNT; index += 1) {
    const user = await server.createUser();
    const tree = await createTree(user);
    await addMember(server.dependencies, { treeId: tree.id, userId: reader.id });
    writers.push({ user, tree });
  }
  const replica = await createReplica(reader);
  const initialCount = replica.entries.size;

  let isWriting = true;
  const writes = Promise.all(
    writers.map(async ({ user, tree }) => {
      for (let index = 0; index < PUSH_COUNT; index += 1) {
        await pushAccepted(
          user,
          ...Array.from({ length: ROWS_PER_PUSH }, () => buildVisit(tree.id)),
        );
      }
    }),
  ).finally(() => (isWriting = false));
  while (isWriting) await replica.pull();
  await writes;
  await replica.pull();

  expect(replica.entries.size - initialCount).toBe(5000);
});

it("blocks a write to a user's feed until the earlier write commits", async () => {
  const { db } = server.dependencies;
  const user = await server.createUser();
  const earlierTree = await createTree(user);
  const replica = await createReplica(user);
  replica.entries.clear();

  const { laterWrite } = await runTransaction(db, async (tx) => {
    const feed = new FeedBatch();
    feed.add([user.id], 'tree', earlierTree.id);
    await feed.write(tx, crypto.randomUUID());

    const laterWrite = createTree(user);
    await waitForBlockedStatement(db, 'INSERT INTO sync_sequences');
    await replica.pull();
    return { laterWrite };
  });
  const laterTree = await laterWrite;
  await replica.pull();

  expect([...replica.entries.keys()]).toEqual([
    earlierTree.id,
    laterTree.id,
    `${laterTree.id}:${user.id}`,
  ]);
});
