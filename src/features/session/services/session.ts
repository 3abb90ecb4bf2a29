import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { GUEST_USER_ID } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

const ACCOUNT_KEY = 'account';
const TOKEN_KEY = 'sessionToken';

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});

export type Account = z.infer<typeof accountSchema>;

export interface Session {
  /** `null` for a guest. */
  account: Account | null;
  /** `null` with an account means that the user has to sign in again. */
  token: string | null;
}

export const sessionStore = createStore<Session>(() => ({ account: null, token: null }));

export function getSessionUserId(session: Session): string {
  return session.account?.id ?? GUEST_USER_ID;
}

export async function loadSession({ preferenceStore, secureStore }: Platform): Promise<Session> {
  const accountJson = await preferenceStore.getItem(ACCOUNT_KEY);
  const account = accountSchema.nullable().parse(JSON.parse(accountJson ?? 'null'));
  // The iOS keychain outlives an uninstall, so a token without an account is ignored.
  const token = account === null ? null : await secureStore.getItem(TOKEN_KEY);
  sessionStore.setState({ account, token });
  return { account, token };
}

export async function saveSession(platform: Platform, session: Session): Promise<void> {
  const { preferenceStore, secureStore } = platform;
  // In this order, a crash between two writes never pairs one account with another's token.
  if (session.token !== sessionStore.getState().token) {
    await secureStore.removeItem(TOKEN_KEY);
  }
  await preferenceStore.setItem(ACCOUNT_KEY, JSON.stringify(session.account));
  if (session.token !== null) {
    await secureStore.setItem(TOKEN_KEY, session.token);
  }
  sessionStore.setState(session);
}
