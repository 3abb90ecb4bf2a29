import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../limits';
import { BYTES_PER_MEGABYTE } from '../units';
import { commonStrings } from './common';

export const photoStrings = {
  problems: {
    unavailable:
      'This photo couldn’t be opened. If it’s stored in the cloud, go online and try again.',
    empty: 'This file is empty.',
    truncated: 'This file is cut short, so part of the photo is missing.',
    undecodable: 'This file is damaged, or isn’t a kind of photo that this phone can read.',
    tooManyBytes: `This photo is larger than ${MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB.`,
    tooManyPixels: `This photo has more than ${MAX_PHOTO_PIXELS / 1_000_000} megapixels.`,
    diskFull: commonStrings.diskFullError,
  },
};
