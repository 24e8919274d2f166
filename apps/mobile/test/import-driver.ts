// Every PDF in ./fixtures holds the same scene between MARA and DEV, printed by `@rehearsal-reader/script-parser/dev`.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { pressButton } from './app-driver';

export const FIXTURE_PASSWORD = 'key & 100%';

export function createFixtureFile(phone, fileName) {
  const bytes = new Uint8Array(readFileSync(join(__dirname, 'fixtures', fileName)));
  return phone.fileSystem.createReceivedFile(fileName, bytes);
}

export async function pickFile(phone, receivedFile) {
  phone.documentPicker.setNextResult(receivedFile);
  await pressButton('Import PDF');
}

export function pickFixture(phone, fileName) {
  return pickFile(phone, createFixtureFile(phone, fileName));
}

export function isUpload({ path }) {
  return path === '/imports';
}

export function listUploads(phone) {
  return phone.networkMonitor.requests.filter(isUpload);
}

export async function waitForReview(waitOptions) {
  await screen.findByLabelText('Edit line 1', {}, waitOptions);
}

/** Waits for Script review, and resolves to the name on each line's chip. */
export async function findSpeakerNames() {
  await waitForReview();
  const chipLabelPrefix = /^Line \d+: /;
  const chips = screen.getAllByLabelText(chipLabelPrefix);
  return chips.map((chip) => chip.props.accessibilityLabel.replace(chipLabelPrefix, ''));
}
