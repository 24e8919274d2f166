import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { SPACING, useTheme } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message: string;
}

/** Fills the space of content that is absent or failed to load. */
export function EmptyState({ icon: Icon, title, message }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <Icon size={44} strokeWidth={1.5} color={colors.accentText} />
      <AppText variant="title" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="mutedText" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  text: { textAlign: 'center' },
});
