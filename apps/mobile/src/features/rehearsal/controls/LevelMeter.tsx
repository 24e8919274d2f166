import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, useTheme } from '../../../ui/theme';
import type { RehearsalController } from '../rehearsal-controller';

// From a quiet room to a raised voice.
const BAR_THRESHOLDS_DB = [-50, -42, -34, -26, -18];
const MIN_BAR_HEIGHT = 8;
const BAR_HEIGHT_STEP = 5;

export function LevelMeter({ controller }: { controller: RehearsalController }): ReactElement {
  const { colors } = useTheme();
  const activeBarCount = useStore(
    controller.levelStore,
    (levelDb) => BAR_THRESHOLDS_DB.filter((thresholdDb) => levelDb !== null && levelDb >= thresholdDb).length,
  );

  return (
    <View
      role="img"
      aria-label={`Microphone level ${activeBarCount} of ${BAR_THRESHOLDS_DB.length}`}
      style={styles.meter}
    >
      {BAR_THRESHOLDS_DB.map((thresholdDb, barIndex) => {
        const height = MIN_BAR_HEIGHT + barIndex * BAR_HEIGHT_STEP;
        const backgroundColor = barIndex < activeBarCount ? colors.accentText : colors.separator;
        return <View key={thresholdDb} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { width: 4, borderRadius: RADIUS.full },
});
