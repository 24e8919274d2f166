import fc from 'fast-check';
import { createTestScript } from '../../../../test/test-scripts';
import { playsLoop, selectPracticeLines, WHOLE_SCENE_PLAN } from './practice-plan';

const SCRIPT = createTestScript({
  lines: [
    ['ROSE', 'She is back.'],
    ['DEV', 'I looked everywhere. Where is it?'],
    [null, 'Mara sits.'],
    ['MARA', 'It is gone. I sold it.'],
    [null, '(beat)'],
    ['MARA', 'Last week.'],
    ['DEV', 'You had no right. To whom?'],
    ['MARA', 'Your brother.'],
    ['DEV', 'Get out.'],
  ],
});

function selectLines(plan, { lines, myCharacterIds } = SCRIPT) {
  return selectPracticeLines(lines, myCharacterIds, { ...WHOLE_SCENE_PLAN, ...plan });
}

function selectTexts(plan, script) {
  return selectLines(plan, script).map(({ text }) => text);
}

describe('cues only', () => {
  test("keeps the actor's turns and the last sentence before each", () => {
    expect(selectTexts({ isCuesOnly: true })).toEqual([
      'Where is it?',
      'It is gone. I sold it.',
      '(beat)',
      'Last week.',
      'To whom?',
      'Your brother.',
    ]);
  });

  test('takes no cue from an excluded line', () => {
    const lines = SCRIPT.lines.map((line) => ({ ...line, isExcluded: line.id === 'line-2' }));

    expect(selectTexts({ isCuesOnly: true }, { ...SCRIPT, lines })[0]).toBe('She is back.');
  });

  test('keeps every line when the actor has none', () => {
    expect(selectLines({ isCuesOnly: true }, { ...SCRIPT, myCharacterIds: [] })).toEqual(SCRIPT.lines);
  });

  test('applies inside a line range', () => {
    const lineRange = { startLineIndex: 6, endLineIndex: 8 };

    expect(selectTexts({ isCuesOnly: true, lineRange })).toEqual(['To whom?', 'Your brother.']);
  });
});

test('a line range includes the parenthetical of its first line', () => {
  expect(selectTexts({ lineRange: { startLineIndex: 5, endLineIndex: 5 } })).toEqual(['(beat)', 'Last week.']);
});

describe('a drill', () => {
  test("cues a line inside a turn with the actor's previous sentence", () => {
    expect(selectLines({ drillLineIds: ['line-6'] })[0]).toMatchObject({ text: 'I sold it.', isCue: true });
  });

  test('gives consecutive lines one cue', () => {
    const actualTexts = selectTexts({ drillLineIds: ['line-4', 'line-6'] });

    expect(actualTexts).toEqual(['Where is it?', 'It is gone. I sold it.', '(beat)', 'Last week.']);
  });

  test('expects exactly the drilled lines, in script order', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(['line-4', 'line-6', 'line-8']), (drillLineIds) => {
        const actorLines = selectLines({ drillLineIds }).filter((line) => line.characterId !== null && !line.isCue);

        expect(actorLines.map(({ id }) => id)).toEqual([...drillLineIds].sort());
      }),
      { seed: 8 },
    );
  });

  test('does not loop', () => {
    expect(playsLoop({ ...WHOLE_SCENE_PLAN, isLooping: true, drillLineIds: ['line-4'] })).toBe(false);
  });
});
