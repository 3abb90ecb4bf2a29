import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { NotificationPayload, Notifier } from '@/lib/platform';
import { reminderStrings } from '@/shared/constants/strings/reminders';

const CHANNEL_ID = 'reminders';

/** A stored request on Android, where the trigger's `value` is in epoch milliseconds. */
const androidRequestSchema = z.object({
  content: z.object({ title: z.string(), body: z.string(), data: z.object({ path: z.string() }) }),
  trigger: z.object({ type: z.literal('date'), value: z.number() }),
});

/** Android shows neither a notification nor the permission prompt until a channel exists. */
export async function createNotificationChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: reminderStrings.channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function scheduleNotification(
  id: string,
  fireAt: Date,
  { title, body, path }: NotificationPayload,
): Promise<void> {
  await createNotificationChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

/** Android can deliver an alarm an hour late, and its request stays stored until then. */
function isAwaitingDelivery(request: Notifications.NotificationRequest): boolean {
  const { data } = androidRequestSchema.safeParse(request);
  return data !== undefined && data.trigger.value <= Date.now();
}

/** A force stop removes the app's alarms on Android, but not the stored requests. */
async function restoreAlarms(requests: Notifications.NotificationRequest[]): Promise<void> {
  for (const request of requests) {
    const { data: storedRequest } = androidRequestSchema.safeParse(request);
    if (storedRequest !== undefined) {
      const { title, body, data } = storedRequest.content;
      const fireAt = new Date(storedRequest.trigger.value);
      await scheduleNotification(request.identifier, fireAt, { title, body, path: data.path });
    }
  }
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let areAlarmsRestored = false;
  let lastTappedId: string | null = null;

  return {
    schedule: scheduleNotification,

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async listScheduledIds() {
      const storedRequests = await Notifications.getAllScheduledNotificationsAsync();
      const requests = storedRequests.filter((request) => !isAwaitingDelivery(request));
      if (!areAlarmsRestored) {
        await restoreAlarms(requests);
        areAlarmsRestored = true;
      }
      return requests.map((request) => request.identifier);
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        const { identifier, content } = notification.request;
        const path = content.data?.path;
        Notifications.clearLastNotificationResponse();
        // The launching tap can arrive both as the last response and as an event.
        if (identifier !== lastTappedId && typeof path === 'string') {
          lastTappedId = identifier;
          listener(path);
        }
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse !== null) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
