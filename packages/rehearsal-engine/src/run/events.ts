import type { CueMode, ReaderMode, RehearsalSettings } from './options';

/** An input of `reduceRehearsal`. `timeMs` comes from one clock, with any origin, and never decreases. */
export type RehearsalEvent = UntimedRehearsalEvent & { readonly timeMs: number };

export type UntimedRehearsalEvent =
  | { readonly type: 'started' }
  /** `text` is all final results plus the latest partial of the current recognition. Send it in every phase. */
  | { readonly type: 'transcriptChanged'; readonly text: string }
  /** The next transcript starts from empty text. Progress in the current turn is kept. */
  | { readonly type: 'recognitionRestarted' }
  /** The microphone level in dBFS, about every 100 ms. Optional: without it, transcripts time the silence. */
  | { readonly type: 'levelMeasured'; readonly levelDb: number }
  /** Ignored unless `utteranceId` is that of the pending `speakText`. */
  | { readonly type: 'utteranceFinished'; readonly utteranceId: number }
  /** An early, late or superseded timer is harmless: the reducer compares `timeMs` with its own deadline. */
  | { readonly type: 'timerElapsed' }
  /** Prompts the next five words, or the whole line when repeated with no progress. */
  | { readonly type: 'linePressed' }
  /** The actor read the hidden text of `lineIndex`. It counts as a line prompt if that line is due. */
  | { readonly type: 'lineRevealed'; readonly lineIndex: number }
  /** Ends the actor's turn or the reader's line. With `tap` cues, it ends one line of the actor's turn. */
  | { readonly type: 'nextPressed' }
  /** Moves to the previous dialogue line. Like `nextPressed`, it leaves a paused run paused. */
  | { readonly type: 'backPressed' }
  /** Starts a new run at line 0. */
  | { readonly type: 'restartPressed' }
  /** Finishes the run at once, also if it loops. */
  | { readonly type: 'finishPressed' }
  | { readonly type: 'paused' }
  | { readonly type: 'resumed' }
  /** Plays from the first dialogue line at or after `lineIndex`, in any phase. */
  | { readonly type: 'lineSelected'; readonly lineIndex: number }
  | { readonly type: 'settingsChanged'; readonly settings: Partial<RehearsalSettings> }
  /** Applies to the current turn too. */
  | { readonly type: 'cueModeChanged'; readonly cueMode: CueMode }
  /** Applies from the reader's next line. */
  | { readonly type: 'readerModeChanged'; readonly readerMode: ReaderMode };
