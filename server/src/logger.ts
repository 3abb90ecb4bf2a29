import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

import { unwrapQueryError } from './db/errors.ts';

/** Query errors quote their parameters and row values, so only their classification is logged. */
function serializeError(thrown: unknown): Record<string, unknown> {
  const error = unwrapQueryError(thrown);
  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint, routine } = error;
    const frames = error.stack?.replace(error.message, '');
    return { type: 'DatabaseError', code, table, column, constraint, routine, stack: frames };
  }
  if (error instanceof Error) {
    const cause = error.cause === undefined ? undefined : serializeError(error.cause);
    return { type: error.name, message: error.message, stack: error.stack, cause };
  }
  return { type: typeof error };
}

/** Log errors as `logger.error({ error }, message)`; the `error` key is the one that is redacted. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
