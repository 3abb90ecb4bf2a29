import { eq } from 'drizzle-orm';

import { ApiError } from '@/lib/api';
import { queuedRequests, type Transaction } from '@/lib/db';

import type { SyncContext } from './syncContext';

type QueuedRequest = Omit<typeof queuedRequests.$inferInsert, 'id'>;

/** The URL of the user's public opt-out for the tree. */
export function getMembershipUrl(treeId: string): string {
  return `/trees/${treeId}/membership`;
}

/** Call it in the transaction that applies the change locally. */
export async function enqueueRequest(tx: Transaction, request: QueuedRequest): Promise<void> {
  await tx.delete(queuedRequests).where(eq(queuedRequests.url, request.url));
  await tx.insert(queuedRequests).values(request);
}

/** A request that the API refuses, such as a like of a story that turned private, is dropped. */
export async function sendQueuedRequests({ diary, api }: SyncContext): Promise<void> {
  const requests = await diary.database.read
    .select()
    .from(queuedRequests)
    .orderBy(queuedRequests.id);
  for (const { id, method, url, body } of requests) {
    try {
      await api.send({ method, url, body: body ?? undefined });
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) {
        throw error;
      }
    }
    await diary.database.write((tx) => tx.delete(queuedRequests).where(eq(queuedRequests.id, id)));
  }
}
