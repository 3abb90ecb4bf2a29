import { sql } from 'drizzle-orm';

import { getRequired, groupBy } from '../../../collections.ts';
import { matchAny } from '../../../db/bulk.ts';
import type { Queryable } from '../../../db/client.ts';
import { selectPlainRows } from '../../../db/plainRows.ts';
import { purgedIds } from '../../../db/schema/sync.ts';
import { photos, trees, visits } from '../../../db/schema/trees.ts';
import { getTreeRole, type TreeAccess } from '../../permissions/rules.ts';
import { lockTrees, type LockedTree } from '../locks.ts';
import { toPhotoRecord, toTreeRecord, toVisitRecord } from '../records.ts';
import type {
  Change,
  PhotoRecord,
  TreeRecord,
  VisitRecord,
  WritableEntity,
} from '../recordSchemas.ts';
import { ConcurrentMoveError } from '../write.ts';

/** The records of one entity that a push touches: as stored, and as the push has changed them. */
export class RecordSet<Item extends { id: string }> {
  readonly stored = new Map<string, Item>();
  readonly changed = new Map<string, Item>();
  readonly purgedIds = new Set<string>();

  get(id: string): Item | undefined {
    return this.changed.get(id) ?? this.stored.get(id);
  }

  getRequired(id: string): Item {
    return this.changed.get(id) ?? getRequired(this.stored, id);
  }

  set(record: Item): void {
    this.changed.set(record.id, record);
  }

  isCreated(id: string): boolean {
    return this.changed.has(id) && !this.stored.has(id);
  }

  listCreated(): Item[] {
    return [...this.changed.values()].filter(({ id }) => !this.stored.has(id));
  }

  listUpdated(): Item[] {
    return [...this.changed.values()].filter(({ id }) => this.stored.has(id));
  }
}

/** Everything that a push reads and changes, in memory, so that its statement count is constant. */
export interface PushState {
  userId: string;
  serverTime: string;
  trees: RecordSet<TreeRecord>;
  visits: RecordSet<VisitRecord>;
  photos: RecordSet<PhotoRecord>;
  membershipsByTreeId: Map<string, LockedTree['memberships']>;
  /** Covers every stored photo of each pushed visit. */
  storedPhotosByVisitId: Map<string, PhotoRecord[]>;
}

export function getPushAccess(state: PushState, tree: TreeRecord): TreeAccess {
  const membership = state.membershipsByTreeId
    .get(tree.id)
    ?.find(({ userId }) => userId === state.userId);
  return {
    role: getTreeRole(state.userId, tree.ownerId, membership),
    isTreeDeleted: tree.groups.deletion.deletedAt !== null,
  };
}

/** Returns the ids that `changes` name, as their own or as their parent. */
function collectIds(changes: Change[]): Record<WritableEntity, string[]> {
  const ids = { tree: new Set<string>(), visit: new Set<string>(), photo: new Set<string>() };
  for (const change of changes) {
    ids[change.entity].add(change.id);
    if (change.entity === 'visit' && change.groups.parent)
      ids.tree.add(change.groups.parent.treeId);
    if (change.entity === 'photo') ids.visit.add(change.visitId);
  }
  return { tree: [...ids.tree], visit: [...ids.visit], photo: [...ids.photo] };
}

/** Locks every tree that `changes` can affect, then reads the records under those locks. */
export async function loadPushState(
  tx: Queryable,
  userId: string,
  serverTime: string,
  changes: Change[],
): Promise<PushState> {
  const ids = collectIds(changes);
  const isNamedVisit = sql`${visits.id} = ANY(${sql.param(ids.visit)}::uuid[] || ARRAY(
    SELECT ${photos.visitId} FROM ${photos} WHERE ${matchAny(photos.id, ids.photo)}
  ))`;
  const isAffectedTree = sql`${trees.id} = ANY(${sql.param(ids.tree)}::uuid[] || ARRAY(
    SELECT ${visits.treeId} FROM ${visits} WHERE ${isNamedVisit}
  ))`;

  const treeRows = await lockTrees(tx, isAffectedTree);
  const visitRows = await selectPlainRows(tx, visits, isNamedVisit);
  const storedVisitIds = visitRows.map(({ id }) => id);
  const photoRows =
    storedVisitIds.length > 0
      ? await selectPlainRows(tx, photos, matchAny(photos.visitId, storedVisitIds))
      : [];
  const purgedRows = await tx
    .select()
    .from(purgedIds)
    .where(matchAny(purgedIds.id, Object.values(ids).flat()));

  const photoRecords = photoRows.map(toPhotoRecord);
  const state: PushState = {
    userId,
    serverTime,
    trees: new RecordSet(),
    visits: new RecordSet(),
    photos: new RecordSet(),
    membershipsByTreeId: new Map(treeRows.map((tree) => [tree.id, tree.memberships])),
    storedPhotosByVisitId: groupBy(photoRecords, (photo) => photo.visitId),
  };
  for (const row of treeRows) state.trees.stored.set(row.id, toTreeRecord(row));
  for (const row of visitRows) state.visits.stored.set(row.id, toVisitRecord(row));
  for (const record of photoRecords) state.photos.stored.set(record.id, record);
  for (const { entity, id } of purgedRows) state[`${entity}s`].purgedIds.add(id);

  if (visitRows.some(({ treeId }) => !state.trees.stored.has(treeId)))
    throw new ConcurrentMoveError();
  return state;
}
