// Type style or a gap can mark a speaker label that has no capitals and no punctuation.
import { listCellLefts } from '../columns/gutter';
import type { TextRow } from '../rows/text-row';
import { parseStandaloneLabel, type SpeakerLabel } from '../syntax/speaker-label';

const NAME_INITIAL = /^\p{Lu}(?:['’]\p{Lu})?$/u;
const NAME_END = /(?:[\p{L}\p{N}]|\.\p{Lu}\.)$/u;
const LEADING_SEPARATOR = /^[:.–—-]/;

/** Returns the text of `row`, with a tab after an opening phrase that is bold or precedes the row's only gap. */
export function getSeparatedText(row: TextRow): string {
  const { text } = row;
  const [firstSpan, secondSpan] = row.spans;
  if (!secondSpan || LEADING_SEPARATOR.test(secondSpan.text)) return text;
  const name = firstSpan.text.trimEnd();
  if (text[name.length] !== ' ' || !NAME_END.test(name) || parseStandaloneLabel(text)?.isUpperCase) return text;

  const isBold = firstSpan.style.isBold && !secondSpan.style.isBold;
  const precedesOnlyGap = listCellLefts(row).at(-1) === secondSpan.left;
  return isBold || precedesOnlyGap ? `${name}\t${text.slice(name.length + 1)}` : text;
}

/** Small capitals are often ordinary letters in a smaller size, after a full-size initial. */
function hasSmallCapitals({ spans: [initial, rest] }: TextRow): boolean {
  return rest !== undefined && rest.style.fontSize < initial.style.fontSize && NAME_INITIAL.test(initial.text);
}

export function hasStyleDelimiter({ isInline, endOffset }: SpeakerLabel, row: TextRow, speechRow: TextRow): boolean {
  const labelStyle = row.spans[0].style;
  const speechStyle = speechRow.spans.at(-1)?.style ?? labelStyle;
  if ((labelStyle.isBold && !speechStyle.isBold) || hasSmallCapitals(row)) return true;
  // An italic row above upright text is a direction.
  return isInline && ((labelStyle.isItalic && !speechStyle.isItalic) || getSeparatedText(row)[endOffset - 1] === '\t');
}
