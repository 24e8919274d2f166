import { expect, test } from 'vitest';
import { encodePhonemes } from './phonemes';

test.each([
  ['a nice', 'an ice'],
  ['knight', 'night'],
  ['write', 'right'],
  ['eye', 'I'],
  ['alright', 'all right'],
  ['Café', 'cafe'],
  ['Mr. & Mrs.', 'mister and missus'],
  ['1984', 'nineteen eighty-four'],
  ['1905', 'nineteen oh five'],
  ['21st', 'twenty first'],
  ['6:05', 'six oh five'],
  ['2.5%', 'two point five percent'],
  ['£20', 'twenty pounds'],
  ['911', 'nine one one'],
  ['Um, well, uh, yes', 'well yes'],
])('encodes %j like %j', (writtenText, spokenText) => {
  expect(encodePhonemes(writtenText)).toBe(encodePhonemes(spokenText));
});
