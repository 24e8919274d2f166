const LEVEL_INTERVAL_MS = 100;
// 15 s: long enough to include a breath in continuous speech, from which the noise floor is read.
const LEVEL_HISTORY_COUNT = 150;
const NOISE_FLOOR_QUANTILE = 0.1;
const SPEECH_LEVEL_QUANTILE = 0.98;
// A level is voice if it exceeds the noise floor by this margin, and by this fraction of the range up to speech level.
const MIN_VOICE_MARGIN_DB = 8;
const VOICE_RANGE_FRACTION = 0.4;
// A level this far above the noise floor is a faint sound: a breath, or a word that starts or fades.
const FAINT_SOUND_MARGIN_DB = 5;
// A dip this short, such as the closure of a consonant, does not end a burst.
const MAX_DIP_MS = 150;

interface Level {
  readonly levelDb: number;
  readonly timeMs: number;
}

/** A continuous sound above the voice threshold. */
export interface Burst {
  readonly startTimeMs: number;
  readonly endTimeMs: number;
}

export interface VoiceActivity {
  readonly levels: readonly Level[];
  /** Earlier levels set the threshold but form no burst. */
  readonly startTimeMs: number;
  /** A sound that has ended by this time is the loudspeaker's, and forms no burst. */
  readonly decayEndTimeMs: number;
  readonly bursts: readonly Burst[];
  /** The latest level that was voice or a faint sound. */
  readonly soundTimeMs: number;
}

export const INITIAL_VOICE_ACTIVITY: VoiceActivity = {
  levels: [],
  startTimeMs: 0,
  decayEndTimeMs: -Infinity,
  bursts: [],
  soundTimeMs: -Infinity,
};

export function clearBursts(activity: VoiceActivity, startTimeMs: number, decayEndTimeMs: number): VoiceActivity {
  return { ...activity, startTimeMs, decayEndTimeMs, bursts: [] };
}

/** Reclassifies the whole history: speech that starts with the first level shows only once a silence follows it. */
export function addLevel(activity: VoiceActivity, level: Level): VoiceActivity {
  const levels = [...activity.levels, level].slice(-LEVEL_HISTORY_COUNT);
  const sortedLevelsDb = new Float32Array(levels.map(({ levelDb }) => levelDb)).sort();
  const noiseFloorDb = sortedLevelsDb[Math.floor(levels.length * NOISE_FLOOR_QUANTILE)] ?? 0;
  const speechLevelDb = sortedLevelsDb[Math.floor(levels.length * SPEECH_LEVEL_QUANTILE)] ?? 0;
  const voiceMarginDb = Math.max(MIN_VOICE_MARGIN_DB, VOICE_RANGE_FRACTION * (speechLevelDb - noiseFloorDb));
  const bursts = findBursts(levels, noiseFloorDb + voiceMarginDb, activity.startTimeMs);
  return {
    ...activity,
    levels,
    bursts: bursts.filter((burst) => burst.endTimeMs > activity.decayEndTimeMs),
    soundTimeMs: level.levelDb >= noiseFloorDb + FAINT_SOUND_MARGIN_DB ? level.timeMs : activity.soundTimeMs,
  };
}

function findBursts(levels: readonly Level[], thresholdDb: number, minTimeMs: number): Burst[] {
  const bursts: { startTimeMs: number; endTimeMs: number }[] = [];
  for (const { levelDb, timeMs } of levels) {
    if (levelDb <= thresholdDb || timeMs <= minTimeMs) continue;
    const startTimeMs = timeMs - LEVEL_INTERVAL_MS;
    const lastBurst = bursts[bursts.length - 1];
    if (lastBurst && startTimeMs - lastBurst.endTimeMs <= MAX_DIP_MS) lastBurst.endTimeMs = timeMs;
    else bursts.push({ startTimeMs, endTimeMs: timeMs });
  }
  return bursts;
}
