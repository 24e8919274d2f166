import { MAX_PDF_BYTE_COUNT, MAX_TEXT_BYTE_COUNT, PARSE_TIMEOUT_MS } from '@rehearsal-reader/contracts';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  answerDialog,
  findDialog,
  launchApp,
  launchSignedInApp,
  navigateBack,
  pressButton,
  restartApp,
  typeText,
} from '../../../test/app-driver';
import {
  findSpeakerNames,
  FIXTURE_PASSWORD,
  isUpload,
  listUploads,
  pickFile,
  pickFixture,
  waitForReview,
} from '../../../test/import-driver';
import { createSignedInPhone } from '../../../test/test-phone';
import { sendServerRequest } from '../../../test/test-server';

const OFFLINE_MESSAGE = 'Import needs a connection; try again';
const DIALOGUE_TEXT = 'NELL: Is it loaded?\nABE: It is a stapler.\nNELL: I asked a question.\nABE: Yes.';

/** The phone's uploads receive no response, and end only when they are aborted. */
async function launchAppWithStalledUploads() {
  const phone = await createSignedInPhone({ isSubscriber: true });
  const uploadSignals = [];
  phone.fetch = (url, init) => {
    if (!url.includes('/imports')) return phone.networkMonitor.fetch(url, init);
    uploadSignals.push(init.signal);
    return new Promise((_resolve, reject) => init.signal.addEventListener('abort', reject));
  };
  await launchApp(phone);
  return { phone, uploadSignals };
}

async function importText(text) {
  await pressButton('Paste or type');
  await typeText('Script text', text);
  await pressButton('Import');
}

async function failImportOffline(phone) {
  phone.networkMonitor.setOnline(false);
  await pickFixture(phone, 'screenplay.pdf');
  await screen.findByText(OFFLINE_MESSAGE);
}

describe('starting an import', () => {
  test('tells a free user, before the first import, that rehearsing it needs a subscription', async () => {
    const phone = await launchSignedInApp();

    await pickFixture(phone, 'screenplay.pdf');

    expect((await findDialog(phone)).message).toContain('needs a subscription');
    expect(listUploads(phone)).toEqual([]);
  });

  test('continues after a purchase', async () => {
    const phone = await launchSignedInApp({ freeImportsUsed: 3 });

    await pickFixture(phone, 'screenplay.pdf');
    await pressButton('Subscribe');

    expect(await findSpeakerNames()).toContain('MARA');
  });

  test('reports a file that the picker cannot copy', async () => {
    const phone = await launchSignedInApp({ isSubscriber: true });

    await pickFile(phone, new Error('keepLocalCopy failed'));

    expect((await findDialog(phone)).title).toBe("Couldn't open that file");
  });

  test('refuses a file above the size limit with no upload, and keeps no copy', async () => {
    const phone = await launchSignedInApp({ isSubscriber: true });

    await pickFile(phone, phone.fileSystem.createReceivedFile('epic.pdf', new Uint8Array(MAX_PDF_BYTE_COUNT + 1)));

    expect(await screen.findByText('This file is too long')).toBeOnTheScreen();
    expect(listUploads(phone)).toHaveLength(0);
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });
});

describe('an interrupted import', () => {
  test('aborts its upload on Cancel', async () => {
    const { phone, uploadSignals } = await launchAppWithStalledUploads();
    await pickFixture(phone, 'screenplay.pdf');

    await pressButton('Cancel');

    expect(uploadSignals.map(({ aborted }) => aborted)).toEqual([true]);
  });

  test('stays pending after Cancel', async () => {
    const { phone } = await launchAppWithStalledUploads();
    await pickFixture(phone, 'screenplay.pdf');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Finish importing Screenplay' })).toBeOnTheScreen();
  });

  test('times out when no response arrives', async () => {
    const { phone } = await launchAppWithStalledUploads();
    await pickFixture(phone, 'screenplay.pdf');

    await advanceTime(phone, 60_000);

    expect(screen.getByText('Parsing took too long; try again')).toBeOnTheScreen();
  });

  test("skips the Paywall after a restart when the third import's response was lost", async () => {
    const phone = await launchSignedInApp({ freeImportsUsed: 2 });
    phone.networkMonitor.dropNextResponse(isUpload);
    await pickFixture(phone, 'screenplay.pdf');
    await screen.findByText(OFFLINE_MESSAGE);
    await restartApp(phone);
    await screen.findByText('Imports left: 0 of 3');

    await pressButton('Finish importing Screenplay');

    expect(await findSpeakerNames()).toContain('MARA');
  });

  test('continues through the Paywall when another phone has used the last import', async () => {
    const phone = await launchSignedInApp({ freeImportsUsed: 2 });
    await failImportOffline(phone);
    await sendServerRequest('POST', '/imports', { ...phone.credentials, body: { text: DIALOGUE_TEXT, fileName: '' } });
    await act(async () => phone.networkMonitor.setOnline(true));

    await pressButton('Try again');
    await pressButton('Subscribe');

    expect(await findSpeakerNames()).toContain('MARA');
  });

  test('can be removed with its file', async () => {
    const phone = await launchSignedInApp({ isSubscriber: true });
    await failImportOffline(phone);
    await navigateBack();

    await pressButton('Remove Screenplay');
    await answerDialog(phone, 'Remove');

    expect(screen.queryByText('Screenplay')).toBeNull();
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });
});

describe('the next step after a failure', () => {
  test('opens a locked PDF with the correct password after an incorrect one', async () => {
    await pickFixture(await launchSignedInApp({ isSubscriber: true }), 'password-protected.pdf');
    await typeText('Password', 'incorrect');
    await pressButton('Unlock');
    await screen.findByText(/That password didn't work/);

    await typeText('Password', FIXTURE_PASSWORD);
    await pressButton('Unlock');

    expect(await findSpeakerNames()).toContain('MARA');
  });

  test('reads a scan with OCR', async () => {
    await pickFixture(await launchSignedInApp({ isSubscriber: true }), 'scanned.pdf');

    await pressButton('Read it as a scan');
    await waitForReview({ timeout: PARSE_TIMEOUT_MS });

    expect(screen.getByText('You kept the key?')).toBeOnTheScreen();
  });

  test("imports a monologue with its only character as the actor's", async () => {
    await launchSignedInApp({ isSubscriber: true });
    await importText('NELL: I have stapled worse.\nNELL: And I would again.');

    await pressButton('Import as a monologue');
    await waitForReview();

    expect(screen.getByRole('checkbox', { name: 'NELL' })).toBeChecked();
  });

  test("replaces an unreadable PDF with pasted text, under the PDF's title", async () => {
    const phone = await launchSignedInApp({ isSubscriber: true });
    await pickFixture(phone, 'scanned.pdf');

    await pressButton('Paste the text instead');
    await typeText('Script text', DIALOGUE_TEXT);
    await pressButton('Import');
    await waitForReview();

    expect(screen.getByRole('button', { name: 'Rename Scanned' })).toBeOnTheScreen();
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });

  test('keeps refused text for correction', async () => {
    await launchSignedInApp({ isSubscriber: true });
    await importText('nobody is named here');

    await pressButton('Edit the text');

    expect(screen.getByLabelText('Script text')).toHaveDisplayValue('nobody is named here');
  });
});

describe('pasted text', () => {
  test('is refused beside the field when its UTF-8 encoding exceeds the size limit', async () => {
    await launchSignedInApp({ isSubscriber: true });

    await importText('é'.repeat(MAX_TEXT_BYTE_COUNT / 2 + 1));

    expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
  });

  test('is not discarded without a question', async () => {
    const phone = await launchSignedInApp({ isSubscriber: true });
    await pressButton('Paste or type');
    await typeText('Script text', DIALOGUE_TEXT);

    await navigateBack();

    expect((await findDialog(phone)).title).toBe('Discard your changes?');
  });
});
