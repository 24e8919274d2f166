import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressControl } from '../../../test/app-driver';
import { getPendingText, speakTurn } from '../../../test/rehearsal-driver';
import {
  createSelfTapePhone,
  finishReaderLine,
  launchSelfTape,
  launchTake,
  listStoredTakes,
  startTake,
} from '../../../test/take-driver';
import { createUserScope } from '../../../test/test-phone';
import { createTestScript } from '../../../test/test-scripts';
import { saveTurnDurations } from '../rehearsal/rehearsal-records';

const ACTOR_TEXT = 'I came back because you kept the key to the boathouse all winter.';
const READER_TEXT = 'Somebody had to check the roof.';
const ACTOR_FIRST_SCRIPT = createTestScript({
  lines: [
    ['MARA', ACTOR_TEXT],
    ['DEV', READER_TEXT],
  ],
});
const READER_FIRST_SCRIPT = createTestScript({
  lines: [
    ['DEV', READER_TEXT],
    ['MARA', ACTOR_TEXT],
  ],
});
const SKIPPED_SOUND_CHECK = { outcome: 'skipped', osVersion: 'fake 1' };

describe('permissions', () => {
  async function launchWithDenied(permissionName) {
    const phone = await createSelfTapePhone();
    phone.permissions.setStatus(permissionName, 'denied');
    return launchSelfTape(phone);
  }

  test.each(['camera', 'microphone'])('a denied %s blocks recording with an explanation', async (permissionName) => {
    const phone = await launchWithDenied(permissionName);

    expect(screen.getByRole('heading', { name: `Allow the ${permissionName}` })).toBeOnTheScreen();
    expect(phone.camera.getViewProps()).toBeNull();
  });

  test('the camera opens after it is allowed in the system settings', async () => {
    const phone = await launchWithDenied('camera');

    phone.permissions.setStatus('camera', 'granted');
    phone.networkMonitor.setOnline(false);
    await act(async () => phone.appLifecycle.emitResume());

    expect(await screen.findByRole('button', { name: 'Record' })).toBeEnabled();
  });

  test('denied speech recognition selects timed cues', async () => {
    await launchWithDenied('speechRecognition');

    expect(screen.getByText('Timed cues')).toBeOnTheScreen();
  });
});

describe('setup', () => {
  test('the camera follows the selected position and resolution', async () => {
    const phone = await launchSelfTape();

    await pressButton('Use rear camera');
    await pressButton('Self-tape settings');
    await pressControl('radio', '720p');

    expect(phone.camera.getViewProps()).toMatchObject({ position: 'back', resolution: '720p' });
  });

  test('a phone with no voice warns that the reader will be silent', async () => {
    const phone = await createSelfTapePhone();
    phone.speechSynthesizer.setVoices([]);

    await launchSelfTape(phone);

    expect(screen.getByText(/The reader will be silent/)).toBeOnTheScreen();
  });

  test('the countdown has the selected length', async () => {
    const phone = await launchSelfTape(await createSelfTapePhone({ countdownSec: 5 }));

    await pressButton('Record');
    await advanceTime(phone, 4999);

    expect(phone.speechSynthesizer.utterances.map(({ text }) => text)).toEqual(['5', '4', '3', '2', '1']);
    expect(phone.camera.getActiveRecording()).toBeNull();
  });

  test('a cancelled countdown stores no take and closes the microphone', async () => {
    const phone = await launchSelfTape();

    await pressButton('Record');
    await pressButton('Cancel');
    await advanceTime(phone, 5000);

    expect(listStoredTakes(phone)).toEqual([]);
    expect(phone.speechRecognizer.getActiveOptions()).toBeNull();
  });

  test('a take runs in the recording audio mode with the screen on', async () => {
    const phone = await launchTake();

    expect(phone.audioSession.getMode()).toBe('recording');
    expect(phone.speechRecognizer.getActiveOptions().audioMode).toBe('recording');
    expect(phone.wakeLock.isLocked()).toBe(true);
  });
});

describe('reader', () => {
  test('comes in on cue, at the selected volume', async () => {
    const phone = await launchTake({ script: ACTOR_FIRST_SCRIPT, readerVolume: 0.4 });

    await speakTurn(phone, ACTOR_TEXT);

    expect(phone.speechSynthesizer.pendingUtterance.getState()).toMatchObject({ text: READER_TEXT, volume: 0.4 });
  });

  test('continues when it misses the ending', async () => {
    const phone = await launchTake({ script: ACTOR_FIRST_SCRIPT });

    await advanceTime(phone, 8000);

    expect(getPendingText(phone)).toBe(READER_TEXT);
  });

  test('times a cue from the last rehearsal and the selected pace', async () => {
    const script = ACTOR_FIRST_SCRIPT;
    const phone = await createSelfTapePhone({ script, soundCheck: SKIPPED_SOUND_CHECK, timedDurationFactor: 1.5 });
    saveTurnDurations(createUserScope(phone), script.id, { [script.lines[0].id]: 20_000 });
    await launchSelfTape(phone);
    await startTake(phone);

    await advanceTime(phone, 30_000);

    expect(getPendingText(phone)).toBe(READER_TEXT);
  });

  test('advances on a tap', async () => {
    const phone = await launchTake({ script: ACTOR_FIRST_SCRIPT, soundCheck: SKIPPED_SOUND_CHECK });

    await pressButton('Next line');

    expect(getPendingText(phone)).toBe(READER_TEXT);
  });

  test('speaks only the countdown when it is switched off', async () => {
    const phone = await launchSelfTape();
    await pressButton('Self-tape settings');
    fireEvent(screen.getByLabelText('Reader'), 'valueChange', false);
    await pressButton('Done');

    await startTake(phone);
    await advanceTime(phone, 60_000);

    expect(phone.speechSynthesizer.utterances.map(({ text }) => text)).toEqual(['3', '2', '1']);
  });
});

test("a take stores a time just before the actor's opening line", async () => {
  const phone = await launchTake({ script: ACTOR_FIRST_SCRIPT });
  await advanceTime(phone, 5200);
  await speakTurn(phone, ACTOR_TEXT);

  await pressButton('Stop');

  expect(listStoredTakes(phone)).toMatchObject([{ firstLineStartSec: 4 }]);
});

describe('automatic stop', () => {
  test("follows the reader's last word by 4 s", async () => {
    const phone = await launchTake({ script: ACTOR_FIRST_SCRIPT });
    await pressButton('Next line');
    await finishReaderLine(phone);

    await advanceTime(phone, 4000);

    expect(listStoredTakes(phone)).toMatchObject([{ firstLineStartSec: null, lastLineEndSec: 1, durationSec: 5 }]);
  });

  test("follows the actor's recognized ending", async () => {
    const phone = await launchTake({ script: READER_FIRST_SCRIPT });
    await finishReaderLine(phone);
    await speakTurn(phone, ACTOR_TEXT);

    await advanceTime(phone, 4000);

    expect(listStoredTakes(phone)).toMatchObject([{ endReason: 'stopped', firstLineStartSec: 1 }]);
  });

  test.each([
    ['a timed cue', { soundCheck: SKIPPED_SOUND_CHECK }],
    ['a missed ending', {}],
  ])('never follows %s', async (_description, settings) => {
    const phone = await launchTake({ script: READER_FIRST_SCRIPT, ...settings });
    await finishReaderLine(phone);

    await advanceTime(phone, 60_000);

    expect(phone.camera.getActiveRecording()).not.toBeNull();
    expect(screen.getByText('Tap Stop when done')).toBeOnTheScreen();
  });
});

describe('prompter', () => {
  test('follows the recognized words', async () => {
    const phone = await launchTake({ script: ACTOR_FIRST_SCRIPT, isPrompterVisible: true });

    await speakTurn(phone, 'I came back because');

    expect(screen.queryByText('I came back because')).toBeNull();
    expect(screen.getByText('you kept the key')).toBeOnTheScreen();
  });

  test('reaches the last words before a timed cue', async () => {
    const script = ACTOR_FIRST_SCRIPT;
    const phone = await launchTake({ script, isPrompterVisible: true, soundCheck: SKIPPED_SOUND_CHECK });

    await advanceTime(phone, 4500);

    expect(screen.getByText('winter.')).toBeOnTheScreen();
  });
});
