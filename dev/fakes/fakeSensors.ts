import type { LocationSource, Network, OrientationSample, OrientationSensor } from '@/lib/platform';
import { RADIANS_PER_DEGREE } from '@/shared/constants/units';

import type { DeviceState } from '../device/deviceState';
import { deviceStore } from '../device/deviceStore';

const ORIENTATION_INTERVAL_MS = 50;

function getOrientationSample({ headingDeg, pitchDeg, rollDeg }: DeviceState): OrientationSample {
  const heading = headingDeg * RADIANS_PER_DEGREE;
  const pitch = pitchDeg * RADIANS_PER_DEGREE;
  return {
    cameraDirection: {
      east: Math.sin(heading) * Math.cos(pitch),
      north: Math.cos(heading) * Math.cos(pitch),
      up: Math.sin(pitch),
    },
    rollDeg,
  };
}

export const fakeOrientationSensor: OrientationSensor = {
  subscribe(listener) {
    const timer = setInterval(() => {
      const state = deviceStore.getState();
      if (state.hasOrientationSensor) {
        listener(getOrientationSample(state));
      }
    }, ORIENTATION_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

export const fakeLocation: LocationSource = {
  subscribe(listener) {
    let reportedJson = '';
    function reportNewPosition({ position }: DeviceState): void {
      if (position !== null && JSON.stringify(position) !== reportedJson) {
        reportedJson = JSON.stringify(position);
        listener(position);
      }
    }
    // A phone never reports a fix before `subscribe` has returned.
    const timer = setTimeout(() => reportNewPosition(deviceStore.getState()));
    const unsubscribe = deviceStore.subscribe(reportNewPosition);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  },
};

export const fakeNetwork: Network = {
  getStatus: async () => deviceStore.getState().network,
  subscribe: (listener) =>
    deviceStore.subscribe(({ network }, previous) => {
      if (network !== previous.network) {
        listener(network);
      }
    }),
};
