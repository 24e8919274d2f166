import { maskDirections } from './directions';
import { splitDisplayWords, splitSpokenWords } from './words';

const SENTENCE_ENDING = /[.!?。！？]["'”’»」*_\s]*$/;
// An ellipsis, an initial and a title end in a period but do not end a sentence. "I." is a word, not an initial.
const NON_TERMINAL_PERIOD =
  /(?:\. ?\. ?|\.\p{L}|^\P{L}*(?:(?!I)\p{Lu}|Mrs?|Ms|Dr|Prof|St|Sgt|Lt|Capt|Col|Gen|Det|Rev|Mt|vs))\.\P{L}*$/u;
const LOWERCASE_START = /^[^\p{L}\p{N}]*\p{Ll}/u;

/** `previousText` is the previous spoken word and all punctuation up to `word`. */
function isSentenceBoundary(previousText: string, word: string): boolean {
  return SENTENCE_ENDING.test(previousText) && !NON_TERMINAL_PERIOD.test(previousText) && !LOWERCASE_START.test(word);
}

/** Returns the suffix of `text` that starts at its last spoken sentence, or all of `text` if it has only one. */
export function extractLastSentence(text: string): string {
  const displayWords = splitDisplayWords(text);
  const firstWord = splitSpokenWords(text).findLast((word, index, spokenWords) => {
    const previousWord = spokenWords[index - 1];
    if (!previousWord) return false;
    const previousText = displayWords.slice(previousWord.displayWordIndex, word.displayWordIndex).join('');
    return isSentenceBoundary(maskDirections(previousText), word.text);
  });
  return displayWords.slice(firstWord?.displayWordIndex).join('');
}
