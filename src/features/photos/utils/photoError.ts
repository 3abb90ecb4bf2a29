import { photoStrings } from '@/shared/constants/strings/photos';
import { UserFacingError } from '@/shared/utils/errors';

type PhotoProblem = keyof typeof photoStrings.problems;

/** A photo was refused, for the reason that `message` gives to the user. */
export class PhotoError extends UserFacingError {
  readonly problem: PhotoProblem;

  constructor(problem: PhotoProblem, options?: ErrorOptions) {
    super(photoStrings.problems[problem], options);
    this.problem = problem;
  }
}
