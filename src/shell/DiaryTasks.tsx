import type { ReactElement } from 'react';

import { useDiaryHandover } from '@/features/account';
import { useBackgroundAlignment } from '@/features/alignment';
import { useExpiredDataCleanup } from '@/features/export';
import { OrphanedFileCleanup } from '@/features/photos';
import { useReminderSchedule, useReminderTaps } from '@/features/reminders';
import { useAutomaticSync } from '@/features/sync';

/** The work that runs while a diary is open. It restarts when the account changes. */
export function DiaryTasks(): ReactElement {
  useDiaryHandover();
  useAutomaticSync();
  useBackgroundAlignment();
  useExpiredDataCleanup();
  useReminderSchedule();
  useReminderTaps();
  return (
    <>
      <OrphanedFileCleanup />
    </>
  );
}
