import { expect, test } from 'vitest';
import { parseRows } from '../../dev/parse-generated';
import { SCENE_ROWS, SCENE_SPEECHES } from '../../dev/sample-scene';
import { getRowY } from '../../dev/script-layout';
import { formatSpeeches } from '../../dev/script-summary';

// The rectangle around the second and third speeches.
const [LEFT, RIGHT, TOP, BOTTOM] = [170, 420, getRowY(3) - 10, getRowY(7) + 3];

const createLine = (startX, startY, endX, endY) => [
  { x: startX, y: startY },
  { x: endX, y: endY },
];
const createHorizontalLine = (y, left = LEFT, right = RIGHT) => createLine(left, y, right, y);

const CROSS = [createLine(LEFT, TOP, RIGHT, BOTTOM), createLine(RIGHT, TOP, LEFT, BOTTOM)];
const SCRIBBLE = Array.from({ length: 13 }, (_, index) => ({
  x: [LEFT, RIGHT][index % 2],
  y: TOP + ((BOTTOM - TOP) * index) / 12,
}));
const BOX = [...createHorizontalLine(TOP), ...createHorizontalLine(BOTTOM, RIGHT, LEFT), { x: LEFT, y: TOP }];
const FREEHAND_BRACKET = [
  ...createLine(100, getRowY(4) + 3, 101, getRowY(3)),
  ...createLine(100, TOP, 250, TOP + 1),
  ...createLine(400, TOP, 540, TOP + 1),
];
const SECOND_SPEECH_CORNERS = createLine(LEFT, getRowY(4) - 10, RIGHT, getRowY(4) + 3);

test.each([
  ['an X', { polylines: CROSS }],
  ['a slash', { polylines: CROSS.slice(1) }],
  ['an X of line annotations', { annotations: CROSS.map((points) => ({ subtype: 'Line', points })) }],
  ['a scribble of ink', { annotations: [{ subtype: 'Ink', points: SCRIBBLE }] }],
])('excludes the speeches under %s', async (_, overlay) => {
  expect(formatSpeeches(await parseRows(SCENE_ROWS, overlay))).toEqual(SCENE_SPEECHES.toSpliced(1, 2));
});

test.each([
  ['a drawn line', { polylines: [createHorizontalLine(getRowY(4) - 3)] }],
  ['a strike-out annotation', { annotations: [{ subtype: 'StrikeOut', points: SECOND_SPEECH_CORNERS }] }],
  ['a nearly horizontal slash', { polylines: [createLine(100, TOP, 540, getRowY(4) + 3)] }],
])('excludes a speech that is struck through by %s', async (_, overlay) => {
  expect(formatSpeeches(await parseRows(SCENE_ROWS, overlay))).toEqual(SCENE_SPEECHES.toSpliced(1, 1));
});

test('excludes a short speech that a curved slash passes beside', async () => {
  const rows = SCENE_ROWS.with(4, '          No.');
  const curve = [...createLine(RIGHT, TOP, 350, getRowY(5)), ...createLine(270, getRowY(7) - 4, LEFT, getRowY(8) + 2)];

  expect(formatSpeeches(await parseRows(rows, { polylines: [curve] }))).toEqual(SCENE_SPEECHES.toSpliced(1, 2));
});

test('excludes only the struck words of a speech', async () => {
  const script = await parseRows(SCENE_ROWS, { polylines: [createHorizontalLine(getRowY(1) - 3, 300)] });

  expect(script.lines.slice(0, 2)).toMatchObject([
    { character: 'MARA', text: 'You kept the key', isExcluded: false },
    { character: 'MARA', text: 'all this time?', isExcluded: true },
  ]);
});

test.each([
  ['an underline', { polylines: [createHorizontalLine(getRowY(4) + 1)] }],
  ['a freehand bracket', { annotations: [{ subtype: 'Ink', points: FREEHAND_BRACKET }] }],
  ['a box', { polylines: [BOX] }],
  ['an arrow in the margin', { polylines: [createLine(40, TOP, 160, BOTTOM)] }],
  ['a highlight', { annotations: [{ subtype: 'Highlight', points: SECOND_SPEECH_CORNERS }] }],
])('excludes nothing for %s', async (_, overlay) => {
  expect(formatSpeeches(await parseRows(SCENE_ROWS, overlay))).toEqual(SCENE_SPEECHES);
});
