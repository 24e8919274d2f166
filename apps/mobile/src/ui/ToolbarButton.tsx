import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

// Four labels share one row, so larger text would break inside a word.
const MAX_FONT_SCALE = 1.3;

interface ToolbarButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

/** An icon above its label. */
export function ToolbarButton({
  label,
  icon: Icon,
  onPress,
  isPrimary = false,
  isDisabled = false,
}: ToolbarButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = isPrimary ? 'onAccent' : 'text';

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, isPrimary && { backgroundColor: colors.accent }]}
    >
      <Icon color={colors[color]} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.xs, borderRadius: RADIUS.md },
  label: { textAlign: 'center' },
});
