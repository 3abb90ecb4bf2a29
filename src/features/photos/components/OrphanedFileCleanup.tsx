import { useEffect } from 'react';

import { useDiary } from '@/lib/diary/hooks';

import { deleteOrphanedFiles } from '../services/deleteOrphanedFiles';

/** Runs `deleteOrphanedFiles` once for each diary that is opened. */
export function OrphanedFileCleanup(): null {
  const diary = useDiary();

  useEffect(() => {
    deleteOrphanedFiles(diary).catch(diary.platform.crashReporter.reportError);
  }, [diary]);

  return null;
}
