import { Accuracy, watchPositionAsync } from 'expo-location';

import type { CrashReporter, LocationSource } from '@/lib/platform';

const WATCH_OPTIONS = {
  accuracy: Accuracy.Highest,
  distanceInterval: 1,
  timeInterval: 1_000,
  // Android would otherwise show a system dialog each time the map opens with location off.
  mayShowUserSettingsDialog: false,
};

export function createLocationSource(crashReporter: CrashReporter): LocationSource {
  return {
    subscribe(listener) {
      let isSubscribed = true;
      const subscription = watchPositionAsync(WATCH_OPTIONS, ({ coords }) => {
        if (isSubscribed) {
          listener({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyMeters: coords.accuracy,
          });
        }
      }).catch((error: unknown) => crashReporter.reportError(error));

      return () => {
        isSubscribed = false;
        void subscription.then((watch) => watch?.remove());
      };
    },
  };
}
