import type { RecordingResult } from '../../../services/camera';
import type { Clock } from '../../../services/clock';
import type { RehearsalController } from '../../rehearsal/rehearsal-controller';
import type { Take } from '../../takes/take';
import type { RecordingController, RecordingJob } from './recording-controller';
import { collectOnsetEvidence, findSpeechOnsetSec } from './speech-onset';

// The audio track can start after the first frame, so the reader's first word waits.
const READER_START_DELAY_MS = 1000;
// Leaves time for the actor's reaction to the last line.
const AUTOMATIC_STOP_DELAY_MS = 4000;

type LineTimes = Pick<Take, 'firstLineStartSec' | 'lastLineEndSec'>;

interface ReaderJob extends Omit<RecordingJob, 'prepareAudio' | 'onStarted'> {
  /** A new controller in the `recording` audio mode. It is stopped when the job ends. */
  reader: RehearsalController;
  /** If false, the start of the first line is estimated from the microphone. */
  isReaderFirst: boolean;
}

/** Records while `reader` plays its lines, and stops after the last line if its end is known. */
export async function recordWithReader(
  controller: RecordingController,
  clock: Clock,
  { reader, isReaderFirst, ...job }: ReaderJob,
): Promise<(RecordingResult & LineTimes) | null> {
  const lineTimes: LineTimes = { firstLineStartSec: null, lastLineEndSec: null };
  const cleanupCallbacks: (() => void)[] = [];

  function startReader(): void {
    const startTimeMs = clock.getTimeMs();
    const getElapsedSec = (): number => (clock.getTimeMs() - startTimeMs) / 1000;

    function speakFirstLine(): void {
      if (reader.viewStore.getState().phase !== 'ready') return;
      lineTimes.firstLineStartSec = getElapsedSec();
      reader.startRun();
    }

    function listenForFirstLine(): void {
      reader.startRun();
      const evidence = collectOnsetEvidence(reader, getElapsedSec);
      cleanupCallbacks.push(
        controller.store.subscribe(({ phase }) => {
          if (phase === 'saving') lineTimes.firstLineStartSec = findSpeechOnsetSec(evidence);
        }),
      );
    }

    function scheduleStopAtKnownEnd(): void {
      if (lineTimes.lastLineEndSec !== null || !reader.getSummary().isEndKnown) return;
      lineTimes.lastLineEndSec = getElapsedSec();
      cleanupCallbacks.push(clock.startTimer(AUTOMATIC_STOP_DELAY_MS, () => controller.stopRecording('stopped')));
    }

    cleanupCallbacks.push(
      reader.viewStore.subscribe(scheduleStopAtKnownEnd),
      controller.store.subscribe(({ phase }) => {
        if (phase === 'saving') reader.pauseRun();
      }),
    );
    if (isReaderFirst) cleanupCallbacks.push(clock.startTimer(READER_START_DELAY_MS, speakFirstLine));
    else listenForFirstLine();
  }

  try {
    const prepareAudio = (): Promise<void> => reader.prepareAudio();
    const result = await controller.recordVideo({ ...job, prepareAudio, onStarted: startReader });
    return result && { ...result, ...lineTimes };
  } finally {
    for (const runCleanup of cleanupCallbacks) runCleanup();
    // Stopping recognition can silence the camera's microphone, so it waits until the file is closed.
    await reader.stopRun();
  }
}
