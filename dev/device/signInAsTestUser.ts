import {
  completeSignIn,
  requestSignInCode,
  setInitialName,
  verifySignInCode,
} from '@/features/account/services/signIn';
import { GUEST_USER_ID, openDiary } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

import { EMAILS_PATH } from '../constants';
import type { ReceivedEmail } from '../servers/mailServer';

export interface TestUser {
  email: string;
  displayName: string;
}

async function readLatestCode(email: string): Promise<string> {
  const inbox: ReceivedEmail[] = await (await fetch(EMAILS_PATH)).json();
  const subject = inbox.find(({ recipients }) => recipients.includes(email))?.subject ?? '';
  return subject.replace(/\D/g, '');
}

/** Signs in through the real routes with the emailed code, and brings the guest's trees along. */
export async function signInAsTestUser(
  platform: Platform,
  { email, displayName }: TestUser,
): Promise<void> {
  const guest = await openDiary(platform, GUEST_USER_ID);
  await requestSignInCode(guest, email);
  const { token } = await verifySignInCode(guest, { email, code: await readLatestCode(email) });
  const session = await setInitialName(guest, { token, displayName });
  await completeSignIn(guest, { session, shouldMerge: true });
}
