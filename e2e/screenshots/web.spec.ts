import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createEmailAddress, expect, SAMPLE_TREES, test } from '../harness';
import { createInviteLink } from '../harness/inviteSteps';
import { openWebPage, publishStory, signInOnWeb } from '../harness/webSteps';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];
const [OAK] = SAMPLE_TREES;
const TREES = [
  OAK,
  ...SAMPLE_TREES.slice(1, 4).map((tree) => ({ ...tree, visits: tree.visits.slice(0, 1) })),
];
const HEIC_FILE = {
  name: 'IMG_0001.heic',
  mimeType: 'image/heic',
  buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
};

async function loadImagesAndFonts(page: Page) {
  await page.evaluate(() => {
    for (const image of document.images) image.loading = 'eager';
  });
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' && [...document.images].every((image) => image.complete),
  );
}

/** Writes screenshots/web/<name>-<width>-<theme>.png, and audits each of the four with axe. */
async function capturePage(page: Page, name: string, expectedText: string, fullPage = true) {
  await expect(page.getByText(expectedText).first()).toBeAttached();
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      const label = `${name}-${viewport.width}-${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      await loadImagesAndFonts(page);
      await page.screenshot({ path: `screenshots/web/${label}.png`, fullPage });

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const problems = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(problems, label).toEqual([]);
    }
    const scrollWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(scrollWidth, `the width of ${name}`).toBe(viewport.width);
  }
}

function clickLink(page: Page, name: string | RegExp) {
  return page.getByRole('link', { name }).first().click();
}

function submitForm(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test.describe.configure({ timeout: 600_000 });

test('pages without an account', async ({ page }) => {
  for (const [name, path, expectedText] of [
    ['not-found', '/s/unknown', 'Not found'],
    ['invite-invalid', '/join/unknown', 'This invite is no longer valid.'],
    ['privacy', '/privacy', 'Who sees a tree'],
    ['terms', '/terms', 'Your diary is yours'],
    ['sign-in', '/diary', 'Email me a code'],
  ]) {
    await openWebPage(page, path);
    await capturePage(page, name, expectedText);
  }

  await page.getByLabel('Email address').fill(createEmailAddress());
  await submitForm(page, 'Email me a code');
  await page.getByLabel('6-digit code').fill('12');
  await submitForm(page, 'Sign in');
  await capturePage(page, 'sign-in-code-error', 'Enter the 6 digits');
});

test('story, invite and diary', async ({ openPhone, page }) => {
  const owner = await openPhone({ trees: TREES });
  const ownerEmail = await owner.signIn('Jo Whitlock');
  await owner.syncNow();
  await owner.openTree(OAK.name, '/invite');
  const invitePath = await createInviteLink(owner);
  const storyUrl = await publishStory(owner, OAK.name);

  await test.step('a reader', async () => {
    await page.goto(storyUrl);
    await capturePage(page, 'story', 'Visit by visit');
    await clickLink(page, /^Photo of/);
    await capturePage(page, 'photo-viewer', '9 August 2026', false);
    await page.goto(`${storyUrl}?cursor=2025-01-01T00:00:00.000Z_${storyUrl.split('/').at(-1)}`);
    await capturePage(page, 'story-earlier-visits', 'Earlier visits');
    await openWebPage(page, invitePath);
    await capturePage(page, 'invite', 'Sign in to join');
  });

  await test.step('a new keeper', async () => {
    await clickLink(page, 'Sign in to join');
    await signInOnWeb(page, owner, createEmailAddress());
    await capturePage(page, 'sign-in-name', 'What is your name?');
    await page.getByLabel('Your name').fill('Maya');
    await submitForm(page, 'Continue');
    await capturePage(page, 'invite-signed-in', 'Join this tree');
    await clickLink(page, 'My diary');
    await capturePage(page, 'diary-empty', 'No trees yet');
    await page.goBack();
    await submitForm(page, 'Join this tree');
    await capturePage(page, 'invite-joined', 'You keep this tree');
    await clickLink(page, 'Go on in the browser');
    await clickLink(page, 'Add a visit');
    await page.getByLabel('Photo').setInputFiles(HEIC_FILE);
    await page.getByLabel('Note (optional)').fill('Brought the children.');
    await submitForm(page, 'Save visit');
    await capturePage(page, 'add-visit-heic', 'This is a HEIC photo');
    await page.getByLabel('Photo').setInputFiles('test/fixtures/import-cases/no-offset.jpg');
    await submitForm(page, 'Save visit');
    await capturePage(page, 'tree', 'Your visit is saved');
    await clickLink(page, /^Delete the visit/);
    await capturePage(page, 'delete-visit', 'Delete this visit?');
    await page.goto(storyUrl);
    await clickLink(page, 'Report this story');
    await capturePage(page, 'report', 'What is wrong?');
    await page.getByLabel('Something else').check();
    await submitForm(page, 'Send report');
    await capturePage(page, 'report-sent', 'Report sent');
    await clickLink(page, 'Account');
    await capturePage(page, 'account', 'Sign out');
    await submitForm(page, 'Sign out');
  });

  await test.step('the owner', async () => {
    await signInOnWeb(page, owner, ownerEmail);
    await capturePage(page, 'diary', 'Your trees');
    await clickLink(page, 'Account');
    await clickLink(page, 'Delete account');
    await capturePage(page, 'delete-account', 'Hand it over to Maya');
    await page.getByLabel('Type your email address to confirm').fill(ownerEmail);
    await submitForm(page, 'Delete my account');
    await capturePage(page, 'account-deleted', 'Your account is deleted');
  });
});
