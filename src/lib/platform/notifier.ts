import type { Unsubscribe } from './subscription';

export interface NotificationPayload {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface Notifier {
  /** Replaces any notification that is scheduled with the same `id`. */
  schedule(id: string, fireAt: Date, payload: NotificationPayload): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Leaves out a notification that is due but not delivered yet, so that it is not cancelled. */
  listScheduledIds(): Promise<string[]>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
}
