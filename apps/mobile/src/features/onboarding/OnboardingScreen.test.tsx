import { screen } from '@testing-library/react-native';
import { launchApp, navigateBack, pressButton, restartApp } from '../../../test/app-driver';
import { getPendingText } from '../../../test/rehearsal-driver';
import { createPhone } from '../../../test/test-phone';
import { createCredentials } from '../../../test/test-server';
import { createAuthStore } from '../auth/auth-store';

async function openOnboarding() {
  const phone = createPhone();
  createAuthStore(phone)
    .getState()
    .completeSignIn(await createCredentials());
  await launchApp(phone);
  return phone;
}

test('asks for both permissions and then plays the demo scene', async () => {
  const phone = await openOnboarding();

  await pressButton('Try the demo scene');
  await screen.findByText('Speaking');

  expect(phone.permissions.requestedNames).toEqual(['microphone', 'speechRecognition']);
  expect(getPendingText(phone)).toMatch(/^We're closed/);
});

test('asks only once when the microphone is refused', async () => {
  const phone = await openOnboarding();
  phone.permissions.setStatus('microphone', 'denied');

  await pressButton('Try the demo scene');
  await screen.findByRole('button', { name: 'Open Settings' });

  expect(phone.permissions.requestedNames).toEqual(['microphone']);
});

test('returns from the demo scene to Scripts', async () => {
  await openOnboarding();
  await pressButton('Try the demo scene');
  await screen.findByText('Speaking');

  await navigateBack();

  expect(screen.getByText('Imports left: 3 of 3')).toBeOnTheScreen();
});

test('Skip opens Scripts with no permission request', async () => {
  const phone = await openOnboarding();

  await pressButton('Skip');

  expect(await screen.findByText('Imports left: 3 of 3')).toBeOnTheScreen();
  expect(phone.permissions.requestedNames).toEqual([]);
});

test.each(['Skip', 'Try the demo scene'])('does not open again after %s', async (buttonName) => {
  const phone = await openOnboarding();
  await pressButton(buttonName);

  await restartApp(phone);

  expect(screen.getByText('Imports left: 3 of 3')).toBeOnTheScreen();
});
