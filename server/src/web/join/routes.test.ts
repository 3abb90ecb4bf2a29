import { expect, it } from 'vitest';

import { TestBrowser } from '../../../test/browser.ts';
import { createTree, createVisit } from '../../../test/scenarios.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { createInvite } from '../../modules/invites/service.ts';
import { DAY_MS } from '../../time.ts';

const server = await createTestServer();

async function createInvitation() {
  const owner = await server.createUser('Olive');
  const tree = await createTree(owner, { privacy: 'public', exactLocation: true });
  await createVisit(owner, tree.id);
  const { token } = await createInvite(server.dependencies, owner.id, tree.id);
  const guest = await server.createUser('Sam');
  return { tree, guest, token, path: `/join/${token}`, browser: new TestBrowser(server, guest) };
}

it('previews the tree and its owner, without a location', async () => {
  const { text, html } = await new TestBrowser(server).get((await createInvitation()).path);

  expect(text).toMatch(/Old oak.*Olive invites you.*Sign in to join/);
  expect(html).not.toMatch(/51\.5\d|Elm Road/);
});

it('links to the same invite in the app', async () => {
  const { token, path, browser } = await createInvitation();

  expect((await browser.get(path)).html).toContain(`href="leafback://join/${token}"`);
});

it('adds nobody who only opens the link', async () => {
  const { tree, path, browser } = await createInvitation();

  await browser.get(path);

  expect((await browser.get(`/diary/trees/${tree.id}`)).status).toBe(404);
});

it('puts the tree in the diary of someone who accepts', async () => {
  const { path, browser } = await createInvitation();

  await browser.post(path);

  expect((await browser.get('/diary')).text).toContain('Old oak');
});

it('applies the opt-out that is chosen on joining', async () => {
  const { tree, guest, path, browser } = await createInvitation();

  await browser.post(path, { isHiddenFromPublic: 'on' });
  await createVisit(guest, tree.id, { note: 'Hidden note' });

  expect((await browser.get(`/s/${tree.id}`)).text).not.toContain('Hidden note');
});

it.each(['get', 'post'] as const)(
  'says on %s that an expired invite is invalid',
  async (method) => {
    const { path, browser } = await createInvitation();
    server.clock.advance(14 * DAY_MS);

    const { status, text } = await browser[method](path);

    expect(status).toBe(410);
    expect(text).toContain('This invite is no longer valid.');
  },
);
