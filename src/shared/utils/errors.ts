import { commonStrings } from '../constants/strings/common';

/** How SQLite, Android and iOS word a full disk. */
const DISK_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|out of space|enough space/i;

/** An error whose `message` is written for the user. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

export function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (DISK_FULL_PATTERN.test(error.message) || isDiskFullError(error.cause))
  );
}

/** Returns text for the user. The message of an unexpected error is never shown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  return isDiskFullError(error) ? commonStrings.diskFullError : commonStrings.unknownError;
}
