import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { getRequired, groupBy } from '../../../collections.ts';
import { matchAny } from '../../../db/bulk.ts';
import type { Queryable } from '../../../db/client.ts';
import { buildPlainColumns, selectPlainRows, type PlainRow } from '../../../db/plainRows.ts';
import { purgedIds } from '../../../db/schema/sync.ts';
import { memberships, photos, trees, visits } from '../../../db/schema/trees.ts';
import { users } from '../../../db/schema/users.ts';
import { canReadContent, canReadTree, type ContentAccess } from '../../permissions/rules.ts';
import { findTreeAccesses } from '../../permissions/service.ts';
import type { RecordKey } from '../feed.ts';
import {
  formatMembershipId,
  getMembershipTreeId,
  toMembershipRecord,
  toPhotoRecord,
  toTreeRecord,
  toUserRecord,
  toVisitRecord,
} from '../records.ts';
import type { Entity, SyncRecord } from '../recordSchemas.ts';
import type { PullResponse, RemovalReason } from '../schemas.ts';

/** For each id that has a row: the record, or why the user gets a removal in its place. */
type Resolutions = Map<string, SyncRecord | RemovalReason>;

type PhotoWithVisit = PlainRow<typeof photos> & {
  treeId: string;
  authorId: string;
  isVisitDeleted: boolean;
};

type Resolver = (tx: Queryable, userId: string, ids: string[]) => Promise<Resolutions>;

function findRemovalReason(access: ContentAccess, isDeleted: boolean): RemovalReason | null {
  if (canReadContent(access, isDeleted)) return null;
  return canReadTree(access) ? 'deleted' : 'access_lost';
}

const resolveTrees: Resolver = async (tx, userId, ids) => {
  const rows = await selectPlainRows(tx, trees, matchAny(trees.id, ids));
  const accesses = await findTreeAccesses(tx, userId, ids);
  return new Map(
    rows.map((row) => [
      row.id,
      canReadTree(getRequired(accesses, row.id)) ? toTreeRecord(row) : 'access_lost',
    ]),
  );
};

const resolveVisits: Resolver = async (tx, userId, ids) => {
  const rows = await selectPlainRows(tx, visits, matchAny(visits.id, ids));
  const accesses = await findTreeAccesses(
    tx,
    userId,
    rows.map(({ treeId }) => treeId),
  );
  return new Map(
    rows.map((row) => {
      const access = { ...getRequired(accesses, row.treeId), isAuthor: row.authorId === userId };
      return [row.id, findRemovalReason(access, row.deletedAt !== null) ?? toVisitRecord(row)];
    }),
  );
};

const resolvePhotos: Resolver = async (tx, userId, ids) => {
  const { rows } = await tx.execute<PhotoWithVisit>(sql`
    SELECT ${buildPlainColumns(photos)}, visits.tree_id AS "treeId", visits.author_id AS "authorId",
      visits.deleted_at IS NOT NULL AS "isVisitDeleted"
    FROM photos JOIN visits ON visits.id = photos.visit_id
    WHERE ${matchAny(photos.id, ids)}
  `);
  const accesses = await findTreeAccesses(
    tx,
    userId,
    rows.map(({ treeId }) => treeId),
  );
  return new Map(
    rows.map((row) => {
      const access = { ...getRequired(accesses, row.treeId), isAuthor: row.authorId === userId };
      const isDeleted = row.deletedAt !== null || row.isVisitDeleted;
      return [row.id, findRemovalReason(access, isDeleted) ?? toPhotoRecord(row)];
    }),
  );
};

const resolveMemberships: Resolver = async (tx, userId, ids) => {
  const treeIds = ids.map(getMembershipTreeId);
  const { rows } = await tx.execute<PlainRow<typeof memberships> & { ownerId: string }>(sql`
    SELECT ${buildPlainColumns(memberships)}, trees.owner_id AS "ownerId"
    FROM memberships JOIN trees ON trees.id = memberships.tree_id
    WHERE ${matchAny(memberships.treeId, treeIds)}
  `);
  const accesses = await findTreeAccesses(tx, userId, treeIds);

  const resolutions: Resolutions = new Map(ids.map((id) => [id, 'purged']));
  for (const membership of rows) {
    const id = formatMembershipId(membership);
    if (!canReadTree(getRequired(accesses, membership.treeId))) resolutions.set(id, 'access_lost');
    else if (membership.endedAt !== null) resolutions.set(id, 'deleted');
    else resolutions.set(id, toMembershipRecord(membership, membership.ownerId));
  }
  return resolutions;
};

/** A user may read the current and former members of each readable tree, whose visits are credited. */
const resolveUsers: Resolver = async (tx, userId, ids) => {
  const own = alias(memberships, 'own');
  const otherIds = ids.filter((id) => id !== userId);
  const sharedRows = await tx
    .select({ userId: memberships.userId, treeId: memberships.treeId })
    .from(memberships)
    .innerJoin(
      own,
      and(eq(own.treeId, memberships.treeId), eq(own.userId, userId), isNull(own.endedAt)),
    )
    .where(matchAny(memberships.userId, otherIds));
  const accesses = await findTreeAccesses(
    tx,
    userId,
    sharedRows.map(({ treeId }) => treeId),
  );
  const readableRows = sharedRows.filter(({ treeId }) =>
    canReadTree(getRequired(accesses, treeId)),
  );
  const readableIds = new Set([userId, ...readableRows.map((row) => row.userId)]);

  const resolutions: Resolutions = new Map(ids.map((id) => [id, 'purged']));
  for (const row of await tx.select().from(users).where(matchAny(users.id, ids))) {
    resolutions.set(row.id, readableIds.has(row.id) ? toUserRecord(row) : 'access_lost');
  }
  return resolutions;
};

/** In the order of a page's `changes`: parents first. */
const RESOLVERS: [Entity, Resolver][] = [
  ['user', resolveUsers],
  ['tree', resolveTrees],
  ['membership', resolveMemberships],
  ['visit', resolveVisits],
  ['photo', resolvePhotos],
];

/** An id with neither a row nor a tombstone was never accepted. It yields nothing, not a removal. */
async function findPurgeRemovals(
  tx: Queryable,
  userId: string,
  entity: Entity,
  ids: string[],
): Promise<PullResponse['removals']> {
  if (ids.length === 0) return [];
  const rows = await tx.select().from(purgedIds).where(matchAny(purgedIds.id, ids));
  return rows
    .filter((row) => row.entity === entity)
    .map(({ id, treeOwnerId }) => {
      const hasLostAccess = treeOwnerId !== null && treeOwnerId !== userId;
      return { entity, id, reason: hasLostAccess ? 'access_lost' : 'purged' };
    });
}

/** Turns feed entries into records and removals, by what `userId` may read in this snapshot. */
export async function resolveEntries(
  tx: Queryable,
  userId: string,
  entries: RecordKey[],
): Promise<Pick<PullResponse, 'changes' | 'removals'>> {
  const entriesByEntity = groupBy(entries, ({ entity }) => entity);
  const changes: PullResponse['changes'] = [];
  const removals: PullResponse['removals'] = [];

  for (const [entity, resolve] of RESOLVERS) {
    const ids = entriesByEntity.get(entity)?.map(({ id }) => id);
    if (!ids) continue;

    const resolutions = await resolve(tx, userId, ids);
    const missingIds: string[] = [];
    for (const id of ids) {
      const resolution = resolutions.get(id);
      if (resolution === undefined) missingIds.push(id);
      else if (typeof resolution === 'string') removals.push({ entity, id, reason: resolution });
      else changes.push(resolution);
    }
    removals.push(...(await findPurgeRemovals(tx, userId, entity, missingIds)));
  }
  return { changes, removals };
}
