import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  answerDialog,
  findDialog,
  navigateBack,
  pressButton,
  restartApp,
  waitForRequests,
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
  expect(phone.speechSynthesizer.pendingUtterance.getState()).toBeNull();
});

test('a take survives the back button', async () => {
  const phone = await launchTake();
  await advanceTime(phone, 5000);

  await navigateBack();

  expect(listStoredTakes(phone)).toMatchObject([{ endReason: 'stopped', durationSec: 5 }]);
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

  await act(async () => phone.appLifecycle.emitResume());
  await waitForRequests(phone);

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('a call during the countdown cancels the take', async () => {
  const phone = await launchSelfTape();
  await pressButton('Record');

  await act(async () => phone.audioSession.emitInterruption());
  await advanceTime(phone, COUNTDOWN_MS);

  expect(listStoredTakes(phone)).toEqual([]);
});

test('a recorder that cannot start is reported and leaves no take', async () => {
  const phone = await launchSelfTape();
  phone.camera.failNextStart();

  await startTake(phone);

  expect((await findDialog(phone)).title).toBe("Couldn't record");
  expect(listStoredTakes(phone)).toEqual([]);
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
