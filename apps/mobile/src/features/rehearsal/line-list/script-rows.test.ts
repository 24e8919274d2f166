import { createTestScript } from '../../../../test/test-scripts';
import { createScriptRows } from './script-rows';

function createRows(...lines) {
  return createScriptRows(createTestScript({ lines }).lines);
}

test("puts a parenthetical in the row of its speaker's dialogue", () => {
  const rows = createRows(['DEV', 'Hello?'], [null, '(on phone)'], ['MARA', "It's me."]);

  expect(rows).toMatchObject([
    { lineIndex: 0, parentheticals: [] },
    { lineIndex: 2, parentheticals: ['(on phone)'], isContinuation: false },
  ]);
});

test('names the speaker once in a speech that a parenthetical splits', () => {
  const rows = createRows(['MARA', 'I sold it.'], [null, '(pause)'], ['MARA', 'Last week.']);

  expect(rows).toMatchObject([{ isContinuation: false }, { parentheticals: ['(pause)'], isContinuation: true }]);
});

test('names the speaker again after action', () => {
  const rows = createRows(['MARA', 'I sold it.'], [null, 'Dev sits down.'], ['MARA', 'Last week.']);

  expect(rows).toMatchObject([{ isContinuation: false }, { isDialogue: false }, { isContinuation: false }]);
});

test.each(['[Exit.]', '(She leaves.)'])('does not give %s to the next speaker', (direction) => {
  const rows = createRows(['MARA', 'Goodbye.'], [null, direction], [null, '(quietly)'], ['DEV', 'Stay.']);

  expect(rows).toMatchObject([{ lineIndex: 0 }, { isDialogue: false }, { parentheticals: ['(quietly)'] }]);
});

test('keeps a parenthetical that no dialogue follows', () => {
  expect(createRows(['MARA', 'Goodbye.'], [null, '(hangs up)'])).toMatchObject([{ lineIndex: 0 }, { lineIndex: 1 }]);
});
