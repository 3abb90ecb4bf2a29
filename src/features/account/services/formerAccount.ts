import type { Account } from '@/features/session/core';
import { openDiary } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

import { cloneIntoGuestDiary } from './cloneIntoGuestDiary';
import { scheduleDiaryRemoval } from './diaryHandover';

// An address gets a new account id when its account was deleted on another device, or is missing
// from a restored server. No sign-in opens the old id's diary again, and it may hold the only copy.

type AccountIdentity = Pick<Account, 'id' | 'email'>;

/** The key outlives a sign-out, so it holds a hash and not the address. */
async function getAccountIdKey({ crypto }: Platform, email: string): Promise<string> {
  return `accountId.${await crypto.computeSha256(new TextEncoder().encode(email))}`;
}

async function findFormerAccountId(
  platform: Platform,
  { id, email }: AccountIdentity,
): Promise<string | null> {
  const storedId = await platform.preferenceStore.getItem(await getAccountIdKey(platform, email));
  return storedId === id ? null : storedId;
}

/** Copies the diary of the address's former account to the guest. Returns whether there was one. */
export async function recoverFormerDiary(
  platform: Platform,
  account: AccountIdentity,
): Promise<boolean> {
  const formerId = await findFormerAccountId(platform, account);
  if (formerId !== null) {
    await cloneIntoGuestDiary(await openDiary(platform, formerId));
  }
  return formerId !== null;
}

/** Call it after `recoverFormerDiary`, because it schedules the former diary's removal. */
export async function recordAccountId(platform: Platform, account: AccountIdentity): Promise<void> {
  const formerId = await findFormerAccountId(platform, account);
  if (formerId !== null) {
    await scheduleDiaryRemoval(platform, formerId);
  }
  await platform.preferenceStore.setItem(
    await getAccountIdKey(platform, account.email),
    account.id,
  );
}
