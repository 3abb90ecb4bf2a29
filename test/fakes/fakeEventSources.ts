import type { NetworkStatus, NotificationPayload } from '@/lib/platform';

/** Replays the latest value to a new subscriber, as a sensor's first reading would. */
export function createFakeSensor<Value>() {
  const listeners = new Set<(value: Value) => void>();
  let latestValue: Value | undefined;
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      if (latestValue !== undefined) {
        listener(latestValue);
      }
      return () => void listeners.delete(listener);
    },
    emit(value: Value) {
      latestValue = value;
      listeners.forEach((listener) => listener(value));
    },
    getListenerCount: () => listeners.size,
  };
}

export function createFakeNetwork() {
  const changes = createFakeSensor<NetworkStatus>();
  let status: NetworkStatus = 'wifi';
  return {
    getStatus: async () => status,
    subscribe: changes.subscribe,
    setStatus(nextStatus: NetworkStatus) {
      status = nextStatus;
      changes.emit(status);
    },
  };
}

export function createFakeNotifier() {
  const scheduled = new Map<string, { fireAt: Date; payload: NotificationPayload }>();
  const taps = createFakeSensor<string>();
  return {
    scheduled,
    schedule: async (id: string, fireAt: Date, payload: NotificationPayload) =>
      void scheduled.set(id, { fireAt, payload }),
    cancel: async (id: string) => void scheduled.delete(id),
    listScheduledIds: async () => [...scheduled.keys()],
    subscribeToTaps: taps.subscribe,
    tap: taps.emit,
  };
}
