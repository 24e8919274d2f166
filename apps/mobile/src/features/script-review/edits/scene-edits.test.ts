import { createTestScript } from '../../../../test/test-scripts';
import { updateLine } from './line-edits';
import { mergeSceneWithPrevious, setSceneEnd, setSceneStart, splitScene } from './scene-edits';

function listExclusions({ lines }) {
  return lines.map(({ isExcluded }) => isExcluded);
}

test('excludes the lines before a new start', () => {
  expect(listExclusions(setSceneStart(createTestScript(), 2))).toEqual([true, true, false, false, false]);
});

test('excludes the lines after a new end, up to the next scene', () => {
  const script = splitScene(createTestScript(), 3, 'new-scene');

  expect(listExclusions(setSceneEnd(script, 0))).toEqual([false, true, true, false, false]);
});

test('restores the lines that an earlier start adds', () => {
  const script = setSceneStart(createTestScript(), 3);

  expect(listExclusions(setSceneStart(script, 1))).toEqual([true, false, false, false, false]);
});

test('keeps a line excluded while it stays inside the scene', () => {
  const script = updateLine(createTestScript(), 3, { isExcluded: true });

  expect(listExclusions(setSceneStart(script, 1))).toEqual([true, false, false, true, false]);
});

test('gives a new scene a title that no other scene has', () => {
  const script = createTestScript({ scenes: [{ title: 'Scene 2', startOrder: 1, endOrder: 5 }] });

  expect(splitScene(script, 2, 'new-scene').scenes).toMatchObject([{ title: 'Scene 2' }, { title: 'Scene 3' }]);
});

test('merging two scenes reverses their split', () => {
  const script = createTestScript();

  expect(mergeSceneWithPrevious(splitScene(script, 2, 'new-scene'), 1)).toEqual(script);
});
