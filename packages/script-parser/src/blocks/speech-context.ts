import { getFirstSpeechText } from '../layout/label-candidates';
import { isIndentedLabel } from '../layout/label-layout';
import type { ScriptBody } from '../layout/script-body';
import { isAligned } from '../layout/typography';
import { getCenterX } from '../positioned-text';
import type { TextRow } from '../rows/text-row';
import { isUpperCase } from '../syntax/text-patterns';
import type { Conventions } from './conventions';
import type { Section } from './sections';

/** What is known when a row is compared with the speech above it. */
export interface SpeechContext {
  section: Section;
  body: ScriptBody;
  conventions: Conventions;
}

export function isAtSpeechIndent(row: TextRow, { speechLeft }: Section): boolean {
  return isAligned(row.left, speechLeft, row.fontSize);
}

/** Returns whether the speech has an indent of its own, which directions at the margin do not share. */
export function isSpeechIndented({ section, body }: SpeechContext): boolean {
  return section.speechLeft > body.typography.leftMargin + section.label.row.fontSize;
}

export function isScreenplaySpeech(context: SpeechContext): boolean {
  const { label } = context.section;
  return label.row.role === 'dualLabel' || (isIndentedLabel(label) && isSpeechIndented(context));
}

export function isCenteredOnSpeech(row: TextRow, { label }: Section): boolean {
  return isAligned(getCenterX(row), getCenterX(label.speechRow), row.fontSize);
}

export function switchesToItalics(row: TextRow, { label }: Section): boolean {
  return row.isItalic && !label.speechRow.spans.at(-1)?.style.isItalic;
}

export function switchesToCapitals(row: TextRow, { label }: Section): boolean {
  return isUpperCase(row.text) && !isUpperCase(getFirstSpeechText(label));
}
