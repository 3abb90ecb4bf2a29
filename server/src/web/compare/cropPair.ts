import type { PagePhoto } from '../components/Photo.tsx';

// The app's crop rule (src/features/alignment/utils/cropLayout.ts), for exactly two photos. Lengths
// are in short edges, the origin is the centre, and a positive rotation is clockwise.

/** Photos that share too little to be shown with this much zoom count as not lined up. */
const MAX_ZOOM = 3;

interface Size {
  width: number;
  height: number;
}

interface Pose {
  scale: number;
  rotationDeg: number;
  translateX: number;
  translateY: number;
}

/** A photo's box, in fractions of the crop's width and height, and its turn about its centre. */
export interface Placement extends Size {
  left: number;
  top: number;
  rotationDeg: number;
}

export interface PairCrop {
  aspectRatio: number;
  isLinedUp: boolean;
  before: Placement;
  after: Placement;
}

const CENTERED: Pose = { scale: 1, rotationDeg: 0, translateX: 0, translateY: 0 };

function normalizeSize({ width, height }: Size): Size {
  const shortEdge = Math.min(width, height);
  return { width: width / shortEdge, height: height / shortEdge };
}

/** Undoes the scale and the rotation of `pose` on a vector. */
function toLocalVector({ scale, rotationDeg }: Pose, x: number, y: number): [number, number] {
  const cos = Math.cos((rotationDeg * Math.PI) / 180) / scale;
  const sin = Math.sin((rotationDeg * Math.PI) / 180) / scale;
  return [cos * x + sin * y, cos * y - sin * x];
}

/** Returns the zoom about the origin at which the photo just covers `crop`. */
function getCoverZoom(photo: Size, pose: Pose, crop: Size): number {
  const { width, height } = normalizeSize(photo);
  const [offsetX, offsetY] = toLocalVector(pose, pose.translateX, pose.translateY);
  const marginX = width / 2 - Math.abs(offsetX);
  const marginY = height / 2 - Math.abs(offsetY);
  if (marginX <= 0 || marginY <= 0) return Infinity;

  const corners = [1, -1].map((side) =>
    toLocalVector(pose, crop.width / 2, (side * crop.height) / 2),
  );
  return Math.max(...corners.flatMap(([x, y]) => [Math.abs(x) / marginX, Math.abs(y) / marginY]));
}

/** Keeps `before` upright, and puts the origin halfway between the two centres. */
function getAlignedPoses(before: Pose, after: Pose): [Pose, Pose] {
  const [x, y] = toLocalVector(
    before,
    (after.translateX - before.translateX) / 2,
    (after.translateY - before.translateY) / 2,
  );
  const scale = after.scale / before.scale;
  const rotationDeg = after.rotationDeg - before.rotationDeg;
  return [
    { ...CENTERED, translateX: -x, translateY: -y },
    { scale, rotationDeg, translateX: x, translateY: y },
  ];
}

function placePhoto(photo: Size, pose: Pose, zoom: number, crop: Size): Placement {
  const size = normalizeSize(photo);
  const width = (size.width * pose.scale * zoom) / crop.width;
  const height = (size.height * pose.scale * zoom) / crop.height;
  const left = (1 - width) / 2 + (pose.translateX * zoom) / crop.width;
  const top = (1 - height) / 2 + (pose.translateY * zoom) / crop.height;
  return { left, top, width, height, rotationDeg: pose.rotationDeg };
}

/** A photo without an alignment is the origin of a frame that has its own id. */
function getFrameId({ id, alignment }: PagePhoto): string {
  return alignment?.referenceFrameId ?? id;
}

/** Crops both photos to the shape of `before`: lined up where possible, else at their centres. */
export function cropPair(before: PagePhoto, after: PagePhoto): PairCrop {
  const crop = normalizeSize(before);
  const aspectRatio = crop.width / crop.height;
  const [beforePose, afterPose] = getAlignedPoses(
    before.alignment ?? CENTERED,
    after.alignment ?? CENTERED,
  );
  const zoom = Math.max(
    getCoverZoom(before, beforePose, crop),
    getCoverZoom(after, afterPose, crop),
  );

  if (getFrameId(before) === getFrameId(after) && zoom <= MAX_ZOOM) {
    return {
      aspectRatio,
      isLinedUp: true,
      before: placePhoto(before, beforePose, zoom, crop),
      after: placePhoto(after, afterPose, zoom, crop),
    };
  }
  return {
    aspectRatio,
    isLinedUp: false,
    before: placePhoto(before, CENTERED, 1, crop),
    after: placePhoto(after, CENTERED, getCoverZoom(after, CENTERED, crop), crop),
  };
}
