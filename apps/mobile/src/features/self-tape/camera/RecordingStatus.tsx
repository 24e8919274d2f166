import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../ui/AppText';
import { formatDuration } from '../../../ui/format-duration';
import { RADIUS } from '../../../ui/theme';
import type { RecordingController } from '../recording/recording-controller';
import { CameraWaitNotice } from './CameraWaitNotice';
import { overlayStyles } from './overlay-styles';
import { useElapsedTimeMs } from './use-elapsed-time';

// The colour of a camera's recording light, which is the same in every theme.
const RECORDING_LIGHT_COLOR = '#FF453A';
const COUNTDOWN_SIZE = 180;

/** Mount it when the recording starts. */
export function RecordingTimer(): ReactElement {
  const durationText = formatDuration(Math.floor(useElapsedTimeMs(1000) / 1000));

  return (
    <View style={overlayStyles.chip}>
      <View style={styles.recordingLight} />
      <AppText variant="title" style={overlayStyles.chipText}>
        REC {durationText}
      </AppText>
    </View>
  );
}

/** Fills the overlay before and after a recording. */
export function RecordingProgress({ controller }: { controller: RecordingController }): ReactElement {
  const { phase, remainingCountdownSec } = useStore(controller.store);

  return (
    <View style={[overlayStyles.fill, overlayStyles.content]}>
      <View aria-live="polite" style={[overlayStyles.fill, styles.centered]}>
        {phase === 'countdown' && remainingCountdownSec > 0 ? (
          <View style={[overlayStyles.circle, styles.centered, styles.countdown]}>
            <AppText allowFontScaling={false} style={styles.countdownText}>
              {remainingCountdownSec}
            </AppText>
          </View>
        ) : (
          <View style={overlayStyles.panel}>
            <AppText variant="title">
              {phase === 'preparing' || phase === 'countdown' ? 'Get ready…' : 'Saving…'}
            </AppText>
          </View>
        )}
      </View>
      {phase === 'preparing' && <CameraWaitNotice controller={controller} />}
    </View>
  );
}

const styles = StyleSheet.create({
  recordingLight: { width: 18, height: 18, borderRadius: RADIUS.full, backgroundColor: RECORDING_LIGHT_COLOR },
  centered: { alignItems: 'center', justifyContent: 'center' },
  countdown: { width: COUNTDOWN_SIZE, height: COUNTDOWN_SIZE },
  countdownText: { fontSize: 110, lineHeight: 130, fontWeight: '700' },
});
