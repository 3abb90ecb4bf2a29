import type { ApiSchemas } from '@/lib/api';
import { type Entity, type EntityRows, FIELD_GROUPS } from '@/lib/db';

export type Change = ApiSchemas['TreeChange' | 'VisitChange' | 'PhotoChange'];

export interface PulledRecords {
  tree: ApiSchemas['TreeRecord'];
  visit: ApiSchemas['VisitRecord'];
  photo: ApiSchemas['PhotoRecord'];
}

const FIXED_FIELDS: { [E in Entity]: (keyof EntityRows[E] & string)[] } = {
  tree: ['id', 'createdAt'],
  visit: ['id', 'createdAt'],
  photo: [
    'id',
    'createdAt',
    'visitId',
    'width',
    'height',
    'contentHash',
    'sourceHash',
    'sortIndex',
  ],
};

function copyFields<Row>(
  row: Row,
  fields: (keyof Row & string)[],
  target: Record<string, unknown>,
): object {
  for (const field of fields) {
    target[field] = row[field];
  }
  return target;
}

/** Returns the row's pending groups in the format of `POST /sync/push`. */
export function toChange<E extends Entity>(entity: E, row: EntityRows[E]): Change {
  const groups: Record<string, object> = {};
  for (const group of row.pendingGroups ?? []) {
    const updatedAt = row.groupTimestamps[group];
    groups[group] = copyFields(row, FIELD_GROUPS[entity][group] ?? [], { updatedAt });
  }
  return copyFields(row, FIXED_FIELDS[entity], { entity, groups }) as Change;
}

/** Overwrites every group of `localRow` that has no pending edit, whatever its timestamp. */
export function mergeRecord<E extends Entity>(
  record: PulledRecords[E],
  localRow: EntityRows[E] | undefined,
): EntityRows[E] {
  const groupTimestamps = { ...localRow?.groupTimestamps };
  // Keys of `record` that are not columns are ignored when the row is stored.
  const row = { ...localRow, ...record, groupTimestamps, isOnServer: true };
  for (const [group, values] of Object.entries<{ updatedAt: string }>(record.groups)) {
    if (!localRow?.pendingGroups?.includes(group)) {
      Object.assign(row, values);
      groupTimestamps[group] = values.updatedAt;
    }
  }
  return row as unknown as EntityRows[E];
}
