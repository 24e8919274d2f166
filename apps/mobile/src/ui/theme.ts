import { createContext, useContext } from 'react';
import { Platform, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F7F2E8',
  surface: '#FFFDF8',
  /** The fill of a secondary button, a chip or a pressed row. */
  control: '#ECE4D4',
  separator: '#DDD3BF',
  inputBorder: '#8C8170',
  text: '#201B14',
  mutedText: '#655C4E',
  accent: '#F2B134',
  onAccent: '#201B14',
  /** The accent at a contrast that is legible as text. */
  accentText: '#805000',
  /** The background of the actor's lines. */
  highlight: '#FCE7A6',
  danger: '#AE241C',
  success: '#23663A',
};
export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#12100D',
    surface: '#1E1B16',
    control: '#2E2921',
    separator: '#37322A',
    inputBorder: '#7D7465',
    text: '#F4EEE1',
    mutedText: '#B5AB98',
    accent: '#F2B134',
    onAccent: '#201B14',
    accentText: '#F5BE55',
    highlight: '#45330E',
    danger: '#FF9A8F',
    success: '#86D49B',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 6, md: 12, full: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const ICON_SIZE = 20;

const SERIF_FAMILY = Platform.select({ ios: 'Georgia', default: 'serif' });

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 23 },
  caption: { fontSize: 14, lineHeight: 19 },
  overline: { fontSize: 13, lineHeight: 18, fontWeight: '600', letterSpacing: 0.7, textTransform: 'uppercase' },
  dialogue: { fontFamily: SERIF_FAMILY, fontSize: 20, lineHeight: 28 },
  largeDialogue: { fontFamily: SERIF_FAMILY, fontSize: 24, lineHeight: 34 },
  stageDirection: { fontFamily: SERIF_FAMILY, fontSize: 17, lineHeight: 24, fontStyle: 'italic' },
} as const satisfies Record<string, TextStyle>;

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
