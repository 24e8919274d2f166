import { createReminderScheduler } from './reminder-scheduler';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const createReminder = (id, timeMs = 1000) => ({ id, title: 'Pilot', body: 'Due today', timeMs });

function createScriptedModule() {
  const requestById = new Map();
  return {
    requestById,
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getPermissionsAsync: jest.fn().mockResolvedValue(GRANTED),
    requestPermissionsAsync: jest.fn().mockResolvedValue(GRANTED),
    scheduleNotificationAsync: jest.fn(async (request) => requestById.set(request.identifier, request)),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => requestById.clear()),
  };
}

describe.each(['ios', 'android'])('on %s', (platformName) => {
  let notificationsModule, scheduler;
  const listScheduledIds = () => [...notificationsModule.requestById.keys()];

  beforeEach(() => {
    notificationsModule = createScriptedModule();
    scheduler = createReminderScheduler(notificationsModule, platformName);
  });

  test('schedules a reminder with a date trigger', async () => {
    await scheduler.replaceReminders([createReminder('a')]);

    expect(notificationsModule.requestById.get('a')).toMatchObject({
      content: { title: 'Pilot', body: 'Due today' },
      trigger: { type: 'date', date: 1000 },
    });
  });

  test('keeps only the reminders of the last of two overlapping calls', async () => {
    await Promise.all([
      scheduler.replaceReminders([createReminder('a')]),
      scheduler.replaceReminders([createReminder('b')]),
    ]);

    expect(listScheduledIds()).toEqual(['b']);
  });

  test('clears delivered reminders and those of a call in progress', async () => {
    await Promise.all([scheduler.replaceReminders([createReminder('a')]), scheduler.clearReminders()]);

    expect(listScheduledIds()).toEqual([]);
    expect(notificationsModule.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('schedules the 64 earliest reminders', async () => {
    const earlyReminders = Array.from({ length: 64 }, (_element, index) => createReminder(`early-${index}`));

    await scheduler.replaceReminders([createReminder('late', 2000), ...earlyReminders]);

    expect(listScheduledIds()).toEqual(earlyReminders.map(({ id }) => id));
  });

  test('schedules the other reminders when one is rejected', async () => {
    notificationsModule.scheduleNotificationAsync.mockRejectedValueOnce(new Error('time interval must be above 0'));

    await scheduler.replaceReminders([createReminder('a'), createReminder('b')]);

    expect(listScheduledIds()).toEqual(['b']);
  });

  test('applies a call that follows a failed one', async () => {
    notificationsModule.cancelAllScheduledNotificationsAsync.mockRejectedValueOnce(new Error('cancellation failed'));

    await Promise.allSettled([scheduler.replaceReminders([]), scheduler.replaceReminders([createReminder('a')])]);

    expect(listScheduledIds()).toEqual(['a']);
  });

  test('neither schedules nor asks while the permission is missing', async () => {
    notificationsModule.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });

    await scheduler.replaceReminders([createReminder('a')]);

    expect(listScheduledIds()).toEqual([]);
    expect(notificationsModule.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('plays no sound while the app is open', async () => {
    const [{ handleNotification }] = notificationsModule.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: false });
  });
});

test.each([
  ['a grant', GRANTED, 'granted'],
  ['iOS before the first request', { status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  ['Android 13 before the first request', { status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  ['a final denial', { status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('converts the permission response for %s', async (_description, response, expectedPermission) => {
  const notificationsModule = { ...createScriptedModule(), getPermissionsAsync: async () => response };

  expect(await createReminderScheduler(notificationsModule, 'ios').getPermission()).toBe(expectedPermission);
});

test('creates the Android channel before it requests the permission', async () => {
  const notificationsModule = createScriptedModule();
  const getCallOrder = (methodName) => notificationsModule[methodName].mock.invocationCallOrder[0];

  await createReminderScheduler(notificationsModule, 'android').requestPermission();

  expect(getCallOrder('setNotificationChannelAsync')).toBeLessThan(getCallOrder('requestPermissionsAsync'));
});
