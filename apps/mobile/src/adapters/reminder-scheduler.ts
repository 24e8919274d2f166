import type * as Notifications from 'expo-notifications';
import type { PlatformOSType } from 'react-native';
import type { Reminder, ReminderPermission, ReminderScheduler } from '../services/reminder-scheduler';

const CHANNEL_ID = 'audition-deadlines';
// iOS discards scheduled notifications above this count.
const MAX_REMINDER_COUNT = 64;

// A sound while the app is open could be recorded in a take.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** `status` is no substitute: Android 13 reports `denied` before the first request. */
function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export function createReminderScheduler(
  notificationsModule: typeof Notifications,
  platformName: PlatformOSType,
): ReminderScheduler {
  let lastUpdate = Promise.resolve();

  function enqueueUpdate(applyUpdate: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(applyUpdate, applyUpdate);
    return lastUpdate;
  }

  async function createChannel(): Promise<void> {
    if (platformName !== 'android') return;
    const importance = notificationsModule.AndroidImportance.HIGH;
    await notificationsModule.setNotificationChannelAsync(CHANNEL_ID, { name: 'Audition deadlines', importance });
  }

  function scheduleReminder({ id, title, body, timeMs }: Reminder): Promise<string> {
    return notificationsModule.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: notificationsModule.SchedulableTriggerInputTypes.DATE, date: timeMs, channelId: CHANNEL_ID },
    });
  }

  async function getPermission(): Promise<ReminderPermission> {
    return convertPermission(await notificationsModule.getPermissionsAsync());
  }

  notificationsModule.setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });

  return {
    getPermission,
    async requestPermission() {
      // Android 13 shows no dialog until the app has a channel.
      await createChannel();
      return convertPermission(await notificationsModule.requestPermissionsAsync());
    },
    replaceReminders: (reminders) =>
      enqueueUpdate(async () => {
        await notificationsModule.cancelAllScheduledNotificationsAsync();
        if (reminders.length === 0 || (await getPermission()) !== 'granted') return;
        await createChannel();
        const earliestReminders = [...reminders].sort((a, b) => a.timeMs - b.timeMs).slice(0, MAX_REMINDER_COUNT);
        // iOS rejects a reminder whose time has passed meanwhile, which must not affect the others.
        await Promise.allSettled(earliestReminders.map(scheduleReminder));
      }),
    clearReminders: () =>
      enqueueUpdate(async () => {
        await notificationsModule.cancelAllScheduledNotificationsAsync();
        await notificationsModule.dismissAllNotificationsAsync();
      }),
  };
}
