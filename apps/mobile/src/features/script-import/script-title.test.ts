import { deriveTitle } from './script-title';

test.each([
  ['brick-and-steel.pdf', 'Brick and Steel'],
  ['MARA_sides_v2.PDF', 'MARA Sides v2'],
  ['the%20émigré.pdf', 'The Émigré'],
  ['pilot-2026-03-01-final.pdf', 'Pilot 2026-03-01 Final'],
  ['Ep. 104 - Self-Tape.pdf', 'Ep. 104 - Self-Tape'],
])('converts fileName %s to the title %s', (fileName, expectedTitle) => {
  expect(deriveTitle(fileName)).toBe(expectedTitle);
});

test('returns the default title for a name with no words', () => {
  expect(deriveTitle('_.pdf')).toBe('Untitled sides');
});

test('truncates a long name, and leaves no trailing space', () => {
  expect(deriveTitle(`${'A'.repeat(119)} b.pdf`)).toBe('A'.repeat(119));
});
