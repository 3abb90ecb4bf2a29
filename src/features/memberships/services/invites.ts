import { and, desc, eq, gt, not } from 'drizzle-orm';

import { callApi } from '@/features/session/core';
import { refreshDiary } from '@/features/sync/core';
import { invites, isInList } from '@/lib/db';
import type { Diary } from '@/lib/diary';

export type Invite = typeof invites.$inferSelect;

/** Returns the newest first. */
export function listOpenInvites({ database, platform }: Diary, treeId: string): Promise<Invite[]> {
  const now = platform.clock.getNow().toISOString();
  return database.read
    .select()
    .from(invites)
    .where(and(eq(invites.treeId, treeId), not(invites.revoked), gt(invites.expiresAt, now)))
    .orderBy(desc(invites.createdAt));
}

/** Syncs first, because the server may not have the tree yet. */
export async function createInvite(diary: Diary, treeId: string): Promise<void> {
  await refreshDiary(diary);
  const { id, url, createdAt, expiresAt } = await callApi(diary.platform, (api) =>
    api.request('post', '/invites', { body: { treeId } }),
  );
  await diary.database.write((tx) =>
    tx
      .insert(invites)
      .values({ id, treeId, url, createdAt, expiresAt })
      .onConflictDoUpdate({ target: invites.id, set: { url } }),
  );
}

/** Never queued: the link works until the server has the request. */
export async function revokeInvite(diary: Diary, inviteId: string): Promise<void> {
  await callApi(diary.platform, (api) =>
    api.request('delete', '/invites', { query: { inviteId } }),
  );
  await diary.database.write((tx) =>
    tx.update(invites).set({ revoked: true }).where(eq(invites.id, inviteId)),
  );
}

/** Applies what other devices have created and revoked. */
export async function refreshInvites(diary: Diary, treeId: string): Promise<void> {
  // Read before the request, so that an invite created meanwhile does not count as revoked.
  const knownInvites = await listOpenInvites(diary, treeId);
  const { invites: openInvites } = await callApi(diary.platform, (api) =>
    api.request('get', '/invites', { query: { treeId } }),
  );
  const openIds = new Set(openInvites.map(({ id }) => id));
  const revokedIds = knownInvites.map(({ id }) => id).filter((id) => !openIds.has(id));

  await diary.database.write(async (tx) => {
    await tx.update(invites).set({ revoked: true }).where(isInList(invites.id, revokedIds));
    for (const invite of openInvites) {
      await tx
        .insert(invites)
        .values({ ...invite, treeId })
        .onConflictDoNothing();
    }
  });
}
