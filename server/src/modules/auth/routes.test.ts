import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/testServer.ts';
import { sessions, signInCodes } from '../../db/schema/users.ts';
import { DAY_MS, MINUTE_MS } from '../../time.ts';
import { sessionSchema } from './schemas.ts';

const server = await createTestServer();

async function requestCode(email = `${randomUUID()}@example.com`) {
  await server.request('POST', '/auth/code', { json: { email } });
  const code = server.mailer.getLastCode(email.trim().toLowerCase());
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function submitCode(email: string, code: string) {
  return server.request('POST', '/auth/session', { json: { email, code } });
}

async function signIn(email?: string) {
  const request = await requestCode(email);
  return sessionSchema.parse(await (await submitCode(request.email, request.code)).json());
}

describe('sign-in', () => {
  it('creates an account without a display name', async () => {
    const { token } = await signIn('new@example.com');

    const response = await server.createClient(token).request('GET', '/me');

    expect(await response.json()).toMatchObject({ email: 'new@example.com', displayName: null });
  });

  it('finds the same account whatever the case and padding of the address', async () => {
    const first = await signIn('jo@example.com');
    const second = await signIn(' Jo@Example.com ');

    expect(second.user.id).toBe(first.user.id);
  });

  it('accepts a code that is pasted with a space', async () => {
    const { email, code } = await requestCode();

    const response = await submitCode(email, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  it('puts the code in the subject, the text and the HTML', async () => {
    const { code } = await requestCode();

    expect(server.mailer.emails.at(-1)).toMatchObject({
      subject: `${code} is your Leafback sign-in code`,
      text: expect.stringContaining(code),
      html: expect.stringContaining(code),
    });
  });

  it.each([
    'jo',
    'jo@example',
    'jo@example.com, al@example.com',
    'jo@example.com\r\nBcc: al@example.com',
  ])('refuses the address %j', async (email) => {
    expect((await server.request('POST', '/auth/code', { json: { email } })).status).toBe(400);
  });

  it('stores neither the code nor the token', async () => {
    const { token } = await signIn();
    const { code } = await requestCode();
    const { db } = server.dependencies;

    const rows = [...(await db.select().from(sessions)), ...(await db.select().from(signInCodes))];

    expect(rows.flatMap(Object.values)).not.toContain(token);
    expect(rows.flatMap(Object.values)).not.toContain(code);
  });
});

describe('a code', () => {
  it('gives invalid_code when it is wrong', async () => {
    const { email, wrongCode } = await requestCode();

    expect(await (await submitCode(email, wrongCode)).json()).toMatchObject({
      code: 'invalid_code',
    });
  });

  it('works once, even when submitted twice at the same time', async () => {
    const { email, code } = await requestCode();

    const responses = await Promise.all([submitCode(email, code), submitCode(email, code)]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 400]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('after %i ms gives %i', async (elapsedMs, expectedStatus) => {
    const { email, code } = await requestCode();
    server.clock.advance(elapsedMs);

    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i concurrent wrong attempts gives %i', async (attemptCount, expectedStatus) => {
    const { email, code, wrongCode } = await requestCode();
    await Promise.all(Array.from({ length: attemptCount }, () => submitCode(email, wrongCode)));

    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  });

  it('does not work for another address', async () => {
    const { code } = await requestCode();

    expect((await submitCode('other@example.com', code)).status).toBe(400);
  });
});

describe('a session', () => {
  it('ends at sign-out, and leaves the other devices signed in', async () => {
    const phone = server.createClient((await signIn('two@example.com')).token);
    const tablet = server.createClient((await signIn('two@example.com')).token);

    await phone.request('DELETE', '/auth/session');

    expect((await phone.request('GET', '/me')).status).toBe(401);
    expect((await tablet.request('GET', '/me')).status).toBe(200);
  });

  it('expires after 400 days without use', async () => {
    const user = await server.createUser();
    server.clock.advance(400 * DAY_MS);

    expect((await user.request('GET', '/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const user = await server.createUser();
    server.clock.advance(399 * DAY_MS);
    await user.request('GET', '/me');
    server.clock.advance(399 * DAY_MS);

    expect((await user.request('GET', '/me')).status).toBe(200);
  });
});
