import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '@/lib/platform';
import { reminderStrings } from '@/shared/constants/strings/reminders';

const CHANNEL_ID = 'reminders';

/** Android shows neither a notification nor the permission prompt until a channel exists. */
export async function createNotificationChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: reminderStrings.channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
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
  let lastTappedId: string | null = null;

  return {
    async schedule(id, fireAt, { title, body, path }) {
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
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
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
