import { DrizzleQueryError } from 'drizzle-orm';

/** SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown), and socket errors. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|EHOST|ENOTFOUND|EAI_AGAIN)/;

/** node-postgres raises these errors without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect|timeout expired|Query read timeout)/;

/** Returns the driver's error when `error` is Drizzle's wrapper around it. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the SQLSTATE or system error code of `error`, or '' when it has none. */
export function getErrorCode(error: unknown): string {
  const cause = unwrapQueryError(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(cause)) ||
    (cause instanceof Error && UNAVAILABLE_MESSAGE_PATTERN.test(cause.message))
  );
}
