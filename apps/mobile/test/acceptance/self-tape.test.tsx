import { screen } from '@testing-library/react-native';
import { advanceTime, launchSignedInApp, pressButton, pressControl, restartApp, waitForRequests } from '../app-driver';
import { listStoredTakes, openSelfTape, startTake } from '../take-driver';
import { createTestScript } from '../test-scripts';

async function recordFromLine3() {
  const phone = await launchSignedInApp({ isSubscriber: true, scripts: [createTestScript()] });
  await pressButton('The Boathouse');
  await openSelfTape();
  await pressButton('Start from line 1');
  await pressControl('radio', 'Line 3 · DEV');
  await startTake(phone);
  await advanceTime(phone, 4000);
  await pressButton('Stop');
  return phone;
}

describe('acceptance check 9: a subscriber records a self-tape from line 3', () => {
  test('the reader counts down and starts at line 3', async () => {
    const phone = await recordFromLine3();

    const spokenTexts = phone.speechSynthesizer.utterances.map(({ text }) => text);

    expect(spokenTexts).toEqual(['3', '2', '1', 'Somebody had to check the roof.']);
  });

  test('the take is saved, and plays after a restart', async () => {
    const phone = await recordFromLine3();

    await pressButton('Keep');
    await restartApp(phone);
    await pressButton('The Boathouse');
    await pressButton('Take 1');
    await pressButton('Play');

    const [take] = listStoredTakes(phone);
    expect(take).toMatchObject({ startLineOrder: 3, durationSec: 4, isKept: true });
    expect([...phone.videoPlayer.mountedUris]).toEqual([phone.fileSystem.getUri(take.filePath)]);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('the take exports to Files, and no request uploads audio or video', async () => {
    const phone = await recordFromLine3();

    await pressButton('Save to Files');
    await waitForRequests(phone);

    const [{ target, bytes }] = phone.shareSheet.deliveries;
    const { requests } = phone.networkMonitor;
    expect({ target, byteCount: bytes.length }).toEqual({ target: 'files', byteCount: 4_000_000 });
    expect(requests.map(({ path }) => path)).toContain('/account');
    expect(requests.filter(({ method, init }) => method !== 'GET' || init.body)).toEqual([]);
  });
});
