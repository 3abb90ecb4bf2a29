import { createEmailAddress, expect, SAMPLE_TREES, test } from './harness';
import { createInviteLink } from './harness/inviteSteps';
import { expectLoadedPhoto, openWebPage, publishStory, signInOnWeb } from './harness/webSteps';

const [SAMPLE_TREE] = SAMPLE_TREES;
const TREE = { ...SAMPLE_TREE, visits: SAMPLE_TREE.visits.slice(0, 2) };

test('a relative joins and adds a visit without JavaScript, and the owner’s phone gets it', async ({
  openPhone,
  browser,
}) => {
  const owner = await openPhone({ trees: [TREE] });
  await owner.signIn('Jo Whitlock');
  await owner.syncNow();
  await owner.openTree(TREE.name, '/invite');
  const page = await browser.newPage({ javaScriptEnabled: false });

  await openWebPage(page, await createInviteLink(owner));
  await page.getByRole('link', { name: 'Sign in to join' }).click();
  await signInOnWeb(page, owner, createEmailAddress());
  await page.getByLabel('Your name').fill('Aunt Maya');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Join this tree' }).click();
  await page.getByRole('link', { name: 'Go on in the browser' }).click();
  await page.getByRole('link', { name: 'Add a visit' }).click();
  await page.getByLabel('Photo').setInputFiles('test/fixtures/import-cases/tagged.webp');
  await page.getByLabel('Note (optional)').fill('Brought the children');
  await page.getByRole('button', { name: 'Save visit' }).click();

  await expect(page.getByRole('status')).toContainText('Your visit is saved');
  await expect(page.getByRole('img', { name: 'Photo of 21 April 2025' })).toBeVisible();
  await owner.syncNow();
  await owner.openTree(TREE.name);
  await expect(owner.page.getByText('Brought the children')).toBeAttached();
  await expect(owner.page.getByText('Aunt Maya', { exact: true }).first()).toBeAttached();
  await page.close();
});

test('a story is read with the wipe and the photo viewer', async ({ openPhone, page }) => {
  const owner = await openPhone({ trees: [TREE] });
  await owner.signIn();
  await owner.syncNow();
  const storyUrl = await publishStory(owner, TREE.name);
  const consoleErrors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));

  await test.step('nothing moves when the photos arrive', async () => {
    const listOffsets = () =>
      page
        .locator('h2, footer')
        .evaluateAll((elements) =>
          elements.map((element) => element.getBoundingClientRect().top + window.scrollY),
        );
    let releasePhotos = () => {};
    const release = new Promise<void>((resolve) => (releasePhotos = resolve));
    await page.route('**/photos/**', (route) => release.then(() => route.continue()));
    await page.goto(storyUrl, { waitUntil: 'domcontentloaded' });
    await page.waitForFunction(() => document.fonts.status === 'loaded');
    const offsetsBeforePhotos = await listOffsets();

    releasePhotos();
    await expectLoadedPhoto(page, /^(Photo of|The tree on)/);

    expect(await listOffsets()).toEqual(offsetsBeforePhotos);
  });

  await test.step('the wipe follows the pointer and the keyboard', async () => {
    const wipe = page.locator('.wipe');
    const { width, height } = (await wipe.boundingBox())!;
    await wipe.dragTo(wipe, { targetPosition: { x: width / 4, y: height / 2 } });
    await expect(wipe).toHaveCSS('--position', /^2[45]/);

    await page.getByRole('slider', { name: 'Wipe position' }).press('End');
    await expect(wipe).toHaveCSS('--position', '100%');
  });

  await test.step('the viewer steps to the older photo', async () => {
    await page.getByRole('link', { name: 'Photo of 28 October 2023' }).click();
    await page.keyboard.press('ArrowRight');
    await expect(page.getByRole('dialog')).toContainText('22 April 2023');
  });

  // A breach of the content security policy shows only here.
  expect(consoleErrors).toEqual([]);
});
