import { toCardinal, toOrdinal } from 'n2words/en-US';

// Written forms that a script and a recognizer spell differently for the same speech.
const EXPANSIONS = new Map(
  Object.entries({
    alright: 'all right',
    capt: 'captain',
    col: 'colonel',
    det: 'detective',
    dr: 'doctor',
    dunno: 'dont know',
    etc: 'et cetera',
    gimme: 'give me',
    gonna: 'going to',
    gotta: 'got to',
    jr: 'junior',
    kinda: 'kind of',
    lemme: 'let me',
    lt: 'lieutenant',
    mph: 'miles per hour',
    mr: 'mister',
    mrs: 'missus',
    ms: 'miss',
    ok: 'okay',
    outta: 'out of',
    prof: 'professor',
    sgt: 'sergeant',
    sr: 'senior',
    vs: 'versus',
    wanna: 'want to',
  }),
);

function spellDigits(digits: string): string {
  return digits.replace(/\d/g, (digit) => (digit === '0' ? ' oh ' : ` ${toCardinal(digit)} `));
}

function spellNumber(digits: string): string {
  const isYear = /^(?:(?:1[1-9]|20)[1-9]\d|1[1-9]0[1-9])$/.test(digits);
  if (isYear) return `${toCardinal(digits.slice(0, 2))} ${spellNumber(digits.slice(2))}`;
  const isDigitSequence = /^0\d|^911$|\d{10}/.test(digits);
  return isDigitSequence ? spellDigits(digits) : toCardinal(digits);
}

function spellNumbers(text: string): string {
  return text
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/\$(\d+(?:\.\d(?!\d))?)/g, '$1 dollars ')
    .replace(/£(\d+(?:\.\d(?!\d))?)/g, '$1 pounds ')
    .replace(/(\d)\.(?=\d)/g, '$1 point ')
    .replace(/%/g, ' percent ')
    .replace(/:00\b/g, '')
    .replace(/\b([1-9]\d{0,8})(?:st|nd|rd|th)\b/g, (_ordinal, digits: string) => toOrdinal(digits))
    .replace(/\d+/g, (digits) => ` ${spellNumber(digits)} `);
}

/** Returns `text` as it is spoken: lower-case letters and spaces, with numbers and abbreviations spelled out. */
export function convertToSpokenForm(text: string): string {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/&/g, ' and ');
  const words = (/\d/.test(plainText) ? spellNumbers(plainText) : plainText).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => EXPANSIONS.get(word) ?? word).join(' ');
}
