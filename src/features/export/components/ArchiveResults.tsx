import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useCallback, useEffect } from 'react';

import { usePlatform } from '@/lib/platform/hooks';
import { showErrorToast } from '@/shared/components';
import { exportStrings } from '@/shared/constants/strings/export';

import type { CreatedArchive } from '../services/createArchive';
import type { RecordCounts } from '../types';
import { TaskResultScreen } from './TaskResultScreen';

const strings = exportStrings.archive;

/** Opens the share sheet at once, and again on request, since the user may have dismissed it. */
export function SavedArchiveResult({ uri, skippedCount }: CreatedArchive): ReactElement {
  const { shareSheet } = usePlatform();
  const shareArchive = useCallback(() => {
    shareSheet.shareFile(uri, 'application/zip').catch(showErrorToast);
  }, [shareSheet, uri]);

  useEffect(() => shareArchive(), [shareArchive]);

  return (
    <TaskResultScreen
      icon={Archive}
      title={strings.savedTitle}
      message={strings.savedMessage}
      secondaryAction={{ label: strings.shareAgain, icon: Share, onPress: shareArchive }}
      skippedCount={skippedCount}
    />
  );
}

export function RestoredArchiveResult(counts: RecordCounts): ReactElement {
  if (counts.treeCount + counts.visitCount + counts.photoCount === 0) {
    return (
      <TaskResultScreen
        icon={Check}
        title={strings.nothingNewTitle}
        message={strings.nothingNewMessage}
      />
    );
  }
  return (
    <TaskResultScreen
      icon={Check}
      title={strings.restoredTitle}
      message={strings.added(counts)}
      secondaryAction={{ label: strings.showTrees, onPress: () => router.dismissTo('/trees') }}
    />
  );
}
