import {
  createRehearsalState,
  reduceRehearsal,
  splitDisplayWords,
  type RehearsalView,
} from '@rehearsal-reader/rehearsal-engine';
import type { TakePlan } from '../take/take-plan';

const PHRASE_WORD_COUNT = 4;

/** Consecutive dialogue lines of the actor. The line indexes are inclusive. */
export interface PrompterTurn {
  startLineIndex: number;
  endLineIndex: number;
  words: { text: string; lineIndex: number }[];
}

export function listPrompterTurns(lines: TakePlan['lines'], myCharacterIds: readonly string[]): PrompterTurn[] {
  const turns: PrompterTurn[] = [];
  let currentTurn: PrompterTurn | null = null;
  for (const [lineIndex, { characterId, isExcluded, text }] of lines.entries()) {
    if (characterId === null || isExcluded) continue;
    if (!myCharacterIds.includes(characterId)) {
      currentTurn = null;
      continue;
    }
    if (!currentTurn) {
      currentTurn = { startLineIndex: lineIndex, endLineIndex: lineIndex, words: [] };
      turns.push(currentTurn);
    }
    currentTurn.endLineIndex = lineIndex;
    currentTurn.words.push(...splitDisplayWords(text).map((word) => ({ text: word, lineIndex })));
  }
  return turns;
}

/** Returns the delay of the timer that the engine starts for `turn` with timed cues. */
export function calculateTimedDurationMs(turn: PrompterTurn, plan: TakePlan): number {
  const state = createRehearsalState({
    lines: plan.lines.slice(turn.startLineIndex, turn.endLineIndex + 1),
    myCharacterIds: plan.myCharacterIds,
    previousTurnDurationsMs: plan.previousTurnDurationsMs,
    settings: plan.configuration.settings,
    cueMode: 'timed',
  });
  const { commands } = reduceRehearsal(state, { type: 'started', timeMs: 0 });
  return commands.find((command) => command.type === 'startTimer')?.delayMs ?? Infinity;
}

export function countRecognizedWords(
  { words }: PrompterTurn,
  { currentLineIndex, spokenWordCount }: Pick<RehearsalView, 'currentLineIndex' | 'spokenWordCount'>,
): number {
  return words.filter(({ lineIndex }) => lineIndex < currentLineIndex).length + spokenWordCount;
}

function joinWords(words: PrompterTurn['words']): string {
  return words
    .map(({ text, lineIndex }, wordIndex) => (words[wordIndex + 1]?.lineIndex === lineIndex ? text : `${text} `))
    .join('')
    .trim();
}

/** Returns the phrase that holds the next word, and the phrase after it, because a transcript lags the actor. */
export function selectPhrases({ words }: PrompterTurn, spokenWordCount: number): string[] {
  const wordIndex = Math.min(spokenWordCount, words.length - 1);
  const phraseStartIndex = wordIndex - (wordIndex % PHRASE_WORD_COUNT);
  return [phraseStartIndex, phraseStartIndex + PHRASE_WORD_COUNT]
    .map((startIndex) => joinWords(words.slice(startIndex, startIndex + PHRASE_WORD_COUNT)))
    .filter((phrase) => phrase !== '');
}
