import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import {
  answerDialog,
  findDialog,
  launchSignedInApp,
  navigateBack,
  pressButton,
  resumeApp,
  signInByEmail,
  typeText,
  waitForRequests,
} from '../../../test/app-driver';
import {
  fetchSyncedAuditions,
  launchAuditionList,
  listVisibleProjects,
  saveAuditionForm,
  saveOnOtherPhone,
  selectOption,
} from '../../../test/audition-driver';
import { createTestAudition } from '../../../test/test-auditions';
import { createTestScript } from '../../../test/test-scripts';
import { sendServerRequest } from '../../../test/test-server';
import { getCalendarDate } from './calendar-date';

async function openNewAudition(existingAuditions) {
  const phone = await launchAuditionList(existingAuditions);
  await pressButton('Add audition');
  return phone;
}

async function openAudition(audition) {
  const phone = await launchAuditionList([audition]);
  await pressButton(audition.project);
  return phone;
}

test('logs an audition for today with only a project', async () => {
  const phone = await openNewAudition();

  await typeText('Project', 'Pilot');
  await saveAuditionForm(phone);

  const expectedAudition = { project: 'Pilot', date: getCalendarDate(phone.clock.getTimeMs()) };
  expect(await fetchSyncedAuditions(phone)).toMatchObject([expectedAudition]);
});

test('requires a project', async () => {
  await openNewAudition();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the project');
});

test('saves every edited field', async () => {
  const phone = await openAudition(createTestAudition());

  await typeText('Role', 'Dev');
  await typeText('Date', '2026-04-05');
  await typeText('Notes', 'Wear blue');
  await selectOption('Type', 'In person');
  await selectOption('Status', 'Pinned');
  await saveAuditionForm(phone);

  expect(await fetchSyncedAuditions(phone)).toMatchObject([
    { role: 'Dev', date: '2026-04-05', notes: 'Wear blue', type: 'in-person', status: 'pinned' },
  ]);
});

test('writes nothing when no field changed', async () => {
  const audition = createTestAudition();
  const phone = await openAudition(audition);

  await saveAuditionForm(phone);

  expect(await fetchSyncedAuditions(phone)).toEqual([audition]);
});

test('completes a casting contact from an earlier audition', async () => {
  await openNewAudition([createTestAudition()]);

  await typeText('Casting contact', 'nor');
  await pressButton('Use Northside Casting');

  expect(screen.getByLabelText('Casting contact')).toHaveDisplayValue('Northside Casting');
});

test('fills in the project, role, type and link from Script detail', async () => {
  const script = createTestScript();
  const phone = await launchSignedInApp({ scripts: [script] });
  await pressButton(script.title);

  await pressButton('Log this audition');
  await saveAuditionForm(phone);

  expect(await fetchSyncedAuditions(phone)).toMatchObject([
    { project: 'The Boathouse', role: 'MARA', type: 'self-tape', scriptId: script.id },
  ]);
});

test('keeps the link to a script that is not on this phone', async () => {
  const scriptId = randomUUID();
  const phone = await openAudition(createTestAudition({ scriptId }));

  await typeText('Role', 'Dev');
  await saveAuditionForm(phone);

  expect(await fetchSyncedAuditions(phone)).toMatchObject([{ role: 'Dev', scriptId }]);
});

test('deletes an audition after confirmation', async () => {
  const phone = await openAudition(createTestAudition());

  await pressButton('Delete');
  await answerDialog(phone, 'Delete');
  await waitForRequests(phone);

  expect(listVisibleProjects()).toEqual([]);
  expect(await fetchSyncedAuditions(phone)).toEqual([]);
});

test('asks before it discards typed text', async () => {
  const phone = await openNewAudition();
  await typeText('Project', 'Pilot');

  await navigateBack();

  expect((await findDialog(phone)).title).toBe('Discard your changes?');
});

test('reports a failed save and keeps the typed text', async () => {
  const phone = await openNewAudition();
  await typeText('Project', 'Pilot');
  phone.keyValueStores.setDiskFull(true);

  await pressButton('Save');

  expect((await findDialog(phone)).title).toBe("Couldn't save");
  expect(screen.getByLabelText('Project')).toHaveDisplayValue('Pilot');
});

test('loses no typed text when the token is rejected', async () => {
  const phone = await openNewAudition();
  await typeText('Project', 'Pilot');
  await sendServerRequest('DELETE', '/auth/token', phone.credentials);
  await resumeApp(phone);

  await saveAuditionForm(phone);
  await signInByEmail(phone.credentials.user.email);
  await waitForRequests(phone);

  expect(await fetchSyncedAuditions(phone)).toMatchObject([{ project: 'Pilot' }]);
});

test("keeps another phone's edit of a different field that arrives while the form is open", async () => {
  const audition = createTestAudition();
  const phone = await openAudition(audition);
  await typeText('Role', 'Dev');
  await saveOnOtherPhone(phone, { ...audition, notes: 'Wear blue', updatedAt: '2026-03-01T11:00:00.000Z' });
  await resumeApp(phone);

  await saveAuditionForm(phone);

  expect(await fetchSyncedAuditions(phone)).toMatchObject([{ role: 'Dev', notes: 'Wear blue' }]);
});
