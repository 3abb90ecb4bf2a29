import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { DEVICE_STORAGE_KEY, OFFLINE_COOKIE } from '../constants';
import { type DeviceState, INITIAL_DEVICE_STATE } from './deviceState';

/** The app's window and the controls' window each hold a copy, and share it by localStorage. */
export const deviceStore = createStore<DeviceState>()(
  persist(() => INITIAL_DEVICE_STATE, { name: DEVICE_STORAGE_KEY }),
);

function updateOfflineCookie({ network }: DeviceState): void {
  document.cookie = `${OFFLINE_COOKIE}=${network === 'offline' ? 1 : 0}; path=/`;
}

updateOfflineCookie(deviceStore.getState());
deviceStore.subscribe(updateOfflineCookie);

window.addEventListener('storage', (event) => {
  if (event.key === DEVICE_STORAGE_KEY) {
    void deviceStore.persist.rehydrate();
  }
});

export function getDeviceTime(): Date {
  return new Date(Date.now() + deviceStore.getState().clockOffsetMs);
}

/** The clock keeps running from `time`. */
export function setDeviceTime(time: Date): void {
  deviceStore.setState({ clockOffsetMs: time.getTime() - Date.now() });
}

/** Delivers the scheduled notification `id` and taps it. */
export function tapNotification(id: string): void {
  const { notifications } = deviceStore.getState();
  const tapped = notifications.find((notification) => notification.id === id);
  if (tapped === undefined) {
    throw new Error(`No notification is scheduled with id ${id}`);
  }
  deviceStore.setState({
    notifications: notifications.filter((notification) => notification !== tapped),
    pendingTapPath: tapped.path,
  });
}
