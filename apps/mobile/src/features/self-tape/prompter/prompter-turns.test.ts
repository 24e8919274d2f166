import { createTestScript } from '../../../../test/test-scripts';
import { countRecognizedWords, listPrompterTurns } from './prompter-turns';

const { lines, myCharacterIds } = createTestScript({
  lines: [
    ['MARA', 'You stayed.'],
    [null, '(beat)'],
    ['MARA', 'All winter, in this cold old house?'],
    ['DEV', 'Yes.'],
    ['MARA', 'Why?'],
  ],
});
const turns = listPrompterTurns(lines, myCharacterIds);

test("a reader's line ends a turn, and a stage direction does not", () => {
  expect(turns).toMatchObject([
    { startLineIndex: 0, endLineIndex: 2 },
    { startLineIndex: 4, endLineIndex: 4 },
  ]);
});

test("the recognized word count includes the turn's earlier lines", () => {
  expect(countRecognizedWords(turns[0], { currentLineIndex: 2, spokenWordCount: 3 })).toBe(5);
});

test("a turn's lines omit stage directions", () => {
  expect(turns[0].lines).toEqual([lines[0], lines[2]]);
});
