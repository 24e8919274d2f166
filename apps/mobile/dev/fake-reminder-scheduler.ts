import type { Clock } from '../src/services/clock';
import type { Reminder, ReminderPermission, ReminderScheduler } from '../src/services/reminder-scheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  /** Omits a reminder once its time has passed. */
  listScheduledReminders: () => Reminder[];
  getPermissionRequestCount: () => number;
  /** Sets the permission that a request results in. The default is `granted`. */
  setRequestResult: (permission: ReminderPermission) => void;
  /** Changes the permission as the system settings do. */
  setPermission: (permission: ReminderPermission) => void;
}

export function createFakeReminderScheduler(clock: Clock): FakeReminderScheduler {
  let scheduledReminders: readonly Reminder[] = [];
  let permission: ReminderPermission = 'requestable';
  let requestResult: ReminderPermission = 'granted';
  let permissionRequestCount = 0;

  function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
    scheduledReminders = permission === 'granted' ? reminders : [];
    return Promise.resolve();
  }

  return {
    replaceReminders,
    clearReminders: () => replaceReminders([]),
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      permissionRequestCount += 1;
      if (permission === 'requestable') permission = requestResult;
      return Promise.resolve(permission);
    },
    listScheduledReminders: () => scheduledReminders.filter(({ timeMs }) => timeMs > clock.getTimeMs()),
    getPermissionRequestCount: () => permissionRequestCount,
    setRequestResult(nextResult) {
      requestResult = nextResult;
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}
