import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { errors, type ExpandedTags, load } from 'exifreader';

/** Hermes has no DOMParser of its own. */
const domParser = new DOMParser({ onError: onErrorStopParsing });

const GPS_TAGS = ['GPSLatitude', 'GPSLatitudeRef', 'GPSLongitude', 'GPSLongitudeRef'];

/** Naming the tags skips maker notes, colour profiles and thumbnails. */
const INCLUDED_TAGS = {
  exif: [
    'DateTime',
    'DateTimeOriginal',
    'DateTimeDigitized',
    'OffsetTime',
    'OffsetTimeOriginal',
    'OffsetTimeDigitized',
    'Orientation',
    'ImageUniqueID',
    ...GPS_TAGS,
  ],
  xmp: ['DateTimeOriginal', 'DateCreated', 'CreateDate', ...GPS_TAGS],
  file: true,
  png: ['Image Width', 'Image Height'],
  riff: ['ImageWidth', 'ImageHeight'],
  gif: ['Image Width', 'Image Height'],
};

/** Returns no tags for a file that has none or is not an image. */
export function loadTags(bytes: Uint8Array): ExpandedTags {
  try {
    return load(bytes, { expanded: true, includeTags: INCLUDED_TAGS, domParser });
  } catch (error) {
    const isMissingOrMalformed =
      error instanceof errors.MetadataMissingError ||
      error instanceof errors.UnsupportedFormatError ||
      error instanceof RangeError;
    if (isMissingOrMalformed) {
      return {};
    }
    throw error;
  }
}
