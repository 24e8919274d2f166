import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressControl, resumeApp } from '../../../test/app-driver';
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
    await resumeApp(phone);

    expect(await screen.findByRole('button', { name: 'Record' })).toBeEnabled();
  });

  test("the resume that follows Android's permission dialog does not repeat the request", async () => {
    const phone = await launchWithDenied('camera');

    await resumeApp(phone);

    expect(phone.permissions.requestedNames).toEqual(['camera', 'microphone', 'speechRecognition']);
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

  test('the screen can be closed while the speech services do not answer', async () => {
    const phone = await createSelfTapePhone();
    jest.spyOn(phone.speechSynthesizer, 'listVoices').mockReturnValue(new Promise(() => undefined));
    await launchSelfTape(phone);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Self-tape' })).toBeOnTheScreen();
  });

  test('a take selects the recording audio mode, also if iOS refused it when the camera opened', async () => {
    const phone = await launchSelfTape();
    phone.audioSession.setMode('playback');

    await startTake(phone);

    expect(phone.audioSession.getMode()).toBe('recording');
  });

  test('the recognizer keeps the recording audio mode', async () => {
    const phone = await launchTake();

    expect(phone.speechRecognizer.getActiveOptions().audioMode).toBe('recording');
  });

  test('a take holds the wake lock', async () => {
    const phone = await launchTake();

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

describe("the start of the actor's opening line", () => {
  test('is stored as a time just before its first words', async () => {
    const phone = await launchTake({ script: ACTOR_FIRST_SCRIPT });
    await advanceTime(phone, 5200);
    await speakTurn(phone, ACTOR_TEXT);

    await pressButton('Stop');

    expect(listStoredTakes(phone)).toMatchObject([{ firstLineStartSec: 4 }]);
  });

  test('is unknown if it was too quiet to detect, so that no trim cuts it', async () => {
    const lines = [
      ['MARA', 'Are you awake?'],
      ['DEV', READER_TEXT],
      ['MARA', ACTOR_TEXT],
    ];
    const phone = await launchTake({ script: createTestScript({ lines }) });
    await advanceTime(phone, 6000);
    await finishReaderLine(phone);
    await speakTurn(phone, ACTOR_TEXT);

    await pressButton('Stop');

    expect(listStoredTakes(phone)).toMatchObject([{ firstLineStartSec: null }]);
  });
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

  test('never follows words that a live partner may have spoken', async () => {
    const phone = await launchTake({ script: READER_FIRST_SCRIPT, isReaderOn: false });
    await advanceTime(phone, 4000);
    await speakTurn(phone, ACTOR_TEXT);

    await advanceTime(phone, 10_000);

    expect(phone.camera.getActiveRecording()).not.toBeNull();
  });

  test("cannot be caused by a tap during the actor's last turn", async () => {
    const phone = await launchTake({ script: READER_FIRST_SCRIPT });
    await advanceTime(phone, 1000);

    await pressButton('Next line');

    expect(screen.queryByRole('button', { name: 'Next line' })).toBeNull();
  });
});

describe('prompter', () => {
  test('follows the recognized words', async () => {
    const phone = await launchTake({ script: ACTOR_FIRST_SCRIPT, isPrompterVisible: true });

    await speakTurn(phone, 'I came back because');

    expect(screen.queryByText('I came back')).toBeNull();
    expect(screen.getByText('kept the key')).toBeOnTheScreen();
  });

  test('reaches the last words before a timed cue', async () => {
    const script = ACTOR_FIRST_SCRIPT;
    const phone = await launchTake({ script, isPrompterVisible: true, soundCheck: SKIPPED_SOUND_CHECK });

    await advanceTime(phone, 4500);

    expect(screen.getByText('winter.')).toBeOnTheScreen();
  });

  test('keeps the last words after a timed cue finishes the scene', async () => {
    const script = READER_FIRST_SCRIPT;
    const phone = await launchTake({ script, isPrompterVisible: true, soundCheck: SKIPPED_SOUND_CHECK });
    await finishReaderLine(phone);

    await advanceTime(phone, 10_000);

    expect(screen.getByText('winter.')).toBeOnTheScreen();
  });
});
