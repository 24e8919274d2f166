import { expect, test } from 'vitest';
import { parseGeneratedPages, parseRows } from '../../dev/parse-generated';
import { SCENE_ELEMENTS, SCENE_ROWS, SCENE_SPEECHES } from '../../dev/sample-scene';
import { layOutScript } from '../../dev/script-layout';
import { formatSpeeches } from '../../dev/script-summary';
import { parseText } from '../parse-text';

test('does not take a shouted STOP for a mark', async () => {
  const script = await parseRows(['                    DEV', '          STOP', '', ...SCENE_ROWS]);

  expect(formatSpeeches(script)).toEqual(['DEV > STOP', ...SCENE_SPEECHES]);
});

test.each([
  ['START', 'STOP'],
  ['IN', 'OUT'],
])('does not take the speeches "%s" and "%s" for a pair of marks', async (firstText, secondText) => {
  const elements = [...SCENE_ELEMENTS, { character: 'DEV', text: firstText }, { character: 'MARA', text: secondText }];

  const script = await parseGeneratedPages(...layOutScript(elements));

  expect(formatSpeeches(script)).toEqual([...SCENE_SPEECHES, `DEV > ${firstText}`, `MARA > ${secondText}`]);
});

test('does not take typed speeches for a pair of marks', () => {
  const script = parseText('ANA\nBreathe.\nBO\nIN\nANA\nGood.\nBO\nOUT\nANA\nAgain.');

  expect(script.lines.map((line) => line.text)).toEqual(['Breathe.', 'IN', 'Good.', 'OUT', 'Again.']);
});
