import { and, isNull } from 'drizzle-orm';

import { matchAny } from '../../db/bulk.ts';
import type { Queryable } from '../../db/client.ts';
import { invites } from '../../db/schema/invites.ts';

/** Revokes every open invite of `treeIds`. The caller holds the trees' locks. */
export async function revokeInvites(tx: Queryable, treeIds: string[], now: Date): Promise<void> {
  await tx
    .update(invites)
    .set({ revokedAt: now })
    .where(and(matchAny(invites.treeId, treeIds), isNull(invites.revokedAt)));
}
