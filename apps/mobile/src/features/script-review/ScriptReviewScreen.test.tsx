import { MAX_LINE_TEXT_LENGTH } from '@rehearsal-reader/contracts';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  findDialog,
  launchSignedInApp,
  navigateBack,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/app-driver';
import { findSpeakerNames } from '../../../test/import-driver';
import { createUserScope } from '../../../test/test-phone';
import { createTestScript } from '../../../test/test-scripts';
import { getScriptStore } from '../scripts/script-store';

const script = createTestScript({
  lines: [
    ['DEV', 'You came back.'],
    ['MARA', 'For the key. Not for you.'],
    ['DEV', 'It sank.'],
  ],
});

async function openReview() {
  const phone = await launchSignedInApp({ scripts: [script] });
  await pressButton(script.title);
  await pressButton('Edit');
  return phone;
}

/** Resolves to the script that a later launch reads. */
async function saveReview(phone) {
  await pressButton('Save');
  return getScriptStore(createUserScope(phone)).getState().getScript(script.id);
}

async function submitText(label, text) {
  await typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

describe('lines', () => {
  test('reassigns a line from its chip', async () => {
    await openReview();

    await pressButton('Line 1: DEV');
    await pressControl('radio', 'MARA');

    expect(await findSpeakerNames()).toEqual(['MARA', 'MARA', 'DEV']);
  });

  test('splits a long-pressed line before the chosen word', async () => {
    await openReview();

    fireEvent(screen.getByText('For the key. Not for you.'), 'longPress');
    await pressButton('Split in two');
    await pressButton('Split before Not');

    expect(screen.getByText('Not for you.')).toBeOnTheScreen();
  });

  test('keeps typed text when an action follows it', async () => {
    await openReview();
    await pressButton('Edit line 2');

    await typeText('Text', 'Why?');
    await pressButton('Merge with the line above');

    expect(screen.getByText('You came back. Why?')).toBeOnTheScreen();
  });

  test('refuses text above the length limit beside the field', async () => {
    await openReview();
    await pressButton('Edit line 1');

    await typeText('Text', 'a'.repeat(MAX_LINE_TEXT_LENGTH + 1));
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 2000 characters or fewer');
  });

  test('adds a line for the chosen character', async () => {
    await openReview();
    await pressButton('Edit line 3');
    await pressButton('Add a line');

    await typeText('New line', 'Keys do.');
    await pressControl('radio', 'MARA');
    await pressButton('Done');

    expect(await findSpeakerNames()).toEqual(['DEV', 'MARA', 'DEV', 'MARA']);
  });

  test.each([
    ['Mark as stage direction', { lines: [{}, { characterId: null }, {}] }],
    ['Skip this line', { lines: [{}, { isExcluded: true }, {}] }],
    ['Delete line', { lines: [{ text: 'You came back.' }, { text: 'It sank.' }] }],
    ['Start the scene here', { scenes: [{ startLineIndex: 1, endLineIndex: 2 }] }],
    ['End the scene here', { scenes: [{ startLineIndex: 0, endLineIndex: 1 }] }],
    ['Start a new scene here', { scenes: [{ endLineIndex: 0 }, { startLineIndex: 1 }] }],
  ])('saves the effect of "%s"', async (actionLabel, expectedScript) => {
    const phone = await openReview();

    await pressButton('Edit line 2');
    await pressButton(actionLabel);

    expect(await saveReview(phone)).toMatchObject(expectedScript);
  });

  test('restores an excluded line with one tap', async () => {
    const phone = await openReview();
    await pressButton('Edit line 2');
    await pressButton('Skip this line');

    await pressButton('Restore line 2');

    expect(await saveReview(phone)).toEqual(script);
  });
});

test('scrolls to a chosen scene with no animation', async () => {
  await openReview();
  await pressButton('Edit line 2');
  await pressButton('Start a new scene here');

  await pressButton('Go to a scene');
  await pressButton('Scene 2');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ animated: false }));
});

describe('characters', () => {
  test('gives a line to a new character', async () => {
    await openReview();
    await pressButton('Line 3: DEV');

    await pressButton('Add a character');
    await submitText('Name', 'Otto');
    await pressButton('Done');

    expect(await findSpeakerNames()).toEqual(['DEV', 'MARA', 'OTTO']);
  });

  test('renames a character on every line', async () => {
    await openReview();
    await pressButton('Edit characters');

    await pressButton('DEV, 2 lines');
    await submitText('Name', 'Devon');
    await pressButton('Done');

    expect(await findSpeakerNames()).toEqual(['DEVON', 'MARA', 'DEVON']);
  });

  test('merges one character into another', async () => {
    await openReview();
    await pressButton('Edit characters');

    await pressButton('DEV, 2 lines');
    await pressButton('Merge into MARA');
    await pressButton('Done');

    expect(await findSpeakerNames()).toEqual(['MARA', 'MARA', 'MARA']);
  });
});

describe('the draft', () => {
  test('shows a saved title in Script detail', async () => {
    await openReview();
    await pressButton('Rename The Boathouse');
    await submitText('Title', 'Callback');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Callback' })).toBeOnTheScreen();
  });

  test('undoes only the latest edit', async () => {
    await openReview();
    await pressButton('Line 1: DEV');
    await pressControl('radio', 'MARA');
    await pressButton('Edit line 3');
    await pressButton('Delete line');

    await pressButton('Undo');

    expect(await findSpeakerNames()).toEqual(['MARA', 'MARA', 'DEV']);
  });

  test('asks before it discards unsaved edits', async () => {
    const phone = await openReview();
    await pressControl('checkbox', 'DEV');

    await navigateBack();

    expect((await findDialog(phone)).title).toBe('Discard your changes?');
  });

  test('keeps the edits when the save fails', async () => {
    const phone = await openReview();
    await pressControl('checkbox', 'DEV');
    phone.keyValueStores.setDiskFull(true);

    await pressButton('Save');

    expect((await findDialog(phone)).title).toBe("Couldn't save");
    expect(screen.getByRole('checkbox', { name: 'DEV' })).toBeChecked();
  });
});
