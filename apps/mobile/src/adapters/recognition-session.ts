import type { ExpoSpeechRecognitionModule, ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import type { Clock } from '../services/clock';
import type { RecognitionListener } from '../services/speech-recognizer';

// The first start loads the on-device model.
const START_TIMEOUT_MS = 5000;
// iOS emits no `end` after some start errors.
const END_TIMEOUT_MS = 1000;

export type RecognitionSessionModule = Pick<typeof ExpoSpeechRecognitionModule, 'abort' | 'addListener' | 'start'>;

type SessionStatus = 'idle' | 'starting' | 'listening' | 'ending';

/** The caller awaits each call before it makes the next. */
interface RecognitionSession {
  openMicrophone: (options: ExpoSpeechRecognitionOptions, listener: RecognitionListener) => Promise<void>;
  closeMicrophone: () => Promise<void>;
}

/** Tracks the library's single native session. Its events carry no identifier, so the status decides their meaning. */
export function createRecognitionSession(
  recognitionModule: RecognitionSessionModule,
  clock: Clock,
): RecognitionSession {
  let status: SessionStatus = 'idle';
  let onStatusChanged: ((nextStatus: SessionStatus) => void) | null = null;
  let currentListener: RecognitionListener | null = null;
  let errorCode: string | null = null;
  let finalTranscript = '';
  let transcript = '';

  function setStatus(nextStatus: SessionStatus): void {
    status = nextStatus;
    onStatusChanged?.(nextStatus);
  }

  /** Resolves to the next status, or to the unchanged one after `timeoutMs`. */
  function waitForStatusChange(timeoutMs: number): Promise<SessionStatus> {
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(timeoutMs, () => resolve(status));
      onStatusChanged = (nextStatus) => {
        cancelTimer();
        resolve(nextStatus);
      };
    });
  }

  async function closeMicrophone(): Promise<void> {
    if (status === 'idle') return;
    const needsAbort = status !== 'ending';
    setStatus('ending');
    const statusChange = waitForStatusChange(END_TIMEOUT_MS);
    if (needsAbort) recognitionModule.abort();
    await statusChange;
    setStatus('idle');
  }

  async function openMicrophone(options: ExpoSpeechRecognitionOptions, listener: RecognitionListener): Promise<void> {
    currentListener = listener;
    errorCode = null;
    finalTranscript = '';
    transcript = '';
    setStatus('starting');
    const statusChange = waitForStatusChange(START_TIMEOUT_MS);
    recognitionModule.start(options);
    if ((await statusChange) === 'listening') return;
    await closeMicrophone();
    throw createStartError();
  }

  function createStartError(): Error {
    return new Error(`Recognition did not start: ${errorCode ?? `no start event within ${START_TIMEOUT_MS} ms`}`);
  }

  recognitionModule.addListener('start', () => {
    if (status === 'starting') setStatus('listening');
    // A start that completes after its timeout would leave the microphone open.
    else if (status !== 'listening') recognitionModule.abort();
  });

  // iOS 18 and Android restart the text after each final result.
  recognitionModule.addListener('result', ({ results, isFinal }) => {
    if (status !== 'listening') return;
    const segmentText = results[0]?.transcript.trim();
    if (segmentText) {
      transcript = `${finalTranscript} ${segmentText}`.trimStart();
      currentListener?.onTranscript(transcript);
    }
    if (isFinal) finalTranscript = transcript;
  });

  recognitionModule.addListener('volumechange', ({ value }) => {
    if (status === 'listening') currentListener?.onLevel(convertVolumeToDb(value));
  });

  // Every error ends the native session, except that `aborted` only acknowledges an `abort` call.
  recognitionModule.addListener('error', ({ error }) => {
    const wasListening = status === 'listening';
    if (error === 'aborted' || !(wasListening || status === 'starting')) return;
    errorCode = error;
    setStatus('ending');
    if (wasListening) currentListener?.onEnd(error === 'interrupted' ? 'interrupted' : 'failed');
  });

  // A failed start emits `error` first, so an `end` while starting is a repeat from the previous session.
  recognitionModule.addListener('end', () => {
    if (status === 'starting') return;
    const wasListening = status === 'listening';
    setStatus('idle');
    if (wasListening) currentListener?.onEnd('failed');
  });

  return { openMicrophone, closeMicrophone };
}

/** The iOS module maps -60 to 0 dBFS onto -2 to 10, the range of Android's uncalibrated level. */
function convertVolumeToDb(volume: number): number {
  return 5 * Math.min(Math.max(volume, -2), 10) - 50;
}
