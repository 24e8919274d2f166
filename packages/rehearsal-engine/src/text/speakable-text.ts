import { maskDirections } from './directions';

/** Respellings by name, such as `{ Niamh: 'Neev' }`. A name matches as a whole word, in any case. */
export type Pronunciations = Readonly<Record<string, string>>;

// A synthesizer spells out a word in capitals. Scripts use capitals for emphasis, so only these keep them.
const INITIALISMS = new Set(
  'AI ATM BBC CCTV CEO CIA CNN CPR DA DC DEA DJ DMV DNA DUI EMT ER ETA FBI GPS HIV HQ HR ICU ID IQ IRS IV KGB LA LAPD MIT MRI NHS NSA NYC NYPD NYU OK PM PTSD SUV TV UCLA UK USA USB VIP'.split(
    ' ',
  ),
);
const UPPERCASE_WORD = /(?<![\p{L}\p{N}])\p{Lu}[\p{Lu}'’]*\p{Lu}(?![\p{L}\p{N}])/gu;
const DASH = /\s*(?:-{2,}|[–—]+|(?<!\S)-(?!\d)|-(?!\S))\s*/g;

export function applyPronunciations(text: string, pronunciations: Pronunciations): string {
  return Object.entries(pronunciations).reduce((respelledText, [name, respelling]) => {
    if (!name.trim() || !respelling.trim() || !text.toLowerCase().includes(name.toLowerCase())) return respelledText;
    const escapedName = name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return respelledText.replace(new RegExp(`(?<!\\p{L})${escapedName}(?!\\p{L})`, 'giu'), () => respelling);
  }, text);
}

/** Rewrites dialogue for a synthesizer: no inline directions, emphasis marks, words in capitals or dashes. */
export function createSpeakableText(text: string, pronunciations: Pronunciations): string {
  return applyPronunciations(maskDirections(text), pronunciations)
    .replace(/[*_]/g, '')
    .replace(/\s+/g, ' ')
    .replace(UPPERCASE_WORD, (word) => (INITIALISMS.has(word) ? word : word.charAt(0) + word.slice(1).toLowerCase()))
    .replace(DASH, ', ')
    .replace(/([.!?,;:…]),/g, '$1')
    .replace(/^[\s,]+|[\s,]+(?=[!?"”]*$)/g, '');
}
