import { writeSyntheticVideo } from '@rehearsal-reader/video-export/dev/synthetic-video';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  answerDialog,
  findDialog,
  launchSignedInApp,
  pressButton,
  pressControl,
  restartApp,
  resumeApp,
} from '../../../test/app-driver';
import {
  COUNTDOWN_MS,
  launchSelfTape,
  launchTake,
  listStoredTakes,
  recordTake,
  startTake,
} from '../../../test/take-driver';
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

test('stops the camera', async () => {
  const phone = await reviewNewTake();

  expect(phone.camera.getViewProps()).toBeNull();
});

test('selects the playback audio mode', async () => {
  const phone = await reviewNewTake();

  expect(phone.audioSession.getMode()).toBe('playback');
});

test('shows no warning for a complete take', async () => {
  await reviewNewTake();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('warns about a take whose audio ends early', async () => {
  const phone = await reviewNewTake();
  const [{ filePath }] = listStoredTakes(phone);
  await writeSyntheticVideo(phone.fileSystem.openWriter(filePath), { durationSec: 5, audioDurationSec: 1 });

  await reopenTake(phone);

  expect(screen.getByRole('alert')).toHaveTextContent(/has no sound/);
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

describe('Record again', () => {
  test('starts the next take with one tap', async () => {
    const phone = await reviewNewTake();

    await pressButton('Record again');
    await advanceTime(phone, COUNTDOWN_MS);

    expect(phone.camera.getActiveRecording().uri).toMatch(/Take_2\.mov$/);
  });

  test("starts a take after the background and resume events of Android's share sheet", async () => {
    const phone = await reviewNewTake();
    await act(async () => phone.appLifecycle.emitBackground());
    await resumeApp(phone);

    await pressButton('Record again');
    await advanceTime(phone, COUNTDOWN_MS);

    expect(phone.camera.getActiveRecording()).not.toBeNull();
  });

  test('keeps the previous take', async () => {
    const phone = await reviewNewTake();

    await pressButton('Record again');
    await pressButton('Cancel');

    expect(phone.fileSystem.listPaths()).toEqual([expect.stringMatching(/Take_1\.mov$/)]);
  });

  test('unmounts the player', async () => {
    const phone = await reviewNewTake();

    await pressButton('Record again');

    expect(phone.videoPlayer.mountedUris.size).toBe(0);
  });

  test('from an earlier take opens the camera at its start line', async () => {
    const phone = await launchSelfTape();
    await pressButton('Start from line 1');
    await pressControl('radio', 'Line 4 · MARA');
    await startTake(phone);
    await pressButton('Stop');
    await reopenTake(phone);

    await pressButton('Record again');

    expect(await screen.findByRole('button', { name: 'Start from line 4' })).toBeOnTheScreen();
  });
});

describe('a missing file', () => {
  beforeEach(async () => {
    const phone = await reviewNewTake();
    phone.fileSystem.bytesByUri.clear();
    await reopenTake(phone);
  });

  test('is reported', () => {
    expect(screen.getByText('This video is missing')).toBeOnTheScreen();
  });

  test('cannot be shared', () => {
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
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
