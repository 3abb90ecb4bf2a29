import { expect } from '@playwright/test';

import type { Phone } from './Phone';

/** Clicks the last match, which is the one in the open sheet or on the top screen. */
export function clickButton({ page }: Phone, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Creates and shares a link on the open Invite screen, and returns the link's path. */
export async function createInviteLink(owner: Phone): Promise<string> {
  await clickButton(owner, 'Create invite link');
  await clickButton(owner, 'Share link');
  const link = await owner.page.waitForFunction(() => window.device.getState().sharedLinks.at(-1));
  return new URL((await link.jsonValue())!).pathname;
}

/** Accepts the open invite, and waits for the Tree Page. */
export async function joinTree(keeper: Phone): Promise<void> {
  await clickButton(keeper, 'Join this tree');
  await expect(keeper.page.getByRole('button', { name: /^Kept by you/ })).toBeVisible();
}
