import { screen } from '@testing-library/react-native';
import { openTab, pressButton, restartApp, signInByEmail, typeText, waitForRequests } from '../../../test/app-driver';
import {
  fetchSyncedAuditions,
  launchAuditionList,
  listVisibleProjects,
  logAudition,
  pullToRefresh,
  reconnectPhone,
  saveOnOtherPhone,
  selectOption,
} from '../../../test/audition-driver';
import { failRequests } from '../../../test/network-faults';
import { createTestAudition } from '../../../test/test-auditions';
import { createUserScope } from '../../../test/test-phone';
import { createEmailAddress, sendServerRequest } from '../../../test/test-server';

const PILOT = createTestAudition({ project: 'Pilot', castingContact: 'Harbour', date: '2026-02-01' });
const FEATURE = createTestAudition({ project: 'Feature', status: 'booked', date: '2025-06-01' });

describe('filters', () => {
  test.each([
    ['status', () => selectOption('Filter by status', 'Booked'), ['Feature']],
    ['year', () => selectOption('Filter by year', '2026'), ['Pilot']],
    ['search text', () => typeText('Search auditions', 'feat'), ['Feature']],
    ['a top contact', () => pressButton('Harbour, 1 audition'), ['Pilot']],
  ])('filters by %s', async (_description, applyFilter, expectedProjects) => {
    await launchAuditionList([PILOT, FEATURE]);

    await applyFilter();

    expect(listVisibleProjects()).toEqual(expectedProjects);
  });

  test('offers to clear a filter that matches nothing', async () => {
    await launchAuditionList([PILOT]);
    await typeText('Search auditions', 'opera');

    await pressButton('Show all auditions');

    expect(listVisibleProjects()).toEqual(['Pilot']);
  });

  test('shows a new audition that the previous filter excludes', async () => {
    const phone = await launchAuditionList([FEATURE]);
    await selectOption('Filter by status', 'Booked');

    await logAudition(phone, { project: 'Commercial' });

    expect(listVisibleProjects()).toContain('Commercial');
  });
});

test('changes a status from the list', async () => {
  const phone = await launchAuditionList([PILOT]);

  await selectOption('Status of Pilot', 'Booked');
  await waitForRequests(phone);

  expect(screen.getByLabelText('Booked: 1')).toBeOnTheScreen();
  expect(await fetchSyncedAuditions(phone)).toMatchObject([{ project: 'Pilot', status: 'booked' }]);
});

test('syncs on pull-to-refresh', async () => {
  const phone = await launchAuditionList();
  await saveOnOtherPhone(phone, PILOT);

  await pullToRefresh(phone);

  expect(listVisibleProjects()).toEqual(['Pilot']);
});

test.each([
  ['invalid_request', "Couldn't sync", /didn't accept 1 change/],
  ['audition_limit', 'Only on this phone', /limit of 10,000 auditions/],
])('marks and explains a record that is rejected with %s', async (code, expectedMark, expectedMessage) => {
  const phone = await launchAuditionList([PILOT]);
  failRequests(phone, `/auditions/${PILOT.id}`, code);

  await selectOption('Status of Pilot', 'Booked');
  await waitForRequests(phone);

  expect(screen.getByText(expectedMark)).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('reports an unreadable audition', async () => {
  const phone = await launchAuditionList([PILOT]);
  createUserScope(phone).storage.setString(`audition/${PILOT.id}`, '{"version":');

  await restartApp(phone);
  await openTab('Auditions');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't open 1 audition/);
});

describe('after status 401 with a pending audition', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchAuditionList();
    phone.networkMonitor.setOnline(false);
    await logAudition(phone, { project: 'Pilot' });
    await sendServerRequest('DELETE', '/auth/token', phone.credentials);
    await reconnectPhone(phone);
  });

  test('returns to Sign-in', () => {
    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });

  test('sends the audition when the same user signs in', async () => {
    await signInByEmail(phone.credentials.user.email);
    await waitForRequests(phone);

    expect(await fetchSyncedAuditions(phone)).toMatchObject([{ project: 'Pilot' }]);
  });

  test('does not send the audition when another user signs in', async () => {
    const previousRequestCount = phone.networkMonitor.requests.length;

    await signInByEmail(createEmailAddress());
    await waitForRequests(phone);

    const requests = phone.networkMonitor.requests.slice(previousRequestCount);
    expect(requests.filter(({ path }) => path.startsWith('/auditions'))).toMatchObject([{ method: 'GET' }]);
  });
});

describe('History', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchAuditionList([PILOT, FEATURE, createTestAudition({ date: '2025-06-30' })]);
    await pressButton('History');
  });

  test('shows a chart', () => {
    expect(screen.getByRole('img', { name: /^Chart of auditions and bookings/ })).toBeOnTheScreen();
  });

  test('opens on the latest year', () => {
    expect(screen.getByLabelText('February: 1 audition, 0 booked')).toBeOnTheScreen();
  });

  test('shows only the months of the selected year', async () => {
    await pressButton('Earlier year');

    expect(screen.getByLabelText(/ booked$/)).toHaveAccessibleName('June: 2 auditions, 1 booked');
  });

  test('shares every audition as a CSV file', async () => {
    await pressButton('Export all as CSV');

    const [{ uri, mimeType, bytes }] = phone.shareSheet.deliveries;
    expect([uri.split('/').at(-1), mimeType]).toEqual(['Auditions.csv', 'text/csv']);
    expect(Buffer.from(bytes).toString()).toMatch(/"Pilot".*"The Spare Key".*"Feature"/s);
  });

  test('reports a failed export', async () => {
    jest.spyOn(phone.shareSheet, 'shareFile').mockRejectedValue(new Error('shareAsync failed'));

    await pressButton('Export all as CSV');

    expect(phone.dialogs.getVisibleDialog().title).toBe("Couldn't export");
  });
});
