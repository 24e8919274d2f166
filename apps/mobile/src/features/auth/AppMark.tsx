import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const HIGHLIGHT_PATH =
  'M196 452Q196 424 224 422L800 396Q828 395 828 423L828 572Q828 600 800 602L224 628Q196 629 196 601Z';
const TEXT_ROWS_PATH = 'M440 216H584M304 316H720M304 708H720M304 808H528';
const HIGHLIGHTED_ROW_PATH = 'M304 512H720';

/** The shapes of `assets/icon.svg`, in the theme's colours. */
export function AppMark(): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={64} height={66} viewBox="196 188 632 648">
      <Path d={HIGHLIGHT_PATH} fill={colors.accent} />
      <Path d={TEXT_ROWS_PATH} stroke={colors.text} strokeWidth={56} strokeLinecap="round" />
      <Path d={HIGHLIGHTED_ROW_PATH} stroke={colors.onAccent} strokeWidth={56} strokeLinecap="round" />
    </Svg>
  );
}
