import type { Unsubscribe } from './subscription';

/** A unit vector in the world frame, with magnetic north. */
export interface Direction {
  east: number;
  north: number;
  up: number;
}

export interface OrientationSample {
  /** Where the back camera points. */
  cameraDirection: Direction;
  /** The roll about the camera axis: 0 in upright portrait, positive clockwise, in (-180, 180]. */
  rollDeg: number;
}

export interface OrientationSensor {
  /** `listener` is never called on a device without the sensors. */
  subscribe(listener: (sample: OrientationSample) => void): Unsubscribe;
}
