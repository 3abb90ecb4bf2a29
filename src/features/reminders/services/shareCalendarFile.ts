import type { Diary } from '@/lib/diary';

import { buildCalendarFile, type RemembranceEvent } from '../utils/buildCalendarFile';

/** The file stays in the cache, because an Android app may read it after the sheet has closed. */
const CALENDAR_FILE_PATH = 'remembrance-day.ics';

export async function shareCalendarFile(diary: Diary, event: RemembranceEvent): Promise<void> {
  const { clock, fileSystem, shareSheet } = diary.platform;
  const text = buildCalendarFile(event, clock.getNow());
  await fileSystem.cacheStore.writeBytes(CALENDAR_FILE_PATH, new TextEncoder().encode(text));
  await shareSheet.shareFile(fileSystem.cacheStore.getUri(CALENDAR_FILE_PATH), 'text/calendar');
}
