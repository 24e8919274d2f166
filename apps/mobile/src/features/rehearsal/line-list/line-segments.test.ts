import fc from 'fast-check';
import { describeSegments, splitHiddenText, splitLineSegments } from './line-segments';

const TEXT = 'I came back -- (quietly) because you kept the key all winter.';

function createSegments(text, hideMode, progress) {
  return splitLineSegments(text, hideMode, { spokenWordCount: 0, linePromptText: null, ...progress });
}

function splitText(text, hideMode, progress) {
  const { spokenText, visibleText, hiddenText } = createSegments(text, hideMode, progress);
  return [spokenText, visibleText, hiddenText];
}

test.each([
  ['show', ['', TEXT, '']],
  ['first', ['', 'I came back ', '-- (quietly) because you kept the key all winter.']],
  ['hide', ['', '', TEXT]],
])('splits an unspoken line for hideMode %s', (hideMode, expectedSegments) => {
  expect(splitText(TEXT, hideMode)).toEqual(expectedSegments);
});

test('shows only half of a short line as its first words', () => {
  expect(splitText('Get out.', 'first')).toEqual(['', 'Get ', 'out.']);
});

test('reveals the spoken words of a hidden line', () => {
  expect(splitText('And did it hold?', 'hide', { spokenWordCount: 2 })).toEqual(['And did ', '', 'it hold?']);
});

test('reveals the words of a prompt that omits a direction', () => {
  const actualSegments = splitText(TEXT, 'hide', { spokenWordCount: 1, linePromptText: 'came back because you kept' });

  expect(actualSegments).toEqual(['I ', 'came back -- (quietly) because you kept ', 'the key all winter.']);
});

test('reveals every word after a prompt of the whole line', () => {
  const text = 'No, no, no, no, never.';

  expect(splitText(text, 'hide', { spokenWordCount: 2, linePromptText: text })).toEqual([
    'No, no, ',
    'no, no, never.',
    '',
  ]);
});

test.each([
  ["You can't think I'd actually--", 'Y c t I a--'],
  ['Twenty-four? "No," she’d said.', 'T-f? "N," s s.'],
  ['E\u0301coute, ¿dónde está?', 'E\u0301, ¿d e?'],
  ['Room 214.', 'R 2.'],
])('the first letters of %j are %j', (text, expectedText) => {
  expect(describeSegments(createSegments(text, 'firstLetters'))).toBe(expectedText);
});

test('the spans of first letters restore the line', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const spans = splitHiddenText(createSegments(text.trim(), 'firstLetters'));

      expect(spans.map((span) => span.text).join('')).toBe(text.trim());
    }),
    { seed: 8 },
  );
});
