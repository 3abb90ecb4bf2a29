import type { VisitCover } from '@/features/visits/core';
import type { Photo } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { MediaError } from '@/media-worker/protocol';
import type { Size } from '@/shared/types/size';
import { resizeTransform, type Similarity } from '@/shared/utils/similarity';

import { normalizeSize } from '../utils/referenceFrames';

const COMPARISON_SIDE_PX = 512;
/** No other reference would improve noticeably on a match of this confidence. */
const SUFFICIENT_CONFIDENCE = 12;

export interface Match {
  reference: VisitCover;
  /** Maps the photo onto the reference, in short edges. */
  transform: Similarity;
  confidence: number;
}

/** The largest centre crop that both photos allow. It keeps the whole short edge of each. */
function getComparisonSize(first: Size, second: Size): Size {
  const width = Math.min(normalizeSize(first).width, normalizeSize(second).width);
  const height = Math.min(normalizeSize(first).height, normalizeSize(second).height);
  const longSidePx = Math.min(COMPARISON_SIDE_PX, Math.max(first.width, first.height));
  const scale = longSidePx / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

async function readThumbnail(
  { files }: Diary,
  { thumbnailPath }: Photo,
): Promise<Uint8Array | null> {
  if (thumbnailPath === null || (await files.getByteCount(thumbnailPath)) === null) {
    return null;
  }
  return files.readBytes(thumbnailPath);
}

/** A missing or damaged file is no match, so that it does not hold up the other photos. */
async function matchPhoto(
  diary: Diary,
  photo: Photo,
  reference: VisitCover,
): Promise<Match | null> {
  const movingJpeg = await readThumbnail(diary, photo);
  const referenceJpeg = await readThumbnail(diary, reference.cover);
  if (movingJpeg === null || referenceJpeg === null) {
    return null;
  }
  const size = getComparisonSize(photo, reference.cover);
  try {
    const match = await diary.platform.photoAligner.align(referenceJpeg, movingJpeg, size);
    return (
      match && {
        reference,
        transform: resizeTransform(match, 1 / Math.min(size.width, size.height)),
        confidence: match.confidence,
      }
    );
  } catch (error) {
    if (error instanceof MediaError && error.code !== 'terminated') {
      diary.platform.crashReporter.reportError(error);
      return null;
    }
    throw error;
  }
}

export async function findBestMatch(
  diary: Diary,
  photo: Photo,
  references: VisitCover[],
): Promise<Match | null> {
  let best: Match | null = null;
  for (const reference of references) {
    const match = await matchPhoto(diary, photo, reference);
    if (match !== null && (best === null || match.confidence > best.confidence)) {
      best = match;
    }
    if (best !== null && best.confidence >= SUFFICIENT_CONFIDENCE) {
      break;
    }
  }
  return best;
}
