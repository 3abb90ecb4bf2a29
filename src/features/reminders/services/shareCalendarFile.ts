import type { Diary } from '@/lib/diary';
import { shareBytes } from '@/lib/share';

import { buildCalendarFile, type RemembranceEvent } from '../utils/buildCalendarFile';

export function shareCalendarFile({ platform }: Diary, event: RemembranceEvent): Promise<void> {
  return shareBytes(platform, {
    fileName: 'remembrance-day.ics',
    mimeType: 'text/calendar',
    bytes: new TextEncoder().encode(buildCalendarFile(event, platform.clock.getNow())),
  });
}
