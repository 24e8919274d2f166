import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  answerDialog,
  findDialog,
  launchSignedInApp,
  pressButton,
  pressControl,
  restartApp,
} from '../../../test/app-driver';
import { COUNTDOWN_MS, launchTake, listStoredTakes, recordTake } from '../../../test/take-driver';
import { createTestScript } from '../../../test/test-scripts';
import { setSubscriptionExpiry } from '../../../test/test-server';

async function reviewNewTake() {
  const phone = await launchTake();
  await advanceTime(phone, 5000);
  await pressButton('Stop');
  return phone;
}

async function reopenTake(phone) {
  await restartApp(phone);
  await pressButton('The Boathouse');
  await pressButton('Take 1');
}

test('stops the camera and selects the playback audio mode', async () => {
  const phone = await reviewNewTake();

  expect(phone.camera.getViewProps()).toBeNull();
  expect(phone.audioSession.getMode()).toBe('playback');
});

test.each([
  ['Discard', 0],
  ['Cancel', 1],
])('answering %s to the confirmation leaves %d takes', async (answer, expectedCount) => {
  const phone = await reviewNewTake();

  await pressButton('Discard');
  await answerDialog(phone, answer);

  expect(listStoredTakes(phone)).toHaveLength(expectedCount);
  expect(phone.fileSystem.listPaths()).toHaveLength(expectedCount);
});

test('Record again starts the next take with one tap, and keeps the previous one', async () => {
  const phone = await reviewNewTake();

  await pressButton('Record again');
  await advanceTime(phone, COUNTDOWN_MS);

  expect(phone.camera.getActiveRecording().uri).toMatch(/Take_2\.mov$/);
  expect(phone.fileSystem.listPaths()).toEqual([expect.stringMatching(/Take_1\.mov$/)]);
});

test('Record again unmounts the player and restores the recording audio mode', async () => {
  const phone = await reviewNewTake();

  await pressButton('Record again');

  expect(phone.videoPlayer.mountedUris.size).toBe(0);
  expect(phone.audioSession.getMode()).toBe('recording');
});

test('Record again from an earlier take opens the camera at its start line', async () => {
  const phone = await reviewNewTake();
  await pressButton('Discard');
  await answerDialog(phone, 'Discard');
  await pressButton('Start from line 1');
  await pressControl('radio', 'Line 4 · MARA');
  await pressButton('Record');
  await advanceTime(phone, COUNTDOWN_MS);
  await pressButton('Stop');
  await reopenTake(phone);

  await pressButton('Record again');

  expect(await screen.findByRole('button', { name: 'Start from line 4' })).toBeOnTheScreen();
});

test('reports a missing file and offers no sharing', async () => {
  const phone = await reviewNewTake();
  phone.fileSystem.bytesByUri.clear();

  await reopenTake(phone);

  expect(screen.getByText('This video is missing')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('reports a failure to share', async () => {
  const phone = await reviewNewTake();
  phone.fileSystem.bytesByUri.clear();

  await pressButton('Share');

  expect((await findDialog(phone)).title).toBe("Couldn't send the video");
});

describe('after the subscription lapses', () => {
  async function reviewTakeAsFreeUser() {
    const phone = await reviewNewTake();
    await setSubscriptionExpiry(phone.credentials, 0);
    await reopenTake(phone);
    return phone;
  }

  test('a take can be shared', async () => {
    const phone = await reviewTakeAsFreeUser();

    await pressButton('Share');

    const [{ target, mimeType }] = phone.shareSheet.deliveries;
    expect({ target, mimeType }).toEqual({ target: 'shareSheet', mimeType: 'video/quicktime' });
  });

  test('Record again opens the Paywall', async () => {
    await reviewTakeAsFreeUser();

    await pressButton('Record again');

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });
});

describe('Script detail', () => {
  async function openScriptWithTake() {
    const phone = await launchSignedInApp({ isSubscriber: true, scripts: [createTestScript()] });
    await pressButton('The Boathouse');
    await recordTake(phone);
    return phone;
  }

  test('lists a take with its number, duration and size', async () => {
    await openScriptWithTake();

    expect(screen.getByRole('button', { name: 'Take 1' })).toHaveTextContent(/0:05 · 5 MB/);
  });

  test('stores a favourite mark', async () => {
    const phone = await openScriptWithTake();

    await pressControl('checkbox', 'Favourite take 1');

    expect(listStoredTakes(phone)).toMatchObject([{ isFavorite: true }]);
  });

  test('deletes the takes with their script', async () => {
    const phone = await openScriptWithTake();

    await pressButton('Delete script');
    await answerDialog(phone, 'Delete');

    expect(listStoredTakes(phone)).toEqual([]);
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });
});
