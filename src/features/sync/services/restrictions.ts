import { and, eq } from 'drizzle-orm';

import {
  invites,
  isInList,
  memberships,
  queuedRequests,
  restrictions,
  type Transaction,
} from '@/lib/db';

import { getMembershipUrl } from './queuedRequests';

// A restore from a backup undoes the later removals, opt-outs and revocations. They are no synced
// records, so no push brings them back, and the device keeps the request that made each one.

type Restriction = typeof restrictions.$inferInsert;

interface MemberKey {
  treeId: string;
  userId: string;
}

interface OptOutChoice {
  treeId: string;
  isHiddenFromPublic: boolean;
}

function getMemberUrl({ treeId, userId }: MemberKey): string {
  return `/trees/${treeId}/members/${userId}`;
}

function buildOptOutRequest(treeId: string): Restriction {
  return { method: 'put', url: getMembershipUrl(treeId), body: { isHiddenFromPublic: true } };
}

async function addRestriction(tx: Transaction, restriction: Restriction): Promise<void> {
  await tx.insert(restrictions).values(restriction).onConflictDoNothing();
}

async function deleteRestrictions(tx: Transaction, urls: string[]): Promise<void> {
  await tx.delete(restrictions).where(isInList(restrictions.url, urls));
}

/** Every member records it, because any of them can become the owner. */
export function recordRemoval(tx: Transaction, member: MemberKey): Promise<void> {
  return addRestriction(tx, { method: 'delete', url: getMemberUrl(member) });
}

export function clearRemovals(tx: Transaction, members: MemberKey[]): Promise<void> {
  return deleteRestrictions(tx, members.map(getMemberUrl));
}

/** Records the user's own choices, which outlive the membership. */
export async function recordOptOuts(tx: Transaction, choices: OptOutChoice[]): Promise<void> {
  await deleteRestrictions(
    tx,
    choices.map(({ treeId }) => getMembershipUrl(treeId)),
  );
  for (const { treeId, isHiddenFromPublic } of choices) {
    if (isHiddenFromPublic) {
      await addRestriction(tx, buildOptOutRequest(treeId));
    }
  }
}

/**
 * Queued requests precede the push, so each restriction is back before the records that it covers.
 * The server refuses those that the user may not make.
 */
export async function requeueRestrictions(tx: Transaction, userId: string): Promise<void> {
  await recordOptOuts(
    tx,
    await tx.select().from(memberships).where(eq(memberships.userId, userId)),
  );
  const revokedInvites = await tx.select().from(invites).where(eq(invites.revoked, true));
  const requests: Restriction[] = [
    ...(await tx.select().from(restrictions)),
    ...revokedInvites.map(({ id }) => ({
      method: 'delete' as const,
      url: `/invites?inviteId=${id}`,
    })),
  ];
  for (const request of requests) {
    await tx.insert(queuedRequests).values(request).onConflictDoNothing();
  }
}

/** The server refuses the opt-out of a tree that it lacks, until its owner has pushed it again. */
export async function requeueOwnerOptOuts(tx: Transaction, userId: string): Promise<void> {
  const isOwnerOptOut = and(
    eq(memberships.userId, userId),
    eq(memberships.role, 'owner'),
    eq(memberships.isHiddenFromPublic, true),
  );
  for (const { treeId } of await tx.select().from(memberships).where(isOwnerOptOut)) {
    await tx.insert(queuedRequests).values(buildOptOutRequest(treeId)).onConflictDoNothing();
  }
}
