import { setImmediate as flushPromises } from 'node:timers/promises';

import { watchPositionAsync } from 'expo-location';

import { createLocationSource } from './location';

jest.mock('expo-location', () => ({ Accuracy: {}, watchPositionAsync: jest.fn() }));

const crashReporter = { setEnabled: jest.fn(), reportError: jest.fn() };
const location = createLocationSource(crashReporter);

it('translates a fix', () => {
  jest.mocked(watchPositionAsync).mockResolvedValue({ remove: jest.fn() });
  const listener = jest.fn();
  location.subscribe(listener);

  const [, emitFix] = jest.mocked(watchPositionAsync).mock.lastCall;
  emitFix({ coords: { latitude: -34.6, longitude: -58.4, accuracy: 5 } });

  expect(listener).toHaveBeenCalledWith({ lat: -34.6, lng: -58.4, accuracyMeters: 5 });
});

it('stops a watch that starts after the unsubscribe', async () => {
  const remove = jest.fn();
  jest.mocked(watchPositionAsync).mockResolvedValue({ remove });

  location.subscribe(jest.fn())();
  await flushPromises();

  expect(remove).toHaveBeenCalledTimes(1);
});

it('reports a watch that cannot start', async () => {
  const error = new Error('Location services are disabled');
  jest.mocked(watchPositionAsync).mockRejectedValue(error);

  location.subscribe(jest.fn());
  await flushPromises();

  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});
