import type { AppServices } from '../../services/app-services';
import type { RecognitionEndReason, RecognitionListener, RecognitionOptions } from '../../services/speech-recognizer';

// A recognition that ends after this long has reached a silence timeout, which is not a failure.
const STABLE_DURATION_MS = 2000;
const MAX_FAILURE_COUNT = 3;
// Android reports a busy recognizer for a moment after a failure.
const RETRY_DELAY_MS = 300;

interface SupervisorOptions extends Pick<RecognitionListener, 'onTranscript' | 'onLevel'> {
  /** If false, the first end of any kind calls `onFailed`. */
  canRestart: boolean;
  /** Called before each start and restart. The next transcript begins with empty text. */
  onStarting: () => void;
  onInterrupted: () => void;
  /** Recognition has ended and will not be restarted. */
  onFailed: () => void;
}

export interface RecognitionSupervisor {
  /** Resolves when the first attempt has succeeded or failed. It starts nothing while recognition is active. */
  startRecognition: (options: RecognitionOptions) => Promise<void>;
  stopRecognition: () => Promise<void>;
}

/** One `startRecognition` call and its restarts. */
interface Session {
  options: RecognitionOptions;
  failureCount: number;
  firstAttempt?: Promise<void>;
}

/** Keeps recognition running, because the platform ends it after any error or a long silence. */
export function createRecognitionSupervisor(
  { speechRecognizer, clock }: Pick<AppServices, 'speechRecognizer' | 'clock'>,
  { canRestart, onStarting, onTranscript, onLevel, onInterrupted, onFailed }: SupervisorOptions,
): RecognitionSupervisor {
  let activeSession: Session | null = null;

  async function attemptRecognition(session: Session): Promise<void> {
    if (session !== activeSession) return;
    // The time that the recognizer takes to start does not count towards `STABLE_DURATION_MS`.
    let openTimeMs: number | null = null;
    const onEnd = (reason: RecognitionEndReason): void =>
      handleEnd(session, reason, openTimeMs === null ? 0 : clock.getTimeMs() - openTimeMs);
    onStarting();
    try {
      await speechRecognizer.startRecognition(session.options, { onTranscript, onLevel, onEnd });
      openTimeMs = clock.getTimeMs();
    } catch {
      onEnd('failed');
    }
  }

  function handleEnd(session: Session, reason: RecognitionEndReason, durationMs: number): void {
    if (session !== activeSession) return;
    session.failureCount = durationMs < STABLE_DURATION_MS ? session.failureCount + 1 : 0;
    if (canRestart && reason === 'interrupted') {
      activeSession = null;
      onInterrupted();
    } else if (canRestart && session.failureCount < MAX_FAILURE_COUNT) {
      clock.startTimer(session.failureCount * RETRY_DELAY_MS, () => void attemptRecognition(session));
    } else {
      activeSession = null;
      onFailed();
    }
  }

  return {
    startRecognition(options) {
      const session = activeSession ?? { options, failureCount: 0 };
      activeSession = session;
      session.firstAttempt ??= attemptRecognition(session);
      return session.firstAttempt;
    },
    async stopRecognition() {
      if (!activeSession) return;
      activeSession = null;
      await speechRecognizer.stopRecognition();
    },
  };
}
