const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const MIN_SEGMENT_MARKER = 0xc0;
const MIN_RESTART_MARKER = 0xd0;

export interface JpegSegment {
  marker: number;
  /** The range includes the marker and the length field. */
  startOffset: number;
  endOffset: number;
}

export interface JpegLayout {
  segments: JpegSegment[];
  /** The offset after the end-of-image marker, or `null` if the file is truncated. */
  endOffset: number | null;
}

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;
}

/** False for stuffed bytes, fill bytes and restart markers, which all occur inside scan data. */
function hasLengthField(marker: number): boolean {
  const isStandalone = marker >= MIN_RESTART_MARKER && marker <= END_OF_IMAGE;
  return marker >= MIN_SEGMENT_MARKER && marker !== MARKER_PREFIX && !isStandalone;
}

/** Lists the segments of the primary image. Scan data lies between them. */
export function parseJpegLayout(jpeg: Uint8Array): JpegLayout {
  const segments: JpegSegment[] = [];
  let offset = jpeg.indexOf(MARKER_PREFIX, 2);
  while (offset !== -1) {
    const marker = jpeg[offset + 1] ?? 0;
    if (marker === END_OF_IMAGE) {
      return { segments, endOffset: offset + 2 };
    }
    let nextOffset = offset + 1;
    if (hasLengthField(marker)) {
      const length = (jpeg[offset + 2] ?? 0) * 256 + (jpeg[offset + 3] ?? 0);
      nextOffset = Math.min(offset + 2 + length, jpeg.length);
      segments.push({ marker, startOffset: offset, endOffset: nextOffset });
    }
    offset = jpeg.indexOf(MARKER_PREFIX, nextOffset);
  }
  return { segments, endOffset: null };
}
