import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '../../test/app-driver';
import { createSignedInPhone, createUserScope } from '../../test/test-phone';
import { createTestScript } from '../../test/test-scripts';

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

async function causeRenderError() {
  const phone = await createSignedInPhone({ scripts: [createTestScript()] });
  phone.datePicker.DateInput = () => {
    throw new Error('DateInput failed to render');
  };
  await launchApp(phone);
  await pressButton('The Boathouse');
  await pressButton('Log this audition');
}

test('shows a recovery screen after a render error', async () => {
  await causeRenderError();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('recovers with the stored scripts', async () => {
  await causeRenderError();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'The Boathouse' })).toBeOnTheScreen();
});

test('asks for an update when the stored format is newer', async () => {
  const phone = await createSignedInPhone();
  createUserScope(phone).storage.setString('format-version', '999');

  await launchApp(phone);

  expect(screen.getByText('Update the app')).toBeOnTheScreen();
});
