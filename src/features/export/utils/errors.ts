import { exportStrings } from '@/shared/constants/strings/export';
import { UserFacingError } from '@/shared/utils/errors';

type ArchiveProblem = keyof typeof exportStrings.archive.problems;

/** An archive was refused. `cause` holds the technical detail; `location` is shown to the user. */
export class ArchiveError extends UserFacingError {
  override name = 'ArchiveError';
  readonly problem: ArchiveProblem;

  constructor(problem: ArchiveProblem, cause: unknown, location?: string) {
    const { problems, faultLocation, unchanged } = exportStrings.archive;
    const sentences = [problems[problem], location && faultLocation(location), unchanged];
    super(sentences.filter(Boolean).join(' '), { cause });
    this.problem = problem;
  }
}

export class MissingOriginalsError extends UserFacingError {
  override name = 'MissingOriginalsError';
}

export class GalleryPermissionError extends UserFacingError {
  override name = 'GalleryPermissionError';
}

export class TaskCancelledError extends Error {
  override name = 'TaskCancelledError';
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new TaskCancelledError('The task was cancelled');
  }
}
