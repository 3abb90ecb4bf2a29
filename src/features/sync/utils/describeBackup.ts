import type { NetworkStatus } from '@/lib/platform';
import { syncStrings } from '@/shared/constants/strings/sync';

import type { BackupSummary } from '../services/backupSummary';
import type { SyncStatus } from '../services/syncDiary';

const strings = syncStrings.backup;

export interface BackupConditions {
  hasToken: boolean;
  networkStatus: NetworkStatus;
  isWifiOnly: boolean;
  problem: SyncStatus['problem'];
}

export interface BackupDescription {
  kind: 'paused' | 'failed' | 'uploading' | 'downloading' | 'complete';
  text: string;
  /** From 0 to 1, while photos are being transferred. */
  progress?: number;
}

/** Returns the one most important fact about the backup. */
export function describeBackup(
  summary: BackupSummary,
  { hasToken, networkStatus, isWifiOnly, problem }: BackupConditions,
): BackupDescription {
  const { photoCount, unsendablePhotoCount, missingOriginalCount } = summary;
  const uploadCount = summary.localOnlyPhotoCount - unsendablePhotoCount;
  const getProgress = (remainingCount: number): number => 1 - remainingCount / photoCount;

  if (!hasToken) {
    return { kind: 'failed', text: strings.signedOut };
  }
  if (networkStatus === 'offline') {
    return { kind: 'paused', text: strings.offline };
  }
  if (problem !== null) {
    return { kind: 'failed', text: strings[problem] };
  }
  if (isWifiOnly && networkStatus !== 'wifi' && uploadCount + missingOriginalCount > 0) {
    return { kind: 'paused', text: strings.waitingForWifi(uploadCount + missingOriginalCount) };
  }
  if (uploadCount > 0) {
    const progress = getProgress(uploadCount);
    return { kind: 'uploading', text: strings.uploading(uploadCount), progress };
  }
  if (summary.pendingChangeCount > 0) {
    return { kind: 'uploading', text: strings.pushing };
  }
  if (unsendablePhotoCount > 0) {
    return { kind: 'failed', text: strings.unsendable(unsendablePhotoCount) };
  }
  if (summary.lastPulledAt === null) {
    return { kind: 'downloading', text: strings.starting };
  }
  if (missingOriginalCount > 0) {
    const progress = getProgress(missingOriginalCount);
    return { kind: 'downloading', text: strings.downloading(missingOriginalCount), progress };
  }
  return { kind: 'complete', text: strings.complete };
}
