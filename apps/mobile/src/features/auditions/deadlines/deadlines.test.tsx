import { act, fireEvent, screen } from '@testing-library/react-native';
import { signOut } from '../../../../test/account-driver';
import {
  advanceTime,
  answerDialog,
  pressButton,
  restartApp,
  resumeApp,
  typeText,
  waitForRequests,
} from '../../../../test/app-driver';
import {
  launchAuditionList,
  listVisibleProjects,
  saveAuditionForm,
  saveOnOtherPhone,
} from '../../../../test/audition-driver';
import { createTestAudition } from '../../../../test/test-auditions';
import { createTestScript } from '../../../../test/test-scripts';
import { sendServerRequest } from '../../../../test/test-server';

const HOUR_MS = 3_600_000;
const getInstantAfter = (hourCount) => new Date(Date.now() + hourCount * HOUR_MS).toISOString();
const PILOT = createTestAudition({ project: 'Pilot' });
let phone;

const listReminders = () => phone.reminderScheduler.listScheduledReminders();

function setDeadlineSwitch(isOn) {
  return act(async () => fireEvent(screen.getByLabelText('Deadline'), 'valueChange', isOn));
}

describe('the list', () => {
  beforeEach(async () => {
    phone = await launchAuditionList([
      createTestAudition({ project: 'Newest', date: '2026-05-01' }),
      createTestAudition({ project: 'Due later', date: '2026-04-01', dueAt: getInstantAfter(48) }),
      createTestAudition({ project: 'Due first', date: '2026-03-01', dueAt: getInstantAfter(1) }),
    ]);
  });

  test('starts with the due auditions, the earliest first', () => {
    expect(listVisibleProjects()).toEqual(['Due first', 'Due later', 'Newest']);
  });

  test('returns an audition to date order when its due time has passed', async () => {
    await advanceTime(phone, 2 * HOUR_MS);
    await resumeApp(phone);

    expect(listVisibleProjects()).toEqual(['Due later', 'Newest', 'Due first']);
  });
});

describe("the linked script's card, after an offline restart", () => {
  const script = createTestScript();

  beforeEach(async () => {
    const audition = { ...PILOT, scriptId: script.id, dueAt: getInstantAfter(5) };
    phone = await launchAuditionList([audition], { scripts: [script] });
    phone.networkMonitor.setOnline(false);
    await restartApp(phone);
  });

  test('shows the due time', () => {
    expect(screen.getByRole('button', { name: script.title })).toHaveTextContent(/Due (today|tomorrow)/);
  });

  test('gives the due time to a screen reader', () => {
    expect(screen.getByHintText(/Due (today|tomorrow)/)).toHaveAccessibleName(script.title);
  });
});

describe('the reminder of an audition that is due at 15:00', () => {
  const listReminderHours = () => listReminders().map(({ timeMs }) => new Date(timeMs).getHours());

  beforeEach(async () => {
    phone = await launchAuditionList([PILOT]);
    await pressButton('Pilot');
    await setDeadlineSwitch(true);
    await typeText('Due time', '15:00');
    await saveAuditionForm(phone);
  });

  test('is scheduled for 13:00, also while the app is closed', () => {
    screen.unmount();

    expect(listReminderHours()).toEqual([13]);
  });

  test('follows an edit of the due time', async () => {
    await pressButton('Pilot');
    await typeText('Due time', '18:00');
    await saveAuditionForm(phone);

    expect(listReminderHours()).toEqual([16]);
  });

  test('follows an edit from another phone', async () => {
    const dueAt = getInstantAfter(72);
    await saveOnOtherPhone(phone, { ...PILOT, project: 'Renamed', dueAt, updatedAt: getInstantAfter(1) });

    await resumeApp(phone);

    expect(listReminders()).toMatchObject([{ title: 'Renamed', timeMs: Date.parse(dueAt) - 2 * HOUR_MS }]);
  });

  test('is cancelled when the due time is removed', async () => {
    await pressButton('Pilot');
    await setDeadlineSwitch(false);
    await saveAuditionForm(phone);

    expect(listReminders()).toEqual([]);
  });

  test('is cancelled when the audition is deleted', async () => {
    await pressButton('Pilot');
    await pressButton('Delete');
    await answerDialog(phone, 'Delete');
    await waitForRequests(phone);

    expect(listReminders()).toEqual([]);
  });

  test('is cancelled on sign-out', async () => {
    await signOut(phone);

    expect(listReminders()).toEqual([]);
  });

  test('is cancelled at a launch with no token', async () => {
    await phone.tokenStore.deleteToken();

    await restartApp(phone);

    expect(listReminders()).toEqual([]);
  });

  test('is cancelled when the account is deleted', async () => {
    await sendServerRequest('DELETE', '/account', phone.credentials);

    await resumeApp(phone);

    expect(listReminders()).toEqual([]);
  });
});

describe('the notification permission', () => {
  beforeEach(async () => {
    phone = await launchAuditionList([PILOT, createTestAudition({ project: 'Synced', dueAt: getInstantAfter(48) })]);
  });

  test('is not requested until a due time is set on this phone', async () => {
    await pressButton('Pilot');

    expect(phone.reminderScheduler.getPermissionRequestCount()).toBe(0);
  });

  test('is requested only for the first due time, also after a denial', async () => {
    phone.reminderScheduler.setRequestResult('requestable');
    await pressButton('Pilot');

    await setDeadlineSwitch(true);
    await setDeadlineSwitch(false);
    await setDeadlineSwitch(true);

    expect(phone.reminderScheduler.getPermissionRequestCount()).toBe(1);
  });

  test('can be granted from an audition whose due time came from another phone', async () => {
    await pressButton('Synced');

    await pressButton('Turn on reminders');

    expect(listReminders()).toMatchObject([{ title: 'Synced' }]);
  });

  test('links to the system settings when it is blocked', async () => {
    phone.reminderScheduler.setRequestResult('blocked');
    await pressButton('Pilot');
    await setDeadlineSwitch(true);

    await pressButton('Open Settings');

    expect(phone.permissions.getSettingsOpenCount()).toBe(1);
  });

  test('takes effect on resume when it was granted in the system settings', async () => {
    phone.reminderScheduler.setPermission('granted');

    await resumeApp(phone);

    expect(listReminders()).toMatchObject([{ title: 'Synced' }]);
  });
});
