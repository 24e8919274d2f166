import { groupAdjacent } from '../grouping';
import { DEFAULT_TEXT_STYLE, type TextSpan, type TextStyle } from '../positioned-text';
import { findWeightedMode, sumBy } from '../statistics';
import { isSameStyle } from './phrases';

export type BodyStyle = Pick<TextStyle, 'fontFamily' | 'fontSize' | 'color'>;

/** Consecutive spans in one style. A script has far fewer runs than spans. */
interface StyleRun {
  style: TextStyle;
  textLength: number;
}

function findCommonValue<Key extends keyof BodyStyle>(runs: readonly StyleRun[], key: Key): TextStyle[Key] {
  const getValue = (run: StyleRun): TextStyle[Key] => run.style[key];
  return findWeightedMode(runs, getValue, (run) => run.textLength) ?? DEFAULT_TEXT_STYLE[key];
}

/** Returns the font family, font size and color that most of the dark, upright text has. */
export function findBodyStyle(spans: readonly TextSpan[]): BodyStyle {
  const bodySpans = spans.filter(({ style }) => !style.isFaint && !style.isRotated);
  const spansByRun = groupAdjacent(bodySpans, (previousSpan, span) => isSameStyle(previousSpan.style, span.style));
  const runs = spansByRun.map((run) => ({ style: run[0].style, textLength: sumBy(run, (span) => span.text.length) }));
  return {
    fontFamily: findCommonValue(runs, 'fontFamily'),
    fontSize: findCommonValue(runs, 'fontSize'),
    color: findCommonValue(runs, 'color'),
  };
}
