import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTheme } from '../ui/theme';

export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.separator,
        notification: colors.danger,
      },
    }),
    [isDark, colors],
  );

  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
