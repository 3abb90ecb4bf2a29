import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildDeletion, buildEdit, buildRestoration, CREATED_AT } from '../../../test/changes.ts';
import { createTree, createVisit } from '../../../test/scenarios.ts';
import { createReplica, push, type Replica } from '../../../test/syncClient.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { addMember, removeMember } from '../members/service.ts';

const SEED = 5;
const BATCH_COUNT = 40;
const BATCH_SIZE = 6;

const server = await createTestServer({ DATABASE_POOL_SIZE: '10' });

function listRecords(replica: Replica) {
  return new Map([...replica.entries].filter(([, entry]) => typeof entry === 'object'));
}

it('leaves a polling device with what a new device gets, after concurrent moves, deletions and joins', async () => {
  const [owner, keeper] = [await server.createUser(), await server.createUser()];
  const [sharedTree, privateTree] = [await createTree(owner), await createTree(owner)];
  const { visit, photo } = await createVisit(owner, sharedTree.id);
  const member = { treeId: sharedTree.id, userId: keeper.id };
  const replica = await createReplica(keeper);

  let editCount = 0;
  const getNextTime = () => new Date(Date.parse(CREATED_AT) + (editCount += 1)).toISOString();
  const operations = fc.constantFrom<() => Promise<unknown>>(
    () => push(owner, [buildEdit(visit, 'parent', { treeId: sharedTree.id }, getNextTime())]),
    () => push(owner, [buildEdit(visit, 'parent', { treeId: privateTree.id }, getNextTime())]),
    () => push(owner, [buildEdit(visit, 'note', { note: `Edit ${editCount}` }, getNextTime())]),
    () => push(owner, [buildEdit(photo, 'alignment', {}, getNextTime())]),
    () => push(owner, [buildDeletion(visit, getNextTime())]),
    () => push(owner, [buildRestoration(visit, getNextTime())]),
    () => owner.request('PATCH', '/me', { json: { displayName: getNextTime() } }),
    () => addMember(server.dependencies, member),
    () => removeMember(server.dependencies, { ...member, actorId: owner.id }),
  );
  await addMember(server.dependencies, member);
  const batches = fc.sample(
    fc.array(operations, { minLength: BATCH_SIZE, maxLength: BATCH_SIZE }),
    { seed: SEED, numRuns: BATCH_COUNT },
  );

  for (const batch of batches) {
    await Promise.all([...batch.map((operation) => operation()), replica.pull()]);

    expect(listRecords(await replica.pull())).toEqual(listRecords(await createReplica(keeper)));
  }
});
