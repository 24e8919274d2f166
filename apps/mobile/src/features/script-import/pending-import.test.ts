import { deriveTitle } from './pending-import';

test.each([
  ['MARA_sides_v2.PDF', 'MARA sides v2'],
  ['Ep. 104 - Callback.pdf', 'Ep. 104 - Callback'],
  ['_.pdf', 'Untitled sides'],
  [`${'a'.repeat(119)} b.pdf`, 'a'.repeat(119)],
])('derives a valid title from fileName %s', (fileName, expectedTitle) => {
  expect(deriveTitle(fileName)).toBe(expectedTitle);
});
