import { createTestScript } from '../../../../test/test-scripts';
import { findLastTurnLineIndex, listStartLines } from './start-lines';

test("numbers a scene's dialogue from 1, and keeps each line's position in the script", () => {
  const script = createTestScript({
    lines: [
      ['DEV', 'Hello.'],
      [null, 'EXT. ROOF'],
      ['MARA', 'Did it hold?'],
      ['DEV', 'It held.'],
    ],
    scenes: [{ title: 'Roof', startOrder: 2, endOrder: 4 }],
  });

  expect(listStartLines(script, script.scenes[0].id)).toMatchObject([
    { number: 1, lineIndex: 1, lineOrder: 3, isMine: true },
    { number: 2, lineIndex: 2, lineOrder: 4, isMine: false },
  ]);
});

test.each([
  [['MARA', 'DEV', 'DEV'], 2],
  [['DEV', 'MARA', null, 'MARA'], 1],
  [['MARA', 'MARA'], 0],
])('the last turn of the speakers %j starts at lineIndex %d', (characterNames, expectedIndex) => {
  const script = createTestScript({ lines: characterNames.map((characterName) => [characterName, 'Hello.']) });

  expect(findLastTurnLineIndex(listStartLines(script, null))).toBe(expectedIndex);
});
