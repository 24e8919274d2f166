// Drives the whole <App> as a user does: by role and label.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../src/app/App';
import { createSignedInPhone } from './test-phone';
import { readEmailCode } from './test-server';

export async function waitForRequests(phone) {
  await waitFor(() => expect(phone.networkMonitor.getPendingRequestCount()).toBe(0));
}

/** Renders the app, and waits for the requests that a launch sends. */
export async function launchApp(phone) {
  render(<App services={phone} />);
  await waitForRequests(phone);
}

export async function restartApp(phone) {
  screen.unmount();
  await launchApp(phone);
}

export async function resumeApp(phone) {
  await act(async () => phone.appLifecycle.emitResume());
  await waitForRequests(phone);
}

/** Takes the options of `createSignedInPhone`, and resolves to the phone, with Scripts open. */
export async function launchSignedInApp(options) {
  const phone = await createSignedInPhone(options);
  await launchApp(phone);
  return phone;
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function openTab(title) {
  const tab = await screen.findByLabelText(title);
  await act(async () => fireEvent.press(tab));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Sends the event with which the native stack reports its back button or swipe. */
export async function navigateBack() {
  const topScreen = screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen').at(-1);
  await act(async () => topScreen.props.onHeaderBackButtonClicked());
}

export async function findDialog(phone) {
  await waitFor(() => expect(phone.dialogs.getVisibleDialog()).not.toBeNull());
  return phone.dialogs.getVisibleDialog();
}

export async function answerDialog(phone, buttonLabel) {
  await findDialog(phone);
  await act(async () => phone.dialogs.pressButton(buttonLabel));
}

export async function advanceTime(phone, durationMs) {
  await act(async () => phone.clock.advanceTime(durationMs));
}

export async function signInByEmail(email) {
  await typeText('Email', email);
  await pressButton('Email me a code');
  await screen.findByLabelText('Code');
  await typeText('Code', await readEmailCode(email));
  await waitFor(() => expect(screen.queryByLabelText('Code')).not.toBeOnTheScreen());
}
