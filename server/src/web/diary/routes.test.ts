import { describe, expect, it } from 'vitest';

import { TestBrowser } from '../../../test/browser.ts';
import { buildDeletion, buildEdit, buildVisit } from '../../../test/changes.ts';
import { createSharedTree, createTree, createVisit } from '../../../test/scenarios.ts';
import { pullRecord, pushAccepted } from '../../../test/syncClient.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { removeMember } from '../../modules/members/service.ts';

const server = await createTestServer();

describe('the list of trees', async () => {
  const owner = await server.createUser();
  const browser = new TestBrowser(server, owner);
  for (const [name, day, reminderDays] of [
    ['birch', '2026-12-01', null],
    ['Ash', '2026-06-01', 365],
    ['Cedar', '2026-09-01', 30],
  ] as const) {
    const tree = await createTree(owner, { name });
    const visit = buildVisit(tree.id, { takenAt: `${day}T12:00:00.000Z` });
    await pushAccepted(owner, visit, buildEdit(tree, 'reminder', { reminderDays }));
  }
  await pushAccepted(owner, buildDeletion(await createTree(owner, { name: 'Deleted' })));

  it.each([
    ['name', ['Ash', 'birch', 'Cedar']],
    ['lastVisit', ['birch', 'Cedar', 'Ash']],
    ['dueDate', ['Cedar', 'Ash', 'birch']],
    ['unknown', ['birch', 'Cedar', 'Ash']],
  ])('sorts the live trees by %s', async (sort, expectedNames) => {
    const { html } = await browser.get(`/diary?sort=${sort}`);

    expect(html.match(/(?<=<h2>)\w+/g)).toEqual(expectedNames);
  });

  it('counts the trees that are due', async () => {
    expect((await browser.get('/diary')).text).toContain('3 trees · 1 due a visit');
  });

  it("shows nothing of another user's", async () => {
    const stranger = new TestBrowser(server, await server.createUser());

    expect((await stranger.get('/diary')).text).toContain('No trees yet');
  });
});

describe('a tree', () => {
  it("shows a keeper the owner's visit, with its original", async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { photo } = await createVisit(owner, tree.id);

    const { text, html } = await new TestBrowser(server, keeper).get(`/diary/trees/${tree.id}`);

    expect(text).toContain('Olive First leaves');
    expect(html).toContain(`/photos/${photo.id}/original`);
  });

  it('shows a visit whose photo is not uploaded yet', async () => {
    const { tree, owner } = await createSharedTree(server);
    await pushAccepted(owner, buildVisit(tree.id));

    const { text } = await new TestBrowser(server, owner).get(`/diary/trees/${tree.id}`);

    expect(text).toContain('not been backed up from the phone yet. First leaves');
  });

  it('is gone for a removed keeper', async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    await removeMember(server.dependencies, {
      treeId: tree.id,
      userId: keeper.id,
      actorId: owner.id,
    });
    const browser = new TestBrowser(server, keeper);

    expect((await browser.get(`/diary/trees/${tree.id}`)).status).toBe(404);
    expect((await browser.get('/diary')).text).toContain('No trees yet');
  });
});

describe('a keeper', () => {
  it('deletes their own visit', async () => {
    const { tree, keeper } = await createSharedTree(server);
    const { visit } = await createVisit(keeper, tree.id);
    const browser = new TestBrowser(server, keeper);

    await browser.post(`/diary/trees/${tree.id}/visits/${visit.id}/delete`);

    expect((await browser.get(`/diary/trees/${tree.id}`)).text).not.toContain('First leaves');
  });

  it("cannot delete someone else's visit", async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { visit } = await createVisit(owner, tree.id);

    const page = await new TestBrowser(server, keeper).post(
      `/diary/trees/${tree.id}/visits/${visit.id}/delete`,
    );

    expect(page.status).toBe(404);
  });

  it('takes their visits out of the public story', async () => {
    const { tree, keeper } = await createSharedTree(server, { privacy: 'public' });
    await createVisit(keeper, tree.id);

    await new TestBrowser(server, keeper).post(`/diary/trees/${tree.id}/opt-out`, { state: 'on' });

    expect((await new TestBrowser(server).get(`/s/${tree.id}`)).text).toContain(
      'no visits to show',
    );
  });
});

describe('account deletion', () => {
  async function submitDeletion(
    getFields: (ids: Record<string, string>) => Record<string, string>,
  ) {
    const { tree, owner, keeper } = await createSharedTree(server);
    const fields = getFields({ treeId: tree.id, keeperId: keeper.id, email: owner.email });
    const page = await new TestBrowser(server, owner).post('/diary/account/delete', fields);
    return { page, keeper, tree, hasAccount: (await owner.request('GET', '/me')).ok };
  }

  it('hands a shared tree over first', async () => {
    const { keeper, tree, hasAccount } = await submitDeletion(({ treeId, keeperId, email }) => ({
      email,
      [treeId]: keeperId,
    }));

    expect(hasAccount).toBe(false);
    expect(await pullRecord(keeper, tree.id)).toMatchObject({ ownerId: keeper.id });
  });

  it('deletes a shared tree when asked to', async () => {
    const { keeper, tree } = await submitDeletion(({ treeId, email }) => ({
      email,
      [treeId]: 'none',
    }));

    expect(await pullRecord(keeper, tree.id)).toBe('access_lost');
  });

  it('deletes nothing without the right address', async () => {
    const { hasAccount } = await submitDeletion(({ treeId }) => ({
      email: 'other@example.com',
      [treeId]: 'none',
    }));

    expect(hasAccount).toBe(true);
  });

  it('asks again about a tree that became shared after the form was opened', async () => {
    const { page, hasAccount } = await submitDeletion(({ email }) => ({ email }));

    expect(page.text).toContain('Check who takes each tree.');
    expect(hasAccount).toBe(true);
  });
});
