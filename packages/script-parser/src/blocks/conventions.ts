import { collectCharacters } from '../layout/label-candidates';
import type { ScriptBody } from '../layout/script-body';
import { continuesSentence, isAdjacent, isAligned } from '../layout/typography';
import { getRowGap, type TextRow } from '../rows/text-row';
import { findQuantile, getFraction } from '../statistics';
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
const STAGE_ACTION =
  /^(?:(?:Enter|Exit|Exeunt|Re-enter|Lights)\b|(?:A |Long |A long )?(?:[Bb]eat|[Pp]ause|[Ss]ilence)(?:\.(?!\.)|$))/;
/** A subject and a verb in the present tense: "Mara opens", "She slowly turns". */
const THIRD_PERSON_CLAUSE =
  /^(?<subject>\p{Lu}[\p{L}.'’]*(?: \p{Lu}[\p{L}'’]+)?)(?: \([^()]*\))?(?: \p{Ll}+ly)? (?<verb>\p{Ll}+s)\b/u;
const CONVERSATIONAL_VERB =
  /^(?:is|was|has|does|says|knows|thinks|wants|needs|likes|loves|hates|means|lives|works|always|sometimes)$/;

/** Returns whether `text` reads like a stage direction. */
export function isNarration(text: string, characters: ReadonlySet<string>): boolean {
  if (STAGE_ACTION.test(text)) return true;
  const { subject, verb } = THIRD_PERSON_CLAUSE.exec(text)?.groups ?? {};
  if (subject === undefined || verb === undefined || CONVERSATIONAL_VERB.test(verb)) return false;
  return subject === 'He' || subject === 'She' || characters.has(subject.toUpperCase());
}

/** Plain paragraphs are speech in a document that marks most unlabelled paragraphs with brackets, italics or an indent. */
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

function inferSpeechRight(sections: readonly Section[]): number | undefined {
  if (getFraction(sections, ({ label }) => label.startsParagraph || label.isInline) > 0.5) return undefined;
  const wrappedSections = sections.filter(({ label, rows }) => {
    const secondRow = rows[rows.indexOf(label.speechRow) + 1];
    return secondRow && continuesSentence(label.speechRow, secondRow);
  });
  if (wrappedSections.length === 0) return undefined;
  return findQuantile(sections, 0.98, ({ label }) => label.speechRow.right);
}

export function inferConventions(sections: readonly Section[], body: ScriptBody): Conventions {
  const characters = collectCharacters(sections.map((section) => section.label));
  return {
    characters,
    plainParagraphType: inferPlainParagraphType(sections, body, characters),
    speechRight: inferSpeechRight(sections),
    hasSluglines: body.rows.some((row) => isSlugline(row.text)),
  };
}
