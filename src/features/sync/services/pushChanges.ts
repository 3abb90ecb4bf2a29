import type { ApiClient, ApiSchemas } from '@/lib/api';
import type { Transaction } from '@/lib/db';

import { toChange } from '../utils/wireFormat';
import { applyPushResults } from './applyPushResults';
import { type PushedRow, readBatch } from './pushBatches';
import type { SyncContext } from './syncContext';
import { getClockOffsetMs, readSyncState, writeSyncState } from './syncState';

/** A batch with the server's answer to it. */
interface Outcome {
  batch: PushedRow[];
  response: ApiSchemas['PushResponse'];
  clockOffsetMs: number;
}

function sendBatch(
  api: ApiClient,
  batch: PushedRow[],
  runId: string,
  lastCommitId: string | null,
): Promise<Outcome['response']> {
  // Only the echo tells the device that a restored server lacks a file that it had acknowledged.
  const isEchoNeeded = batch.some(({ row }) => 'remoteKey' in row && row.remoteKey !== null);
  return api.request('post', '/sync/push', {
    body: {
      lastCommitId: lastCommitId ?? undefined,
      runId: isEchoNeeded ? undefined : runId,
      changes: batch.map(({ entity, row }) => toChange(entity, row)),
    },
  });
}

async function storeOutcome(tx: Transaction, outcome: Outcome | null): Promise<void> {
  if (outcome !== null) {
    const { batch, response, clockOffsetMs } = outcome;
    await applyPushResults(tx, batch, response);
    await writeSyncState(tx, { clockOffsetMs, lastCommitId: response.lastCommitId });
  }
}

/**
 * Pushes until no row is pending. While a batch is in flight, the outcome of the previous one is
 * stored and the next one is read.
 */
export async function pushChanges({ diary, api }: SyncContext, runId: string): Promise<void> {
  const advanceQueue = (outcome: Outcome | null, batchInFlight: PushedRow[]) =>
    diary.database.write(async (tx) => {
      await storeOutcome(tx, outcome);
      return readBatch(tx, batchInFlight);
    });

  let { lastCommitId } = await readSyncState(diary.database.read);
  let outcome: Outcome | null = null;
  let batch = await advanceQueue(null, []);
  while (batch.length > 0) {
    const [response, nextBatch]: [Outcome['response'], PushedRow[]] = await Promise.all([
      sendBatch(api, batch, runId, lastCommitId),
      advanceQueue(outcome, batch),
    ]);
    lastCommitId = response.lastCommitId;
    outcome = { batch, response, clockOffsetMs: getClockOffsetMs(diary, response.serverTime) };
    batch = nextBatch;

    // A refusal changes what is pending, and a parent that is sent again must precede its children.
    if (batch.length === 0 || response.results.some(({ status }) => status !== 'ok')) {
      batch = await advanceQueue(outcome, []);
      outcome = null;
    }
  }
}
