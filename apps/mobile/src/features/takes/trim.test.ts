import { calculatePresetTrim, moveTrimEnd, moveTrimStart } from './trim';

test.each([
  ['keeps 1 s before the first line and 2 s after the last', 5, 20, { startSec: 4, endSec: 22 }],
  ['stays inside the video', 0.5, 29, { startSec: 0, endSec: 30 }],
  ['cuts nothing when the line times are unknown', null, null, { startSec: 0, endSec: 30 }],
])('the preset trim %s', (_description, firstLineStartSec, lastLineEndSec, expectedTrim) => {
  expect(calculatePresetTrim({ firstLineStartSec, lastLineEndSec }, 30)).toEqual(expectedTrim);
});

test('a start past the end moves the end', () => {
  expect(moveTrimStart({ startSec: 4, endSec: 10 }, 12)).toEqual({ startSec: 12, endSec: 13 });
});

test('an end before the start moves the start', () => {
  expect(moveTrimEnd({ startSec: 4, endSec: 10 }, 3)).toEqual({ startSec: 2, endSec: 3 });
});
