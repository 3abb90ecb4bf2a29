import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Direction } from '@/lib/platform';
import { usePlatform } from '@/lib/platform/hooks';

import { type Aim, getAim, smoothDirection } from '../utils/aim';

/** Returns `null` until the first sample, and always on a phone without the sensors. */
export function useAim(): Aim | null {
  const { orientationSensor } = usePlatform();
  const [aim, setAim] = useState<Aim | null>(null);

  useEffect(() => {
    let direction: Direction | undefined;
    return orientationSensor.subscribe(({ cameraDirection, rollDeg }) => {
      direction = smoothDirection(direction ?? cameraDirection, cameraDirection);
      const nextAim = getAim({ cameraDirection: direction, rollDeg });
      setAim((previousAim) => (shallow(previousAim, nextAim) ? previousAim : nextAim));
    });
  }, [orientationSensor]);

  return aim;
}
