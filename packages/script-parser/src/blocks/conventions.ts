import { collectCharacters } from '../layout/label-candidates';
import type { ScriptBody } from '../layout/script-body';
import { inferSpeechRight } from '../layout/speech-width';
import { isAdjacent, isAligned } from '../layout/typography';
import { getRowGap, type TextRow } from '../rows/text-row';
import { getFraction } from '../statistics';
import { isNarration } from '../syntax/narration';
import { isProductionCue, isSceneBoundary, isSlugline } from '../syntax/text-patterns';
import type { Section } from './sections';

/** How a document sets its directions apart from its speeches, where indentation does not. */
export interface Conventions {
  characters: ReadonlySet<string>;
  /** What an unlabelled paragraph that is set like a speech is, or undefined if the document has none. */
  plainParagraphType: 'speech' | 'direction' | undefined;
  /** Where speeches wrap in text that was copied from a screenplay and lost its indents and blank rows. */
  speechRight: number | undefined;
  hasSluglines: boolean;
}

// `isNarration` recognizes only some directions, so a small share of matches is enough.
const MIN_NARRATION_FRACTION = 0.25;

/** Plain paragraphs are speech if most unlabelled paragraphs have brackets, italics or an indent. */
function inferPlainParagraphType(
  sections: readonly Section[],
  body: ScriptBody,
  characters: ReadonlySet<string>,
): Conventions['plainParagraphType'] {
  if (sections.length === 1) return 'speech';
  const plainRows: TextRow[] = [];
  let markedCount = 0;
  // The last section can end with text that is not part of the script, such as the signature of an email.
  for (const { label, rows, speechLeft } of sections.slice(0, -1)) {
    for (const [index, row] of rows.entries()) {
      if (isSceneBoundary(row.text)) break;
      const previousRow = rows[index - 1] ?? label.row;
      const startsParagraph =
        getRowGap(previousRow, row) !== undefined && !isAdjacent(previousRow, row, body.typography);
      if (!startsParagraph || row === label.speechRow || isProductionCue(row.text)) continue;
      if (body.bracketedRows.has(row) || row.isItalic || !isAligned(row.left, speechLeft, row.fontSize)) markedCount++;
      else plainRows.push(row);
    }
  }
  if (plainRows.length === 0) return undefined;
  const hasNarration = getFraction(plainRows, (row) => isNarration(row.text, characters)) >= MIN_NARRATION_FRACTION;
  return markedCount >= plainRows.length && !hasNarration ? 'speech' : 'direction';
}

export function inferConventions(sections: readonly Section[], body: ScriptBody): Conventions {
  const labels = sections.map((section) => section.label);
  const characters = collectCharacters(labels);
  return {
    characters,
    plainParagraphType: inferPlainParagraphType(sections, body, characters),
    speechRight: inferSpeechRight(labels, body.rows),
    hasSluglines: body.rows.some((row) => isSlugline(row.text)),
  };
}
