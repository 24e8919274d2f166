export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  timeMs: number;
}

/** `requestable` means that the platform can still show its dialog. Only the system settings can change `blocked`. */
export type ReminderPermission = 'granted' | 'requestable' | 'blocked';

/** Local notifications, which the system delivers also while the app is closed. */
export interface ReminderScheduler {
  /** Shows no dialog. */
  getPermission: () => Promise<ReminderPermission>;
  requestPermission: () => Promise<ReminderPermission>;
  /** Cancels every scheduled reminder, then schedules `reminders` if permitted. Calls take effect in order. */
  replaceReminders: (reminders: readonly Reminder[]) => Promise<void>;
  /** Cancels every scheduled reminder, and removes the delivered ones from the notification list. */
  clearReminders: () => Promise<void>;
}
