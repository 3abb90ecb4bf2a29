/** JSON values that break careless validation, SQL or date handling. */
export const HOSTILE_VALUES: unknown[] = [
  ...[null, true, [], {}, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%',
    '%00',
    '../',
    "';--",
    '<script>',
    '__proto__',
    '🌳'.repeat(2001),
  ],
  ...[
    '0000-01-01T00:00:00.000Z',
    '1000-01-01T00:00:00Z',
    '9999-12-31T23:59:59.999999Z',
    '2025-02-30T00:00:00Z',
    '2016-12-31T23:59:60Z',
  ],
  ...['1.x', '9'.repeat(30)],
];
