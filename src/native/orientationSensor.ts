import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { OrientationSample, OrientationSensor } from '@/lib/platform';

const SAMPLE_INTERVAL_MS = 50;

/**
 * `alpha`, `beta` and `gamma` are Z-X-Y Euler angles in radians. The camera looks along the
 * device's negative z axis. A compass heading would follow the top edge instead, and flip by 180°
 * when the phone tilts up at a tree.
 */
function toSample({ alpha, beta, gamma }: DeviceMotionMeasurement['rotation']): OrientationSample {
  const { sin, cos } = Math;
  const x = -cos(alpha) * sin(gamma) - sin(alpha) * sin(beta) * cos(gamma);
  const y = -sin(alpha) * sin(gamma) + cos(alpha) * sin(beta) * cos(gamma);
  const up = -cos(beta) * cos(gamma);
  const rollRad = Math.atan2(cos(beta) * sin(gamma), sin(beta));
  return {
    // Core Motion's world frame has x north and y west. Android's has x east and y north.
    cameraDirection: Platform.OS === 'ios' ? { east: -y, north: x, up } : { east: x, north: y, up },
    rollDeg: (rollRad * 180) / Math.PI,
  };
}

export const orientationSensor: OrientationSensor = {
  subscribe(listener) {
    DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(
      // Android omits `rotation` before the first reading, and on a phone without a compass.
      ({ rotation }: Partial<DeviceMotionMeasurement>) => {
        if (rotation !== undefined) {
          listener(toSample(rotation));
        }
      },
    );
    return () => subscription.remove();
  },
};
