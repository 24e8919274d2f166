import { groupAdjacent } from '../grouping';
import type { ScriptBody } from '../layout/script-body';
import { isAdjacent } from '../layout/typography';
import type { TextRow } from '../rows/text-row';
import { isProductionCue, isSceneBoundary } from '../syntax/text-patterns';
import type { BlockLabel } from './build-blocks';

const MONOLOGUE_CHARACTER = 'SPEAKER';

/** Attributes a text without speaker labels to one character, except for its title, headings and parentheticals. */
export function attributeMonologueRows({ rows, bracketedRows, typography }: ScriptBody): Map<TextRow, BlockLabel> {
  const proseRows = rows.filter(
    (row) =>
      /[\p{L}\p{N}]/u.test(row.text) &&
      !bracketedRows.has(row) &&
      !isSceneBoundary(row.text) &&
      !isProductionCue(row.text),
  );
  const paragraphs = groupAdjacent(proseRows, (previousRow, row) => isAdjacent(previousRow, row, typography));
  // A title and a byline precede the first paragraph that has a sentence.
  const firstSpeechIndex = paragraphs.findIndex((paragraph) => paragraph.some((row) => /[.!?…]["”’]?$/.test(row.text)));
  const speechParagraphs = paragraphs.slice(Math.max(0, firstSpeechIndex));
  return new Map(
    speechParagraphs.flatMap((paragraph) => {
      const label = { character: MONOLOGUE_CHARACTER, direction: '', row: paragraph[0], endOffset: 0, isInline: true };
      return paragraph.map((row) => [row, label] as const);
    }),
  );
}
