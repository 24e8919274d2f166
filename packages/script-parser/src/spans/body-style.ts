import { DEFAULT_TEXT_STYLE, type TextSpan, type TextStyle } from '../positioned-text';
import { findWeightedMode } from '../statistics';

export type BodyStyle = Pick<TextStyle, 'fontFamily' | 'fontSize' | 'color'>;

function getTextLength(span: TextSpan): number {
  return span.text.length;
}

/** Returns the font family, font size and color that most of the dark, upright text has. */
export function findBodyStyle(spans: readonly TextSpan[]): BodyStyle {
  const bodySpans = spans.filter(({ style }) => !style.isFaint && !style.isRotated);
  const findCommonValue = <Key extends keyof BodyStyle>(key: Key): TextStyle[Key] =>
    findWeightedMode(bodySpans, (span) => span.style[key], getTextLength) ?? DEFAULT_TEXT_STYLE[key];
  return {
    fontFamily: findCommonValue('fontFamily'),
    fontSize: findCommonValue('fontSize'),
    color: findCommonValue('color'),
  };
}
