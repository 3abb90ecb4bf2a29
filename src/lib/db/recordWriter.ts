import type { Transaction } from './database';
import {
  type DerivedColumn,
  type Entity,
  type ENTITY_TABLES,
  type EntityRows,
  FIELD_GROUPS,
} from './entities';
import { selectRows, storeRows } from './rows';
import { syncState } from './schema';

type ManagedColumn = DerivedColumn | 'groupTimestamps' | 'pendingGroups' | 'isOnServer';

/** `createdAt` defaults to the time of the write. */
export type NewRecord<E extends Entity> = Omit<
  (typeof ENTITY_TABLES)[E]['$inferInsert'],
  ManagedColumn | 'createdAt'
> & { createdAt?: string };

export type RecordPatch<E extends Entity> = Partial<Omit<EntityRows[E], ManagedColumn | 'id'>>;

/** Writes synced rows together with their field-group timestamps and pending markers. */
export interface RecordWriter {
  tx: Transaction;
  /** The time of this transaction, corrected by the last known server clock offset. */
  timestamp: string;
  insert<E extends Entity>(entity: E, records: NewRecord<E>[]): Promise<void>;
  /** Marks only the groups whose values change. Rejects if there is no row with `id`. */
  update<E extends Entity>(entity: E, id: string, patch: RecordPatch<E>): Promise<void>;
}

function listChangedGroups<E extends Entity>(
  entity: E,
  before: EntityRows[E],
  after: EntityRows[E],
): string[] {
  return Object.entries(FIELD_GROUPS[entity])
    .filter(([, fields]) =>
      fields.some((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field])),
    )
    .map(([group]) => group);
}

/** A later edit must win on the server even if the device clock was set back in between. */
function getNextTimestamp(previous: string | undefined, current: string): string {
  if (previous === undefined || current > previous) {
    return current;
  }
  return new Date(Date.parse(previous) + 1).toISOString();
}

export async function createRecordWriter(tx: Transaction, deviceTime: Date): Promise<RecordWriter> {
  const state = await tx.select({ clockOffsetMs: syncState.clockOffsetMs }).from(syncState).get();
  const timestamp = new Date(deviceTime.getTime() + (state?.clockOffsetMs ?? 0)).toISOString();

  async function insert<E extends Entity>(entity: E, records: NewRecord<E>[]): Promise<void> {
    const pendingGroups = Object.keys(FIELD_GROUPS[entity]);
    const groupTimestamps = Object.fromEntries(pendingGroups.map((group) => [group, timestamp]));
    const rows = records.map((record) => ({
      ...record,
      createdAt: record.createdAt ?? timestamp,
      groupTimestamps,
      pendingGroups,
      isOnServer: false,
    }));
    // storeRows fills the omitted columns with their defaults.
    await storeRows(tx, entity, rows as unknown as EntityRows[E][], 'insert');
  }

  async function update<E extends Entity>(
    entity: E,
    id: string,
    patch: RecordPatch<E>,
  ): Promise<void> {
    const [before] = await selectRows(tx, entity, [id]);
    if (before === undefined) {
      throw new Error(`Cannot update ${entity} ${id}: no such row`);
    }
    const definedEntries = Object.entries(patch).filter(([, value]) => value !== undefined);
    const after: EntityRows[E] = { ...before, ...Object.fromEntries(definedEntries) };
    for (const group of listChangedGroups(entity, before, after)) {
      after.groupTimestamps[group] = getNextTimestamp(before.groupTimestamps[group], timestamp);
      after.pendingGroups = [...new Set(after.pendingGroups).add(group)];
    }
    await storeRows(tx, entity, [after], 'replace');
  }

  return { tx, timestamp, insert, update };
}
