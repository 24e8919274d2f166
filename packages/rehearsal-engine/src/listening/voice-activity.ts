const LEVEL_INTERVAL_MS = 100;
const LEVEL_HISTORY_COUNT = 100;
const MIN_VOICE_MARGIN_DB = 8;
const VOICE_RANGE_FRACTION = 0.4;

interface Level {
  readonly levelDb: number;
  readonly timeMs: number;
}

interface Burst {
  readonly startTimeMs: number;
  readonly endTimeMs: number;
}

export interface VoiceActivity {
  readonly levels: readonly Level[];
  readonly startTimeMs: number;
  readonly bursts: readonly Burst[];
}

export const INITIAL_VOICE_ACTIVITY: VoiceActivity = { levels: [], startTimeMs: 0, bursts: [] };

export function clearBursts(activity: VoiceActivity, timeMs: number): VoiceActivity {
  return { ...activity, startTimeMs: timeMs, bursts: [] };
}

export function addLevel(activity: VoiceActivity, level: Level): VoiceActivity {
  const levels = [...activity.levels, level].slice(-LEVEL_HISTORY_COUNT);
  const sortedLevelsDb = Float32Array.from(levels, ({ levelDb }) => levelDb).sort();
  const floorDb = sortedLevelsDb[Math.floor(levels.length * 0.1)] ?? 0;
  const peakDb = sortedLevelsDb[Math.floor(levels.length * 0.98)] ?? 0;
  const thresholdDb = floorDb + Math.max(MIN_VOICE_MARGIN_DB, VOICE_RANGE_FRACTION * (peakDb - floorDb));
  const bursts: { startTimeMs: number; endTimeMs: number }[] = [];
  for (const { levelDb, timeMs } of levels) {
    if (levelDb <= thresholdDb || timeMs <= activity.startTimeMs) continue;
    const lastBurst = bursts.at(-1);
    if (lastBurst && timeMs - lastBurst.endTimeMs < 350) lastBurst.endTimeMs = timeMs;
    else bursts.push({ startTimeMs: timeMs - LEVEL_INTERVAL_MS, endTimeMs: timeMs });
  }
  return { ...activity, levels, bursts };
}
