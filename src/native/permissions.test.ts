import { Camera } from 'expo-camera';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { permissions } from './permissions';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-location', () => ({}));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(Platform, { OS: 'android', Version: 34 });
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('translates %j to %s', async (response, expectedStatus) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);

  expect(await permissions.getStatus('camera')).toBe(expectedStatus);
});

it('reports a partial photo selection as limited', async () => {
  const response = { granted: true, canAskAgain: true, accessPrivileges: 'limited' };
  jest.mocked(MediaLibrary.requestPermissionsAsync).mockResolvedValue(response);

  expect(await permissions.request('photoLibrary')).toBe('limited');
});

it('grants saving to the gallery without a prompt from Android 11 on', async () => {
  expect(await permissions.request('gallerySave')).toBe('granted');
  expect(MediaLibrary.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('asks iOS for write-only access to save to the gallery', async () => {
  Object.assign(Platform, { OS: 'ios', Version: '18.0' });
  jest.mocked(MediaLibrary.requestPermissionsAsync).mockResolvedValue({ granted: true });

  await permissions.request('gallerySave');

  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, ['photo']);
});

it('creates the Android channel before it asks for notifications', async () => {
  await permissions.request('notifications');

  const [channelCall] = jest.mocked(Notifications.setNotificationChannelAsync).mock
    .invocationCallOrder;
  const [requestCall] = jest.mocked(Notifications.requestPermissionsAsync).mock.invocationCallOrder;
  expect(channelCall).toBeLessThan(requestCall);
});
