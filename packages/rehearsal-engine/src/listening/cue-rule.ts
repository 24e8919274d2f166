import { MATCH_SCORE } from './alignment';
import type { SpeechTiming } from './speech-timing';
import { countSpokenWords, getScores, type TurnProgress } from './turn-progress';

const MISSING_ENDING_SILENCE_MS = 2800;

export function planCue(
  progress: TurnProgress,
  speech: SpeechTiming,
  { cuePauseMs, matchThreshold }: { cuePauseMs: number; matchThreshold: number },
): { timeMs: number; isEndingRecognized: boolean } | null {
  const { words, phonemes, isCutOff } = progress.expectedTurn;
  if (countSpokenWords(progress) === words.length) {
    return { timeMs: speech.endTimeMs + (isCutOff ? 0 : cuePauseMs), isEndingRecognized: true };
  }
  if (Math.max(...getScores(progress)) < matchThreshold * MATCH_SCORE * phonemes.length) return null;
  return { timeMs: speech.endTimeMs + MISSING_ENDING_SILENCE_MS, isEndingRecognized: false };
}
