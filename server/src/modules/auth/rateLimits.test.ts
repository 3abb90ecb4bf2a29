import { like } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createTestServer } from '../../../test/testServer.ts';
import { rateLimits } from '../../db/schema/operations.ts';

const server = await createTestServer({ RATE_LIMIT_MULTIPLIER: '1', TRUSTED_PROXY_COUNT: '1' });

function requestCode(email: string, forwardedFor: string) {
  return server.request('POST', '/auth/code', {
    json: { email },
    headers: { 'X-Forwarded-For': forwardedFor },
  });
}

it('refuses the sixth code for one address, from any client', async () => {
  const statuses = [];
  for (let index = 0; index < 6; index += 1) {
    statuses.push((await requestCode('jo@example.com', `198.51.100.${index}`)).status);
  }

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

it('refuses the 31st code for one client, whatever it puts in X-Forwarded-For', async () => {
  const statuses = [];
  for (let index = 0; index < 31; index += 1) {
    statuses.push(
      (await requestCode(`user${index}@example.com`, `198.51.100.${index}, 203.0.113.7`)).status,
    );
  }

  expect(statuses.slice(-2)).toEqual([204, 429]);
});

it("refuses the day's 21st code for one address", async () => {
  const statuses = [];
  for (let index = 0; index < 21; index += 1) {
    // Stands in for the end of the 15-minute window, which the limiter times with the real clock.
    await server.dependencies.db
      .delete(rateLimits)
      .where(like(rateLimits.key, 'codes_per_email:%'));
    statuses.push((await requestCode('kit@example.com', '203.0.113.9')).status);
  }

  expect(statuses.slice(-2)).toEqual([204, 429]);
});

it("refuses one client's 101st sign-in attempt", async () => {
  const statuses = [];
  for (let index = 0; index < 101; index += 1) {
    const response = await server.request('POST', '/auth/session', {
      json: { email: `user${index}@example.com`, code: '000000' },
      headers: { 'X-Forwarded-For': '203.0.113.10' },
    });
    statuses.push(response.status);
  }

  expect(statuses.slice(-2)).toEqual([400, 429]);
});

it('says when to retry', async () => {
  for (let index = 0; index < 5; index += 1) await requestCode('al@example.com', '203.0.113.8');

  const response = await requestCode('al@example.com', '203.0.113.8');

  expect(response.headers.get('Retry-After')).toMatch(/^[1-9]\d*$/);
});
