import {
  createRecognitionListener,
  createScriptedRecognitionModule,
  RECOGNITION_OPTIONS,
  SUPPORTED_PLATFORM,
} from '../../test/scripted-recognition-module';
import { systemClock } from './clock';
import { createSpeechRecognizer } from './speech-recognizer';

let module, recognizer, listener;

const startRecognition = () => recognizer.startRecognition(RECOGNITION_OPTIONS, listener);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const emitNothing = () => undefined;

beforeEach(() => {
  jest.useFakeTimers();
  module = createScriptedRecognitionModule();
  recognizer = createSpeechRecognizer(module, SUPPORTED_PLATFORM, systemClock);
  listener = createRecognitionListener();
});

afterEach(() => jest.useRealTimers());

describe('while listening', () => {
  beforeEach(startRecognition);

  test('replaces a partial result with its revision', () => {
    module.emitResult('you capped');
    module.emitResult('you kept the key');

    expect(listener.onTranscript).toHaveBeenLastCalledWith('you kept the key');
  });

  test.each([
    ['iOS', ' I did'],
    ['Android', 'I did'],
  ])('appends the next %s segment to the final results', (_platformName, segmentText) => {
    module.emitResult('You kept the key', { isFinal: true });
    module.emitResult(segmentText);

    expect(listener.onTranscript).toHaveBeenLastCalledWith('You kept the key I did');
  });

  test('keeps a partial result whose final result is empty', () => {
    module.emitResult('okay');
    module.emitEvent('result', { results: [], isFinal: true });
    module.emitResult('then');

    expect(listener.onTranscript.mock.calls).toEqual([['okay'], ['okay then']]);
  });

  test('starts the next recognition with an empty transcript', async () => {
    module.emitResult('first scene', { isFinal: true });

    await startRecognition();
    module.emitResult('second');

    expect(listener.onTranscript).toHaveBeenLastCalledWith('second');
  });

  test.each([
    [-120, -60],
    [-2, -60],
    [4, -30],
    [10, 0],
  ])('converts volume %d to %d dBFS', (value, expectedLevelDb) => {
    module.emitEvent('volumechange', { value });

    expect(listener.onLevel).toHaveBeenCalledWith(expectedLevelDb);
  });

  test.each([
    ['interrupted', 'interrupted'],
    ['no-speech', 'failed'],
  ])('reports the error %s once, as %s', (error, expectedReason) => {
    module.emitFailure(error);
    module.emitEvent('end');

    expect(listener.onEnd.mock.calls).toEqual([[expectedReason]]);
  });

  test('reports an end with no error as failed', () => {
    module.emitEvent('end');

    expect(listener.onEnd).toHaveBeenCalledWith('failed');
  });

  test('delivers no event after stopRecognition is called', async () => {
    const stopPromise = recognizer.stopRecognition();
    module.emitResult('late words');
    await stopPromise;

    expect(listener.onTranscript).not.toHaveBeenCalled();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('starts again only after the previous session has ended', async () => {
    module.abort.mockImplementation(emitNothing);

    const restartPromise = startRecognition();
    await flushPromises();
    expect(module.start).toHaveBeenCalledTimes(1);

    module.emitEvent('end');
    await restartPromise;
    expect(module.start).toHaveBeenCalledTimes(2);
  });

  test('waits for the end that follows an error before it restarts', async () => {
    module.emitEvent('error', { error: 'no-speech' });

    void startRecognition();
    await flushPromises();

    expect(module.start).toHaveBeenCalledTimes(1);
  });

  test('starts again after a timeout when no end arrives', async () => {
    module.abort.mockImplementation(emitNothing);

    void startRecognition();
    await jest.advanceTimersByTimeAsync(1000);

    expect(module.start).toHaveBeenCalledTimes(2);
  });
});

describe('while starting', () => {
  test('rejects with the native error and does not call onEnd', async () => {
    module.start.mockImplementation(() => module.emitFailure('audio-capture'));

    await expect(startRecognition()).rejects.toThrow('audio-capture');
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('can start after a failed start', async () => {
    module.start.mockImplementationOnce(() => module.emitFailure('busy'));
    await startRecognition().catch(() => undefined);

    await expect(startRecognition()).resolves.toBeUndefined();
  });

  test('rejects and aborts when no start event arrives', async () => {
    module.start.mockImplementation(emitNothing);

    const errorPromise = startRecognition().catch((error) => error);
    await jest.advanceTimersByTimeAsync(5000);

    expect((await errorPromise).message).toContain('no start event within 5000 ms');
    expect(module.abort).toHaveBeenCalledTimes(1);
  });

  test('closes a microphone that opens after the timeout', async () => {
    module.start.mockImplementation(emitNothing);
    startRecognition().catch(() => undefined);
    await jest.advanceTimersByTimeAsync(5000);

    module.emitEvent('start');

    expect(module.abort).toHaveBeenCalledTimes(2);
  });

  test('ignores the late events of an aborted session', async () => {
    module.start.mockImplementation(() => {
      module.emitResult('previous scene');
      module.emitFailure('aborted');
      module.emitEvent('start');
    });

    await startRecognition();

    expect(listener.onTranscript).not.toHaveBeenCalled();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('aborts only after the start event', async () => {
    module.start.mockImplementation(emitNothing);
    void startRecognition();
    await flushPromises();

    const stopPromise = recognizer.stopRecognition();
    await flushPromises();
    expect(module.abort).not.toHaveBeenCalled();

    module.emitEvent('start');
    await stopPromise;
    expect(module.abort).toHaveBeenCalledTimes(1);
  });

  test('does not open the microphone for a request that is already stopped', async () => {
    await Promise.all([startRecognition(), recognizer.stopRecognition()]);

    expect(module.start).not.toHaveBeenCalled();
  });
});
