import { eq, type SQL } from 'drizzle-orm';

import { getRequired } from '../../collections.ts';
import { matchAny } from '../../db/bulk.ts';
import { memberships, photos, visits } from '../../db/schema/trees.ts';
import { formatMembershipId } from './records.ts';
import type { SyncWrite } from './write.ts';

/** The users to notify, by tree id. */
export type Recipients = ReadonlyMap<string, string[]>;

/** Adds the visits that match `condition`, and their photos, to the feeds of their trees' recipients. */
export async function emitVisits(
  { tx, feed }: SyncWrite,
  recipients: Recipients,
  condition: SQL | undefined,
): Promise<void> {
  const rows = await tx
    .select({ treeId: visits.treeId, visitId: visits.id, photoId: photos.id })
    .from(visits)
    .leftJoin(photos, eq(photos.visitId, visits.id))
    .where(condition);

  for (const { treeId, visitId, photoId } of rows) {
    const userIds = getRequired(recipients, treeId);
    feed.add(userIds, 'visit', visitId);
    if (photoId !== null) feed.add(userIds, 'photo', photoId);
  }
}

/**
 * Adds every record of each tree to its recipients' feeds, for when their access changes. The pull
 * then decides, for each record, between its content and a removal.
 */
export async function emitWholeTrees(write: SyncWrite, recipients: Recipients): Promise<void> {
  if (recipients.size === 0) return;
  const treeIds = [...recipients.keys()];

  for (const [treeId, userIds] of recipients) write.feed.add(userIds, 'tree', treeId);

  const membershipRows = await write.tx
    .select()
    .from(memberships)
    .where(matchAny(memberships.treeId, treeIds));
  for (const membership of membershipRows) {
    const userIds = getRequired(recipients, membership.treeId);
    write.feed.add(userIds, 'user', membership.userId);
    write.feed.add(userIds, 'membership', formatMembershipId(membership));
  }

  await emitVisits(write, recipients, matchAny(visits.treeId, treeIds));
}
