import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useTheme, type ColorName } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useTheme();

  return <Text {...textProps} style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} />;
}
