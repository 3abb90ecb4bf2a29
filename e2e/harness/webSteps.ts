import { expect, type Page } from '@playwright/test';

import { API_PATH } from '../../dev/constants';
import { clickButton } from './clickButton';
import type { Phone } from './Phone';

/** Opens one of the server's own pages. The preview redirects to the server's origin. */
export function openWebPage(page: Page, path: string) {
  return page.goto(API_PATH + path);
}

/** Signs in from the open sign-in page. `inbox` is any phone, since all read the same emails. */
export async function signInOnWeb(page: Page, inbox: Phone, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByLabel('6-digit code').fill(await inbox.waitForSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Publishes a tree through the app's Share screen, and returns the link that the app shares. */
export async function publishStory(owner: Phone, treeName: string): Promise<string> {
  await owner.openTree(treeName, '/share');
  await clickButton(owner, 'Publish story');
  await clickButton(owner, 'Publish');
  await clickButton(owner, 'Share the link');
  const link = await owner.page.waitForFunction(() =>
    window.device.getState().sharedLinks.find((url) => url.includes('/s/')),
  );
  return (await link.jsonValue())!;
}

/** Scrolls to a photo, which loads lazily, and waits for its pixels. */
export async function expectLoadedPhoto(page: Page, name: string | RegExp): Promise<void> {
  for (const photo of await page.getByRole('img', { name }).all()) {
    await photo.scrollIntoViewIfNeeded();
    await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  }
  await expect(page.getByRole('img', { name }).first()).toBeVisible();
}
