import type { RehearsalController } from '../../rehearsal/rehearsal-controller';

// Low enough that a breath or a footstep counts as sound. A false onset only keeps more of the take.
const SOUND_MARGIN_DB = 5;
// The longest time from the start of a word to its transcript.
const MAX_RECOGNITION_DELAY_SEC = 1.5;

interface OnsetEvidence {
  levels: { timeSec: number; levelDb: number }[];
  /** When the run first advanced: by a recognized word, a prompt, a tap or a timeout. */
  firstProgressSec: number | null;
}

/**
 * Returns a lower bound on the start of speech, or null without both kinds of evidence.
 * The recognizer can miss the first words and the level can miss a whisper, so the earlier of the two decides.
 */
export function findSpeechOnsetSec({ levels, firstProgressSec }: OnsetEvidence): number | null {
  const noiseFloorDb = levels.reduce((minDb, { levelDb }) => Math.min(minDb, levelDb), Infinity);
  const firstSound = levels.find(({ levelDb }) => levelDb >= noiseFloorDb + SOUND_MARGIN_DB);
  if (!firstSound || firstProgressSec === null) return null;
  return Math.max(0, Math.min(firstSound.timeSec, firstProgressSec - MAX_RECOGNITION_DELAY_SEC));
}

/** Returns evidence that is updated until `reader` stops. Call it just after the run has started. */
export function collectOnsetEvidence(reader: RehearsalController, getElapsedSec: () => number): OnsetEvidence {
  const evidence: OnsetEvidence = { levels: [], firstProgressSec: null };

  function addLevel(levelDb: number | null): void {
    if (levelDb !== null) evidence.levels.push({ timeSec: getElapsedSec(), levelDb });
  }

  addLevel(reader.levelStore.getState());
  reader.levelStore.subscribe(addLevel);
  reader.viewStore.subscribe(() => (evidence.firstProgressSec ??= getElapsedSec()));
  return evidence;
}
