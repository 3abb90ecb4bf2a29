import * as Notifications from 'expo-notifications';

import { createNotifier } from './notifier';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function buildResponse(identifier: string, path: string) {
  return { notification: { request: { identifier, content: { data: { path } } } } };
}

function emitResponse(response: object) {
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall[0](response);
}

function storeAndroidRequest(identifier: string, fireAt: Date) {
  jest.mocked(Notifications.getAllScheduledNotificationsAsync).mockResolvedValue([
    {
      identifier,
      content: { title: 'Oak', body: 'Due', data: { path: '/trees' } },
      trigger: { type: 'date', repeats: false, value: fireAt.getTime() },
    },
  ]);
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('does not list a request whose alarm is late', async () => {
  storeAndroidRequest('a1', new Date('2020-01-31T09:00:00Z'));

  expect(await createNotifier().listScheduledIds()).toEqual([]);
});

it('sets the alarm of each stored request again, once for each launch', async () => {
  const fireAt = new Date('2999-01-31T09:00:00Z');
  storeAndroidRequest('a1', fireAt);
  const notifier = createNotifier();

  await notifier.listScheduledIds();
  await notifier.listScheduledIds();

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ identifier: 'a1', content: { data: { path: '/trees' } }, trigger: { date: fireAt } }],
  ]);
});

it('schedules a date trigger under the given id', async () => {
  const fireAt = new Date('2027-01-31T09:00:00Z');

  await createNotifier().schedule('a1', fireAt, { title: 'Oak', body: 'Due', path: '/trees' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a1',
    content: { title: 'Oak', body: 'Due', data: { path: '/trees' }, sound: true },
    trigger: { type: 'date', date: fireAt, channelId: 'reminders' },
  });
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);

  emitResponse(buildResponse('a1', '/trees'));

  expect(listener.mock.calls).toEqual([['/trees']]);
});

it('reports the launching tap once, although it also arrives as an event', () => {
  const response = buildResponse('a1', '/tree/t1/revisit');
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);
  const listener = jest.fn();

  createNotifier().subscribeToTaps(listener);
  emitResponse(response);

  expect(listener.mock.calls).toEqual([['/tree/t1/revisit']]);
});
