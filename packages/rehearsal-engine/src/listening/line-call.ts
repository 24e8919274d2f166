import type { SpeechTiming } from './speech-timing';
import type { TurnProgress } from './turn-progress';

const LINE_CALL_SILENCE_MS = 500;

export function findLineCallTimeMs(progress: TurnProgress, speech: SpeechTiming): number | null {
  const callIndex = progress.words.length - (progress.words.at(-1)?.text === 'please' ? 2 : 1);
  const callWord = progress.words[callIndex];
  if (callWord?.text !== 'line') return null;
  const previousScores = progress.words[callIndex - 1]?.scores ?? progress.windowStartScores;
  const isInScript = Math.max(...callWord.scores) - Math.max(...previousScores) > 8;
  return isInScript ? null : speech.endTimeMs + LINE_CALL_SILENCE_MS;
}
