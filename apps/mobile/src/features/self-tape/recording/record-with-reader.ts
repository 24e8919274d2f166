import type { RecordingResult } from '../../../services/camera';
import type { CancelTimer, Clock } from '../../../services/clock';
import type { RehearsalController } from '../../rehearsal/rehearsal-controller';
import type { LineTimes } from '../../takes/trim';
import type { RecordingController, RecordingJob } from './recording-controller';
import { collectOnsetEvidence, findSpeechOnsetSec } from './speech-onset';

// The audio track can start after the first frame, so the reader's first word waits.
const READER_START_DELAY_MS = 1000;
// Leaves time for the actor's reaction to the last line.
const AUTOMATIC_STOP_DELAY_MS = 4000;

interface ReaderJob extends Omit<RecordingJob, 'prepareAudio' | 'onStarted' | 'releaseAudio'> {
  /** A new controller in the `recording` audio mode. It is stopped when the job ends. */
  reader: RehearsalController;
  /** If false, the start of the first line is estimated from the microphone. */
  isReaderFirst: boolean;
}

/** False with a silent reader, because the recognizer can mistake a live partner's words for the actor's last line. */
export function hasReachedKnownEnd(reader: RehearsalController): boolean {
  return reader.viewStore.getState().readerMode === 'voice' && reader.getSummary().isEndKnown;
}

/** Records while `reader` plays its lines, and stops after the last line if its end is known. */
export async function recordWithReader(
  controller: RecordingController,
  clock: Clock,
  { reader, isReaderFirst, ...job }: ReaderJob,
): Promise<(RecordingResult & LineTimes) | null> {
  const lineTimes: LineTimes = { firstLineStartSec: null, lastLineEndSec: null };

  function startReader(): () => void {
    const startTimeMs = clock.getTimeMs();
    const getElapsedSec = (): number => (clock.getTimeMs() - startTimeMs) / 1000;
    const cancelTimers: CancelTimer[] = [];

    reader.viewStore.subscribe(() => {
      if (lineTimes.lastLineEndSec !== null || !hasReachedKnownEnd(reader)) return;
      lineTimes.lastLineEndSec = getElapsedSec();
      cancelTimers.push(clock.startTimer(AUTOMATIC_STOP_DELAY_MS, () => controller.stopRecording('stopped')));
    });
    if (isReaderFirst) cancelTimers.push(clock.startTimer(READER_START_DELAY_MS, () => reader.startRun()));
    else reader.startRun();
    const onsetEvidence = isReaderFirst ? null : collectOnsetEvidence(reader, getElapsedSec);

    return function pauseReader() {
      for (const cancelTimer of cancelTimers) cancelTimer();
      lineTimes.firstLineStartSec = onsetEvidence ? findSpeechOnsetSec(onsetEvidence) : READER_START_DELAY_MS / 1000;
      reader.pauseRun();
    };
  }

  const result = await controller.recordVideo({
    ...job,
    prepareAudio: () => reader.prepareAudio(),
    onStarted: startReader,
    // Stopping recognition can silence the camera's microphone, so it waits until the file is closed.
    releaseAudio: () => reader.stopRun(),
  });
  return result && { ...result, ...lineTimes };
}
