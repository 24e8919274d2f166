import { act, screen } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';
import {
  advanceTime,
  launchSignedInApp,
  navigateBack,
  pressButton,
  pressControl,
  resumeApp,
} from '../../../test/app-driver';
import {
  finishUtterance,
  getCurrentRow,
  getPendingText,
  openRehearsal,
  speakTurn,
  speakWords,
} from '../../../test/rehearsal-driver';
import { createUserScope } from '../../../test/test-phone';
import { createTestScript } from '../../../test/test-scripts';
import { sendServerRequest, setSubscriptionExpiry } from '../../../test/test-server';
import { getScriptStore } from '../scripts/script-store';
import { DialogueRow } from './line-list/DialogueRow';
import { RehearsalLineList } from './line-list/RehearsalLineList';
import { readTurnDurations } from './rehearsal-records';

const SCRIPT = createTestScript();
const [FIRST_READER_LINE, FIRST_ACTOR_LINE, SECOND_READER_LINE] = SCRIPT.lines.map(({ text }) => text);

/** `arrangePhone` runs before Rehearse opens. */
async function startRehearsal({ script = SCRIPT, arrangePhone = () => undefined } = {}) {
  const phone = await launchSignedInApp({ isSubscriber: true, scripts: [script] });
  arrangePhone(phone);
  await openRehearsal(script.title);
  return phone;
}

async function startActorTurn(options) {
  const phone = await startRehearsal(options);
  await finishUtterance(phone);
  return phone;
}

describe('following the actor', () => {
  test('reveals a hidden line word by word', async () => {
    const phone = await startActorTurn();
    await pressControl('radio', 'Hide');

    await speakWords(phone, 'I came back because');

    expect(getCurrentRow()).toHaveAccessibleName('Current line, MARA: I came back because (hidden)');
  });

  test('reveals a hidden line once it has passed', async () => {
    await startActorTurn();
    await pressControl('radio', 'Hide');

    await pressButton('Next');

    expect(screen.getByRole('button', { name: `MARA: ${FIRST_ACTOR_LINE}` })).toBeOnTheScreen();
  });

  test('shows "Line?" after 8 s of silence, and speaks nothing', async () => {
    const phone = await startActorTurn();

    await advanceTime(phone, 8500);

    expect(screen.getByText('Line?')).toBeOnTheScreen();
    expect(getPendingText(phone)).toBeNull();
  });

  test('prompts from the next word when the actor calls "line"', async () => {
    const phone = await startActorTurn();
    await speakTurn(phone, 'I came back');

    await speakTurn(phone, 'line');

    expect(getPendingText(phone)).toBe('because you kept the key');
  });
});

describe('controls', () => {
  test.each(['Back a line', 'Restart'])("%s returns to the reader's first line", async (buttonName) => {
    const phone = await startActorTurn();

    await pressButton(buttonName);

    expect(getPendingText(phone)).toBe(FIRST_READER_LINE);
  });

  test('Pause silences the reader', async () => {
    const phone = await startRehearsal();

    await pressButton('Pause');

    expect(getPendingText(phone)).toBeNull();
  });

  test('a tap on a line starts there', async () => {
    const phone = await startRehearsal();

    await pressButton(`DEV: ${SECOND_READER_LINE}`);

    expect(getPendingText(phone)).toBe(SECOND_READER_LINE);
  });

  test('the finished state counts the prompted lines', async () => {
    const phone = await startActorTurn();
    await pressButton('Line');

    await pressButton('DEV: Better than we did.');
    await finishUtterance(phone);

    expect(screen.getByText(/Prompted on 1 line$/)).toBeOnTheScreen();
  });

  test('"Run it again" starts a run that listens', async () => {
    const phone = await startRehearsal();
    await pressButton('DEV: Better than we did.');
    await finishUtterance(phone);

    await pressButton('Run it again');
    await finishUtterance(phone);
    await speakTurn(phone, FIRST_ACTOR_LINE);

    expect(getPendingText(phone)).toBe(SECOND_READER_LINE);
  });
});

describe('lifecycle', () => {
  test.each([
    ['a call', (phone) => phone.audioSession.emitInterruption()],
    ['a move to the background', (phone) => phone.appLifecycle.emitBackground()],
  ])('%s pauses the run', async (_cause, emitEvent) => {
    const phone = await startRehearsal();

    await act(async () => emitEvent(phone));

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  describe('when the app moves to the background before the run starts', () => {
    async function openRehearsalInBackground() {
      const phone = await launchSignedInApp({ isSubscriber: true, scripts: [SCRIPT] });
      const { requestPermission } = phone.permissions;
      phone.permissions.requestPermission = (permissionName) => {
        phone.appLifecycle.emitBackground();
        return requestPermission(permissionName);
      };
      await pressButton(SCRIPT.title);
      await pressButton('Rehearse');
      await screen.findByRole('button', { name: 'Pause' });
      return phone;
    }

    test('the microphone stays closed', async () => {
      const phone = await openRehearsalInBackground();

      expect(phone.speechRecognizer.getActiveOptions()).toBeNull();
    });

    test('the run starts on resume', async () => {
      const phone = await openRehearsalInBackground();

      await resumeApp(phone);

      expect(getPendingText(phone)).toBe(FIRST_READER_LINE);
    });
  });

  test('leaving closes a microphone that a tap opened while a sheet appeared', async () => {
    const phone = await startRehearsal();
    await pressButton('Learn lines');
    await pressButton('Resume');

    await navigateBack();

    expect(phone.speechRecognizer.getActiveOptions()).toBeNull();
  });

  test('the screen stays awake', async () => {
    const phone = await startRehearsal();

    expect(phone.wakeLock.isLocked()).toBe(true);
  });

  test.each([
    ['the loudspeaker', (phone) => getPendingText(phone) !== null],
    ['the microphone', (phone) => phone.speechRecognizer.getActiveOptions() !== null],
    ['the wake lock', (phone) => phone.wakeLock.isLocked()],
  ])('leaving releases %s', async (_resourceName, isInUse) => {
    const phone = await startRehearsal();

    await navigateBack();

    expect(isInUse(phone)).toBe(false);
  });

  test.each([
    ['a revoked token', ({ token }) => sendServerRequest('DELETE', '/auth/token', { token })],
    ['a lapsed subscription', (credentials) => setSubscriptionExpiry(credentials, Date.now() - 86_400_000)],
  ])('%s does not interrupt the run', async (_cause, changeAccount) => {
    const phone = await startActorTurn();
    await changeAccount(phone.credentials);
    await resumeApp(phone);

    await speakTurn(phone, FIRST_ACTOR_LINE);

    expect(getPendingText(phone)).toBe(SECOND_READER_LINE);
  });

  test('a run sets lastRehearsedAt', async () => {
    const phone = await startRehearsal();

    const { lastRehearsedAt } = getScriptStore(createUserScope(phone)).getState().getScript(SCRIPT.id);

    expect(Date.parse(lastRehearsedAt)).toBe(phone.clock.getTimeMs());
  });

  test('leaving early saves the durations of the performed turns', async () => {
    const phone = await startActorTurn();
    await speakTurn(phone, FIRST_ACTOR_LINE);

    await navigateBack();

    expect(Object.keys(readTurnDurations(createUserScope(phone), SCRIPT.id))).toEqual(['line-2']);
  });
});

describe('limited phones', () => {
  test('offers tap-to-advance when the language has no on-device model', async () => {
    await startRehearsal({ arrangePhone: (phone) => phone.speechRecognizer.setAvailability('unavailable') });

    expect(screen.getByText(/can't recognize English \(US\) offline. Tap Next/)).toBeOnTheScreen();
  });

  test('listens after the on-device model is downloaded', async () => {
    await startActorTurn({ arrangePhone: (phone) => phone.speechRecognizer.setAvailability('downloadable') });

    await pressButton('Download');

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  async function failRecognitionRepeatedly(phone) {
    for (let failureIndex = 0; failureIndex < 3; failureIndex++) {
      await act(async () => phone.speechRecognizer.endRecognition('failed'));
      await advanceTime(phone, 1000);
    }
  }

  test('names the Dictation setting only on iOS after recognition has failed repeatedly', async () => {
    const expectedMessage = Platform.select({
      ios: /can't hear you. Check that Dictation is on in Settings › General › Keyboard. Tap Next/,
      android: /can't hear you. Tap Next/,
    });

    await failRecognitionRepeatedly(await startActorTurn());

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('"Try again" listens after recognition has failed repeatedly', async () => {
    await failRecognitionRepeatedly(await startActorTurn());

    await pressButton('Try again');

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  test("plays the reader's lines as captions when no voice is installed", async () => {
    const phone = await startRehearsal({ arrangePhone: ({ speechSynthesizer }) => speechSynthesizer.setVoices([]) });

    await advanceTime(phone, 4000);

    expect(screen.getByText(/No offline voice is installed/)).toBeOnTheScreen();
    expect(screen.getByText('Your turn')).toBeOnTheScreen();
  });

  test('says only once how to replace basic voices', async () => {
    const voices = [{ id: 'basic', name: 'Basic', locale: 'en-US', quality: 'basic' }];
    await startRehearsal({ arrangePhone: (phone) => phone.speechSynthesizer.setVoices(voices) });
    expect(screen.getByText(/more natural reader/)).toBeOnTheScreen();

    await navigateBack();
    await pressButton('Rehearse');
    await screen.findByText('Speaking');

    expect(screen.queryByText(/more natural reader/)).toBeNull();
  });
});

describe('rendering a 3,000-line script', () => {
  const script = createTestScript({
    lines: Array.from({ length: 1500 }).flatMap(() => [
      ['DEV', FIRST_READER_LINE],
      ['MARA', FIRST_ACTOR_LINE],
    ]),
  });

  /** A component that renders passes a new props object to its child, so identity reveals each render. */
  async function recordRenders(runAction) {
    const getRowProps = () => screen.UNSAFE_getAllByType(DialogueRow).map((row) => row.children[0].props);
    const getListProps = () => screen.UNSAFE_getByType(RehearsalLineList).findByType(ScrollView).props;
    const previousRowProps = getRowProps();
    const previousListProps = getListProps();
    await runAction();
    return {
      renderedRowLabels: getRowProps()
        .filter((props) => !previousRowProps.includes(props))
        .map((props) => props['aria-label']),
      hasListRendered: getListProps() !== previousListProps,
    };
  }

  test('a transcript event renders only the current row', async () => {
    const phone = await startActorTurn({ script });

    const renders = await recordRenders(() => speakWords(phone, 'I came back because'));

    expect(renders).toEqual({ renderedRowLabels: [`Current line, MARA: ${FIRST_ACTOR_LINE}`], hasListRendered: false });
  });

  test('a level event renders the meter and not the list', async () => {
    const phone = await startActorTurn({ script });
    phone.speechRecognizer.simulateSpeech('I');

    const renders = await recordRenders(() => advanceTime(phone, 100));

    expect(screen.getByLabelText('Microphone level 4 of 5')).toBeOnTheScreen();
    expect(renders).toEqual({ renderedRowLabels: [], hasListRendered: false });
  });
});
