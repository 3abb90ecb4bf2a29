import { RADIANS_PER_DEGREE } from '../constants/units';
import type { Size } from '../types/size';

export interface Point {
  x: number;
  y: number;
}

/**
 * Maps `p` to `scale · R(rotationDeg) · p + (translateX, translateY)`. The origin is the image
 * centre, x points right, y points down, and a positive rotation is clockwise.
 */
export interface Similarity {
  scale: number;
  rotationDeg: number;
  translateX: number;
  translateY: number;
}

export const IDENTITY: Similarity = { scale: 1, rotationDeg: 0, translateX: 0, translateY: 0 };

export function transformPoint(transform: Similarity, { x, y }: Point): Point {
  'worklet';
  const cos = transform.scale * Math.cos(transform.rotationDeg * RADIANS_PER_DEGREE);
  const sin = transform.scale * Math.sin(transform.rotationDeg * RADIANS_PER_DEGREE);
  return {
    x: cos * x - sin * y + transform.translateX,
    y: sin * x + cos * y + transform.translateY,
  };
}

/** Returns the transform that applies `inner` first, then `outer`. */
export function composeTransforms(outer: Similarity, inner: Similarity): Similarity {
  'worklet';
  const translation = transformPoint(outer, { x: inner.translateX, y: inner.translateY });
  return {
    scale: outer.scale * inner.scale,
    rotationDeg: outer.rotationDeg + inner.rotationDeg,
    translateX: translation.x,
    translateY: translation.y,
  };
}

export function invertTransform(transform: Similarity): Similarity {
  return composeTransforms(
    { ...IDENTITY, scale: 1 / transform.scale, rotationDeg: -transform.rotationDeg },
    { ...IDENTITY, translateX: -transform.translateX, translateY: -transform.translateY },
  );
}

/** Expresses `transform` for images that are `factor` times as large. */
export function resizeTransform(transform: Similarity, factor: number): Similarity {
  return {
    scale: transform.scale,
    rotationDeg: transform.rotationDeg,
    translateX: transform.translateX * factor,
    translateY: transform.translateY * factor,
  };
}

/** Returns the corners of a rectangle that is centred on the origin. */
export function listCorners(size: Size): Point[] {
  const x = size.width / 2;
  const y = size.height / 2;
  return [
    { x: -x, y: -y },
    { x, y: -y },
    { x, y },
    { x: -x, y },
  ];
}

/** Returns the mean distance between the positions to which two transforms move the corners. */
export function getCornerDistance(first: Similarity, second: Similarity, size: Size): number {
  const distances = listCorners(size).map((corner) => {
    const firstPoint = transformPoint(first, corner);
    const secondPoint = transformPoint(second, corner);
    return Math.hypot(firstPoint.x - secondPoint.x, firstPoint.y - secondPoint.y);
  });
  return distances.reduce((sum, distance) => sum + distance) / distances.length;
}
