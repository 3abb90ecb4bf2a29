import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTree, createVisit } from '../test/scenarios.ts';
import { pull } from '../test/syncClient.ts';
import { createTestServer } from '../test/testServer.ts';

const server = await createTestServer();

describe('errors', () => {
  it('report an unknown route as not_found', async () => {
    const response = await server.request('GET', '/unknown');

    expect([response.status, await response.json()]).toEqual([
      404,
      { code: 'not_found', message: 'No such route.' },
    ]);
  });

  it('report malformed JSON as invalid_request', async () => {
    const response = await server.request('POST', '/auth/code', {
      body: '{',
      headers: { 'Content-Type': 'application/json' },
    });

    expect([response.status, await response.json()]).toMatchObject([
      400,
      { code: 'invalid_request' },
    ]);
  });

  it('report a body over 64 KB as payload_too_large', async () => {
    const response = await server.request('POST', '/auth/code', {
      json: { email: 'a'.repeat(65_536) },
    });

    expect([response.status, await response.json()]).toMatchObject([
      413,
      { code: 'payload_too_large' },
    ]);
  });
});

describe('the log', () => {
  it('holds route templates, and no token, address, id, note or coordinate', async () => {
    const user = await server.createUser();
    const tree = await createTree(user, { lat: 51.50736 });
    const { photo } = await createVisit(user, tree.id, { note: 'A private note' });
    await server.request('POST', '/auth/code', { json: { email: user.email } });
    await pull(user);

    const log = server.logLines.join('');

    expect(log).toContain('"route":"/photos"');
    for (const secret of [user.token, user.email, photo.id, 'A private note', '51.50736']) {
      expect(log).not.toContain(secret);
    }
  });

  it('holds the SQLSTATE of a failed query, and not its values', async () => {
    const { db, logger } = server.dependencies;
    const error = await db.execute(sql`SELECT ${'jo@example.com'}::uuid`).catch((thrown) => thrown);

    logger.error({ error }, 'query failed');

    expect(server.logLines.at(-1)).toContain('"code":"22P02"');
    expect(server.logLines.at(-1)).not.toContain('jo@example.com');
  });
});
