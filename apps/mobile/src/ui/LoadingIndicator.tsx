import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useTheme } from './theme';

interface LoadingIndicatorProps extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  /** The accessibility label. */
  label: string;
}

export function LoadingIndicator({ label, ...indicatorProps }: LoadingIndicatorProps): ReactElement {
  const { colors } = useTheme();

  // The native indicator ignores `aria-label`.
  return <ActivityIndicator accessible accessibilityLabel={label} color={colors.accentText} {...indicatorProps} />;
}
