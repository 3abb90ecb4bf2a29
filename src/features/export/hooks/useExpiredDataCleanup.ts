import { useEffect } from 'react';

import { useDiary } from '@/lib/diary/hooks';

import { deleteOldArchives } from '../services/createArchive';
import { purgeExpiredItems } from '../services/recentlyDeleted';

/** Removes expired deletions and old archives, once for each diary that is opened. */
export function useExpiredDataCleanup(): void {
  const diary = useDiary();

  useEffect(() => {
    const { reportError } = diary.platform.crashReporter;
    purgeExpiredItems(diary).catch(reportError);
    deleteOldArchives(diary.platform).catch(reportError);
  }, [diary]);
}
