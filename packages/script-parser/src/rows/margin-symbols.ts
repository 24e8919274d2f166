import type { TextSpan } from '../positioned-text';
import { findQuantile } from '../statistics';
import { isSceneHeading } from '../syntax/text-patterns';
import { filterRowSpans, type TextRow } from './text-row';

const REVISION_MARK_OR_ARROW = /^(?:\*{1,3}|[-=]*[<>←-⇿➔-➾▶►◀◄]+[-=]*) ?$/;
/** FTLN prefixes the line numbers of the Folger Shakespeare editions. */
const SCENE_OR_LINE_NUMBER = /^(?:[A-Z]{0,2}|FTLN )\d{1,4}[A-Z]{0,2}\.?(?: \*)? ?$/;
// The edges of the body are quantiles, because a header or a footer can extend into the margin.
const BODY_LEFT_QUANTILE = 0.1;
const BODY_RIGHT_QUANTILE = 0.8;

function isSymbol({ text }: TextSpan): boolean {
  return REVISION_MARK_OR_ARROW.test(text) || SCENE_OR_LINE_NUMBER.test(text);
}

/** Removes revision asterisks, arrows, scene numbers and line numbers from the margins of one page's rows. */
export function removeMarginSymbols(rows: readonly TextRow[]): readonly TextRow[] {
  if (!rows.some((row) => row.spans.some(isSymbol))) return rows;
  const bodySpans = rows.flatMap((row) => row.spans).filter((span) => !isSymbol(span));
  const bodyLeft = findQuantile(bodySpans, BODY_LEFT_QUANTILE, (span) => span.left) ?? -Infinity;
  const bodyRight = findQuantile(bodySpans, BODY_RIGHT_QUANTILE, (span) => span.right) ?? Infinity;

  return rows.flatMap((row) => {
    const cells = row.text.split('\t');
    const isMarginSymbol = (span: TextSpan): boolean => {
      const text = span.text.trim();
      if (!isSymbol(span)) return false;
      if (REVISION_MARK_OR_ARROW.test(text)) return span === row.spans.at(-1) || text === cells[0];
      if (cells.length === 1) return false;
      if (text === cells[0] && (span.right < bodyLeft || isSceneHeading(row.text))) return true;
      return text === cells.at(-1) && (span.left > bodyRight || isSceneHeading(row.text));
    };
    return filterRowSpans(row, (span) => !isMarginSymbol(span));
  });
}
