import { convertToSpokenForm } from './spoken-form';

// Ordered English letter-to-sound rules. Capitals stand for sounds with no letter of their own:
// S as in "she" and "chew", T as in "the", I as in "my".
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/\b[kg]n|gn\b/g, 'n'],
  [/\bwr/g, 'r'],
  [/wh/g, 'w'],
  [/mb\b/g, 'm'],
  [/ph/g, 'f'],
  [/\beye|\bi(?=[md]?\b)/g, 'I'],
  [/(?<![aeiou])i(?=gh|[ln]ds?\b|[^aeiouy ]e[sd]?\b)/g, 'I'],
  [/\b([^aeiou ]{1,3})(?:y|ie|ye|uy)\b/g, '$1I'],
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
  [/([aeiouyI][^aeiouyI ]+)e(?=[sd]?\b)/g, '$1'],
  [/\By|y\b/g, 'i'],
  [/e[ea]|ie/g, 'i'],
  [/nd\b/g, 'n'],
  [/oo|ew|ou\b/g, 'u'],
  [/([aeiou])(?:[aeiou]+|[wh](?![aeiou]))/g, '$1'],
  [/(.)\1+/g, '$1'],
];

// Sounds that recognizers omit or spell freely, such as "um", "Mm-hmm." and "Ugh!".
const VOCALIZATION =
  /(?:^| )(?:m*h+m+|mm+|u+[hm]+|huh|erm?|a+[hw]+|[au]+r*gh+|o+h+|oof|sh+|ps+t|pf+t|tsk|(?:ha)+h?|heh)(?= |$)/g;

/**
 * Encodes `text` as approximate phonemes, one per character, with no word boundaries: "a nice" and "an ice" are equal.
 * Vocalizations have no phonemes. Letters of other alphabets stand for themselves.
 */
export function encodePhonemes(text: string): string {
  return SPELLING_RULES.reduce(
    (phonemes, [spelling, sound]) => phonemes.replace(spelling, sound),
    convertToSpokenForm(text).replace(VOCALIZATION, ''),
  ).replaceAll(' ', '');
}
