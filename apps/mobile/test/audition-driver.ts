// Drives the audition screens as a user does: by role and label.
import { pressButton, pressControl, typeText, waitForRequests } from './app-driver';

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
