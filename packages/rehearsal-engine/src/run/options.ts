import type { Pronunciations } from '../text/speakable-text';

export interface RehearsalLine {
  readonly id: string;
  /** Null for a stage direction. */
  readonly characterId: string | null;
  readonly text: string;
  /** An excluded line is never spoken or expected. */
  readonly isExcluded: boolean;
  /** If true, the reader speaks the line even if its character is in `myCharacterIds`. */
  readonly isCue?: boolean;
}

/**
 * What ends an actor's turn. `nextPressed` ends it in every mode.
 * - `listening`: the cue rule, from transcripts and levels.
 * - `tap`: nothing else. Each of the turn's lines takes one `nextPressed`.
 * - `timed`: the turn's previous duration, else an estimate from its word count, times `timedDurationFactor`.
 */
export type CueMode = 'listening' | 'tap' | 'timed';

/** A `silent` reader (captions, or a live partner) emits no `speakText`; its lines last their estimated duration. */
export type ReaderMode = 'voice' | 'silent';

export interface RehearsalSettings {
  /** Silence between a recognized ending and the cue. */
  readonly cuePauseSec: number;
  /** Fraction of a turn that must match when its ending is not recognized. */
  readonly matchThreshold: number;
  /** The synthesizer's rate multiplier. It scales utterance timeouts and the lines of a silent reader. */
  readonly readerSpeed: number;
  /** The pace of `timed` cues: 1.2 gives the actor 20% more time. */
  readonly timedDurationFactor: number;
  readonly pronunciations: Pronunciations;
}

export const DEFAULT_REHEARSAL_SETTINGS: RehearsalSettings = {
  cuePauseSec: 0.5,
  matchThreshold: 0.6,
  readerSpeed: 1,
  timedDurationFactor: 1,
  pronunciations: {},
};

export interface RehearsalOptions {
  /** The lines of one run. Every line index in this package is an index into this array. */
  readonly lines: readonly RehearsalLine[];
  readonly myCharacterIds: readonly string[];
  /** Where `started` begins. Default: 0. */
  readonly startLineIndex?: number;
  /** Overrides of `DEFAULT_REHEARSAL_SETTINGS`. */
  readonly settings?: Partial<RehearsalSettings>;
  /** Default: `listening`. */
  readonly cueMode?: CueMode;
  /** Default: `voice`. */
  readonly readerMode?: ReaderMode;
  /** If true, a `listening` turn whose ending is missed times out instead of waiting for a tap. Default: false. */
  readonly isHandsFree?: boolean;
  /** If true, the run repeats from line 0 after its last line, until `finishPressed`. Default: false. */
  readonly isLooping?: boolean;
  /** `turnDurationsMs` of earlier runs, for `timed` cues. */
  readonly previousTurnDurationsMs?: Readonly<Record<string, number>>;
}
