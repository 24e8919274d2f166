import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';

export function ExportProgressView({ fraction, onCancel }: { fraction: number; onCancel: () => void }): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);

  return (
    <Screen footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}>
      <View style={styles.status}>
        <AppText variant="title" role="heading" style={styles.text}>
          Making your tape…
        </AppText>
        <View
          accessible
          role="progressbar"
          aria-label="Export progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={[styles.track, { backgroundColor: colors.control }]}
        >
          <View style={{ width: `${percentage}%`, backgroundColor: colors.accent }} />
        </View>
        <AppText color="mutedText" style={styles.text}>
          {percentage}% · Keep the app open
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.xl },
  track: { height: SPACING.sm, flexDirection: 'row', borderRadius: RADIUS.full, overflow: 'hidden' },
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
