import type { Dependencies } from '../../../dependencies.ts';
import { assertCommitExists } from '../cursor.ts';
import { lockUser } from '../locks.ts';
import type { Change } from '../recordSchemas.ts';
import type { PushRequest, PushResponse, PushResult } from '../schemas.ts';
import { runSyncWrite } from '../write.ts';
import { applyPhotoChange } from './applyPhotoChange.ts';
import { applyTreeChange } from './applyTreeChange.ts';
import { applyVisitChange } from './applyVisitChange.ts';
import { parseRows } from './parseRows.ts';
import type { Rejection } from './rejection.ts';
import { savePushState } from './save.ts';
import { loadPushState, type PushState } from './state.ts';

/** Applies parents before children, whatever their order in the request. */
function applyChanges(state: PushState, changes: Change[]): Map<Change, Rejection | null> {
  const rejections = new Map<Change, Rejection | null>();
  for (const change of changes) {
    if (change.entity === 'tree') rejections.set(change, applyTreeChange(state, change));
  }
  for (const change of changes) {
    if (change.entity === 'visit') rejections.set(change, applyVisitChange(state, change));
  }
  for (const change of changes) {
    if (change.entity === 'photo') rejections.set(change, applyPhotoChange(state, change));
  }
  return rejections;
}

/** A record that is created as deleted gains fields that only the server can set. */
function isCreatedAsSent(state: PushState, { entity, id, groups }: Change): boolean {
  return state[`${entity}s`].isCreated(id) && groups.deletion?.deletedAt === null;
}

/** Commits the acceptable rows of `request` in one transaction, and gives each row a status. */
export async function pushChanges(
  { db, clock }: Dependencies,
  userId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const now = clock.now();
  const rows = parseRows(request.changes, now);
  const changes = rows.flatMap((row) => row.change ?? []);

  return runSyncWrite(db, async (write) => {
    if (request.lastCommitId) await assertCommitExists(write.tx, request.lastCommitId);
    await lockUser(write.tx, userId, 'share');

    const state = await loadPushState(write.tx, userId, now.toISOString(), changes);
    const rejections = applyChanges(state, changes);
    await savePushState(write, state);

    // The sender pulls every record that it named, so it converges even where its edit lost.
    for (const { key, change } of rows) {
      const originRunId = change && isCreatedAsSent(state, change) ? request.runId : undefined;
      if (key) write.feed.add([userId], key.entity, key.id, originRunId);
    }

    const results = rows.map(({ sentId, change, rejection }): PushResult => {
      const outcome = change ? rejections.get(change) : rejection;
      return { id: sentId, ...(outcome ?? { status: 'ok' }) };
    });
    return { results, lastCommitId: write.commitId, serverTime: clock.now().toISOString() };
  });
}
