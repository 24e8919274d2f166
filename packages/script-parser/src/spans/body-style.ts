import { DEFAULT_TEXT_STYLE, type TextSpan, type TextStyle } from '../positioned-text';
import { findWeightedMode, groupAdjacent, sumBy } from '../statistics';
import { isSameStyle } from './phrases';

export type BodyStyle = Pick<TextStyle, 'fontFamily' | 'fontSize' | 'color'>;

/** Returns the font family, font size and color that most of the dark, upright text has. */
export function findBodyStyle(spans: readonly TextSpan[]): BodyStyle {
  const bodySpans = spans.filter(({ style }) => !style.isFaint && !style.isRotated);
  const runs = groupAdjacent(bodySpans, (previousSpan, span) => isSameStyle(previousSpan.style, span.style)).map(
    (run) => ({
      style: run[0].style,
      length: sumBy(run, (span) => span.text.length),
    }),
  );
  const findCommonValue = <Key extends keyof BodyStyle>(key: Key): TextStyle[Key] =>
    findWeightedMode(
      runs,
      (run) => run.style[key],
      (run) => run.length,
    ) ?? DEFAULT_TEXT_STYLE[key];
  return {
    fontFamily: findCommonValue('fontFamily'),
    fontSize: findCommonValue('fontSize'),
    color: findCommonValue('color'),
  };
}
