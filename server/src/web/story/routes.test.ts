import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { TestBrowser } from '../../../test/browser.ts';
import {
  buildEdit,
  buildPhoto,
  buildVisit,
  EDITED_AGAIN_AT,
  type TreeFields,
} from '../../../test/changes.ts';
import { createSharedTree, createVisit } from '../../../test/scenarios.ts';
import { pushAccepted } from '../../../test/syncClient.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { photos } from '../../db/schema/trees.ts';
import { setHiddenFromPublic } from '../../modules/members/service.ts';
import { listReports } from '../../modules/moderation/reports.ts';
import { DAY_MS } from '../../time.ts';

const EXACT_POSITION = /51\.507|0\.127|Elm Road/;
const SETTINGS = {
  private: { privacy: 'private', exactLocation: false },
  approximate: { privacy: 'public', exactLocation: false },
  exact: { privacy: 'public', exactLocation: true },
} as const;

const server = await createTestServer();
const anonymous = new TestBrowser(server);

async function createStory(fields: TreeFields = {}) {
  const shared = await createSharedTree(server, { privacy: 'public', ...fields });
  const { photo } = await createVisit(shared.owner, shared.tree.id);
  return { ...shared, photo, path: `/s/${shared.tree.id}` };
}

function listAssetUrls(text: string) {
  return [...new Set(text.match(/\/assets\/[\w.-]+/g))];
}

describe('the location', () => {
  it('is only the snapped point in an approximate story', async () => {
    const { html, text } = await anonymous.get((await createStory()).path);

    expect(text).toContain('Within 1.5 km of 51.51° N, 0.13° W');
    expect(html).not.toMatch(EXACT_POSITION);
  });

  it('is drawn the same for two trees in one grid cell', async () => {
    const stories = [await createStory(), await createStory({ lat: 51.5149, lng: -0.1349 })];

    const pages = await Promise.all(stories.map(({ path }) => anonymous.get(path)));

    const [firstMap, secondMap] = pages.map(
      ({ html }) => /<figure class="map">.*?<\/figure>/.exec(html)![0],
    );
    expect(firstMap).toBe(secondMap);
  });

  it('is in no photo file that the page links to', async () => {
    const { html } = await anonymous.get((await createStory()).path);
    const urls = new Set(html.match(/\/photos\/[\w-]+\/\w+/g));

    expect(urls.size).toBeGreaterThan(1);
    for (const url of urls) {
      const file = await (await server.request('GET', url)).arrayBuffer();
      const { exif, xmp } = await sharp(file).metadata();
      expect([exif, xmp]).toEqual([undefined, undefined]);
    }
  });
});

describe.each(Object.values(SETTINGS))('a tree that was %o', (initialSettings) => {
  it.each([
    ['private', 'Not found'],
    ['approximate', 'Approximate location'],
    ['exact', '12 Elm Road 51.50736° N, 0.12776° W'],
  ] as const)('follows a change to %s, despite a stale rename', async (name, expectedText) => {
    const { tree, owner, path } = await createStory(initialSettings);
    await anonymous.get(path);
    await pushAccepted(owner, buildEdit(tree, 'privacy', SETTINGS[name], EDITED_AGAIN_AT));
    await pushAccepted(owner, buildEdit(tree, 'details', { name: 'Renamed' }));

    const { text, html } = await anonymous.get(path);

    expect(text).toContain(expectedText);
    expect(EXACT_POSITION.test(html)).toBe(name === 'exact');
  });
});

it.each(['/s/', '/report/', '/diary/trees/'])(
  'gives a stranger the same page at %s for a private tree as for an unknown one',
  async (prefix) => {
    const { tree } = await createStory({ privacy: 'private' });
    const stranger = new TestBrowser(server, await server.createUser());

    const privatePage = await stranger.get(prefix + tree.id);
    const unknownPage = await stranger.get(prefix + randomUUID());

    expect(privatePage).toMatchObject({ status: 404, html: unknownPage.html });
  },
);

it('leaves out the name, note and photo of a keeper who opted out', async () => {
  const { tree, keeper, path } = await createStory();
  const { photo } = await createVisit(keeper, tree.id, {
    note: 'Hidden note',
    takenAt: '2026-01-01T00:00:00.000Z',
  });
  await setHiddenFromPublic(server.dependencies, {
    treeId: tree.id,
    userId: keeper.id,
    isHiddenFromPublic: true,
  });

  const { html } = await anonymous.get(path);

  expect(html).not.toMatch(new RegExp(`Kit|Hidden note|${photo.id}|${keeper.id}`));
});

it('describes the story and its latest photo in the link preview', async () => {
  const { path, photo } = await createStory();

  const { html } = await anonymous.get(path);

  expect(html).toContain('"og:description" content="Quercus robur · 1 visit since 2025"');
  expect(html).toContain(`"og:image" content="http://localhost:3000/photos/${photo.id}/medium"`);
});

it("shows the photographer's day, not the UTC day", async () => {
  const { tree, owner, path } = await createStory();
  await createVisit(owner, tree.id, {
    takenAt: '2025-01-01T04:30:00.000Z',
    takenAtLocal: '2024-12-31T23:30:00',
  });

  expect((await anonymous.get(path)).text).toContain('2024 31 December');
});

it('compares the two visits that the query names', async () => {
  const { tree, owner, path } = await createStory();
  const { visit } = await createVisit(owner, tree.id, { takenAt: '2025-10-12T08:30:00.000Z' });
  await createVisit(owner, tree.id, { takenAt: '2026-10-12T08:30:00.000Z' });

  expect((await anonymous.get(`${path}?after=${visit.id}`)).text).toContain('6 months apart');
});

describe('a story with 500 visits', async () => {
  const { tree, owner } = await createSharedTree(server, { privacy: 'public' });
  const visits = Array.from({ length: 500 }, (_, index) =>
    buildVisit(tree.id, {
      takenAt: new Date(Date.UTC(2016, 0, 1) + index * 7 * DAY_MS).toISOString(),
      note: 'The buds have opened at last, and the blackbirds are back. '.repeat(3),
    }),
  );
  const visitPhotos = visits.map(({ id }) => ({ ...buildPhoto(id), contentHash: 'f'.repeat(64) }));
  await pushAccepted(owner, ...visits);
  await pushAccepted(owner, ...visitPhotos);
  await server.dependencies.db
    .update(photos)
    .set({ remoteKey: 'stub' })
    .where(eq(photos.contentHash, 'f'.repeat(64)));

  it('sends under 150 KB before photos, uncompressed', async () => {
    const { html } = await anonymous.get(`/s/${tree.id}`);

    let byteCount = Buffer.byteLength(html);
    for (const url of listAssetUrls(html)) {
      byteCount += (await (await server.request('GET', url)).arrayBuffer()).byteLength;
    }

    expect(byteCount).toBeLessThan(150_000);
  });

  it('loads only the top photo at once', async () => {
    const { html } = await anonymous.get(`/s/${tree.id}`);

    expect(html.match(/<img(?![^>]*loading="lazy")/g)).toHaveLength(1);
  });

  it('shows each visit once across its pages', async () => {
    const visitIds = [];
    let url: string | undefined = `/s/${tree.id}`;
    while (url) {
      const { html } = await anonymous.get(url);
      visitIds.push(...html.match(/(?<=id="visit-)[\w-]+/g)!);
      url = /rel="next" href="([^"]+)"/.exec(html)?.[1];
    }

    expect(visitIds).toEqual(visits.map(({ id }) => id).reverse());
  });
});

describe('a reader', () => {
  async function createReader() {
    return new TestBrowser(server, await server.createUser());
  }

  it('signs in before a like, and returns to the story', async () => {
    const { tree, path } = await createStory();

    const { location } = await anonymous.post(`${path}/like`, { state: 'on' });

    expect(location).toBe(`/sign-in?next=%2Fs%2F${tree.id}`);
  });

  it('counts once for a repeated like', async () => {
    const [{ path }, reader] = await Promise.all([createStory(), createReader()]);

    await reader.post(`${path}/like`, { state: 'on' });
    await reader.post(`${path}/like`, { state: 'on' });

    expect((await reader.get(path)).text).toContain('Liked · 1');
  });

  it('follows and unfollows the tree', async () => {
    const [{ path }, reader] = await Promise.all([createStory(), createReader()]);

    await reader.post(`${path}/follow`, { state: 'on' });
    expect((await reader.get(path)).text).toContain('Following this tree');

    await reader.post(`${path}/follow`, { state: 'off' });
    expect((await reader.get(path)).text).toContain('Follow this tree');
  });

  it('follows a credited person', async () => {
    const [{ path, owner }, reader] = await Promise.all([createStory(), createReader()]);

    await reader.post(`${path}/people/${owner.id}/follow`, { state: 'on' });

    expect((await reader.get(path)).text).toContain('Following Olive');
  });

  it('reports the story', async () => {
    const [{ tree }, reader] = await Promise.all([createStory(), createReader()]);

    await reader.post(`/report/${tree.id}`, { reason: 'privacy', note: 'My garden' });

    expect(await listReports(server.dependencies)).toMatchObject([
      { targetId: tree.id, reason: 'privacy', note: 'My garden' },
    ]);
  });
});
