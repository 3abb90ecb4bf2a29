import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { orientationSensor } from './orientationSensor';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const RAD_PER_DEG = Math.PI / 180;

/** Builds the device's axes in east-north-up, and converts them as Android's getOrientation does. */
function buildAndroidRotation(headingDeg: number, pitchDeg: number, rollDeg: number) {
  const { sin, cos } = Math;
  const [heading, pitch, roll] = [headingDeg, pitchDeg, rollDeg].map((deg) => deg * RAD_PER_DEG);
  const right = [cos(heading), -sin(heading), 0];
  const top = [-sin(heading) * sin(pitch), -cos(heading) * sin(pitch), cos(pitch)];
  const xAxis = right.map((value, index) => value * cos(roll) - top[index] * sin(roll));
  const yAxis = right.map((value, index) => value * sin(roll) + top[index] * cos(roll));
  return {
    alpha: -Math.atan2(yAxis[0], yAxis[1]),
    beta: Math.asin(yAxis[2]),
    gamma: Math.atan2(-xAxis[2], -sin(pitch)),
  };
}

function collectSamples(os: 'android' | 'ios', measurement: object) {
  Platform.OS = os;
  const listener = jest.fn();
  orientationSensor.subscribe(listener);
  jest.mocked(DeviceMotion.addListener).mock.lastCall[0](measurement);
  return listener.mock.calls.map(([sample]) => sample);
}

describe.each([
  ['android', 0],
  // Core Motion's yaw is 0 when the top edge points west.
  ['ios', -Math.PI / 2],
] as const)('on %s', (os, yawOffset) => {
  const poses = [-20, 0, 20, 60].flatMap((pitch) => [1, 90, -90].map((roll) => [pitch, roll]));

  it.each(poses)('a camera facing east reads 90° at pitch %i° and roll %i°', (pitch, roll) => {
    const rotation = buildAndroidRotation(90, pitch, roll);

    const [{ cameraDirection, rollDeg }] = collectSamples(os, {
      rotation: { ...rotation, alpha: rotation.alpha + yawOffset },
    });

    expect(Math.atan2(cameraDirection.east, cameraDirection.north) / RAD_PER_DEG).toBeCloseTo(90);
    expect(Math.asin(cameraDirection.up) / RAD_PER_DEG).toBeCloseTo(pitch);
    expect(rollDeg).toBeCloseTo(roll);
  });
});

it('reports nothing for a measurement without a rotation', () => {
  expect(collectSamples('android', { interval: 50 })).toEqual([]);
});
