import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { buildTree, buildVisit } from '../../../../test/changes.ts';
import { createTree } from '../../../../test/scenarios.ts';
import { createTestServer, type TestUser } from '../../../../test/testServer.ts';
import { addMember } from '../../members/service.ts';
import { pullResponseSchema } from '../schemas.ts';

const RUN_ID = randomUUID();
const server = await createTestServer();

async function pushInRun(user: TestUser, ...changes: object[]) {
  await user.request('POST', '/sync/push', { json: { runId: RUN_ID, changes } });
}

async function pullPage(user: TestUser, runId = RUN_ID) {
  const response = await user.request('GET', `/sync/pull?runId=${runId}`);
  const { changes, hasMore } = pullResponseSchema.parse(await response.json());
  return { ids: changes.map(({ id }) => id), hasMore };
}

async function pushNewVisit() {
  const user = await server.createUser();
  const tree = await createTree(user);
  const visit = buildVisit(tree.id);
  await pushInRun(user, visit);
  return { user, visit };
}

it('omits a record that the same run created', async () => {
  const { user, visit } = await pushNewVisit();

  expect((await pullPage(user)).ids).not.toContain(visit.id);
});

it('ends the feed when its last entries are omitted', async () => {
  const { user } = await pushNewVisit();

  expect((await pullPage(user)).hasMore).toBe(false);
});

it('returns the record to another run of the same user', async () => {
  const { user, visit } = await pushNewVisit();

  expect((await pullPage(user, randomUUID())).ids).toContain(visit.id);
});

it('returns a record that was pushed again after its creation', async () => {
  const { user, visit } = await pushNewVisit();

  await pushInRun(user, visit);

  expect((await pullPage(user)).ids).toContain(visit.id);
});

it('returns a record that was created as deleted', async () => {
  const user = await server.createUser();
  const tree = buildTree();
  tree.groups.deletion.deletedAt = tree.createdAt;

  await pushInRun(user, tree);

  expect((await pullPage(user)).ids).toContain(tree.id);
});

it('returns the record to another member, even with the same run id', async () => {
  const [owner, keeper] = [await server.createUser(), await server.createUser()];
  const tree = await createTree(owner);
  await addMember(server.dependencies, { treeId: tree.id, userId: keeper.id });
  const visit = buildVisit(tree.id);

  await pushInRun(owner, visit);

  expect((await pullPage(keeper)).ids).toContain(visit.id);
});
