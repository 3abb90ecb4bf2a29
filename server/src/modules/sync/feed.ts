import { sql } from 'drizzle-orm';

import type { Queryable } from '../../db/client.ts';
import { syncCommits } from '../../db/schema/sync.ts';
import type { Entity } from './recordSchemas.ts';

export interface RecordKey {
  entity: Entity;
  id: string;
}

interface FeedEntry extends RecordKey {
  originRunId: string | undefined;
}

/** Collects the feed entries of one transaction: which users must pull which records. */
export class FeedBatch {
  readonly #entriesByUserId = new Map<string, Map<string, FeedEntry>>();

  /** A pull with the id `originRunId` skips the entry, until the record is added again. */
  add(userIds: readonly string[], entity: Entity, id: string, originRunId?: string): void {
    for (const userId of userIds) {
      const entries = this.#entriesByUserId.get(userId) ?? new Map<string, FeedEntry>();
      entries.set(`${entity}:${id}`, { entity, id, originRunId });
      this.#entriesByUserId.set(userId, entries);
    }
  }

  /**
   * Numbers and stores the entries. Call it last in the transaction: the `sync_sequences` row locks
   * last until commit, so a user's entries become visible in the order of their numbers.
   */
  async write(tx: Queryable, commitId: string): Promise<void> {
    await tx.insert(syncCommits).values({ id: commitId });
    if (this.#entriesByUserId.size === 0) return;

    const lastNumbers = await this.#advanceSequences(tx, commitId);
    const rows = [...this.#entriesByUserId].flatMap(([userId, entries]) => {
      const lastNumber = lastNumbers.get(userId);
      if (lastNumber === undefined) return [];
      const firstNumber = lastNumber - entries.size + 1;
      return [...entries.values()].map(({ entity, id, originRunId }, index) => ({
        userId,
        entity,
        id,
        originRunId,
        number: firstNumber + index,
      }));
    });

    await tx.execute(sql`
      INSERT INTO sync_changes (user_id, entity, entity_id, sequence_number, origin_run_id)
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
        AS entry("userId" uuid, entity text, id text, number bigint, "originRunId" uuid)
      ON CONFLICT (entity_id, entity, user_id) DO UPDATE SET
        sequence_number = excluded.sequence_number,
        origin_run_id = excluded.origin_run_id
    `);
  }

  /** Returns each user's new last number. A user whom this transaction deleted is left out. */
  async #advanceSequences(tx: Queryable, commitId: string): Promise<Map<string, number>> {
    const counts = [...this.#entriesByUserId].map(([id, entries]) => ({ id, count: entries.size }));
    const { rows } = await tx.execute<{ user_id: string; sequence_number: string }>(sql`
      INSERT INTO sync_sequences (user_id, sequence_number, commit_id)
      SELECT id, count, ${commitId}
      FROM json_to_recordset(${JSON.stringify(counts)}) AS recipient(id uuid, count bigint)
      WHERE EXISTS (SELECT FROM users WHERE users.id = recipient.id)
      ORDER BY id
      ON CONFLICT (user_id) DO UPDATE SET
        sequence_number = sync_sequences.sequence_number + excluded.sequence_number,
        commit_id = excluded.commit_id
      RETURNING user_id, sequence_number
    `);
    return new Map(rows.map((row) => [row.user_id, Number(row.sequence_number)]));
  }
}
