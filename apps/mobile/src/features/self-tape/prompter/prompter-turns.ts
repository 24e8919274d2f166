import { isDialogueLine, splitDisplayWords, type RehearsalView } from '@rehearsal-reader/rehearsal-engine';
import type { ScriptLine } from '../../scripts/script';

/** Consecutive dialogue lines of the actor. The line indexes are inclusive. */
export interface PrompterTurn {
  startLineIndex: number;
  endLineIndex: number;
  lines: ScriptLine[];
  /** Each `text` includes the space that follows the word. */
  words: { text: string; lineIndex: number }[];
}

export function listPrompterTurns(lines: readonly ScriptLine[], myCharacterIds: readonly string[]): PrompterTurn[] {
  const turns: PrompterTurn[] = [];
  let currentTurn: PrompterTurn | null = null;
  for (const [lineIndex, line] of lines.entries()) {
    if (!isDialogueLine(line)) continue;
    const { characterId, text } = line;
    if (!myCharacterIds.includes(characterId)) {
      currentTurn = null;
      continue;
    }
    if (!currentTurn) {
      currentTurn = { startLineIndex: lineIndex, endLineIndex: lineIndex, lines: [], words: [] };
      turns.push(currentTurn);
    }
    currentTurn.endLineIndex = lineIndex;
    currentTurn.lines.push(line);
    currentTurn.words.push(...splitDisplayWords(`${text} `).map((word) => ({ text: word, lineIndex })));
  }
  return turns;
}

export function countRecognizedWords(
  { words }: PrompterTurn,
  { currentLineIndex, spokenWordCount }: Pick<RehearsalView, 'currentLineIndex' | 'spokenWordCount'>,
): number {
  return words.filter(({ lineIndex }) => lineIndex < currentLineIndex).length + spokenWordCount;
}
