import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchSignedInApp, navigateBack, pressButton, pressControl } from '../../../../test/app-driver';
import {
  finishUtterance,
  getCurrentRow,
  getPendingText,
  openRehearsal,
  speakTurn,
  speakWords,
} from '../../../../test/rehearsal-driver';
import { openSelfTape, startTake } from '../../../../test/take-driver';
import { createUserScope } from '../../../../test/test-phone';
import { createTestScript } from '../../../../test/test-scripts';
import { readTurnDurations } from '../rehearsal-records';

const LOOP_RESTART_DELAY_MS = 2000;
const LINES = [
  ['DEV', 'I looked everywhere. Where is the boat?'],
  ['MARA', 'I sold it in October.'],
  ['DEV', 'You had no right. Who bought it?'],
  ['MARA', 'Your brother did.'],
  [null, '(pause)'],
  ['MARA', 'He paid cash.'],
];

async function startRehearsal({ scenes } = {}) {
  const script = createTestScript({ lines: LINES, scenes });
  const phone = await launchSignedInApp({ isSubscriber: true, scripts: [script] });
  await openRehearsal(script.title);
  return { phone, script };
}

function emitEvent(element, eventName, eventData) {
  return act(async () => fireEvent(element, eventName, eventData));
}

async function enableMode(label) {
  await pressButton('Learn lines');
  await emitEvent(screen.getByLabelText(label), 'valueChange', true);
  await pressButton('Done');
}

async function selectRange(startLabel, endLabel) {
  await pressButton('Learn lines');
  await pressButton(/^From,/);
  await pressControl('radio', startLabel);
  await pressButton(/^To,/);
  await pressControl('radio', endLabel);
  await pressButton('Done');
}

describe('hidden lines', () => {
  async function startHiddenTurn(hideModeLabel) {
    const { phone } = await startRehearsal();
    await finishUtterance(phone);
    await pressControl('radio', hideModeLabel);
    return phone;
  }

  test('first letters become words as they are spoken', async () => {
    const phone = await startHiddenTurn('First letters');

    await speakWords(phone, 'I sold');

    expect(getCurrentRow()).toHaveAccessibleName('Current line, MARA: I sold i i O.');
  });

  test.each([
    ['a hold', 'longPress', undefined],
    ['the accessibility action', 'accessibilityAction', { nativeEvent: { actionName: 'toggleLine' } }],
  ])('%s shows the line', async (_gesture, eventName, eventData) => {
    await startHiddenTurn('Hide');

    await emitEvent(getCurrentRow(), eventName, eventData);

    expect(getCurrentRow()).toHaveAccessibleName('Current line, MARA: I sold it in October.');
  });

  test('the end of a hold hides the line again', async () => {
    await startHiddenTurn('Hide');
    await emitEvent(getCurrentRow(), 'longPress');

    await emitEvent(getCurrentRow(), 'pressOut');

    expect(getCurrentRow()).toHaveAccessibleName('Current line, MARA: (hidden)');
  });
});

describe('after a run with a prompt', () => {
  async function finishPromptedRun() {
    const { phone, script } = await startRehearsal();
    await finishUtterance(phone);
    await speakTurn(phone, 'I sold it in October');
    await finishUtterance(phone);
    await pressButton('Line');
    await pressButton('Next');
    return { phone, script };
  }

  async function performDrill(phone) {
    await pressButton('Drill 1 line');
    await finishUtterance(phone);
    await speakTurn(phone, 'Your brother did');
  }

  test('only the prompted lines are listed', async () => {
    await finishPromptedRun();

    expect(screen.getByRole('button', { name: 'Your brother did.' })).toBeOnTheScreen();
    expect(screen.queryByText('I sold it in October.')).toBeNull();
  });

  test('one tap drills only the prompted lines, each after its cue', async () => {
    const { phone } = await finishPromptedRun();
    const { utterances } = phone.speechSynthesizer;
    const previousUtteranceCount = utterances.length;

    await performDrill(phone);

    expect(utterances.slice(previousUtteranceCount)).toMatchObject([{ text: 'Who bought it?' }]);
    expect(screen.getByRole('heading', { name: 'End of drill' })).toBeOnTheScreen();
  });

  test('a drill saves no turn duration', async () => {
    const { phone, script } = await finishPromptedRun();

    await performDrill(phone);

    expect(Object.keys(readTurnDurations(createUserScope(phone), script.id))).toEqual(['line-2']);
  });

  test('"Exit drill" plays the whole scene after a drill', async () => {
    const { phone } = await finishPromptedRun();
    await performDrill(phone);

    await pressButton('Exit drill');

    expect(getPendingText(phone)).toBe('I looked everywhere. Where is the boat?');
  });
});

describe('loops and ranges', () => {
  test('a looped range repeats from its first line', async () => {
    const { phone } = await startRehearsal();
    await selectRange('Line 3 · DEV', 'Line 4 · MARA');
    await enableMode('Loop');

    await finishUtterance(phone);
    await speakTurn(phone, 'Your brother did');
    await advanceTime(phone, LOOP_RESTART_DELAY_MS);

    expect(getPendingText(phone)).toBe('You had no right. Who bought it?');
  });

  test("Finish ends a paused loop and shows the run's duration", async () => {
    const { phone } = await startRehearsal();
    await enableMode('Loop');
    await advanceTime(phone, 3000);

    await pressButton('Pause');
    await pressButton('Finish');

    expect(screen.getByText('0:03 · No prompts')).toBeOnTheScreen();
  });

  test('a range that ends inside a turn saves no turn duration', async () => {
    const { phone, script } = await startRehearsal();
    await selectRange('Line 3 · DEV', 'Line 4 · MARA');

    await finishUtterance(phone);
    await speakTurn(phone, 'Your brother did');
    await pressButton('Done');

    expect(readTurnDurations(createUserScope(phone), script.id)).toEqual({});
  });

  test('a range does not carry over to another scene', async () => {
    const scenes = [
      { title: 'Dock', startOrder: 1, endOrder: 2 },
      { title: 'Kitchen', startOrder: 3, endOrder: 6 },
    ];
    const { phone } = await startRehearsal({ scenes });
    await selectRange('Line 2 · MARA', 'Line 2 · MARA');

    await pressButton('Rehearsal settings');
    await pressButton(/^Scene,/);
    await pressControl('radio', 'Kitchen');
    await pressButton('Done');

    expect(getPendingText(phone)).toBe('You had no right. Who bought it?');
  });
});

describe('cues only', () => {
  test('the reader speaks only the last sentence', async () => {
    const { phone } = await startRehearsal();

    await enableMode('Cues only');

    expect(getPendingText(phone)).toBe('Where is the boat?');
  });

  test('a later take has the whole line', async () => {
    const { phone } = await startRehearsal();
    await enableMode('Cues only');
    await navigateBack();

    await openSelfTape();
    await startTake(phone);
    await advanceTime(phone, 1000);

    expect(getPendingText(phone)).toBe('I looked everywhere. Where is the boat?');
  });
});
