/** The correlation of two images for each whole-pixel shift of at most `radius` on both axes. */
export interface ShiftSurface {
  radius: number;
  scores: Float32Array;
}

export interface ShiftScore {
  x: number;
  y: number;
  score: number;
}

export function createShiftSurface(radius: number): ShiftSurface {
  return { radius, scores: new Float32Array((2 * radius + 1) ** 2) };
}

export function getScoreIndex({ radius }: ShiftSurface, x: number, y: number): number {
  return (y + radius) * (2 * radius + 1) + x + radius;
}

/** Calls `visit` with each shift of `surface` and the index of its score. */
export function forEachShift(
  { radius }: ShiftSurface,
  visit: (x: number, y: number, index: number) => void,
): void {
  let index = 0;
  for (let y = -radius; y <= radius; y++) {
    for (let x = -radius; x <= radius; x++) {
      visit(x, y, index++);
    }
  }
}

function isLocalMaximum(surface: ShiftSurface, { x, y, score }: ShiftScore): boolean {
  const { radius, scores } = surface;
  for (let row = Math.max(-radius, y - 1); row <= Math.min(radius, y + 1); row++) {
    for (let column = Math.max(-radius, x - 1); column <= Math.min(radius, x + 1); column++) {
      if (scores[getScoreIndex(surface, column, row)]! > score) {
        return false;
      }
    }
  }
  return true;
}

/** Returns the `maxCount` highest local maxima, best first. */
export function findPeaks(surface: ShiftSurface, maxCount: number): ShiftScore[] {
  const { radius, scores } = surface;
  const peaks: ShiftScore[] = [];
  let minScore = -Infinity;
  let index = 0;
  for (let y = -radius; y <= radius; y++) {
    for (let x = -radius; x <= radius; x++) {
      const score = scores[index++]!;
      if (score > minScore && isLocalMaximum(surface, { x, y, score })) {
        peaks.push({ x, y, score });
        peaks.sort((first, second) => second.score - first.score).splice(maxCount);
        minScore = peaks[maxCount - 1]?.score ?? -Infinity;
      }
    }
  }
  return peaks;
}

/** The Catmull-Rom spline between `b` and `c`. A linear one could peak only at whole pixels. */
function interpolateCubic(a: number, b: number, c: number, d: number, t: number): number {
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

function interpolateRow(surface: ShiftSurface, x: number, row: number): number {
  const { radius, scores } = surface;
  const column = Math.floor(x);
  const index = getScoreIndex(surface, column, Math.min(radius, Math.max(-radius, row)));
  return interpolateCubic(
    scores[column > -radius ? index - 1 : index]!,
    scores[index]!,
    scores[index + 1]!,
    scores[column + 1 < radius ? index + 2 : index + 1]!,
    x - column,
  );
}

/** Returns the score of a fractional shift, or 0 if the shift is outside the surface. */
export function interpolateScore(surface: ShiftSurface, x: number, y: number): number {
  if (Math.abs(x) >= surface.radius || Math.abs(y) >= surface.radius) {
    return 0;
  }
  const row = Math.floor(y);
  return interpolateCubic(
    interpolateRow(surface, x, row - 1),
    interpolateRow(surface, x, row),
    interpolateRow(surface, x, row + 1),
    interpolateRow(surface, x, row + 2),
    y - row,
  );
}
