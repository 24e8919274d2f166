import type { RehearsalView } from '@rehearsal-reader/rehearsal-engine';
import type { RehearsalController } from '../../rehearsal/rehearsal-controller';

// Low enough that a breath or a footstep counts as sound. A false onset only keeps more of the take.
const SOUND_MARGIN_DB = 5;
// The longest time from the start of a word to its transcript.
const MAX_RECOGNITION_DELAY_SEC = 1.5;
// A first transcript that reaches further into the line means that the recognizer missed its start.
const MAX_OPENING_WORD_COUNT = 3;

interface OnsetEvidence {
  levels: { timeSec: number; levelDb: number }[];
  /** When the opening words of the first line were recognized. Null if the run advanced in any other way. */
  firstTranscriptSec: number | null;
}

/**
 * Returns a lower bound on the start of speech, or null without both kinds of evidence.
 * The recognizer can miss the first words and the level can miss a whisper, so the earlier of the two decides.
 */
export function findSpeechOnsetSec({ levels, firstTranscriptSec }: OnsetEvidence): number | null {
  const noiseFloorDb = levels.reduce((minDb, { levelDb }) => Math.min(minDb, levelDb), Infinity);
  const firstSound = levels.find(({ levelDb }) => levelDb >= noiseFloorDb + SOUND_MARGIN_DB);
  if (!firstSound || firstTranscriptSec === null) return null;
  return Math.max(0, Math.min(firstSound.timeSec, firstTranscriptSec - MAX_RECOGNITION_DELAY_SEC));
}

function hasRecognizedOpening({ currentLineIndex, spokenWordCount }: RehearsalView, startView: RehearsalView): boolean {
  const isOnFirstLine = currentLineIndex === startView.currentLineIndex;
  return isOnFirstLine && spokenWordCount > 0 && spokenWordCount <= MAX_OPENING_WORD_COUNT;
}

/** Returns evidence that is updated until `reader` stops. Call it just after the run has started. */
export function collectOnsetEvidence(reader: RehearsalController, getElapsedSec: () => number): OnsetEvidence {
  const evidence: OnsetEvidence = { levels: [], firstTranscriptSec: null };

  function addLevel(levelDb: number | null): void {
    if (levelDb !== null) evidence.levels.push({ timeSec: getElapsedSec(), levelDb });
  }

  addLevel(reader.levelStore.getState());
  reader.levelStore.subscribe(addLevel);
  const unsubscribe = reader.viewStore.subscribe((view, startView) => {
    unsubscribe();
    if (hasRecognizedOpening(view, startView)) evidence.firstTranscriptSec = getElapsedSec();
  });
  return evidence;
}
