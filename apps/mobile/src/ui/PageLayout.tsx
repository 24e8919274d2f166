import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { SPACING, useTheme } from './theme';

export interface PageContentProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
}

interface PageLayoutProps extends PageContentProps {
  safeAreaEdges: readonly Edge[];
  /** The distance from the top of the window to the top of this view. */
  topOffset: number;
}

/** The body that `Screen` and `Sheet` share: safe areas, keyboard avoidance, scrolling and a footer. */
export function PageLayout({
  children,
  footer,
  isScrollable = true,
  safeAreaEdges,
  topOffset,
}: PageLayoutProps): ReactElement {
  const { colors } = useTheme();

  return (
    <SafeAreaView edges={safeAreaEdges} style={[styles.fill, { backgroundColor: colors.background }]}>
      {/* Android draws edge to edge and does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={topOffset} style={styles.fill}>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, { borderTopColor: colors.separator }]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.xl },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
