import { buildCalendarFile } from './buildCalendarFile';

const NOW = new Date(2027, 0, 10, 12);

function buildLines(overrides = {}) {
  const event = { treeId: 't1', treeName: 'Oak', personName: 'Dad', remembranceDay: '01-31' };
  return buildCalendarFile({ ...event, ...overrides }, NOW).split('\r\n');
}

it('repeats yearly from 09:00 on the next remembrance day', () => {
  expect(buildLines()).toEqual(
    expect.arrayContaining(['DTSTART:20270131T090000', 'RRULE:FREQ=YEARLY']),
  );
});

it('repeats 29 February on the last day of the month', () => {
  expect(buildLines({ remembranceDay: '02-29' })).toEqual(
    expect.arrayContaining([
      'DTSTART:20270228T090000',
      'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1',
    ]),
  );
});

it('escapes separators and line breaks in a name', () => {
  const lines = buildLines({ personName: '<script>"Jo", ../a;b\\\r\nEND:VEVENT' });

  expect(lines).toContain('SUMMARY:Remembering <script>"Jo"\\, ../a\\;b\\\\\\nEND:VEVENT');
});

it('folds long lines within 75 bytes and keeps each emoji whole', () => {
  const personName = '🌳'.repeat(80);

  const lines = buildLines({ personName }).map((line) => Buffer.from(line));

  expect(Math.max(...lines.map((line) => line.length))).toBeLessThanOrEqual(75);
  expect(lines.join('\r\n').replaceAll('\r\n ', '')).toContain(`Remembering ${personName}\r\n`);
});
