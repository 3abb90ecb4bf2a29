import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { TestBrowser } from '../../test/browser.ts';
import { createKeeper, createTree, createVisit } from '../../test/scenarios.ts';
import { createTestServer } from '../../test/testServer.ts';
import { createInvite } from '../modules/invites/service.ts';
import { webRoutes } from './routes.ts';

const MARKUP = `</title></textarea>"'><script>a</script>,\n🌳../`;
const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await createTestServer({
  PUBLIC_URL: 'https://leafback.example',
  OPERATOR_NAME: 'Arbor Ltd',
  CONTACT_EMAIL: 'care@arbor.example',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});
const anonymous = new TestBrowser(server);

describe("users' text", async () => {
  const owner = await server.createUser(MARKUP);
  const tree = await createTree(owner, {
    name: MARKUP,
    species: MARKUP,
    storyNote: MARKUP,
    placeName: MARKUP,
    privacy: 'public',
    exactLocation: true,
    memorial: {
      personName: MARKUP,
      dedication: MARKUP,
      bornDate: null,
      diedDate: null,
      remembranceDay: null,
    },
  });
  await createKeeper(server, tree.id, MARKUP);
  const { visit } = await createVisit(owner, tree.id, { note: MARKUP });
  const { token } = await createInvite(server.dependencies, owner.id, tree.id);
  const cursor = `2027-01-01T00:00:00.000Z_${tree.id}`;
  const member = new TestBrowser(server, owner);

  it.each([
    ['the story', anonymous, `/s/${tree.id}`],
    ["the story's later pages", anonymous, `/s/${tree.id}?cursor=${cursor}`],
    ['the invite', anonymous, `/join/${token}`],
    ['the report form', member, `/report/${tree.id}`],
    ['the diary', member, '/diary'],
    ['the tree', member, `/diary/trees/${tree.id}`],
    ['the visit form', member, `/diary/trees/${tree.id}/add-visit`],
    ['visit deletion', member, `/diary/trees/${tree.id}/visits/${visit.id}/delete`],
    ['the account', member, '/diary/account'],
    ['account deletion', member, '/diary/account/delete'],
  ])('stays text on %s', async (_name, browser, url) => {
    const { html } = await browser.get(url);

    expect(html).toContain('&quot;&#39;&gt;&lt;script&gt;a&lt;/script&gt;,\n🌳../');
    expect(html).not.toContain('<script>');
  });

  it.each([
    ['/sign-in', 'email'],
    [`/report/${tree.id}`, 'note'],
    [`/diary/trees/${tree.id}/add-visit`, 'note'],
    ['/diary/account/delete', 'email'],
  ])('stays text when a refused form shows it again (%#)', async (url, fieldName) => {
    const { status, html } = await member.post(url, { [fieldName]: '</textarea>"><script>typed' });

    expect(status).toBe(400);
    expect(html).toContain('&lt;/textarea&gt;&quot;&gt;&lt;script&gt;typed');
  });
});

describe('a form from another site', () => {
  const postPaths = webRoutes.routes
    .filter(({ method, path }) => method === 'POST' && !path.includes('*'))
    .map(({ path }) => path);

  it.each(postPaths)('is refused at %s', async (path) => {
    const browser = new TestBrowser(server, await server.createUser());
    const headers = { 'Sec-Fetch-Site': 'cross-site', Origin: 'https://other.example' };

    const page = await browser.post(path.replace(/:\w+/g, randomUUID()), {}, headers);

    expect([page.status, page.headers.getSetCookie()]).toEqual([403, []]);
  });

  it.each([{}, { Origin: 'null' }, { 'Sec-Fetch-Site': 'same-site' }])(
    'is refused with only the headers %o',
    async (headers) => {
      expect((await anonymous.post('/sign-out', {}, headers)).status).toBe(403);
    },
  );
});

describe.each(['/sign-in', '/privacy', '/s/unknown', '/no/such/page'])('the page %s', (url) => {
  it('allows nothing from other sites, and no inline script', async () => {
    const policy = (await anonymous.get(url)).headers.get('Content-Security-Policy');

    expect(policy).toMatch(/^default-src 'none'; script-src 'self'; .*frame-ancestors 'none'$/);
    expect(policy).not.toMatch(/unsafe|https?:|\*/);
  });

  it('sends no referrer and is not cached', async () => {
    const { headers } = await anonymous.get(url);

    expect(Object.fromEntries(headers)).toMatchObject({
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
  });
});

it('shows a browser the not-found page for an unknown path', async () => {
  expect(await anonymous.get('/no/such/page')).toMatchObject({
    status: 404,
    text: expect.stringContaining('Not found'),
  });
});

it('serves the stylesheet with its fonts, cached for good', async () => {
  const [stylesheetUrl = ''] =
    /\/assets\/[\w-]+\.css/.exec((await anonymous.get('/terms')).html) ?? [];
  const [fontUrl = ''] =
    /\/assets\/[\w-]+\.woff2/.exec((await anonymous.get(stylesheetUrl)).html) ?? [];

  expect(Object.fromEntries((await anonymous.get(fontUrl)).headers)).toMatchObject({
    'content-type': 'font/woff2',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

it.each(['/privacy', '/terms'])('names the operator on %s', async (url) => {
  expect((await anonymous.get(url)).text).toMatch(/Arbor Ltd runs.*care@arbor\.example/);
});

describe('app links', () => {
  it('give the iOS app the story and invite paths', async () => {
    const response = await server.request('GET', '/.well-known/apple-app-site-association');

    expect((await response.json()).applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.app.leafback.diary'],
        components: [{ '/': '/s/*' }, { '/': '/join/*' }],
      },
    ]);
  });

  it("name the Android app's certificate", async () => {
    const response = await server.request('GET', '/.well-known/assetlinks.json');

    expect(await response.json()).toMatchObject([
      { target: { package_name: 'app.leafback.diary', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });
});
