import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

export function SceneStartMarker({ title, onPress }: { title: string; onPress: () => void }): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable label={`Start of ${title}`} accessibilityHint="Edits this scene" onPress={onPress} style={styles.marker}>
      <AppText variant="overline" numberOfLines={2} style={styles.title}>
        Start · {title}
      </AppText>
      <Pencil size={14} color={colors.mutedText} />
      <View style={[styles.rule, { backgroundColor: colors.inputBorder }]} />
    </Touchable>
  );
}

export function SceneEndMarker(): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.marker}>
      <View style={[styles.rule, { backgroundColor: colors.inputBorder }]} />
      <AppText variant="overline">End of scene</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, minWidth: SPACING.lg, height: 1 },
});
