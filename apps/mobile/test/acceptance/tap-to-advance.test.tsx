import { act, screen } from '@testing-library/react-native';
import { launchSignedInApp, pressButton, waitForRequests } from '../app-driver';
import { finishUtterance, getPendingText, openRehearsal, speakTurn } from '../rehearsal-driver';

const BANNER_TEXT = /Microphone or speech recognition is off/;

async function openActorTurn(deniedPermissionName = 'speechRecognition') {
  const phone = await launchSignedInApp();
  phone.permissions.setStatus(deniedPermissionName, 'denied');
  await openRehearsal('Lost Property');
  await finishUtterance(phone);
  return phone;
}

describe('acceptance check 8: Rehearse with a denied permission', () => {
  test.each(['speechRecognition', 'microphone'])('links to the system settings when %s is denied', async (name) => {
    const phone = await openActorTurn(name);

    await pressButton('Open Settings');

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(phone.permissions.getSettingsOpenCount()).toBe(1);
  });

  test.each(['Next', /^Current line/])('advances on a tap of %s', async (buttonName) => {
    const phone = await openActorTurn();

    await pressButton(buttonName);

    expect(getPendingText(phone)).toBe('Missing persons is upstairs.');
  });

  test('listens after the permission is granted in the system settings', async () => {
    const phone = await openActorTurn();
    await act(async () => phone.appLifecycle.emitBackground());
    phone.permissions.setStatus('speechRecognition', 'granted');
    await act(async () => phone.appLifecycle.emitResume());
    await waitForRequests(phone);

    await pressButton('Resume');
    await speakTurn(phone, 'I left my father on the last train from the coast');

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    expect(getPendingText(phone)).toBe('Missing persons is upstairs.');
  });
});
