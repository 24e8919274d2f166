import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useIsLandscape } from '../../../ui/use-is-landscape';
import { overlayStyles } from './overlay-styles';
import type { RecordingController } from '../recording/recording-controller';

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

/** The Record and Stop button, between two controls that are hidden during a recording. */
export function ControlBar({ leadingControl, trailingControl, ...shutterProps }: ControlBarProps): ReactElement {
  const isIdle = useStore(shutterProps.controller.store, ({ phase }) => phase === 'idle');
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.bar, !isLandscape && styles.portraitBar]}>
      {isIdle && <View style={overlayStyles.circle}>{leadingControl}</View>}
      <ShutterButton {...shutterProps} />
      {isIdle && <View style={overlayStyles.circle}>{trailingControl}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'space-evenly', padding: SPACING.sm },
  portraitBar: { flexDirection: 'row' },
  ring: { width: SHUTTER_SIZE, height: SHUTTER_SIZE, borderWidth: 4, alignItems: 'center', justifyContent: 'center' },
  recordSymbol: { width: 56, height: 56, borderRadius: RADIUS.full },
  stopSymbol: { width: 30, height: 30, borderRadius: RADIUS.sm },
});
