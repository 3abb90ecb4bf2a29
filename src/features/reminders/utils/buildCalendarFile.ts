import { format } from 'date-fns/format';

import { reminderStrings } from '@/shared/constants/strings/reminders';

import { getNextRemembranceAt } from './fireTimes';

/** RFC 5545 allows 75 bytes a line, and a continuation line starts with a space. */
const MAX_LINE_BYTE_COUNT = 74;
const LEAP_DAY = '02-29';

export interface RemembranceEvent {
  treeId: string;
  treeName: string;
  personName: string;
  remembranceDay: string;
}

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|\r|\n/g, '\\n');
}

/** Folds between code points, because a line must not end inside a UTF-8 sequence. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterByteCount = encoder.encode(character).length;
    if (byteCount + characterByteCount > MAX_LINE_BYTE_COUNT) {
      foldedLine += '\r\n ';
      byteCount = 0;
    }
    foldedLine += character;
    byteCount += characterByteCount;
  }
  return foldedLine;
}

/** Returns an iCalendar file with one yearly event at 09:00 in the reader's time zone. */
export function buildCalendarFile(event: RemembranceEvent, now: Date): string {
  const startAt = getNextRemembranceAt(event.remembranceDay, now);
  const summary = escapeText(reminderStrings.alert.remembranceTitle(event.personName));
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Leafback//Remembrance day//EN',
    'BEGIN:VEVENT',
    `UID:${event.treeId}@leafback`,
    `DTSTAMP:${now.toISOString().replace(/[-:]|\.\d+/g, '')}`,
    `DTSTART:${format(startAt, "yyyyMMdd'T'HHmmss")}`,
    'DURATION:PT30M',
    event.remembranceDay === LEAP_DAY
      ? 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1'
      : 'RRULE:FREQ=YEARLY',
    `SUMMARY:${summary}`,
    `DESCRIPTION:${escapeText(reminderStrings.alert.remembranceBody(event.treeName))}`,
    `URL:leafback://tree/${event.treeId}/revisit`,
    'TRANSP:TRANSPARENT',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${summary}`,
    'TRIGGER:PT0S',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
