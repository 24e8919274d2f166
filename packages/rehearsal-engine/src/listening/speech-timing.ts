import type { TurnProgress } from './turn-progress';
import type { Burst, VoiceActivity } from './voice-activity';

// A word arrives at most this long after its sound. A later one was spoken below the voice threshold.
const MAX_TRANSCRIPT_DELAY_MS = 1200;
// A shorter burst is a click or a breath, unless a word comes of it.
const MIN_SPEECH_DURATION_MS = 300;
// Sound that continues this long after the last word is noise, such as traffic or a fan that has started.
const MAX_UNTRANSCRIBED_SOUND_MS = 2500;
// A sound or a word this recent may be the start of more speech.
const ONSET_HOLD_MS = 200;
// A silence this long separates two phrases.
const PHRASE_GAP_MS = 600;

export interface SpeechTiming {
  /** When the actor last spoke, or when the listening window opened. */
  readonly endTimeMs: number;
  /** The reader stays silent until this time, whatever the silence since `endTimeMs`. */
  readonly holdTimeMs: number;
  /** Sound after this time is noise, unless a word comes of it. */
  readonly noiseTimeMs: number;
  /** True if the levels show speech in this listening window. */
  readonly hasVoice: boolean;
  /** When the speech after the last `PHRASE_GAP_MS` of silence began. */
  readonly phraseStartTimeMs: number;
}

/** Times the actor's speech from the levels, or from the words' arrival where the levels do not show it. */
export function measureSpeech({ words, changeTimeMs }: TurnProgress, activity: VoiceActivity): SpeechTiming {
  const wordTimeMs = words.at(-1)?.timeMs ?? -Infinity;
  const { bursts } = activity;
  const speechBursts = bursts.filter(
    (burst) => burst.endTimeMs - burst.startTimeMs >= MIN_SPEECH_DURATION_MS || burst.startTimeMs < wordTimeMs,
  );
  const voiceEndTimeMs = speechBursts.at(-1)?.endTimeMs;
  const isTimedByLevels = voiceEndTimeMs !== undefined && wordTimeMs - voiceEndTimeMs <= MAX_TRANSCRIPT_DELAY_MS;
  const endTimeMs = isTimedByLevels ? voiceEndTimeMs : changeTimeMs;
  // A faint sound holds the reader only close to speech, because a noisy room is full of them.
  const faintSoundTimeMs = Math.min(activity.soundTimeMs, endTimeMs + PHRASE_GAP_MS);
  const phraseBursts = isTimedByLevels
    ? speechBursts
    : words.map(({ timeMs }) => ({ startTimeMs: timeMs, endTimeMs: timeMs }));
  const phraseStartTimeMs = findPhraseStartTimeMs(phraseBursts) ?? endTimeMs;
  return {
    endTimeMs,
    holdTimeMs: Math.max(bursts.at(-1)?.endTimeMs ?? -Infinity, faintSoundTimeMs, wordTimeMs) + ONSET_HOLD_MS,
    noiseTimeMs: (words.length > 0 ? changeTimeMs : phraseStartTimeMs) + MAX_UNTRANSCRIBED_SOUND_MS,
    hasVoice: speechBursts.length > 0,
    phraseStartTimeMs,
  };
}

/** Returns when the actor will have been silent for `silenceMs`, if nothing more is heard. */
export function findSilenceTimeMs({ endTimeMs, holdTimeMs, noiseTimeMs }: SpeechTiming, silenceMs: number): number {
  return Math.min(Math.max(endTimeMs + silenceMs, holdTimeMs), noiseTimeMs + silenceMs);
}

function findPhraseStartTimeMs(bursts: readonly Burst[]): number | undefined {
  return bursts.findLast(
    (burst, index) => burst.startTimeMs - (bursts[index - 1]?.endTimeMs ?? -Infinity) >= PHRASE_GAP_MS,
  )?.startTimeMs;
}
