import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useIsLandscape } from '../../../ui/use-is-landscape';
import type { RecordingController } from '../recording/recording-controller';
import { overlayStyles } from './overlay-styles';

const SHUTTER_SIZE = 72;

interface ShutterProps {
  controller: RecordingController;
  /** Null disables Record. */
  onRecord: (() => void) | null;
}

interface ControlBarProps extends ShutterProps {
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

function ShutterButton({ controller, onRecord }: ShutterProps): ReactElement {
  const { colors } = useTheme();
  const { phase, recorder } = useStore(controller.store);
  const ringStyle = [overlayStyles.circle, styles.ring, { borderColor: colors.text }];

  if (phase === 'idle') {
    return (
      <Touchable label="Record" disabled={!recorder || !onRecord} onPress={() => onRecord?.()} style={ringStyle}>
        <View style={[styles.recordSymbol, { backgroundColor: colors.accent }]} />
      </Touchable>
    );
  }
  return (
    <Touchable
      label={phase === 'recording' || phase === 'saving' ? 'Stop' : 'Cancel'}
      disabled={phase === 'saving'}
      onPress={() => controller.stopRecording('stopped')}
      style={ringStyle}
    >
      {phase === 'preparing' || phase === 'saving' ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <View style={[styles.stopSymbol, { backgroundColor: colors.accent }]} />
      )}
    </Touchable>
  );
}

/** An empty slot keeps its size, so that the shutter stays centred. */
function ControlSlot({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.slot, children !== undefined && overlayStyles.circle]}>{children}</View>;
}

/** The Record and Stop button, between two controls that are hidden during a recording. */
export function ControlBar({ leadingControl, trailingControl, ...shutterProps }: ControlBarProps): ReactElement {
  const isIdle = useStore(shutterProps.controller.store, ({ phase }) => phase === 'idle');
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.bar, !isLandscape && styles.portraitBar]}>
      {isIdle && <ControlSlot>{leadingControl}</ControlSlot>}
      <ShutterButton {...shutterProps} />
      {isIdle && <ControlSlot>{trailingControl}</ControlSlot>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'space-evenly', padding: SPACING.sm },
  portraitBar: { flexDirection: 'row' },
  slot: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  ring: { width: SHUTTER_SIZE, height: SHUTTER_SIZE, borderWidth: 4, alignItems: 'center', justifyContent: 'center' },
  recordSymbol: { width: 56, height: 56, borderRadius: RADIUS.full },
  stopSymbol: { width: 30, height: 30, borderRadius: RADIUS.sm },
});
