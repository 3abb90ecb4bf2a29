import { type Reader, syncState, type Transaction } from '@/lib/db';
import type { Diary } from '@/lib/diary';

type SyncState = typeof syncState.$inferSelect;

const ROW_ID = 1;

export async function readSyncState(reader: Reader): Promise<SyncState> {
  const state = await reader.select().from(syncState).get();
  return (
    state ?? { id: ROW_ID, cursor: null, lastCommitId: null, lastPulledAt: null, clockOffsetMs: 0 }
  );
}

export async function writeSyncState(tx: Transaction, patch: Partial<SyncState>): Promise<void> {
  await tx
    .insert(syncState)
    .values({ ...patch, id: ROW_ID })
    .onConflictDoUpdate({ target: syncState.id, set: patch });
}

export function getClockOffsetMs(diary: Diary, serverTime: string): number {
  return Date.parse(serverTime) - diary.platform.clock.getNow().getTime();
}
