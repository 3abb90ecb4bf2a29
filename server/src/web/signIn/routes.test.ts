import { randomUUID } from 'node:crypto';

import { expect, it, vi } from 'vitest';

import { TestBrowser } from '../../../test/browser.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { ApiError } from '../../http/errors.ts';

const server = await createTestServer({ PUBLIC_URL: 'https://leafback.example' });

async function signIn(browser: TestBrowser, email: string, nextPath = '/diary') {
  const query = `?next=${encodeURIComponent(nextPath)}`;
  await browser.post(`/sign-in${query}`, { email });
  return browser.post(`/sign-in/code${query}`, { email, code: server.mailer.getLastCode(email) });
}

it('sends an anonymous visitor of the diary to sign-in', async () => {
  const page = await new TestBrowser(server).get('/diary/account');

  expect(page.location).toBe('/sign-in?next=%2Fdiary%2Faccount');
});

it('signs in with a padded address and a spaced code', async () => {
  const { email } = await server.createUser('Jo');
  const browser = new TestBrowser(server);
  await browser.post('/sign-in', { email: ` ${email.toUpperCase()} ` });
  const code = server.mailer.getLastCode(email).replace(/^\d{3}/, '$& ');

  await browser.post('/sign-in/code', { email, code });

  expect((await browser.get('/diary/account')).text).toContain(email);
});

it('keeps the address out of the URL of the code step', async () => {
  const browser = new TestBrowser(server);

  const { location } = await browser.post('/sign-in', { email: 'jo+oak@example.com' });

  expect(location).toBe('/sign-in/code?next=%2Fdiary');
  expect((await browser.get(location!)).text).toContain('We sent a code to jo+oak@example.com');
});

it('sets the session cookie HttpOnly, Secure and SameSite', async () => {
  const { headers } = await signIn(new TestBrowser(server), (await server.createUser()).email);

  expect(headers.getSetCookie()[0]).toMatch(/^leafback_session=.*HttpOnly; Secure; SameSite=Lax$/);
});

it('asks a new user for a name before the page that they came for', async () => {
  const browser = new TestBrowser(server);

  const { location } = await signIn(browser, `${randomUUID()}@example.com`, '/join/abc');
  const namePage = await browser.post(location!, { displayName: 'Sam' });

  expect([location, namePage.location]).toEqual(['/sign-in/name?next=%2Fjoin%2Fabc', '/join/abc']);
});

it('refuses a blank name', async () => {
  const browser = new TestBrowser(server);
  await signIn(browser, `${randomUUID()}@example.com`);

  const page = await browser.post('/sign-in/name', { displayName: '  ' });

  expect(page.text).toContain('Enter a name of up to 80 characters.');
});

it.each([
  'https://other.example',
  '//other.example',
  '/\\other.example',
  '/\t/other.example',
  '/diary/..//other.example',
  '/diary\r\nSet-Cookie: a=b',
  'javascript:alert(1)',
])('stays on the site when next is %j', async (nextPath) => {
  const { email } = await server.createUser();

  expect((await signIn(new TestBrowser(server), email, nextPath)).location).toBe('/diary');
});

it('shows a wrong code beside its field', async () => {
  const browser = new TestBrowser(server);
  const email = `${randomUUID()}@example.com`;
  await browser.post('/sign-in', { email });
  const code = server.mailer.getLastCode(email) === '000000' ? '111111' : '000000';

  const { html } = await browser.post('/sign-in/code', { email, code });

  expect(html).toContain(
    `value="${code}"/><p id="code-description" class="field-error">That code is not right.`,
  );
});

it('keeps the address when the email cannot be sent', async () => {
  vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new ApiError('mail_unavailable', 'Down.'));

  const { html } = await new TestBrowser(server).post('/sign-in', { email: 'jo@example.com' });

  expect(html).toMatch(/value="jo@example.com".*We could not send the email/);
});

it('revokes the session on sign-out', async () => {
  const user = await server.createUser();

  await new TestBrowser(server, user).post('/sign-out');

  expect((await user.request('GET', '/me')).status).toBe(401);
});
