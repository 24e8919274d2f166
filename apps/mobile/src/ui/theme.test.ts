import { hex as calculateContrastRatio } from 'wcag-contrast';
import { DARK_THEME, LIGHT_THEME } from './theme';

const TEXT_COLOR_NAMES = ['text', 'mutedText', 'accentText', 'danger', 'success'];
const BACKGROUND_COLOR_NAMES = ['background', 'surface', 'control', 'highlight'];
const COLOR_NAME_PAIRS = [
  ...TEXT_COLOR_NAMES.flatMap((textName) => BACKGROUND_COLOR_NAMES.map((backgroundName) => [textName, backgroundName])),
  ['onAccent', 'accent'],
];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_themeName, { colors }) => {
  test.each(COLOR_NAME_PAIRS)('%s on %s has WCAG AA contrast', (textName, backgroundName) => {
    expect(calculateContrastRatio(colors[textName], colors[backgroundName])).toBeGreaterThanOrEqual(4.5);
  });
});
