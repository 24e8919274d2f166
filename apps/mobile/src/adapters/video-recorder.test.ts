import { createFakeClock } from '../../dev/fake-clock';
import { createVideoRecorder } from './video-recorder';

const OPTIONS = { uri: 'file:///App%20Data/Take_1.mov', maxByteCount: 1000 };
const BEHAVIOR_BY_PLATFORM = {
  ios: { idleDurationSec: NaN, storageErrorMessage: 'Error Domain=AVFoundationErrorDomain Code=-11807' },
  android: { idleDurationSec: 0, storageErrorMessage: 'VideoRecorderError: ERROR_INSUFFICIENT_STORAGE' },
};

describe.each(Object.entries(BEHAVIOR_BY_PLATFORM))('%s', (_platformName, { idleDurationSec, storageErrorMessage }) => {
  function createScriptedRecorder(getStartResult = async () => undefined) {
    const clock = createFakeClock();
    const nativeRecorder = {
      recordedDuration: idleDurationSec,
      startRecording(onFinished, onError) {
        Object.assign(nativeRecorder, { emitFinished: (reason) => onFinished('', reason), emitError: onError });
        return getStartResult(clock);
      },
      stopRecording: jest.fn(async () => {
        nativeRecorder.recordedDuration = idleDurationSec;
      }),
    };
    const calls = [];
    const videoOutput = {
      setOutputSettings: async (settings) => calls.push(['setOutputSettings', settings]),
      async createRecorder(settings) {
        calls.push(['createRecorder', settings]);
        return nativeRecorder;
      },
    };
    return { clock, calls, nativeRecorder, recorder: createVideoRecorder(videoOutput, clock) };
  }

  async function startScriptedRecording() {
    const fixture = createScriptedRecorder();
    return { ...fixture, recording: await fixture.recorder.startRecording(OPTIONS) };
  }

  test('selects H.264, then creates a recorder with a plain path and a size limit', async () => {
    const { calls } = await startScriptedRecording();

    expect(calls).toEqual([
      ['setOutputSettings', { codec: 'h264' }],
      ['createRecorder', { filePath: '/App Data/Take_1.mov', maxFileSize: 1000 }],
    ]);
  });

  test('reports the duration that the recorder had before it stopped', async () => {
    const { recording, nativeRecorder } = await startScriptedRecording();
    nativeRecorder.recordedDuration = 12.5;

    recording.stopRecording();
    nativeRecorder.emitFinished('stopped');

    expect(await recording.result).toEqual({ endReason: 'stopped', durationSec: 12.5 });
  });

  test('waits for the file to be closed after the native stop resolves', async () => {
    const { recording, nativeRecorder } = await startScriptedRecording();

    recording.stopRecording();
    await nativeRecorder.stopRecording.mock.results[0].value;

    expect(await Promise.race([recording.result, 'pending'])).toBe('pending');
  });

  test('stops the native recorder only once', async () => {
    const { recording, nativeRecorder } = await startScriptedRecording();

    recording.stopRecording();
    recording.stopRecording();

    expect(nativeRecorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  test('delivers the result when the native stop rejects', async () => {
    const { recording, nativeRecorder } = await startScriptedRecording();
    nativeRecorder.stopRecording.mockRejectedValue(new Error('Not currently recording!'));

    recording.stopRecording();
    nativeRecorder.emitFinished('stopped');

    expect((await recording.result).endReason).toBe('stopped');
  });

  test.each([
    ['max-file-size-reached', 'storageFull'],
    ['stopped', 'interrupted'],
  ])('reports an unrequested %s as %s, with the elapsed time', async (nativeReason, expectedReason) => {
    const { recording, nativeRecorder, clock } = await startScriptedRecording();

    clock.advanceTime(7000);
    nativeRecorder.emitFinished(nativeReason);

    expect(await recording.result).toEqual({ endReason: expectedReason, durationSec: 7 });
  });

  test.each([
    [storageErrorMessage, 'storageFull'],
    ['ERROR_ENCODING_FAILED', 'failed'],
  ])('reports the error "%s" as %s', async (message, expectedReason) => {
    const { recording, nativeRecorder } = await startScriptedRecording();

    nativeRecorder.emitError(new Error(message));

    expect((await recording.result).endReason).toBe(expectedReason);
  });

  test('ends with failed when no callback follows the stop', async () => {
    const { recording, clock } = await startScriptedRecording();

    recording.stopRecording();
    clock.advanceTime(20_000);

    expect((await recording.result).endReason).toBe('failed');
  });

  test('rejects when the native start rejects', async () => {
    const { recorder } = createScriptedRecorder(() => Promise.reject(new Error('not connected')));

    await expect(recorder.startRecording(OPTIONS)).rejects.toThrow('not connected');
  });

  test('stops and rejects a recording that starts after the timeout', async () => {
    const { recorder, nativeRecorder } = createScriptedRecorder((clock) =>
      Promise.resolve().then(() => clock.advanceTime(10_000)),
    );

    await expect(recorder.startRecording(OPTIONS)).rejects.toThrow('START_TIMEOUT_MS');
    expect(nativeRecorder.stopRecording).toHaveBeenCalledTimes(1);
  });
});
