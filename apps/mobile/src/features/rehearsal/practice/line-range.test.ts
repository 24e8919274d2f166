import { createTestScript } from '../../../../test/test-scripts';
import { formatLineRange, normalizeLineRange } from './line-range';

const { lines } = createTestScript({
  lines: [
    [null, 'INT. BOATHOUSE'],
    ['DEV', 'Where is it?'],
    [null, 'She sits.'],
    ['MARA', 'I sold it.'],
    ['DEV', 'To whom?'],
  ],
});

test('a range of all dialogue is the whole scene', () => {
  expect(normalizeLineRange({ startLineIndex: 1, endLineIndex: 4 }, lines)).toBeNull();
});

test("a reversed range extends to the scene's end", () => {
  const actualRange = normalizeLineRange({ startLineIndex: 3, endLineIndex: 1 }, lines);

  expect(actualRange).toEqual({ startLineIndex: 3, endLineIndex: 4 });
});

test.each([
  [3, 4, 'Lines 2–3'],
  [3, 3, 'Line 2'],
])('formats indexes %i to %i as %j, counting only dialogue', (startLineIndex, endLineIndex, expectedText) => {
  expect(formatLineRange({ startLineIndex, endLineIndex }, lines)).toBe(expectedText);
});
