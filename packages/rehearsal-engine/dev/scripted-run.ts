import {
  selectRehearsalSummary,
  selectRehearsalView,
  type RehearsalLine,
  type RehearsalOptions,
  type RehearsalSummary,
  type RehearsalView,
  type UntimedRehearsalEvent,
} from '../src/index';
import { createSimulator, type Simulator } from './simulator';

const LEVEL_INTERVAL_MS = 100;
const WORD_DURATION_MS = 300;
const NOISE_LEVEL_DB = -55;
const VOICE_LEVEL_DB = -20;

interface ScriptedRunOptions extends Partial<RehearsalOptions> {
  /** If false, the recognizer sends no `levelMeasured`. Default: true. */
  readonly hasLevels?: boolean;
}

/** `row` is "CHARACTER: dialogue" or a stage direction. The line's id is "line-INDEX". */
export function parseLine(row: string, lineIndex: number): RehearsalLine {
  const [, characterId = null, text = row] = /^([A-Z]+): (.*)$/s.exec(row) ?? [];
  return { id: `line-${lineIndex}`, characterId, text, isExcluded: false };
}

/** A started run in which a test plays the actor (the character ACTOR), the recognizer and the synthesizer. */
export class ScriptedRun {
  private readonly simulator: Simulator;
  private readonly hasLevels: boolean;
  private timeMs = 0;
  private transcript = '';

  constructor(rows: readonly string[], { hasLevels = true, ...options }: ScriptedRunOptions = {}) {
    this.simulator = createSimulator({ lines: rows.map(parseLine), myCharacterIds: ['ACTOR'], ...options });
    this.hasLevels = hasLevels;
    this.dispatchEvent({ type: 'started' });
  }

  dispatchEvent(event: UntimedRehearsalEvent, delayMs = 0): void {
    this.timeMs += delayMs;
    this.simulator.dispatchEvent({ ...event, timeMs: this.timeMs });
  }

  /** Advances the clock while the microphone measures `levelDb`, by default silence. */
  advanceTime(durationMs: number, levelDb = NOISE_LEVEL_DB): void {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += LEVEL_INTERVAL_MS) {
      this.dispatchEvent(
        this.hasLevels ? { type: 'levelMeasured', levelDb } : { type: 'timerElapsed' },
        LEVEL_INTERVAL_MS,
      );
    }
  }

  /** A sound as loud as speech, with no transcript. */
  emitSound(durationMs: number): void {
    this.advanceTime(durationMs, VOICE_LEVEL_DB);
  }

  /** Each word is a short dip, voice activity and then a transcript. The speech ends at the current time. */
  speakWords(text: string, levelsDb = { noise: NOISE_LEVEL_DB, voice: VOICE_LEVEL_DB }): void {
    for (const word of text.match(/\S+/g) ?? []) {
      this.advanceTime(LEVEL_INTERVAL_MS, levelsDb.noise);
      this.advanceTime(WORD_DURATION_MS - LEVEL_INTERVAL_MS, levelsDb.voice);
      this.appendTranscript(word);
    }
  }

  /** Words with no voice activity, as when the loudspeaker's echo arrives late. */
  appendTranscript(text: string): void {
    this.replaceTranscript(`${this.transcript} ${text}`.trim());
  }

  replaceTranscript(text: string): void {
    this.transcript = text;
    this.dispatchEvent({ type: 'transcriptChanged', text });
  }

  getTranscript(): string {
    return this.transcript;
  }

  restartRecognition(): void {
    this.transcript = '';
    this.dispatchEvent({ type: 'recognitionRestarted' });
  }

  /** Sends the callback of the latest `speakText`, if there is one. */
  finishUtterance(): void {
    const command = this.getSpeechCommands().findLast((candidate) => candidate.type === 'speakText');
    if (command) this.dispatchEvent({ type: 'utteranceFinished', utteranceId: command.utteranceId });
  }

  getSpeechCommands(): Simulator['speechCommands'] {
    return this.simulator.speechCommands;
  }

  /** The text of every `speakText` so far: the reader's lines and line prompts. */
  getSpokenTexts(): string[] {
    return this.getSpeechCommands().flatMap((command) => (command.type === 'speakText' ? [command.text] : []));
  }

  getView(): RehearsalView {
    return selectRehearsalView(this.simulator.getState());
  }

  getSummary(): RehearsalSummary {
    return selectRehearsalSummary(this.simulator.getState());
  }
}

/** Starts a run of the actor's `text` and the reader's "Reply.", after a second of silence. */
export function startActorTurn(text: string, options?: ScriptedRunOptions): ScriptedRun {
  const run = new ScriptedRun([`ACTOR: ${text}`, 'READER: Reply.'], options);
  run.advanceTime(1000);
  return run;
}

/** Advances the clock in silence. Returns the time until the actor's turn ends, or null if it lasts 20 s more. */
export function measureCueDelayMs(run: ScriptedRun): number | null {
  for (let delayMs = 0; delayMs <= 20_000; delayMs += LEVEL_INTERVAL_MS) {
    if (['readerSpeaking', 'finished'].includes(run.getView().phase)) return delayMs;
    run.advanceTime(LEVEL_INTERVAL_MS);
  }
  return null;
}
