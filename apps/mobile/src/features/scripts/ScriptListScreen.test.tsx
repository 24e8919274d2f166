import { fireEvent, screen } from '@testing-library/react-native';
import { answerDialog, findDialog, launchApp, launchSignedInApp, restartApp } from '../../../test/app-driver';
import { createSignedInPhone, createUserScope } from '../../../test/test-phone';
import { createTestScript } from '../../../test/test-scripts';

function requestDeletion(title) {
  fireEvent(screen.getByRole('button', { name: title }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('invites a first import while only the demo exists', async () => {
  await launchSignedInApp();

  expect(screen.getByText('Import your sides to start')).toBeOnTheScreen();
});

test("shows a script's character count and the chosen role", async () => {
  await launchSignedInApp({ scripts: [createTestScript()] });

  expect(screen.getByText('2 characters · You play MARA')).toBeOnTheScreen();
});

test('shows no import counter to a subscriber', async () => {
  await launchSignedInApp({ isSubscriber: true });

  expect(screen.queryByText(/Imports left/)).toBeNull();
});

test('lists the scripts after an offline restart', async () => {
  const phone = await launchSignedInApp({ scripts: [createTestScript()] });
  phone.networkMonitor.setOnline(false);

  await restartApp(phone);

  expect(screen.getByRole('button', { name: 'The Boathouse' })).toBeOnTheScreen();
});

test('tells a free user that a deletion does not refund the import', async () => {
  const phone = await launchSignedInApp({ scripts: [createTestScript()] });

  requestDeletion('The Boathouse');

  expect((await findDialog(phone)).message).toContain("You won't get the import back.");
});

test('deletes a script after confirmation', async () => {
  const phone = await launchSignedInApp({ scripts: [createTestScript()] });

  requestDeletion('The Boathouse');
  await answerDialog(phone, 'Delete');

  expect(screen.queryByRole('button', { name: 'The Boathouse' })).toBeNull();
});

test('keeps a script when the confirmation is cancelled', async () => {
  const phone = await launchSignedInApp({ scripts: [createTestScript()] });

  requestDeletion('The Boathouse');
  await answerDialog(phone, 'Cancel');

  expect(screen.getByRole('button', { name: 'The Boathouse' })).toBeOnTheScreen();
});

test('reports an unreadable script', async () => {
  const phone = await createSignedInPhone();
  createUserScope(phone).storage.setString(`script/${phone.createUuid()}`, '{"title":');

  await launchApp(phone);

  expect(screen.getByText(/Couldn't open 1 script/)).toBeOnTheScreen();
});
