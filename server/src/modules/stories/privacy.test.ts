import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  buildDeletion,
  buildEdit,
  EDITED_AGAIN_AT,
  EDITED_AT,
  type TreeFields,
} from '../../../test/changes.ts';
import { readStory } from '../../../test/publicClient.ts';
import { createSharedTree, createVisit } from '../../../test/scenarios.ts';
import { pushAccepted } from '../../../test/syncClient.ts';
import { createTestServer } from '../../../test/testServer.ts';

const SETTINGS = {
  private: { privacy: 'private', exactLocation: false },
  approximate: { privacy: 'public', exactLocation: false },
  exact: { privacy: 'public', exactLocation: true },
} as const;

type Setting = keyof typeof SETTINGS;

const server = await createTestServer();

/** The tree stands at 51.50736, -0.12776, "12 Elm Road". The viewer follows it and both members. */
async function createFollowedStory(fields: TreeFields = {}) {
  const { tree, owner, keeper } = await createSharedTree(server, { privacy: 'public', ...fields });
  await createVisit(owner, tree.id, { takenAt: '2024-01-01T00:00:00.000Z' });
  const keeperRecords = await createVisit(keeper, tree.id, {
    lat: 51.50741,
    lng: -0.12781,
    headingDeg: 123.456,
    note: 'By the keeper',
  });
  const viewer = await server.createUser('Val');
  for (const url of [`/stories/${tree.id}`, `/people/${owner.id}`, `/people/${keeper.id}`]) {
    await viewer.request('PUT', `${url}/follow`);
  }

  /** Returns the raw bodies of every response that can describe the story. */
  async function readPublicOutput() {
    const urls = [
      `/stories/${tree.id}`,
      `/stories/${tree.id}/visits`,
      `/people/${owner.id}`,
      `/people/${keeper.id}`,
      '/feed',
    ];
    const bodies = await Promise.all(
      urls.map(async (url) => (await viewer.request('GET', url)).text()),
    );
    const { stories } = await (await viewer.request('GET', '/me/follows')).json();
    return [...bodies, JSON.stringify(stories)].join('\n');
  }
  return { tree, owner, keeper, viewer, readPublicOutput, ...keeperRecords };
}

async function readResponse(url: string) {
  const response = await server.request('GET', url);
  return [response.status, [...response.headers], await response.text()];
}

describe('an approximate story', () => {
  it('gives the point of a 0.01° grid and a 1.5 km circle', async () => {
    const { tree } = await createFollowedStory();

    expect((await readStory(server, tree.id)).location).toEqual({
      lat: 51.51,
      lng: -0.13,
      radiusMeters: 1500,
      placeName: null,
    });
  });

  it('has no true coordinate, place name or email address in any response', async () => {
    const output = await (await createFollowedStory()).readPublicOutput();

    expect(output).toContain('By the keeper');
    expect(output).not.toMatch(/51\.50|0\.127|Elm Road|@example/);
  });
});

it("keeps a visit's own coordinates and heading out of an exact story", async () => {
  const output = await (await createFollowedStory({ exactLocation: true })).readPublicOutput();

  expect(output).toContain('"lat":51.50736,"lng":-0.12776');
  expect(output).not.toMatch(/51\.50741|0\.12781|123\.456/);
});

it.each(['thumbnail', 'display'])('has no EXIF or XMP in the public %s file', async (variant) => {
  const { photo, file } = await createFollowedStory({ exactLocation: true });

  const response = await server.request('GET', `/photos/${photo.id}/${variant}`);

  const bytes = Buffer.from(await response.arrayBuffer());
  expect(file.toString('latin1')).toMatch(/Exif.*GPSLatitude/s);
  expect(bytes.toString('latin1')).not.toMatch(/Exif|GPS|xmpmeta/);
  expect((await sharp(bytes).metadata()).format).toBe('jpeg');
});

it.each(['thumbnail', 'display'])(
  'has no file name in the headers of the public %s file',
  async (variant) => {
    const { photo } = await createFollowedStory();

    const response = await server.request('GET', `/photos/${photo.id}/${variant}`);

    expect(response.status).toBe(200);
    expect([...response.headers].join('\n')).not.toMatch(/filename|\.jpe?g|51\.50|0\.127/i);
  },
);

describe.each<[Setting, Setting]>([
  ['private', 'approximate'],
  ['private', 'exact'],
  ['approximate', 'private'],
  ['approximate', 'exact'],
  ['exact', 'private'],
  ['exact', 'approximate'],
])('a change from %s to %s', (before, after) => {
  it('still holds after a stale offline rename', async () => {
    const { tree, owner, readPublicOutput } = await createFollowedStory();
    const staleChange = {
      ...tree,
      groups: {
        privacy: { ...SETTINGS[before], updatedAt: EDITED_AT },
        details: { ...tree.groups.details, name: 'Renamed', updatedAt: '2026-02-01T00:00:00.000Z' },
      },
    };
    await pushAccepted(owner, buildEdit(tree, 'privacy', SETTINGS[before], EDITED_AT));
    await pushAccepted(owner, buildEdit(tree, 'privacy', SETTINGS[after], EDITED_AGAIN_AT));

    await pushAccepted(owner, staleChange);

    const output = await readPublicOutput();
    expect({ isShown: output.includes('Renamed'), isExact: output.includes('51.50736') }).toEqual({
      isShown: after !== 'private',
      isExact: after === 'exact',
    });
  });
});

it('gives one 404 for an unknown, malformed, private and deleted story', async () => {
  const privateStory = await createSharedTree(server);
  const deletedStory = await createSharedTree(server, { privacy: 'public' });
  await pushAccepted(deletedStory.owner, buildDeletion(deletedStory.tree));

  const unknownResponse = await readResponse(`/stories/${randomUUID()}`);

  expect(unknownResponse[0]).toBe(404);
  for (const id of ['not-an-id', privateStory.tree.id, deletedStory.tree.id]) {
    expect(await readResponse(`/stories/${id}`)).toEqual(unknownResponse);
  }
});

describe('an opt-out', () => {
  const json = { isHiddenFromPublic: true };

  it("removes the keeper's visits, photos and name from every response", async () => {
    const { tree, keeper, visit, photo, readPublicOutput } = await createFollowedStory();

    await keeper.request('PUT', `/trees/${tree.id}/membership`, { json });

    const output = await readPublicOutput();
    expect(output).toContain('"visitCount":1,"likeCount"');
    for (const hidden of [keeper.id, '"Kit"', visit.id, photo.id])
      expect(output).not.toContain(hidden);
  });

  it("removes the owner's name too", async () => {
    const { tree, owner, readPublicOutput } = await createFollowedStory();

    await owner.request('PUT', `/trees/${tree.id}/membership`, { json });

    expect(await readPublicOutput()).not.toMatch(new RegExp(`Olive|${owner.id}`));
  });
});
