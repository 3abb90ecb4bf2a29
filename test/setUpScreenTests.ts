import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// expo-router's test helpers replace Reanimated with this module, whose stubs ignore shared values.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./fakes/fakeBottomSheet'));
jest.mock('expo-video', () => ({ useVideoPlayer: () => ({ play() {} }), VideoView: () => null }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
// Queries finish on real I/O, at times that no test controls.
notifyManager.setNotifyFunction((notify) => act(notify));

// FlashList finishes its layout in an animation frame, which no test controls either.
const { requestAnimationFrame } = globalThis;
globalThis.requestAnimationFrame = (callback) =>
  requestAnimationFrame((time) => act(() => void callback(time)));
