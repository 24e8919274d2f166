import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  advanceTime,
  answerDialog,
  findDialog,
  navigateBack,
  pressButton,
  restartApp,
  resumeApp,
} from '../../../../test/app-driver';
import {
  COUNTDOWN_MS,
  finishReaderLine,
  launchSelfTape,
  launchTake,
  listStoredTakes,
  startTake,
} from '../../../../test/take-driver';
import { sendServerRequest } from '../../../../test/test-server';

const MEGABYTE = 1_000_000;
const CAMERA_DELAY_MS = 500;

test.each([
  ['a call', 'interrupted', (phone) => phone.audioSession.emitInterruption()],
  ['the background', 'interrupted', (phone) => phone.appLifecycle.emitBackground()],
  ['the loss of the microphone', 'interrupted', (phone) => phone.camera.getViewProps().onRecorderChange(null)],
  ['a camera error', 'interrupted', (phone) => phone.camera.getViewProps().onError()],
  ['a recorder error', 'failed', (phone) => phone.camera.getActiveRecording().endRecording('failed')],
])('a take survives %s', async (_description, expectedReason, interruptTake) => {
  const phone = await launchTake();
  await advanceTime(phone, 5000);

  await act(async () => interruptTake(phone));

  expect(listStoredTakes(phone)).toMatchObject([{ endReason: expectedReason, durationSec: 5 }]);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('a call silences the reader before the file is closed', async () => {
  const phone = await launchTake();
  phone.camera.setDelays({ fileCloseMs: CAMERA_DELAY_MS });
  await advanceTime(phone, 2000);

  await act(async () => phone.audioSession.emitInterruption());

  expect(phone.speechSynthesizer.pendingUtterance.getState()).toBeNull();
});

test('a take survives a PDF that another app sends while its file is being closed', async () => {
  const phone = await launchTake();
  phone.camera.setDelays({ fileCloseMs: CAMERA_DELAY_MS });
  await advanceTime(phone, 5000);
  await act(async () => phone.appLifecycle.emitBackground());

  await act(async () =>
    phone.incomingFiles.sendFile(phone.fileSystem.createReceivedFile('Sides.pdf', Uint8Array.of(1))),
  );
  await advanceTime(phone, CAMERA_DELAY_MS);

  expect(screen.getByText('0:05 · 5 MB')).toBeOnTheScreen();
});

test('a take continues through a rotation and back', async () => {
  const phone = await launchTake();
  const window = Dimensions.get('window');

  await act(async () => Dimensions.set({ window: { ...window, width: window.height, height: window.width } }));
  await act(async () => Dimensions.set({ window }));

  expect(phone.camera.getActiveRecording()).not.toBeNull();
});

test('Record again restarts a camera that failed during the previous take', async () => {
  const phone = await launchTake();
  await act(async () => phone.camera.getViewProps().onError());

  await pressButton('Record again');
  await advanceTime(phone, COUNTDOWN_MS);

  expect(phone.camera.getActiveRecording()).not.toBeNull();
});

test('a take survives the back button', async () => {
  const phone = await launchTake();
  await advanceTime(phone, 5000);

  await navigateBack();

  expect(listStoredTakes(phone)).toMatchObject([{ endReason: 'stopped', durationSec: 5 }]);
});

test('a second press of the back button does not close the camera while the recognizer stops', async () => {
  const phone = await launchTake();
  jest.spyOn(phone.speechRecognizer, 'stopRecognition').mockReturnValue(new Promise(() => undefined));
  await navigateBack();

  await navigateBack();

  expect(screen.getByText('Saving…')).toBeOnTheScreen();
});

test('recognition continues until the file is closed', async () => {
  const phone = await launchTake();
  phone.camera.setDelays({ fileCloseMs: CAMERA_DELAY_MS });

  await pressButton('Stop');

  expect(phone.speechRecognizer.getActiveOptions()).not.toBeNull();
});

test('a take survives a recognizer error, on timed cues and with no restart of recognition', async () => {
  const phone = await launchTake();
  await finishReaderLine(phone);

  await act(async () => phone.speechRecognizer.endRecognition('failed'));
  await advanceTime(phone, 3000);

  expect(screen.getByText(/Timed cues/)).toBeOnTheScreen();
  expect(phone.camera.getActiveRecording()).not.toBeNull();
  expect(phone.speechRecognizer.getActiveOptions()).toBeNull();
});

test('a take continues after the server rejects the token', async () => {
  const phone = await launchTake();
  await sendServerRequest('DELETE', '/auth/token', phone.credentials);

  await resumeApp(phone);

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

describe.each([
  ['Cancel', () => pressButton('Cancel')],
  ['a call', (phone) => act(async () => phone.audioSession.emitInterruption())],
])('%s', (_description, cancelTake) => {
  test.each([
    ['during the countdown', COUNTDOWN_MS - 1],
    ['while the recorder starts', COUNTDOWN_MS],
  ])('%s leaves no take', async (_moment, elapsedMs) => {
    const phone = await launchSelfTape();
    phone.camera.setDelays({ recordingStartMs: CAMERA_DELAY_MS });
    await pressButton('Record');
    await advanceTime(phone, elapsedMs);

    await cancelTake(phone);
    await advanceTime(phone, CAMERA_DELAY_MS);

    expect(listStoredTakes(phone)).toEqual([]);
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });
});

test('a cancelled countdown stops recognition', async () => {
  const phone = await launchSelfTape();
  await pressButton('Record');

  await pressButton('Cancel');

  expect(phone.speechRecognizer.getActiveOptions()).toBeNull();
});

test('two presses of Record before a render still show the take', async () => {
  const phone = await launchSelfTape();
  const recordButton = screen.getByRole('button', { name: 'Record' });

  await act(async () => {
    fireEvent.press(recordButton);
    fireEvent.press(recordButton);
  });
  await advanceTime(phone, COUNTDOWN_MS);

  expect(screen.getByText('REC 0:00')).toBeOnTheScreen();
});

describe('Record again with a camera that needs 10 s to start', () => {
  async function recordAgain() {
    const phone = await launchTake();
    await pressButton('Stop');
    phone.camera.setDelays({ sessionStartMs: 10_000 });
    await pressButton('Record again');
    return phone;
  }

  test('says what it is waiting for', async () => {
    const phone = await recordAgain();

    await advanceTime(phone, 3000);

    expect(screen.getByText(/Waiting for the camera/)).toBeOnTheScreen();
  });

  test('starts the countdown when the camera runs', async () => {
    const phone = await recordAgain();

    await advanceTime(phone, 10_000);

    expect(screen.getByText('3')).toBeOnTheScreen();
  });
});

test('a recording that leaves no file is reported', async () => {
  const phone = await launchTake();
  phone.camera.setDelays({ fileCloseMs: CAMERA_DELAY_MS });
  await pressButton('Stop');
  phone.fileSystem.bytesByUri.clear();

  await advanceTime(phone, CAMERA_DELAY_MS);

  expect((await findDialog(phone)).title).toBe("Couldn't record");
});

describe('a recorder that cannot start', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchSelfTape();
    phone.camera.failNextStart();
    await startTake(phone);
  });

  test('is reported', async () => {
    expect((await findDialog(phone)).title).toBe("Couldn't record");
  });

  test('leaves no take', () => {
    expect(listStoredTakes(phone)).toEqual([]);
  });
});

test("recording does not start unless the take's record is stored", async () => {
  const phone = await launchSelfTape();
  phone.keyValueStores.setDiskFull(true);

  await startTake(phone);

  expect((await findDialog(phone)).title).toBe("Couldn't record");
  expect(phone.camera.getActiveRecording()).toBeNull();
});

describe('storage', () => {
  test.each([
    [499, 'Storage is low'],
    [200, 'Not enough storage to record'],
  ])('with %d MB free, Record shows "%s"', async (freeMegabytes, expectedTitle) => {
    const phone = await launchSelfTape();
    phone.fileSystem.setFreeByteCount(freeMegabytes * MEGABYTE);

    await startTake(phone);

    expect((await findDialog(phone)).title).toBe(expectedTitle);
    expect(phone.camera.getActiveRecording()).toBeNull();
  });

  test('a take stops and is saved when 200 MB remain', async () => {
    const phone = await launchSelfTape();
    phone.fileSystem.setFreeByteCount(212 * MEGABYTE);
    await pressButton('Record');
    await answerDialog(phone, 'Record anyway');
    await advanceTime(phone, COUNTDOWN_MS);

    await advanceTime(phone, 15_000);

    expect(screen.getByText('0:12 · 12 MB')).toBeOnTheScreen();
    expect(screen.getByText(/ran out of storage/)).toBeOnTheScreen();
  });

  test('a take survives a disk that is too full to update its record', async () => {
    const phone = await launchTake();
    await advanceTime(phone, 5000);
    phone.keyValueStores.setDiskFull(true);

    await act(async () => phone.camera.getActiveRecording().endRecording('storageFull'));
    phone.keyValueStores.setDiskFull(false);

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(listStoredTakes(phone).map(({ filePath }) => filePath)).toEqual(phone.fileSystem.listPaths());
  });
});

describe('after the app closes mid-take', () => {
  async function crashDuringTake(isFilePlayable) {
    const phone = await launchTake();
    await advanceTime(phone, 5000);
    await phone.camera.getActiveRecording().simulateCrash({ isFilePlayable });
    return phone;
  }

  test('the next launch recovers the take with its duration', async () => {
    const phone = await crashDuringTake(true);

    await restartApp(phone);
    await answerDialog(phone, 'Review take');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(listStoredTakes(phone)).toMatchObject([{ endReason: 'appClosed', durationSec: 5 }]);
  });

  test('keeping the recovered take opens its script', async () => {
    const phone = await crashDuringTake(true);
    await restartApp(phone);
    await answerDialog(phone, 'Review take');

    await pressButton('Keep');

    expect(screen.getByRole('button', { name: 'Take 1' })).toBeOnTheScreen();
  });

  test('a file that does not play is reported and not deleted', async () => {
    const phone = await crashDuringTake(false);

    await restartApp(phone);
    await answerDialog(phone, 'Review take');

    expect(screen.getByText("This video won't play")).toBeOnTheScreen();
    expect(phone.fileSystem.listPaths()).toHaveLength(1);
  });

  test('a take with no file is reported and removed', async () => {
    const phone = await crashDuringTake(false);
    phone.fileSystem.bytesByUri.clear();

    await restartApp(phone);

    expect((await findDialog(phone)).message).toMatch('No video had been saved');
    expect(listStoredTakes(phone)).toEqual([]);
  });
});

test('starts no take while a call silences the microphone', async () => {
  const phone = await launchSelfTape();
  phone.audioSession.setMicrophoneSilenced(true);

  await startTake(phone);

  expect(phone.dialogs.getVisibleDialog().title).toBe('End your call first');
  expect(listStoredTakes(phone)).toEqual([]);
});
