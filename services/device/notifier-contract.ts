export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationTopic = 'episodes' | 'messages' | 'calls' | 'parties';

export interface DeviceNotification {
  /** Showing or scheduling the same id again replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  /** The path of the page that a tap opens. */
  page?: string;
  /** Android lets each topic be switched off by itself. Left out, it is `episodes`. */
  topic?: NotificationTopic;
  silent?: boolean;
}

export type Reminder = DeviceNotification & { at: number };

/** What the phone's and the browser's notifications both offer. */
export interface Notifier {
  platform: string;
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<void>;
  show(notification: DeviceNotification): Promise<void>;
  replaceReminders(reminders: Reminder[]): Promise<void>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the way to stop listening. */
  onTap(listener: (page: string) => void): () => void;
}
