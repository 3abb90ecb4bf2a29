import type { Photo, PhotoAlignment } from '@/lib/db';
import type { Size } from '@/shared/types/size';
import {
  composeTransforms,
  IDENTITY,
  invertTransform,
  type Similarity,
} from '@/shared/utils/similarity';

export type AlignablePhoto = Pick<Photo, 'id' | 'width' | 'height' | 'alignment'>;

/** A photo without a stored alignment is the origin of a frame that has its own id. */
export function getFrameId(photo: AlignablePhoto): string {
  return photo.alignment?.referenceFrameId ?? photo.id;
}

/** Maps the photo into its frame. Both are measured in the photo's short edges. */
export function getFrameTransform(photo: AlignablePhoto): Similarity {
  return photo.alignment ?? IDENTITY;
}

/** Returns the frame that holds the most of `photos`; on a tie, the one that comes first. */
export function findMainFrameId(photos: AlignablePhoto[]): string | undefined {
  const photoCounts = new Map<string, number>();
  for (const frameId of photos.map(getFrameId)) {
    photoCounts.set(frameId, (photoCounts.get(frameId) ?? 0) + 1);
  }
  const maxCount = Math.max(...photoCounts.values());
  return [...photoCounts.keys()].find((frameId) => photoCounts.get(frameId) === maxCount);
}

/** Scales `size` so that its short edge is 1. */
export function normalizeSize({ width, height }: Size): Size {
  const shortEdge = Math.min(width, height);
  return { width: width / shortEdge, height: height / shortEdge };
}

/** Returns the alignment of a photo that `transform` maps onto `reference`. */
export function buildAlignment(
  reference: AlignablePhoto,
  transform: Similarity,
  source: PhotoAlignment['source'],
): PhotoAlignment {
  return {
    ...composeTransforms(getFrameTransform(reference), transform),
    source,
    referenceFrameId: getFrameId(reference),
  };
}

/** Maps `photo` onto `reference`. Photos of different frames are only centred on each other. */
export function getRelativeTransform(photo: AlignablePhoto, reference: AlignablePhoto): Similarity {
  if (getFrameId(photo) !== getFrameId(reference)) {
    return IDENTITY;
  }
  return composeTransforms(invertTransform(getFrameTransform(reference)), getFrameTransform(photo));
}
