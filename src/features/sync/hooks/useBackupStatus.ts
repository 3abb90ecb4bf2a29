import { useStore } from 'zustand';

import { useSession } from '@/features/session';
import { useDiaryQuery } from '@/lib/diary/hooks';
import { useNetworkStatus } from '@/lib/platform/hooks';
import { usePreference } from '@/lib/preferences/hooks';

import { type BackupSummary, getBackupSummary } from '../services/backupSummary';
import { syncStatusStore } from '../services/syncDiary';
import { type BackupDescription, describeBackup } from '../utils/describeBackup';

export interface BackupStatus extends BackupDescription {
  summary: BackupSummary;
}

/** Returns `null` for a guest, and while it loads. */
export function useBackupStatus(): BackupStatus | null {
  const { account, token } = useSession();
  const networkStatus = useNetworkStatus();
  const isWifiOnly = usePreference('isBackupWifiOnly');
  const problem = useStore(syncStatusStore, (status) => status.problem);
  const { data: summary } = useDiaryQuery(['backupSummary'], getBackupSummary, {
    enabled: account !== null,
  });
  if (account === null || summary === undefined) {
    return null;
  }
  const conditions = { hasToken: token !== null, networkStatus, isWifiOnly, problem };
  return { ...describeBackup(summary, conditions), summary };
}
