import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionKind, Permissions, PermissionStatus } from '@/lib/platform';

import { createNotificationChannel } from './notifier';

const ANDROID_11_API_LEVEL = 30;

type PermissionResponse = Pick<
  MediaLibrary.PermissionResponse,
  'granted' | 'canAskAgain' | 'accessPrivileges'
>;

interface PermissionCalls {
  get(): Promise<PermissionResponse>;
  request(): Promise<PermissionResponse>;
}

const PERMISSION_CALLS: Record<PermissionKind, PermissionCalls> = {
  camera: {
    get: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  location: {
    get: () => Location.getForegroundPermissionsAsync(),
    request: () => Location.requestForegroundPermissionsAsync(),
  },
  notifications: {
    get: () => Notifications.getPermissionsAsync(),
    async request() {
      await createNotificationChannel();
      return Notifications.requestPermissionsAsync();
    },
  },
  photoLibrary: {
    get: () => MediaLibrary.getPermissionsAsync(false, ['photo']),
    request: () => MediaLibrary.requestPermissionsAsync(false, ['photo']),
  },
  gallerySave: {
    get: () => MediaLibrary.getPermissionsAsync(true, ['photo']),
    request: () => MediaLibrary.requestPermissionsAsync(true, ['photo']),
  },
};

/** From Android 11 on, adding to the gallery is free, yet the library would prompt for reading. */
function isAlwaysGranted(kind: PermissionKind): boolean {
  return (
    kind === 'gallerySave' && Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL
  );
}

function toStatus({
  granted,
  canAskAgain,
  accessPrivileges,
}: PermissionResponse): PermissionStatus {
  if (accessPrivileges === 'limited') {
    return 'limited';
  }
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

export const permissions: Permissions = {
  getStatus: async (kind) =>
    isAlwaysGranted(kind) ? 'granted' : toStatus(await PERMISSION_CALLS[kind].get()),
  request: async (kind) =>
    isAlwaysGranted(kind) ? 'granted' : toStatus(await PERMISSION_CALLS[kind].request()),
  openSettings,
};
