import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useSession } from '@/features/session';
import { useDiaryQuery } from '@/lib/diary/hooks';
import { Banner } from '@/shared/components';
import { syncStrings } from '@/shared/constants/strings/sync';

import { type BackupStatus, useBackupStatus } from '../hooks/useBackupStatus';
import { listDetachedTrees } from '../services/detachedTrees';
import { listRejectedEdits } from '../services/rejectedEdits';
import { DetachedTreeBanner } from './DetachedTreeBanner';
import { RejectedEditBanner } from './RejectedEditBanner';

/** Returns the progress of a first restore, or `null` if the diary is on the device. */
function describeRestore({ kind, summary }: BackupStatus): string | null {
  const isRunning = kind !== 'paused' && kind !== 'failed';
  if (summary.lastPulledAt === null) {
    return isRunning ? syncStrings.restoring.records : syncStrings.restoring.waiting;
  }
  return isRunning && summary.missingThumbnailCount > 0
    ? syncStrings.backup.downloading(summary.missingThumbnailCount)
    : null;
}

export interface SyncBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Shows the most pressing thing that sync has to tell the user, if there is any. */
export function SyncBanner({ style }: SyncBannerProps): ReactElement | null {
  const { token } = useSession();
  const status = useBackupStatus();
  const [detachedTree] = useDiaryQuery(['detachedTrees'], listDetachedTrees).data ?? [];
  const [rejectedEdit] = useDiaryQuery(['rejectedEdits'], listRejectedEdits).data ?? [];

  if (status === null) {
    return null;
  }
  if (token === null) {
    const { message, action } = syncStrings.signInAgain;
    const signIn = { label: action, onPress: () => router.push('/sign-in') };
    return <Banner tone="accent" message={message} action={signIn} style={style} />;
  }
  if (detachedTree !== undefined) {
    return <DetachedTreeBanner key={detachedTree.tree.id} {...detachedTree} style={style} />;
  }
  if (rejectedEdit !== undefined) {
    return <RejectedEditBanner key={rejectedEdit.id} edit={rejectedEdit} style={style} />;
  }
  const restoreMessage = describeRestore(status);
  return restoreMessage === null ? null : (
    <Banner icon={CloudDownload} message={restoreMessage} style={style} />
  );
}
