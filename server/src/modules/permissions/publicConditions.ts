import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { blocks, takedowns } from '../../db/schema/social.ts';
import { memberships, photos, trees, visits } from '../../db/schema/trees.ts';
import type { TargetType } from '../moderation/schemas.ts';

// What people outside a tree may see, as SQL conditions. A condition on a visit needs the visit's
// tree in the query, and one on a photo needs both.

/** Null for an anonymous viewer, and a placeholder in a prepared query. */
export type ViewerId = string | null | Placeholder;

function isTakenDown(targetType: TargetType, targetId: PgColumn): SQL {
  return sql`EXISTS (
    SELECT FROM ${takedowns}
    WHERE ${takedowns.targetId} = ${targetId} AND ${takedowns.targetType} = ${targetType}
  )`;
}

/** Holds when either of the two has blocked the other. */
export function isBlocked(viewerId: ViewerId, userId: PgColumn): SQL<boolean> {
  if (viewerId === null) return sql`false`;
  return sql`(${userId} IN (
    SELECT ${blocks.blockedId} FROM ${blocks} WHERE ${blocks.blockerId} = ${viewerId}
    UNION ALL
    SELECT ${blocks.blockerId} FROM ${blocks} WHERE ${blocks.blockedId} = ${viewerId}
  ))`;
}

/** Holds when the user has opted out of the public output of the row of `trees`. */
function hasOptedOut(userId: PgColumn): SQL<boolean> {
  return sql`(${userId} IN (
    SELECT ${memberships.userId} FROM ${memberships}
    WHERE ${memberships.treeId} = ${trees.id} AND ${memberships.isHiddenFromPublic}
  ))`;
}

export function isVisibleTree(viewerId: ViewerId): SQL<boolean> {
  return sql`(
    ${trees.privacy} = 'public' AND ${trees.deletedAt} IS NULL
    AND NOT ${isTakenDown('story', trees.id)} AND NOT ${isTakenDown('person', trees.ownerId)}
    AND NOT ${isBlocked(viewerId, trees.ownerId)}
  )`;
}

/** Holds for a row of `photos` that has a file and is not deleted. */
export const isLivePhoto: SQL<boolean> = sql`(${photos.remoteKey} IS NOT NULL AND ${photos.deletedAt} IS NULL)`;

/** A visit appears once one of its photos is uploaded. This does not include `isVisibleTree`. */
export function isVisibleInStory(viewerId: ViewerId): SQL<boolean> {
  // coalesce keeps this one filter; as joins, its subqueries take PostgreSQL longer to plan than to
  // run. The photo test is no EXISTS, which PostgreSQL may answer by hashing the whole table.
  return sql`coalesce(
    ${visits.deletedAt} IS NULL AND NOT ${hasOptedOut(visits.authorId)}
    AND NOT ${isTakenDown('visit', visits.id)} AND NOT ${isTakenDown('person', visits.authorId)}
    AND NOT ${isBlocked(viewerId, visits.authorId)}
    AND (SELECT true FROM ${photos} WHERE ${photos.visitId} = ${visits.id} AND ${isLivePhoto} LIMIT 1),
    false
  )`;
}

export function isVisibleVisit(viewerId: ViewerId): SQL<boolean> {
  return sql`(${isVisibleTree(viewerId)} AND ${isVisibleInStory(viewerId)})`;
}

/** A link's holder is no member yet, so opt-outs and takedowns apply, though privacy does not. */
export const isVisibleInInvite: SQL<boolean> = sql`(
  ${isVisibleInStory(null)}
  AND NOT ${isTakenDown('story', trees.id)} AND NOT ${isTakenDown('person', trees.ownerId)}
)`;

/** Blocks do not apply, since anyone can fetch the file without signing in. */
export const isPublicPhoto: SQL<boolean> = sql`(${isVisibleVisit(null)} AND ${isLivePhoto})`;

/** Holds for a visible tree whose story names `personId`, as its owner or as an author. */
export function isStoryCrediting(viewerId: ViewerId, personId: string): SQL<boolean> {
  return sql`(
    ${trees.id} IN (
      SELECT ${memberships.treeId} FROM ${memberships}
      WHERE ${memberships.userId} = ${personId} AND NOT ${memberships.isHiddenFromPublic}
    )
    AND ${isVisibleTree(viewerId)}
    AND (${trees.ownerId} = ${personId} OR EXISTS (
      SELECT FROM ${visits}
      WHERE ${visits.treeId} = ${trees.id} AND ${visits.authorId} = ${personId} AND ${isVisibleInStory(viewerId)}
    ))
  )`;
}
