/** `requestable` while the system still shows its prompt. Only its settings can reset `denied`. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface LocalNotification {
  chequeId: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. A past instant shows the notification at once. */
  triggerAt: number;
}

type Unsubscribe = () => void;

export interface Push {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the token by which the platform's push service addresses this device. */
  register(): Promise<PushRegistration>;
  /** Reports each notification that arrives while the app is in the foreground. */
  onReceive(listener: () => void): Unsubscribe;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  onOpen(listener: (chequeId: string) => void): Unsubscribe;
  /** Replaces any notification that is scheduled for the same cheque. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Whether the system showed a notification whose `triggerAt` has passed. */
  wasShown(notification: Pick<LocalNotification, 'chequeId' | 'triggerAt'>): Promise<boolean>;
  cancelNotification(chequeId: string): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the visible ones. */
  clearNotifications(): Promise<void>;
}
