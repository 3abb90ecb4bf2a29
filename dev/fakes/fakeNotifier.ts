import type { Notifier } from '@/lib/platform';

import type { ScheduledNotification } from '../device/deviceState';
import { deviceStore } from '../device/deviceStore';

function listOtherNotifications(id: string): ScheduledNotification[] {
  return deviceStore.getState().notifications.filter((notification) => notification.id !== id);
}

export const fakeNotifier: Notifier = {
  async schedule(id, fireAt, payload) {
    const notifications = [
      ...listOtherNotifications(id),
      { ...payload, id, fireAt: fireAt.toISOString() },
    ].sort((first, second) => first.fireAt.localeCompare(second.fireAt));
    deviceStore.setState({ notifications });
  },
  async cancel(id) {
    deviceStore.setState({ notifications: listOtherNotifications(id) });
  },
  listScheduledIds: async () => deviceStore.getState().notifications.map(({ id }) => id),
  subscribeToTaps(listener) {
    function deliverPendingTap(): void {
      const { pendingTapPath } = deviceStore.getState();
      if (pendingTapPath !== null) {
        deviceStore.setState({ pendingTapPath: null });
        listener(pendingTapPath);
      }
    }
    deliverPendingTap();
    return deviceStore.subscribe(deliverPendingTap);
  },
};
