import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Defines a `timestamptz` column with the millisecond precision of `Date`. */
export function defineInstant<Name extends string>(name: Name): PgTimestampBuilderInitial<Name> {
  return timestamp(name, { withTimezone: true, precision: 3, mode: 'date' });
}
