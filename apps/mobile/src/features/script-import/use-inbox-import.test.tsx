import { act, screen } from '@testing-library/react-native';
import {
  answerDialog,
  findDialog,
  launchApp,
  launchSignedInApp,
  navigateBack,
  openTab,
  pressButton,
  restartApp,
  signInByEmail,
  typeText,
} from '../../../test/app-driver';
import { createFixtureFile, findSpeakerNames, listUploads, waitForReview } from '../../../test/import-driver';
import { createPhone, createSignedInPhone } from '../../../test/test-phone';
import { createEmailAddress } from '../../../test/test-server';

async function sendScreenplay(phone) {
  await act(async () => phone.incomingFiles.sendFile(createFixtureFile(phone, 'screenplay.pdf')));
}

test('imports the file that launched the app', async () => {
  const phone = await createSignedInPhone({ isSubscriber: true });
  await sendScreenplay(phone);

  await launchApp(phone);

  expect(await findSpeakerNames()).toContain('MARA');
});

test('imports the last of several files, and lists the others as pending', async () => {
  const phone = await createSignedInPhone({ isSubscriber: true });
  phone.incomingFiles.sendFile(createFixtureFile(phone, 'scanned.pdf'));
  await sendScreenplay(phone);

  await launchApp(phone);
  await waitForReview();
  await navigateBack();

  expect(screen.getByRole('button', { name: 'Screenplay' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish importing Scanned' })).toBeOnTheScreen();
});

test('imports a file that arrives while another tab is open', async () => {
  const phone = await launchSignedInApp({ isSubscriber: true });
  await openTab('Auditions');

  await sendScreenplay(phone);

  expect(await findSpeakerNames()).toContain('MARA');
});

test('keeps a file through a restart, sign-in and onboarding', async () => {
  const phone = createPhone();
  await launchApp(phone);
  await sendScreenplay(phone);

  await restartApp(phone);
  await signInByEmail(createEmailAddress());
  await pressButton('Skip');
  await answerDialog(phone, 'Continue');

  expect(await findSpeakerNames()).toContain('MARA');
});

describe('a file that arrives while the user keeps editing unsaved text', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchSignedInApp({ isSubscriber: true });
    await pressButton('Paste or type');
    await typeText('Script text', 'NELL: Wait.');
    await sendScreenplay(phone);
    await answerDialog(phone, 'Keep editing');
  });

  test('does not close the screen', () => {
    expect(screen.getByLabelText('Script text')).toHaveDisplayValue('NELL: Wait.');
  });

  test("is stored in the signed-in user's directory", () => {
    expect(phone.fileSystem.listPaths()).toEqual([expect.stringContaining(phone.credentials.user.id)]);
  });

  test('is imported when the user returns to Scripts', async () => {
    await navigateBack();
    await answerDialog(phone, 'Discard');

    expect(await findSpeakerNames()).toContain('MARA');
  });
});

test('keeps a file pending, with no upload, when the user closes the Paywall', async () => {
  const phone = await launchSignedInApp({ freeImportsUsed: 3 });

  await sendScreenplay(phone);
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Finish importing Screenplay' })).toBeOnTheScreen();
  expect(listUploads(phone)).toEqual([]);
});

test('reports a file that could not be copied', async () => {
  const phone = await launchSignedInApp();

  phone.incomingFiles.emitFailure();

  expect((await findDialog(phone)).title).toBe("Couldn't open that file");
});
