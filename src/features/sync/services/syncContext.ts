import type { ApiClient } from '@/lib/api';
import type { Diary } from '@/lib/diary';

/** A diary and a client that is signed in as the same user. */
export interface SyncContext {
  diary: Diary;
  api: ApiClient;
}
