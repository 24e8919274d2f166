import { z } from 'zod';

export const TRIM_STEP_SEC = 0.1;
export const MIN_TRIM_DURATION_SEC = 1;
// Casting expects to see the moment before the first line, and the reaction to the last.
const LEAD_IN_SEC = 1;
const LEAD_OUT_SEC = 2;

/** The part of a video that is exported, in seconds from its start. The file itself is never changed. */
export const trimSchema = z.object({ startSec: z.number().min(0), endSec: z.number().min(0) });
export type Trim = z.infer<typeof trimSchema>;

/** Seconds into a video, or null if unknown. */
export interface LineTimes {
  firstLineStartSec: number | null;
  lastLineEndSec: number | null;
}

/** An end whose line time is null is not trimmed. */
export function calculatePresetTrim({ firstLineStartSec, lastLineEndSec }: LineTimes, durationSec: number): Trim {
  return {
    startSec: Math.max(0, (firstLineStartSec ?? 0) - LEAD_IN_SEC),
    endSec: Math.min(durationSec, (lastLineEndSec ?? durationSec) + LEAD_OUT_SEC),
  };
}

/** Moves the end too, if the trim would become shorter than `MIN_TRIM_DURATION_SEC`. */
export function moveTrimStart(trim: Trim, startSec: number): Trim {
  return { startSec, endSec: Math.max(trim.endSec, startSec + MIN_TRIM_DURATION_SEC) };
}

/** Moves the start too, if the trim would become shorter than `MIN_TRIM_DURATION_SEC`. */
export function moveTrimEnd(trim: Trim, endSec: number): Trim {
  return { startSec: Math.min(trim.startSec, endSec - MIN_TRIM_DURATION_SEC), endSec };
}
