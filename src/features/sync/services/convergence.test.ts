import { createTestTree, createTestVisit } from '@test/factories';
import { createDevice, loseResponse } from '@test/sync/devices';
import { setUpRealServer } from '@test/sync/setUpRealServer';
import fc from 'fast-check';

import { ApiError } from '@/lib/api';

import { countPendingChanges } from './backupSummary';
import { syncRecords } from './syncRecords';

const HOUR_MS = 3_600_000;
const DELETED_AT = '2026-12-01T00:00:00.000Z';
const server = setUpRealServer();

function pickItem(items, choice) {
  return items[choice % items.length];
}

/** Two accounts with two devices each. `expectedVisits` holds those that nobody deleted. */
async function createWorld() {
  const accounts = [await server.createAccount(), await server.createAccount()];
  const devices = [];
  for (const account of [...accounts, ...accounts]) {
    devices.push(await createDevice(server, account));
  }
  const treeId = await createTestTree(devices[0].diary);
  await devices[0].sync();
  await server.addMember(treeId, accounts[1].id);
  for (const device of devices) {
    await device.sync();
  }
  return { accounts, devices, expectedVisits: new Map(), deletedTreeIds: new Set() };
}

async function readChoices(device, choice) {
  const userId = device.account.id;
  const trees = (await device.readTrees()).filter((tree) => !tree.isDetached);
  const liveTrees = trees.filter((tree) => tree.deletedAt === null);
  const ownVisits = (await device.readVisits()).filter(
    (visit) => visit.authorId === userId && liveTrees.some((tree) => tree.id === visit.treeId),
  );
  const sortByAge = (rows) =>
    rows.sort((a, b) => (a.name ?? a.note).localeCompare(b.name ?? b.note));
  return {
    tree: pickItem(sortByAge(liveTrees), choice),
    ownTree: pickItem(sortByAge(trees.filter((tree) => tree.ownerId === userId)), choice),
    ownVisit: pickItem(sortByAge(ownVisits), choice),
  };
}

/** The server may refuse a membership change, for example of a tree that it has not received. */
async function tryMembershipChange(change) {
  await change.catch((error) => expect(error.message).toMatch(/ApiError/));
}

const ACTIONS = {
  addTree: ({ device, label }) => createTestTree(device.diary, { name: label }),
  async addVisit({ world, device, tree, label }) {
    if (tree) {
      const { visitId, photoId } = await createTestVisit(device.diary, tree.id, { note: label });
      world.expectedVisits.set(visitId, { device, photoId, treeIds: [tree.id] });
    }
  },
  renameTree: ({ device, ownTree, label }) =>
    ownTree && device.update('tree', ownTree.id, { name: label }),
  editNote: ({ device, ownVisit, label }) =>
    ownVisit && device.update('visit', ownVisit.id, { note: label }),
  async moveVisit({ world, device, ownVisit, tree }) {
    if (ownVisit) {
      world.expectedVisits.get(ownVisit.id)?.treeIds.push(tree.id);
      await device.update('visit', ownVisit.id, { treeId: tree.id });
    }
  },
  async deleteVisit({ world, device, ownVisit }) {
    if (ownVisit) {
      world.expectedVisits.delete(ownVisit.id);
      await device.update('visit', ownVisit.id, { deletedAt: DELETED_AT });
    }
  },
  async toggleTreeDeletion({ world, device, ownTree }) {
    if (ownTree) {
      world.deletedTreeIds.add(`${device.account.id}:${ownTree.id}`);
      await device.update('tree', ownTree.id, { deletedAt: ownTree.deletedAt ? null : DELETED_AT });
    }
  },
  addMember: ({ otherUserId, ownTree }) =>
    ownTree && tryMembershipChange(server.addMember(ownTree.id, otherUserId)),
  removeMember: ({ otherUserId, ownTree }) =>
    ownTree && tryMembershipChange(server.removeMember(ownTree.id, otherUserId)),
  purge: () => server.purgeDeletions(),
  skewClock: ({ device, choice }) => device.platform.clock.advance((choice - 5) * HOUR_MS),
  sync: ({ device }) => device.sync(),
  syncWithoutFiles: ({ device }) => syncRecords(device),
  // The engine keeps nothing in memory, so this is also a kill between two of its steps.
  syncWithLostResponse: ({ device, choice }) =>
    syncRecords({ diary: device.diary, api: loseResponse(device.api, choice % 2) }).catch((error) =>
      expect(error).toBeInstanceOf(ApiError),
    ),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'addVisit', 'addVisit', 'sync', 'sync'),
  deviceIndex: fc.nat(3),
  choice: fc.nat(10),
});

async function runSteps(world, steps) {
  for (const [index, { action, deviceIndex, choice }] of steps.entries()) {
    const device = world.devices[deviceIndex];
    const otherUserId = world.accounts.find(({ id }) => id !== device.account.id).id;
    const choices = await readChoices(device, choice);
    await ACTIONS[action]({
      world,
      device,
      choice,
      otherUserId,
      label: `Step ${index}`,
      ...choices,
    });
  }
  for (const device of [...world.devices, ...world.devices, ...world.devices]) {
    await device.sync();
  }
}

/** What the device shares with the server. Detached trees belong to the device alone. */
async function readSharedState(device) {
  const trees = (await device.readTrees()).filter((tree) => !tree.isDetached);
  const visits = (await device.readVisits()).filter((visit) =>
    trees.some(({ id }) => id === visit.treeId),
  );
  const photos = (await device.readPhotos()).filter((photo) =>
    visits.some(({ id }) => id === photo.visitId),
  );
  return {
    trees: trees.map(({ id, name, deletedAt }) => ({ id, name, deletedAt })),
    visits: visits.map(({ id, treeId, note, deletedAt }) => ({ id, treeId, note, deletedAt })),
    photoIds: photos.map(({ id }) => id),
  };
}

async function expectConvergence({ devices }) {
  for (const device of devices) {
    const newDevice = await createDevice(server, device.account);
    await syncRecords(newDevice);
    expect(await readSharedState(device)).toEqual(await readSharedState(newDevice));
    expect(await countPendingChanges(device.diary)).toBe(0);
  }
}

/** A visit may go only if its author deleted it or one of the trees that held it. */
async function expectNoLoss({ expectedVisits, deletedTreeIds }) {
  for (const [visitId, { device, photoId, treeIds }] of expectedVisits) {
    if (!treeIds.some((treeId) => deletedTreeIds.has(`${device.account.id}:${treeId}`))) {
      expect((await device.readVisits()).map(({ id }) => id)).toContain(visitId);
      const photo = await device.readPhoto(photoId);
      expect(await device.diary.files.getByteCount(photo.localPath)).toBeGreaterThan(0);
    }
  }
}

it('converges without losing a visit, whatever the order of edits and faults', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 50, maxLength: 70 }),
    async (steps) => {
      const world = await createWorld();

      await runSteps(world, steps);

      await expectConvergence(world);
      await expectNoLoss(world);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 6, endOnFailure: true });
}, 120_000);
