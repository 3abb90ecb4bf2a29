import type { Size } from '@/shared/types/size';
import {
  composeTransforms,
  IDENTITY,
  invertTransform,
  listCorners,
  type Similarity,
  transformPoint,
} from '@/shared/utils/similarity';

import {
  type AlignablePhoto,
  findMainFrameId,
  getFrameId,
  getFrameTransform,
  normalizeSize,
} from './referenceFrames';

/** Photos that share too little to be shown with this much zoom count as not lined up. */
const MAX_ZOOM = 3;

export interface PhotoPlacement {
  /** Maps the photo, in its short edges, into the crop, in the crop's short edges. */
  transform: Similarity;
  /** If false, the photo is centre-cropped. */
  isLinedUp: boolean;
}

export interface CropLayout {
  /** Width divided by height. */
  aspectRatio: number;
  /** Every photo is lined up. */
  isLinedUp: boolean;
  /** By photo id. */
  placements: Map<string, PhotoPlacement>;
}

interface PositionedPhoto {
  photo: AlignablePhoto;
  transform: Similarity;
}

/** Returns the zoom about the origin at which the photo just covers `crop`. */
function getCoverZoom({ photo, transform }: PositionedPhoto, crop: Size): number {
  const inverse = invertTransform(transform);
  const { width, height } = normalizeSize(photo);
  // The corners come in opposite pairs, so the nearer edge on each axis sets the limit.
  const marginX = width / 2 - Math.abs(inverse.translateX);
  const marginY = height / 2 - Math.abs(inverse.translateY);
  if (marginX <= 0 || marginY <= 0) {
    return Infinity;
  }
  const zooms = listCorners(crop).flatMap((corner) => {
    const offset = transformPoint({ ...inverse, translateX: 0, translateY: 0 }, corner);
    return [Math.abs(offset.x) / marginX, Math.abs(offset.y) / marginY];
  });
  return Math.max(...zooms);
}

function getMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

function transformPhotos(outer: Similarity, photos: PositionedPhoto[]): PositionedPhoto[] {
  return photos.map(({ photo, transform }) => ({
    photo,
    transform: composeTransforms(outer, transform),
  }));
}

/** Positions photos of one frame: upright like the first, and centred between all of them. */
function positionPhotos(first: AlignablePhoto, photos: AlignablePhoto[]): PositionedPhoto[] {
  const upright = transformPhotos(
    invertTransform(getFrameTransform(first)),
    photos.map((photo) => ({ photo, transform: getFrameTransform(photo) })),
  );
  const centering = {
    ...IDENTITY,
    translateX: -getMidrange(upright.map(({ transform }) => transform.translateX)),
    translateY: -getMidrange(upright.map(({ transform }) => transform.translateY)),
  };
  return transformPhotos(centering, upright);
}

/** Returns the photos of the main frame, zoomed to cover `crop`, or `[]` if none line up. */
function lineUpPhotos(photos: AlignablePhoto[], crop: Size): PositionedPhoto[] {
  const mainFrameId = findMainFrameId(photos);
  const members = photos.filter((photo) => getFrameId(photo) === mainFrameId);
  const [first, second] = members;
  if (first === undefined || second === undefined) {
    return [];
  }
  const positioned = positionPhotos(first, members);
  const zoom = Math.max(...positioned.map((member) => getCoverZoom(member, crop)));
  return zoom > MAX_ZOOM ? [] : transformPhotos({ ...IDENTITY, scale: zoom }, positioned);
}

/**
 * Finds the largest centred rectangle, in the first photo's aspect ratio, that every lined-up
 * photo covers. The other photos are centre-cropped, so no blank edge shows.
 */
export function getCropLayout(photos: AlignablePhoto[]): CropLayout {
  const crop = normalizeSize(photos[0] ?? { width: 1, height: 1 });
  const placements = new Map<string, PhotoPlacement>();
  for (const photo of photos) {
    const scale = getCoverZoom({ photo, transform: IDENTITY }, crop);
    placements.set(photo.id, { transform: { ...IDENTITY, scale }, isLinedUp: false });
  }
  const linedUpPhotos = lineUpPhotos(photos, crop);
  for (const { photo, transform } of linedUpPhotos) {
    placements.set(photo.id, { transform, isLinedUp: true });
  }
  return {
    aspectRatio: crop.width / crop.height,
    isLinedUp: linedUpPhotos.length === photos.length,
    placements,
  };
}

export function getPlacement(layout: CropLayout, photoId: string): PhotoPlacement {
  const placement = layout.placements.get(photoId);
  if (placement === undefined) {
    throw new Error(`Photo ${photoId} is not part of the crop layout`);
  }
  return placement;
}
