import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { FIELD_GROUPS, photos, type Transaction, trees, visits } from '@/lib/db';

function getUnsyncedState(groups: object): { pendingGroups: string[]; isOnServer: false } {
  return { pendingGroups: Object.keys(groups), isOnServer: false };
}

/** The columns of a photo that is to be pushed whole and then uploaded. */
export const PENDING_PHOTO = {
  ...getUnsyncedState(FIELD_GROUPS.photo),
  uploadState: 'pending' as const,
  uploadAttemptCount: 0,
};

/** Marks whole trees as pending, with their original timestamps. */
export async function markTreesPending(tx: Transaction, where: SQL | undefined): Promise<void> {
  await tx.update(trees).set(getUnsyncedState(FIELD_GROUPS.tree)).where(where);
}

/** Marks the user's visits that match `where`, and their photos, as wholly pending. */
export async function markVisitsPending(
  tx: Transaction,
  userId: string,
  where: SQL | undefined,
): Promise<void> {
  const isSelected = and(eq(visits.authorId, userId), where);
  const visitIds = tx.select({ id: visits.id }).from(visits).where(isSelected);
  await tx.update(photos).set(PENDING_PHOTO).where(inArray(photos.visitId, visitIds));
  await tx.update(visits).set(getUnsyncedState(FIELD_GROUPS.visit)).where(isSelected);
}
