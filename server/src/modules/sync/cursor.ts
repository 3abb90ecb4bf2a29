import { eq } from 'drizzle-orm';

import type { Queryable } from '../../db/client.ts';
import { syncCommits } from '../../db/schema/sync.ts';
import { ApiError } from '../../http/errors.ts';
import { idSchema } from '../../http/fieldSchemas.ts';

const CURSOR_PATTERN = /^(\d{1,15})\.(.+)$/;

export interface Cursor {
  sequenceNumber: number;
  commitId: string;
}

export function formatCursor({ sequenceNumber, commitId }: Cursor): string {
  return `${sequenceNumber}.${commitId}`;
}

export function parseCursor(text: string): Cursor {
  const [, sequenceNumber, commitId] = CURSOR_PATTERN.exec(text) ?? [];
  const parsedCommitId = idSchema.safeParse(commitId);
  if (!parsedCommitId.success) {
    throw new ApiError('invalid_request', 'since: must be a cursor from an earlier pull');
  }
  return { sequenceNumber: Number(sequenceNumber), commitId: parsedCommitId.data };
}

export function createResetRequiredError(): ApiError {
  return new ApiError(
    'reset_required',
    'The device has seen commits that the server lacks. Push every record, then pull without a cursor.',
  );
}

/** Throws `reset_required` for an unknown commit, which means a restore from an older backup. */
export async function assertCommitExists(db: Queryable, commitId: string): Promise<void> {
  const [commit] = await db.select().from(syncCommits).where(eq(syncCommits.id, commitId));
  if (!commit) throw createResetRequiredError();
}
