import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { buildPhoto, buildTree, buildVisit } from '../../../../test/changes.ts';
import { HOSTILE_VALUES } from '../../../../test/hostileValues.ts';
import { createReplica, push, pushAccepted } from '../../../../test/syncClient.ts';
import { createTestServer } from '../../../../test/testServer.ts';

const server = await createTestServer();

const tree = buildTree({
  memorial: {
    personName: 'Nan',
    bornDate: '1931',
    diedDate: '2020-02-29',
    dedication: '',
    remembranceDay: '02-29',
  },
});
const visit = buildVisit(tree.id);
const photo = buildPhoto(visit.id);
photo.groups.alignment.alignment = {
  scale: 1,
  rotationDeg: 0,
  translateX: 0,
  translateY: 0,
  source: 'manual',
  referenceFrameId: photo.id,
};

/** Returns one copy of `original` for each of its fields at any depth, with that field replaced. */
function replaceEachField(original: object, replacement: unknown): object[] {
  return Object.entries(original).flatMap(([key, value]) => {
    const nested = value && typeof value === 'object' ? replaceEachField(value, replacement) : [];
    return [replacement, ...nested].map((newValue) => ({ ...original, [key]: newValue }));
  });
}

it('stores or rejects a row with any hostile value in any one field', async () => {
  const user = await server.createUser();
  await pushAccepted(user, tree, visit);
  const results = [];

  for (const value of HOSTILE_VALUES) {
    const rows = [tree, visit, photo].flatMap((record) => replaceEachField(record, value));
    results.push(
      ...(
        await push(
          user,
          rows.map((row) => ({ ...row, id: randomUUID() })),
        )
      ).results,
    );
  }

  const replica = await createReplica(user);
  const acceptedIds = results.filter(({ status }) => status === 'ok').map(({ id }) => id);
  const storedIds = results.filter(({ id }) => replica.entries.has(id)).map(({ id }) => id);
  expect(acceptedIds.length).toBeGreaterThan(100);
  expect(storedIds).toEqual(acceptedIds);
});
