import { expect } from '@playwright/test';

import { clickButton } from './clickButton';
import type { Phone } from './Phone';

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
