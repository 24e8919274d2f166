import { describeTake } from './take-text';

test.each([
  [65, 65_000_000, '1:05 · 65 MB'],
  [59.6, 1, '1:00 · 1 MB'],
  [null, 2_000_000, 'Cut short · 2 MB'],
  [65, null, 'Video file missing'],
])('describes durationSec %s and byteCount %s as "%s"', (durationSec, byteCount, expectedText) => {
  expect(describeTake({ durationSec }, byteCount)).toBe(expectedText);
});
