import { sql } from 'drizzle-orm';

import type { Queryable } from '../../db/client.ts';
import { syncCommits } from '../../db/schema/sync.ts';
import type { Entity } from './recordSchemas.ts';

export interface RecordKey {
  entity: Entity;
  id: string;
}

/** Collects the feed entries of one transaction: which users must pull which records. */
export class FeedBatch {
  readonly #keysByUserId = new Map<string, Map<string, RecordKey>>();

  add(userIds: readonly string[], entity: Entity, id: string): void {
    for (const userId of userIds) {
      const keys = this.#keysByUserId.get(userId) ?? new Map<string, RecordKey>();
      keys.set(`${entity}:${id}`, { entity, id });
      this.#keysByUserId.set(userId, keys);
    }
  }

  /**
   * Numbers and stores the entries. Call it last in the transaction: the `sync_sequences` row locks
   * last until commit, so a user's entries become visible in the order of their numbers.
   */
  async write(tx: Queryable, commitId: string): Promise<void> {
    await tx.insert(syncCommits).values({ id: commitId });
    if (this.#keysByUserId.size === 0) return;

    const lastNumbers = await this.#advanceSequences(tx, commitId);
    const entries = [...this.#keysByUserId].flatMap(([userId, keys]) => {
      const lastNumber = lastNumbers.get(userId);
      if (lastNumber === undefined) return [];
      const firstNumber = lastNumber - keys.size + 1;
      return [...keys.values()].map(({ entity, id }, index) => ({
        userId,
        entity,
        id,
        number: firstNumber + index,
      }));
    });

    await tx.execute(sql`
      INSERT INTO sync_changes (user_id, entity, entity_id, sequence_number)
      SELECT * FROM json_to_recordset(${JSON.stringify(entries)})
        AS entry("userId" uuid, entity text, id text, number bigint)
      ON CONFLICT (entity_id, entity, user_id) DO UPDATE SET sequence_number = excluded.sequence_number
    `);
  }

  /** Returns each user's new last number. A user whom this transaction deleted is left out. */
  async #advanceSequences(tx: Queryable, commitId: string): Promise<Map<string, number>> {
    const counts = [...this.#keysByUserId].map(([id, keys]) => ({ id, count: keys.size }));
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
