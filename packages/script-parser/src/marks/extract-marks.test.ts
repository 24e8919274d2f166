import { expect, test } from 'vitest';
import { createPage, parseGeneratedPages, parseRows } from '../../dev/parse-generated';
import { SCENE_ROWS, SCENE_SPEECHES } from '../../dev/sample-scene';
import { getRowY } from '../../dev/script-layout';
import { formatLines, formatSpeeches } from '../../dev/script-summary';

const RED_STYLE = { font: 'HelveticaBold', fontSize: 10, color: [0.9, 0, 0] };

const createLeftMark = (text, rowIndex, style = RED_STYLE) => ({ text, x: 20, y: getRowY(rowIndex), ...style });
const createRightMark = (text, rowIndex, style = RED_STYLE) => ({ text, x: 480, y: getRowY(rowIndex), ...style });

function convertToAnnotation({ text, x, y }) {
  return {
    subtype: 'FreeText',
    text,
    points: [
      { x, y: y - 14 },
      { x: x + 60, y: y + 6 },
    ],
  };
}

test.each([
  ['START', 'END'],
  ['Begin here >>', '<< Stop here'],
  ['START SC. 2', 'END OF SCENE 2'],
  ['1st scene START', '1st scene END'],
  ['Your scene starts here', 'Your scene ends here'],
  ['MARA START', 'MARA FINISH'],
  ['FROM HERE', 'TO HERE'],
  ['S T A R T', 'E N D'],
  ['IN', 'OUT'],
  ['SC. 2 IN -->', '<-- OUT'],
  ['START', 'CUT'],
  ['START2', 'END2'],
  ['Starting here', 'Ending here'],
  ['START - ACT 1', 'END - ACT 1'],
])('performs only the speeches from "%s" to "%s"', async (startText, endText) => {
  const script = await parseRows(SCENE_ROWS, { texts: [createLeftMark(startText, 3), createRightMark(endText, 10)] });

  expect(formatSpeeches(script)).toEqual(SCENE_SPEECHES.slice(1, 4));
});

test.each([
  ['in the font of the script', { texts: [createLeftMark('START', 3, {}), createRightMark('END', 10, {})] }],
  ['right of a speaker label', { texts: [createRightMark('Start', 3, {}), createRightMark('Stop', 10, {})] }],
  ['between rows', { texts: [createLeftMark('START', 2), createLeftMark('END', 11)] }],
  [
    'at an angle',
    { texts: [createLeftMark('START', 3, { angleDegrees: 20 }), createRightMark('END', 10, { angleDegrees: 20 })] },
  ],
  [
    'in annotations',
    { annotations: [createLeftMark('START', 3), createRightMark('END', 10)].map(convertToAnnotation) },
  ],
])('reads marks %s', async (_, overlay) => {
  expect(formatSpeeches(await parseRows(SCENE_ROWS, overlay))).toEqual(SCENE_SPEECHES.slice(1, 4));
});

test('gives the same lines with marks as without them', async () => {
  const script = await parseRows(SCENE_ROWS, { texts: [createLeftMark('START', 3), createRightMark('END', 10)] });

  expect(formatLines(script)).toEqual(SCENE_SPEECHES);
});

test('makes a scene of each pair of marks', async () => {
  const texts = [
    createLeftMark('START', 0),
    createRightMark('END', 4),
    createLeftMark('START', 9),
    createRightMark('END', 13),
  ];

  const script = await parseRows(SCENE_ROWS, { texts });

  expect(script.scenes).toEqual([
    { title: 'Scene 1', startOrder: 1, endOrder: 2 },
    { title: 'Scene 2', startOrder: 4, endOrder: 5 },
  ]);
});

test('starts a second scene at "END 1 / START 2"', async () => {
  const texts = [createLeftMark('START 1', 0), createLeftMark('END 1 / START 2', 5), createRightMark('END 2', 13)];

  const { scenes } = await parseRows(SCENE_ROWS, { texts });

  expect(scenes.map((scene) => scene.startOrder)).toEqual([1, 3]);
});

test('excludes the speeches between STOP and CONTINUE', async () => {
  const texts = [
    createLeftMark('START', 0),
    createRightMark('STOP', 4),
    createLeftMark('CONTINUE', 9),
    createRightMark('END', 13),
  ];

  expect(formatSpeeches(await parseRows(SCENE_ROWS, { texts }))).toEqual(SCENE_SPEECHES.toSpliced(2, 1));
});

test('does not take the heading "END OF ACT ONE" for a mark', async () => {
  const heading = { text: 'END OF ACT ONE', x: 250, y: getRowY(5), font: 'HelveticaBold' };

  const script = await parseRows(SCENE_ROWS, { texts: [createLeftMark('START', 0), heading] });

  expect(formatSpeeches(script)).toEqual(SCENE_SPEECHES);
});

test('performs to the end of the document after a START without an END', async () => {
  const script = await parseRows(SCENE_ROWS, { texts: [createLeftMark('START', 6)] });

  expect(formatSpeeches(script)).toEqual(SCENE_SPEECHES.slice(2));
});

test.each(['IN', 'OUT', 'CUT'])('excludes nothing for "%s" in the margin without its counterpart', async (text) => {
  const script = await parseRows(SCENE_ROWS, { texts: [createLeftMark(text, 6)] });

  expect(formatSpeeches(script)).toEqual(SCENE_SPEECHES);
});

test.each(['IN', 'OUT', 'CUT'])('ignores "%s" in the margin between START and END', async (text) => {
  const texts = [createLeftMark('START', 3), createLeftMark(text, 6), createRightMark('END', 10)];

  const script = await parseRows(SCENE_ROWS, { texts });

  expect(formatSpeeches(script)).toEqual(SCENE_SPEECHES.slice(1, 4));
});

test.each(['FYI', 'F.Y.I.', 'For context only', 'INFO ONLY - DO NOT PREPARE', 'Not needed for the tape'])(
  'excludes a page that is marked "%s"',
  async (text) => {
    const fyiPage = createPage(['                    ANA', '          Is it open?'], {
      texts: [createLeftMark(text, -3)],
    });

    const script = await parseGeneratedPages(createPage(SCENE_ROWS), fyiPage);

    expect(script.lines.filter((line) => line.isExcluded)).toMatchObject([{ character: 'ANA', text: 'Is it open?' }]);
  },
);

test('excludes only the speeches below an FYI mark that follows START', async () => {
  const script = await parseRows(SCENE_ROWS, { texts: [createLeftMark('START', 0), createLeftMark('FYI', 9)] });

  expect(formatSpeeches(script)).toEqual(SCENE_SPEECHES.slice(0, 3));
});

test('keeps a margin note as a stage direction, outside the speech next to it', async () => {
  const script = await parseRows(SCENE_ROWS, { texts: [createRightMark('Take your time', 4)] });

  expect(formatLines(script)).toEqual(SCENE_SPEECHES.toSpliced(2, 0, 'Take your time'));
});
