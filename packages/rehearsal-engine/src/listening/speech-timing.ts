import type { TurnProgress } from './turn-progress';
import type { VoiceActivity } from './voice-activity';

const MAX_TRANSCRIPT_DELAY_MS = 1000;

export interface SpeechTiming {
  readonly endTimeMs: number;
}

export function measureSpeech(progress: TurnProgress, { bursts }: VoiceActivity): SpeechTiming {
  const wordTimeMs = Math.max(progress.words.at(-1)?.timeMs ?? -Infinity, progress.windowStartTimeMs);
  const voiceEndTimeMs = bursts.at(-1)?.endTimeMs ?? -Infinity;
  return { endTimeMs: wordTimeMs - voiceEndTimeMs > MAX_TRANSCRIPT_DELAY_MS ? wordTimeMs : voiceEndTimeMs };
}
