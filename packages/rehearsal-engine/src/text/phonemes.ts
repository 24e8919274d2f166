import { convertToSpokenForm } from './spoken-form';

// Ordered English letter-to-sound rules. Capitals stand for sounds with no letter of their own:
// S as in "she" and "chew", T as in "the".
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/\b[kg]n|gn\b/g, 'n'],
  [/\bwr/g, 'r'],
  [/wh/g, 'w'],
  [/mb\b/g, 'm'],
  [/ph/g, 'f'],
  [/\Bgh/g, ''],
  [/ould/g, 'ud'],
  [/t?ch|sh|[tsc]i(?=[oa])/g, 'S'],
  [/th/g, 'T'],
  [/c(?=[eiy])/g, 's'],
  [/d?ge\b/g, 'j'],
  [/qu/g, 'kw'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 's'],
  [/([aeiouy][^aeiouy ]+)e(?=[sd]?\b)/g, '$1'],
  [/\By|y\b/g, 'i'],
  [/e[ea]|ie/g, 'i'],
  [/oo|ew|ou\b/g, 'u'],
  [/([aeiou])(?:[aeiou]+|[wh](?![aeiou]))/g, '$1'],
  [/(.)\1+/g, '$1'],
];

/**
 * Encodes `text` as approximate phonemes, one per character, with no word boundaries: "a nice" and "an ice" are equal.
 * Letters of other alphabets stand for themselves.
 */
export function encodePhonemes(text: string): string {
  return SPELLING_RULES.reduce(
    (phonemes, [spelling, sound]) => phonemes.replace(spelling, sound),
    convertToSpokenForm(text),
  ).replaceAll(' ', '');
}
