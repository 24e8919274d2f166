import { MAX_LINE_TEXT_LENGTH } from '@rehearsal-reader/contracts';
import { createTestScript } from '../../../../test/test-scripts';
import {
  deleteLine,
  findMergeConflict,
  insertLine,
  mergeLineWithNext,
  restoreLine,
  splitLine,
  updateLine,
} from './line-edits';

const TWO_SCENES = [
  { title: 'First', startOrder: 1, endOrder: 1 },
  { title: 'Second', startOrder: 5, endOrder: 5 },
];

test('splits a line into two lines of the same character', () => {
  const script = createTestScript({ lines: [['MARA', 'Stop. Come back.']] });

  expect(splitLine(script, 0, 6, 'new-line').lines).toMatchObject([
    { characterId: 'character-1', text: 'Stop.' },
    { characterId: 'character-1', text: 'Come back.' },
  ]);
});

test("gives a merged line the first line's character", () => {
  const script = createTestScript({
    lines: [
      ['MARA', 'Stop.'],
      ['DEV', 'Come back.'],
    ],
  });

  expect(mergeLineWithNext(script, 0).lines).toMatchObject([{ characterId: 'character-1', text: 'Stop. Come back.' }]);
});

test('keeps dialogue spoken when it merges into a stage direction', () => {
  const script = createTestScript({
    lines: [
      [null, 'Stop.'],
      ['DEV', 'Come back.'],
    ],
  });

  expect(mergeLineWithNext(script, 0).lines).toMatchObject([{ characterId: 'character-1' }]);
});

test.each([
  [MAX_LINE_TEXT_LENGTH, null],
  [MAX_LINE_TEXT_LENGTH + 1, 'too_long'],
])('a merge to length %i has the conflict %s', (mergedLength, expectedConflict) => {
  const script = createTestScript({
    lines: [
      ['MARA', 'a'.repeat(mergedLength - 2)],
      ['MARA', 'b'],
    ],
  });

  expect(findMergeConflict(script, 0)).toBe(expectedConflict);
});

test('refuses to merge an excluded line with a performed one', () => {
  const script = updateLine(createTestScript(), 1, { isExcluded: true });

  expect(findMergeConflict(script, 0)).toBe('exclusion_differs');
});

test("adds a line that is inserted before a scene's first line to that scene", () => {
  const script = createTestScript({ scenes: TWO_SCENES });

  const { lines, scenes } = insertLine(script, 4, 'before', { id: 'new-line', characterId: null, text: 'Night.' });

  expect(lines[scenes[1].startLineIndex].text).toBe('Night.');
});

test('deletes a scene with its only line', () => {
  const script = createTestScript({ scenes: TWO_SCENES });

  expect(deleteLine(script, 0).scenes).toMatchObject([{ title: 'Second', startLineIndex: 3, endLineIndex: 3 }]);
});

test.each([
  [1, [{ endLineIndex: 1 }, { startLineIndex: 4 }]],
  [3, [{ endLineIndex: 0 }, { startLineIndex: 3 }]],
])('extends the nearest scene to the restored lineIndex %i', (lineIndex, expectedScenes) => {
  const script = createTestScript({ scenes: TWO_SCENES });

  expect(restoreLine(script, lineIndex).scenes).toMatchObject(expectedScenes);
});
