import type { PrompterTurn } from './prompter-turns';

// This many Latin characters fit on one row of an upright phone, at the prompter's font size.
const MAX_PHRASE_LENGTH = 14;
// Limits a phrase of Chinese or Japanese, whose characters are twice as wide.
const MAX_PHRASE_WORD_COUNT = 6;
// A transcript lags the actor, so the phrases after the current one are visible too.
const VISIBLE_PHRASE_COUNT = 3;

interface Phrase {
  text: string;
  startWordIndex: number;
}

function splitPhrases(words: PrompterTurn['words']): Phrase[] {
  const phrases: Phrase[] = [];
  for (const [wordIndex, { text }] of words.entries()) {
    const phrase = phrases.at(-1);
    const fitsPhrase =
      phrase !== undefined &&
      (phrase.text + text).trim().length <= MAX_PHRASE_LENGTH &&
      wordIndex - phrase.startWordIndex < MAX_PHRASE_WORD_COUNT;
    if (fitsPhrase) phrase.text += text;
    else phrases.push({ text, startWordIndex: wordIndex });
  }
  return phrases;
}

/** Returns the phrase that holds the next word and those after it, or else the last phrases of the turn. */
export function selectPhrases({ words }: PrompterTurn, spokenWordCount: number): string[] {
  const phrases = splitPhrases(words);
  const currentIndex = phrases.findLastIndex(({ startWordIndex }) => startWordIndex <= spokenWordCount);
  const startIndex = Math.max(0, Math.min(currentIndex, phrases.length - VISIBLE_PHRASE_COUNT));
  return phrases.slice(startIndex, startIndex + VISIBLE_PHRASE_COUNT).map(({ text }) => text.trim());
}
