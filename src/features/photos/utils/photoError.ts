import { photoStrings } from '@/shared/constants/strings/photos';

export type PhotoProblem = keyof typeof photoStrings.problems;

/** A photo was refused for a reason that the user can understand. */
export class PhotoError extends Error {
  readonly problem: PhotoProblem;

  constructor(problem: PhotoProblem, options?: ErrorOptions) {
    super(`Photo refused: ${problem}`, options);
    this.name = 'PhotoError';
    this.problem = problem;
  }
}

/** Returns the text to show for any rejection of `storePhoto` or `readPhotoSource`. */
export function getPhotoErrorMessage(error: unknown): string {
  return error instanceof PhotoError
    ? photoStrings.problems[error.problem]
    : photoStrings.unexpectedProblem;
}
