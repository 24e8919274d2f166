import type { EchoSource } from '../listening/echo';
import { EMPTY_TRANSCRIPT, type Transcript } from '../listening/transcript';
import type { TurnProgress } from '../listening/turn-progress';
import { INITIAL_VOICE_ACTIVITY, type VoiceActivity } from '../listening/voice-activity';
import { DEFAULT_REHEARSAL_SETTINGS, type RehearsalOptions, type RehearsalSettings } from './options';
import { createSteps, findStepIndex, type Step } from './steps';

interface Utterance {
  readonly id: number;
  readonly text: string;
  /** Null for a line prompt. */
  readonly characterId: string | null;
  readonly startTimeMs: number;
}

/** Consecutive dialogue lines of the actor. */
export interface ActorTurn {
  /** The index of the step after the turn. */
  readonly endStepIndex: number;
  readonly progress: TurnProgress;
  /** The latest line prompt, and the number of expected words that were spoken before it. */
  readonly linePrompt: { readonly text: string; readonly spokenWordCount: number } | null;
  /** True after a pause or a line prompt, which make the turn's duration useless for timed cues. */
  readonly wasInterrupted: boolean;
  readonly isLineHintVisible: boolean;
}

/** Internal to this package: read it through `selectRehearsalView` and `selectRehearsalSummary`. */
export interface RehearsalState extends Required<RehearsalOptions> {
  readonly settings: RehearsalSettings;
  readonly steps: readonly Step[];

  readonly status: 'ready' | 'running' | 'paused' | 'finished';
  /** Equals `steps.length` when the run has finished, and between two iterations of a loop. */
  readonly stepIndex: number;
  readonly stepStartTimeMs: number;
  readonly actorTurn: ActorTurn | null;
  /** The pending `speakText`. */
  readonly utterance: Utterance | null;
  readonly utteranceCount: number;
  /** `timeMs` of the latest event. */
  readonly timeMs: number;
  /** When the pending `startTimer` elapses. */
  readonly timerTimeMs: number | null;

  readonly transcript: Transcript;
  readonly voiceActivity: VoiceActivity;
  readonly echoSource: EchoSource | null;

  readonly runDurationMs: number;
  readonly turnDurationsMs: Readonly<Record<string, number>>;
  readonly promptedLineIds: readonly string[];
  readonly isEndKnown: boolean;
}

/** Returns a state in the `ready` phase. The run begins with the `started` event. */
export function createRehearsalState({
  lines,
  myCharacterIds,
  startLineIndex = 0,
  settings,
  cueMode = 'listening',
  readerMode = 'voice',
  isHandsFree = false,
  isLooping = false,
  previousTurnDurationsMs = {},
}: RehearsalOptions): RehearsalState {
  const steps = createSteps(lines, myCharacterIds);
  return {
    lines,
    myCharacterIds,
    startLineIndex,
    settings: { ...DEFAULT_REHEARSAL_SETTINGS, ...settings },
    cueMode,
    readerMode,
    isHandsFree,
    isLooping: isLooping && steps.length > 0,
    previousTurnDurationsMs,
    steps,
    status: 'ready',
    stepIndex: findStepIndex(steps, startLineIndex),
    stepStartTimeMs: 0,
    actorTurn: null,
    utterance: null,
    utteranceCount: 0,
    timeMs: 0,
    timerTimeMs: null,
    transcript: EMPTY_TRANSCRIPT,
    voiceActivity: INITIAL_VOICE_ACTIVITY,
    echoSource: null,
    runDurationMs: 0,
    turnDurationsMs: {},
    promptedLineIds: [],
    isEndKnown: false,
  };
}
