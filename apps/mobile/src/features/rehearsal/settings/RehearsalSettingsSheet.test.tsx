import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  findDialog,
  launchSignedInApp,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../../../../test/app-driver';
import { finishUtterance, getPendingText, openRehearsal, speakTurn } from '../../../../test/rehearsal-driver';
import { createTestScript } from '../../../../test/test-scripts';

const SCRIPT = createTestScript({
  lines: [
    ['DEV', 'Have you seen Niamh?'],
    ['MARA', 'Not since the ferry left.'],
    ['DEV', 'The roof is leaking.'],
    ['MARA', 'Then fetch a bucket.'],
  ],
  scenes: [
    { title: 'Dock', startOrder: 1, endOrder: 2 },
    { title: 'Roof', startOrder: 3, endOrder: 4 },
  ],
});

function launchSubscriberApp(script = SCRIPT) {
  return launchSignedInApp({ isSubscriber: true, scripts: [script] });
}

async function openSettingsSheet(script = SCRIPT) {
  const phone = await launchSubscriberApp(script);
  await openRehearsal(script.title);
  await pressButton('Rehearsal settings');
  return phone;
}

async function closeTopSheet() {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Done' }).at(-1)));
}

async function resumeRehearsal() {
  await closeTopSheet();
  await pressButton('Resume');
}

async function setSlider(label, value) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'slidingComplete', value));
}

function getLastUtterance(phone) {
  return phone.speechSynthesizer.utterances.at(-1);
}

async function addPronunciation(name, respelling) {
  await pressButton('Add a name');
  await typeText('Name', name);
  await typeText('Sounds like', respelling);
  await pressButton('Save');
}

test('the reader speaks at the selected speed', async () => {
  const phone = await openSettingsSheet();

  await setSlider('Speed', 1.3);
  await resumeRehearsal();

  expect(getLastUtterance(phone).speed).toBe(1.3);
});

test('the reader waits for a longer cue pause', async () => {
  const phone = await openSettingsSheet();
  await setSlider('Cue pause', 2);
  await resumeRehearsal();
  await finishUtterance(phone);

  await speakTurn(phone, 'Not since the ferry left');

  expect(getPendingText(phone)).toBeNull();
});

test("selecting a voice plays the character's lines in it", async () => {
  const phone = await openSettingsSheet();

  await pressButton('DEV, Alto');
  await pressControl('radio', 'Tenor');

  expect(getLastUtterance(phone)).toMatchObject({
    text: 'Have you seen Niamh? The roof is leaking.',
    voiceId: 'en-gb-tenor',
  });
});

test('the reader continues in the selected voice', async () => {
  const phone = await openSettingsSheet();
  await pressButton('DEV, Alto');
  await pressControl('radio', 'Tenor');
  await closeTopSheet();

  await resumeRehearsal();

  expect(getLastUtterance(phone)).toMatchObject({ text: 'Have you seen Niamh?', voiceId: 'en-gb-tenor' });
});

test('a large cast lists its smallest parts on request', async () => {
  const lines = ['A', 'B', 'C', 'D', 'E', 'F', 'MARA'].map((name) => [name, 'Present.']);
  await openSettingsSheet(createTestScript({ lines }));

  await pressButton('Show all 6 characters');

  expect(screen.getByRole('button', { name: /^F, / })).toBeOnTheScreen();
});

test('the selected scene starts when the sheet closes', async () => {
  const phone = await openSettingsSheet();
  await pressButton('Scene, Whole script');
  await pressControl('radio', 'Roof');
  expect(getPendingText(phone)).toBeNull();

  await closeTopSheet();

  expect(getPendingText(phone)).toBe('The roof is leaking.');
});

test('the selected scene ends with an offer of the next one', async () => {
  const phone = await openSettingsSheet();
  await pressButton('Scene, Whole script');
  await pressControl('radio', 'Dock');
  await closeTopSheet();
  await finishUtterance(phone);
  await speakTurn(phone, 'Not since the ferry left');

  await pressButton('Next scene');

  expect(getPendingText(phone)).toBe('The roof is leaking.');
});

test("the reader leaves a second role's lines to the actor", async () => {
  await openSettingsSheet();
  await pressButton('My character, MARA');
  await pressControl('checkbox', 'DEV');
  await closeTopSheet();

  await closeTopSheet();

  expect(screen.getByText('Your turn')).toBeOnTheScreen();
});

describe('pronunciations', () => {
  test('the reader says a name as it is respelled', async () => {
    const phone = await openSettingsSheet();

    await addPronunciation('Niamh', 'Neev');
    await resumeRehearsal();

    expect(getPendingText(phone)).toBe('Have you seen Neev?');
  });

  test('a respelling replaces that of the same name in another case', async () => {
    const phone = await openSettingsSheet();
    await addPronunciation('NIAMH', 'Nyam');

    await addPronunciation('Niamh', 'Neev');
    await resumeRehearsal();

    expect(getPendingText(phone)).toBe('Have you seen Neev?');
  });

  test('Remove restores the spelling of the script', async () => {
    const phone = await openSettingsSheet();
    await addPronunciation('Niamh', 'Neev');

    await pressButton('Niamh, Neev');
    await pressButton('Remove');
    await resumeRehearsal();

    expect(getPendingText(phone)).toBe('Have you seen Niamh?');
  });

  test('a failed save keeps the typed text', async () => {
    const phone = await openSettingsSheet();
    phone.keyValueStores.setDiskFull(true);

    await addPronunciation('Niamh', 'Neev');

    expect((await findDialog(phone)).title).toBe("Couldn't save");
    expect(screen.getByLabelText('Sounds like')).toHaveDisplayValue('Neev');
  });

  test('Cancel asks before it discards typed text', async () => {
    const phone = await openSettingsSheet();
    await pressButton('Add a name');
    await typeText('Name', 'Niamh');

    await pressButton('Cancel');

    expect((await findDialog(phone)).buttonLabels).toContain('Discard');
  });
});

describe('reader defaults', () => {
  test('a rehearsal uses the default voice', async () => {
    const phone = await launchSubscriberApp();
    await openTab('Settings');
    await pressButton('Reader voice, Automatic');
    await pressControl('radio', 'Baritone');
    await closeTopSheet();

    await openTab('Scripts');
    await openRehearsal(SCRIPT.title);

    expect(getLastUtterance(phone)).toMatchObject({ text: 'Have you seen Niamh?', voiceId: 'en-us-baritone' });
  });

  test('a rehearsal recognizes the selected language', async () => {
    const phone = await launchSubscriberApp();
    await openTab('Settings');
    await pressButton('Language I speak, Same as phone');
    await pressControl('radio', 'English (GB)');

    await openTab('Scripts');
    await openRehearsal(SCRIPT.title);

    expect(phone.speechRecognizer.getActiveOptions().locale).toBe('en-GB');
  });
});
