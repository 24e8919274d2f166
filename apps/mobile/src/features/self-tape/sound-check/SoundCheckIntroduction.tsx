import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { SPACING } from '../../../ui/theme';
import type { SpeechCapabilities } from '../../rehearsal/speech-capabilities';
import { CameraWaitNotice } from '../camera/CameraWaitNotice';
import { IdleOverlay } from '../camera/IdleOverlay';
import { overlayStyles } from '../camera/overlay-styles';
import type { RecordingController } from '../recording/recording-controller';
import { MissingVoiceBanner } from '../setup/MissingVoiceBanner';

const TIMED_CUE_CAUSE_BY_STATUS = {
  permissionDenied: 'Speech recognition is off in Settings',
  downloadable: 'Your language needs a download, which Rehearse offers',
  unavailable: "This phone can't recognize your language offline",
};

interface SoundCheckIntroductionProps extends Pick<SpeechCapabilities, 'recognitionStatus'> {
  controller: RecordingController;
  hasVoice: boolean;
  onStart: () => void;
  onSkip: () => void;
}

export function SoundCheckIntroduction(props: SoundCheckIntroductionProps): ReactElement {
  const { controller, recognitionStatus, hasVoice, onStart, onSkip } = props;

  return (
    <IdleOverlay>
      <CameraWaitNotice controller={controller} />
      {!hasVoice && <MissingVoiceBanner />}
      {recognitionStatus !== 'available' && (
        <Banner message={`${TIMED_CUE_CAUSE_BY_STATUS[recognitionStatus]}. The reader will use timed cues.`} />
      )}
      <View style={overlayStyles.panel}>
        <AppText variant="title" role="heading">
          Sound check
        </AppText>
        <AppText style={styles.instructions}>
          Make sure your tape has both voices. Turn the volume up, take earphones out and stand on your mark. The reader
          speaks, you say one sentence, and we play it back.
        </AppText>
        <ButtonRow>
          <Button label="Skip" variant="secondary" onPress={onSkip} />
          <Button label="Start sound check" onPress={onStart} />
        </ButtonRow>
      </View>
    </IdleOverlay>
  );
}

const styles = StyleSheet.create({
  instructions: { marginBottom: SPACING.sm },
});
