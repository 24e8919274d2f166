import { createTestScript } from '../../../../test/test-scripts';
import { selectPhrases } from './prompter-phrases';
import { listPrompterTurns } from './prompter-turns';

function createTurn(...lineTexts) {
  const { lines, myCharacterIds } = createTestScript({ lines: lineTexts.map((text) => ['MARA', text]) });
  return listPrompterTurns(lines, myCharacterIds)[0];
}

test.each([
  [1, ['You stayed.', 'Last winter,', 'in this cold']],
  [2, ['Last winter,', 'in this cold', 'old house?']],
  [12, ['Last winter,', 'in this cold', 'old house?']],
])('after %d words the prompter shows %j', (spokenWordCount, expectedPhrases) => {
  const turn = createTurn('You stayed. Last winter, in this cold old house?');

  expect(selectPhrases(turn, spokenWordCount)).toEqual(expectedPhrases);
});

test('a space separates two lines in one phrase', () => {
  expect(selectPhrases(createTurn('No.', 'Wait.'), 0)).toEqual(['No. Wait.']);
});

test('a word longer than a row is a phrase of its own', () => {
  expect(selectPhrases(createTurn('A misunderstanding, no?'), 0)).toEqual(['A', 'misunderstanding,', 'no?']);
});
