import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useTheme, type ColorName } from './theme';

// Above this scale, a nine-letter word of a display heading is wider than a 320-point screen.
const MAX_DISPLAY_FONT_SCALE = 1.5;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}
