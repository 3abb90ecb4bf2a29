import { and, eq } from 'drizzle-orm';

import { callApi } from '@/features/session/core';
import { enqueueRequest } from '@/features/sync/core';
import type { ApiClient } from '@/lib/api';
import { follows, likes, queuedRequests, type Reader, type Transaction } from '@/lib/db';
import type { Diary } from '@/lib/diary';

/** A like of a story, or a follow of a tree or a user. */
export interface Relation {
  kind: 'like' | 'tree' | 'user';
  targetId: string;
}

export interface RelationState extends Relation {
  isActive: boolean;
}

/** Both sets hold the results of `getRelationUrl`. */
interface RelationSnapshot {
  activeUrls: Set<string>;
  queuedUrls: Set<string>;
}

export function getRelationUrl({ kind, targetId }: Relation): string {
  switch (kind) {
    case 'like':
      return `/stories/${targetId}/like`;
    case 'tree':
      return `/stories/${targetId}/follow`;
    case 'user':
      return `/people/${targetId}/follow`;
  }
}

export async function listActiveRelations(reader: Reader): Promise<Relation[]> {
  const likeRows = await reader.select({ targetId: likes.treeId }).from(likes);
  const followRows = await reader
    .select({ kind: follows.targetType, targetId: follows.targetId })
    .from(follows);
  return [...likeRows.map(({ targetId }) => ({ kind: 'like' as const, targetId })), ...followRows];
}

export async function listQueuedUrls(reader: Reader): Promise<string[]> {
  const requests = await reader.select({ url: queuedRequests.url }).from(queuedRequests);
  return requests.map(({ url }) => url);
}

async function readSnapshot(reader: Reader): Promise<RelationSnapshot> {
  const activeUrls = new Set((await listActiveRelations(reader)).map(getRelationUrl));
  return { activeUrls, queuedUrls: new Set(await listQueuedUrls(reader)) };
}

async function writeRelation(
  { userId, platform }: Diary,
  tx: Transaction,
  { kind, targetId, isActive }: RelationState,
): Promise<void> {
  if (kind === 'like') {
    const createdAt = platform.clock.getNow().toISOString();
    await (isActive
      ? tx.insert(likes).values({ userId, treeId: targetId, createdAt }).onConflictDoNothing()
      : tx.delete(likes).where(eq(likes.treeId, targetId)));
    return;
  }
  await (isActive
    ? tx
        .insert(follows)
        .values({ followerId: userId, targetType: kind, targetId })
        .onConflictDoNothing()
    : tx.delete(follows).where(and(eq(follows.targetType, kind), eq(follows.targetId, targetId))));
}

/** Applies the change on this device, and queues the request that sync sends. */
export function setRelation(diary: Diary, state: RelationState): Promise<void> {
  return diary.database.write(async (tx) => {
    await writeRelation(diary, tx, state);
    await enqueueRequest(tx, {
      method: state.isActive ? 'put' : 'delete',
      url: getRelationUrl(state),
    });
  });
}

/**
 * Sends a request, and stores the relations that its response reports. The response may predate
 * a change that was queued or made while it was in flight, so such a relation keeps its local state.
 */
export async function fetchWithRelations<Response>(
  diary: Diary,
  sendRequest: (api: ApiClient) => Promise<Response>,
  listStates: (response: Response) => RelationState[],
): Promise<Response> {
  const before = await readSnapshot(diary.database.read);
  const { response, isSignedIn } = await callApi(diary.platform, async (api) => ({
    response: await sendRequest(api),
    isSignedIn: 'Authorization' in api.headers,
  }));
  if (!isSignedIn) {
    return response;
  }
  await diary.database.write(async (tx) => {
    const after = await readSnapshot(tx);
    for (const state of listStates(response)) {
      const url = getRelationUrl(state);
      const isActive = after.activeUrls.has(url);
      const hasLocalChange =
        before.queuedUrls.has(url) ||
        after.queuedUrls.has(url) ||
        before.activeUrls.has(url) !== isActive;
      if (!hasLocalChange && isActive !== state.isActive) {
        await writeRelation(diary, tx, state);
      }
    }
  });
  return response;
}
