// Drives the audition screens as a user does: by role and label.
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { launchApp, openTab, pressButton, pressControl, typeText, waitForRequests } from './app-driver';
import { listServerAuditions, putServerAudition } from './test-auditions';
import { createSignedInPhone } from './test-phone';

/** Resolves to a phone that has pulled `auditions` and shows the Auditions tab. */
export async function launchAuditionList(auditions = [], phoneOptions = {}) {
  const phone = await createSignedInPhone(phoneOptions);
  for (const audition of auditions) await putServerAudition(phone.credentials, audition);
  await launchApp(phone);
  await openTab('Auditions');
  return phone;
}

/** Returns the project of each row, from the top. */
export function listVisibleProjects() {
  const statusLabelPattern = /^Status of (.*), \w+$/;
  return screen
    .queryAllByRole('button', { name: statusLabelPattern })
    .map(({ props }) => props.accessibilityLabel.match(statusLabelPattern)[1]);
}

export async function pullToRefresh(phone) {
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await waitForRequests(phone);
}

export async function reconnectPhone(phone) {
  await act(async () => phone.networkMonitor.setOnline(true));
  await waitForRequests(phone);
}

/** Opens the row or filter named `label`, and selects `optionLabel` in its sheet. */
export async function selectOption(label, optionLabel) {
  await pressButton(new RegExp(`^${label}, `));
  await pressControl('radio', optionLabel);
}

/** Presses Save on Audition edit, and waits for the sync that follows. */
export async function saveAuditionForm(phone) {
  await pressButton('Save');
  await waitForRequests(phone);
}

/** Logs an audition through the form. The Auditions tab must be open. */
export async function logAudition(phone, { project, castingContact = '', statusLabel = 'Submitted' }) {
  await pressButton('Add audition');
  await typeText('Project', project);
  await typeText('Casting contact', castingContact);
  await selectOption('Status', statusLabel);
  await saveAuditionForm(phone);
}

export function fetchSyncedAuditions(phone) {
  return listServerAuditions({ token: phone.tokenStore.readToken() });
}

export function saveOnOtherPhone(phone, audition) {
  return putServerAudition(phone.credentials, audition);
}
