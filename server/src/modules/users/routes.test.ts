import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createJpeg } from '../../../test/jpeg.ts';
import { createSharedTree, createTree, createVisit } from '../../../test/scenarios.ts';
import { countStoredFiles } from '../../../test/storedFiles.ts';
import { createReplica, pullRecord } from '../../../test/syncClient.ts';
import { createTestServer, type TestUser } from '../../../test/testServer.ts';
import { deleteQueuedObjects } from '../../storage/deletionQueue.ts';

const server = await createTestServer();

async function uploadAvatar(user: TestUser) {
  const response = await user.request('PUT', '/me/avatar', {
    body: await createJpeg(),
    headers: { 'Content-Type': 'image/jpeg' },
  });
  const { avatarUrl } = await response.json();
  return { avatarUrl, avatarId: avatarUrl.replace('/avatars/', '') };
}

/** Returns the tables in which any row contains `text`. */
async function findTablesContaining(text: string) {
  const { db } = server.dependencies;
  const tables = await db.execute<{ name: string }>(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const names = [];
  for (const { name } of tables.rows) {
    const matches = await db.execute(
      sql`SELECT FROM ${sql.identifier(name)} AS item WHERE strpos(item::text, ${text}) > 0`,
    );
    if (matches.rows.length > 0) names.push(name);
  }
  return names;
}

describe('the display name', () => {
  it('reaches the people who share a tree with the user', async () => {
    const { owner, keeper } = await createSharedTree(server);
    const replica = await createReplica(owner);

    await keeper.request('PATCH', '/me', { json: { displayName: ' Katherine ' } });

    expect((await replica.pull()).get(keeper.id)).toMatchObject({ displayName: 'Katherine' });
  });

  it.each([
    ['🌳'.repeat(80), 200],
    ['a'.repeat(81), 400],
    [' ', 400],
  ])('%j gives %i', async (displayName, expectedStatus) => {
    const user = await server.createUser();

    expect((await user.request('PATCH', '/me', { json: { displayName } })).status).toBe(
      expectedStatus,
    );
  });
});

describe('the avatar', () => {
  it('is a 256 px square without metadata', async () => {
    const { avatarUrl } = await uploadAvatar(await server.createUser());

    const response = await server.request('GET', avatarUrl);

    const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
    expect([width, height, exif]).toEqual([256, 256, undefined]);
  });

  it('is unreachable as soon as it is removed', async () => {
    const user = await server.createUser();
    const { avatarUrl } = await uploadAvatar(user);

    await user.request('DELETE', '/me/avatar');

    expect((await server.request('GET', avatarUrl)).status).toBe(404);
  });

  it('loses its file when it is replaced', async () => {
    const user = await server.createUser();
    const { avatarId } = await uploadAvatar(user);

    await uploadAvatar(user);
    await deleteQueuedObjects(server.dependencies);

    expect(await countStoredFiles(server, avatarId)).toBe(0);
  });
});

describe('account deletion', () => {
  it('leaves no address or note in the database', async () => {
    const { tree, keeper } = await createSharedTree(server);
    await createVisit(keeper, tree.id, { note: 'Forget me' });
    await createTree(keeper, { storyNote: 'Forget me' });
    await server.request('POST', '/auth/code', { json: { email: keeper.email } });

    await keeper.request('DELETE', '/me');

    expect([
      await findTablesContaining(keeper.email),
      await findTablesContaining('Forget me'),
    ]).toEqual([[], []]);
  });

  it('deletes the photo and avatar files', async () => {
    const user = await server.createUser();
    const { photo } = await createVisit(user, (await createTree(user)).id);
    const { avatarId } = await uploadAvatar(user);

    await user.request('DELETE', '/me');
    await deleteQueuedObjects(server.dependencies);

    expect([
      await countStoredFiles(server, photo.id),
      await countStoredFiles(server, avatarId),
    ]).toEqual([0, 0]);
  });

  it('ends the sessions', async () => {
    const user = await server.createUser();

    await user.request('DELETE', '/me');

    expect((await user.request('GET', '/sync/pull')).status).toBe(401);
  });

  it("removes a keeper's visits and profile from the owner's devices", async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { visit } = await createVisit(keeper, tree.id);
    const replica = await createReplica(owner);

    await keeper.request('DELETE', '/me');

    await replica.pull();
    for (const id of [visit.id, keeper.id, `${tree.id}:${keeper.id}`])
      expect(replica.get(id)).toBe('purged');
  });

  it("leaves the owner's visits when a keeper is deleted", async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { visit } = await createVisit(owner, tree.id);

    await keeper.request('DELETE', '/me');

    expect(await pullRecord(owner, visit.id)).toMatchObject({ id: visit.id });
  });

  it("ends the keepers' access to an owner's trees", async () => {
    const { tree, owner, keeper } = await createSharedTree(server);
    const { visit } = await createVisit(keeper, tree.id);
    const replica = await createReplica(keeper);

    await owner.request('DELETE', '/me');

    await replica.pull();
    expect([replica.get(tree.id), replica.get(visit.id)]).toEqual(['access_lost', 'access_lost']);
  });
});
