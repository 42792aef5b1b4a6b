import type { PushDevice } from '@penpal/contract';

/** `blocked` means that only the phone's own settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** Each `add…Listener` method returns a function that removes the listener. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the permission is `requestable`. */
  requestPermission(): Promise<void>;
  getDevice(): Promise<PushDevice>;
  /** Reports each token that the platform issues. The same token may be reported again. */
  addDeviceListener(listener: (device: PushDevice) => void): () => void;
  /** Reports a notification that arrives while the app is in the foreground. */
  addArrivalListener(listener: () => void): () => void;
  /** Reports each tapped notification once, including the one that launched the app. */
  addTapListener(listener: (connectionId: string) => void): () => void;
}
