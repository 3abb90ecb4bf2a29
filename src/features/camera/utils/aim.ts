import type { Direction, OrientationSample } from '@/lib/platform';
import { RADIANS_PER_DEGREE } from '@/shared/constants/units';

/** The weight of a new sample. At 20 samples a second, the hint settles in about half a second. */
const SMOOTHING_WEIGHT = 0.3;

/** Where the camera points and how the phone is held, in whole degrees. */
export interface Aim {
  /** Clockwise from magnetic north, in [0, 360). */
  headingDeg: number;
  /** Positive above the horizon. */
  pitchDeg: number;
  rollDeg: number;
}

/** Averages vectors, not angles: the mean of 359° and 1° must be 0°. */
export function smoothDirection(previous: Direction, sample: Direction): Direction {
  return {
    east: previous.east + (sample.east - previous.east) * SMOOTHING_WEIGHT,
    north: previous.north + (sample.north - previous.north) * SMOOTHING_WEIGHT,
    up: previous.up + (sample.up - previous.up) * SMOOTHING_WEIGHT,
  };
}

export function getAim({ cameraDirection, rollDeg }: OrientationSample): Aim {
  const { east, north, up } = cameraDirection;
  return {
    headingDeg: (Math.round(Math.atan2(east, north) / RADIANS_PER_DEGREE) + 360) % 360,
    pitchDeg: Math.round(Math.atan2(up, Math.hypot(east, north)) / RADIANS_PER_DEGREE),
    rollDeg: Math.round(rollDeg),
  };
}

/** Returns `rollDeg` as the nearest multiple of 90. */
export function getQuarterTurnDeg(rollDeg: number): number {
  return Math.round(rollDeg / 90) * 90;
}

export function isSideways(rotationDeg: number): boolean {
  return Math.abs(getQuarterTurnDeg(rotationDeg)) === 90;
}
