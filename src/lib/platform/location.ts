import type { Coordinates } from '@/shared/types/geo';

import type { Unsubscribe } from './subscription';

export interface DevicePosition extends Coordinates {
  accuracyMeters: number | null;
}

export interface LocationSource {
  /** Needs the `location` permission. `listener` is not called while there is no fix. */
  subscribe(listener: (position: DevicePosition) => void): Unsubscribe;
}
