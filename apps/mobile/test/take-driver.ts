// Records takes through the UI, with the fake camera.
import { screen } from '@testing-library/react-native';
import { getSelfTapeSettingsStore } from '../src/features/self-tape/self-tape-settings';
import { getTakeStore } from '../src/features/takes/take-store';
import { advanceTime, launchApp, pressButton } from './app-driver';
import { finishUtterance } from './rehearsal-driver';
import { createSignedInPhone, createUserScope } from './test-phone';
import { createTestScript } from './test-scripts';

export const COUNTDOWN_MS = 3000;

/** Starts on Script detail. Skips the sound check if it is offered. */
export async function openSelfTape() {
  await pressButton('Self-tape');
  await screen.findByRole('button', { name: /^(Skip|Record)$/ });
  if (screen.queryByRole('button', { name: 'Skip' })) await pressButton('Skip');
}

/** Starts on Self-tape, and resolves when the camera is recording. */
export async function startTake(phone) {
  await pressButton('Record');
  await advanceTime(phone, COUNTDOWN_MS);
}

/** Records and keeps a take. Starts and ends on Script detail. */
export async function recordTake(phone, durationMs = 5000) {
  await openSelfTape();
  await startTake(phone);
  await advanceTime(phone, durationMs);
  await pressButton('Stop');
  await pressButton('Keep');
  await pressButton('Close');
}

/** Returns a subscriber's phone that holds `script` and has passed the sound check. `settings` are Self-tape's. */
export async function createSelfTapePhone({ script = createTestScript(), ...settings } = {}) {
  const phone = await createSignedInPhone({ isSubscriber: true, scripts: [script] });
  const soundCheck = { outcome: 'passed', osVersion: phone.camera.osVersion };
  const { updateSettings } = getSelfTapeSettingsStore(createUserScope(phone)).getState();
  updateSettings({ soundCheck, ...settings });
  return phone;
}

/** Launches the app on `phone`, or on a new `createSelfTapePhone`, and presses Self-tape. Resolves to the phone. */
export async function launchSelfTape(existingPhone) {
  const phone = existingPhone ?? (await createSelfTapePhone());
  await launchApp(phone);
  await pressButton('The Boathouse');
  await pressButton('Self-tape');
  await screen.findByRole('button', { name: /^(Close|Open Settings)$/ });
  return phone;
}

export function listStoredTakes(phone) {
  return getTakeStore(createUserScope(phone)).getState().takes;
}

/** Resolves to the phone, on which a take has just started. `options` go to `createSelfTapePhone`. */
export async function launchTake(options) {
  const phone = await launchSelfTape(await createSelfTapePhone(options));
  await startTake(phone);
  return phone;
}

/** The reader's line lasts 1 s. That also covers the delay before a take's first line. */
export async function finishReaderLine(phone) {
  await advanceTime(phone, 1000);
  await finishUtterance(phone);
}
