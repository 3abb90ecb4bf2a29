import { strFromU8 } from 'fflate';

import type { PhotoMetadata } from '../schema';
import { buildExifSegment } from './buildExifSegment';
import { isJpeg, type JpegSegment, parseJpegLayout } from './jpegSegments';
import { loadTags } from './loadTags';

const APP0_JFIF = 0xe0;
const APP2 = 0xe2;
const APP14_ADOBE = 0xee;
const APP15 = 0xef;
const COMMENT = 0xfe;
const ICC_IDENTIFIER = 'ICC_PROFILE';
const SEGMENT_HEADER_BYTES = 4;
const UPRIGHT_ORIENTATION = 1;

/** EXIF, XMP, IPTC and vendor segments can all hold a date or a place. Colour segments cannot. */
function isMetadataSegment(jpeg: Uint8Array, { marker, startOffset }: JpegSegment): boolean {
  if (marker === APP2) {
    const payload = jpeg.subarray(startOffset + SEGMENT_HEADER_BYTES);
    return strFromU8(payload.subarray(0, ICC_IDENTIFIER.length), true) !== ICC_IDENTIFIER;
  }
  return marker === COMMENT || (marker > APP0_JFIF && marker <= APP15 && marker !== APP14_ADOBE);
}

function readOrientation(jpeg: Uint8Array): number {
  const orientation = Number(loadTags(jpeg).exif?.Orientation?.value);
  return orientation >= 1 && orientation <= 8 ? orientation : UPRIGHT_ORIENTATION;
}

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/**
 * Returns a copy of `jpeg` whose only tags are `metadata` and the orientation. Pixels and the colour
 * profile are unchanged. Data after the image, such as a motion clip, has tags too and is dropped.
 */
export function writePhotoMetadata(
  jpeg: Uint8Array,
  metadata: PhotoMetadata & { photoId: string },
): Uint8Array {
  if (!isJpeg(jpeg)) {
    throw new Error(`Cannot tag photo ${metadata.photoId}: jpeg has no start-of-image marker`);
  }
  const { segments, endOffset } = parseJpegLayout(jpeg);
  // EXIF follows the start-of-image marker, or the JFIF segment if the file starts with one.
  let offset = segments[0]?.marker === APP0_JFIF ? segments[0].endOffset : 2;
  const parts = [jpeg.subarray(0, offset), buildExifSegment(metadata, readOrientation(jpeg))];
  for (const segment of segments) {
    if (isMetadataSegment(jpeg, segment)) {
      parts.push(jpeg.subarray(offset, segment.startOffset));
      offset = segment.endOffset;
    }
  }
  parts.push(jpeg.subarray(offset, endOffset ?? jpeg.length));
  return concatenateBytes(parts);
}
