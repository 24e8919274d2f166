import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { RecordingResult } from '../../../services/camera';
import { AppText } from '../../../ui/AppText';
import { useSpeechCapabilities } from '../../rehearsal/use-speech-capabilities';
import { rankVoices } from '../../rehearsal/voice-assignment';
import { CameraStage } from '../../self-tape/camera/CameraStage';
import { CameraWaitNotice } from '../../self-tape/camera/CameraWaitNotice';
import { CaptureGate } from '../../self-tape/camera/CaptureGate';
import { ControlBar } from '../../self-tape/camera/ControlBar';
import { IdleOverlay } from '../../self-tape/camera/IdleOverlay';
import { overlayStyles } from '../../self-tape/camera/overlay-styles';
import { RecordingProgress, RecordingTimer } from '../../self-tape/camera/RecordingStatus';
import { SwitchCameraButton } from '../../self-tape/camera/SwitchCameraButton';
import type { RecordingController } from '../../self-tape/recording/recording-controller';
import { useRecordingController } from '../../self-tape/recording/use-recording-controller';
import { useTemporaryVideoFile } from '../../self-tape/recording/use-temporary-video-file';
import { useSelfTapeSettings } from '../../self-tape/self-tape-settings';
import { SlateReview } from './SlateReview';

function SlateOverlay({ controller }: { controller: RecordingController }): ReactElement {
  const phase = useStore(controller.store, (state) => state.phase);

  if (phase === 'recording') {
    return (
      <View style={overlayStyles.content}>
        <View style={overlayStyles.fill} />
        <View style={overlayStyles.row}>
          <RecordingTimer />
        </View>
      </View>
    );
  }
  if (phase !== 'idle') return <RecordingProgress controller={controller} />;
  return (
    <IdleOverlay>
      <CameraWaitNotice controller={controller} />
      <View style={overlayStyles.panel}>
        <AppText variant="headline" role="heading">
          Say your name, height and location
        </AppText>
        <AppText variant="caption">Turn the phone the same way as for your takes, so they can be joined.</AppText>
      </View>
    </IdleOverlay>
  );
}

function SlateCamera(): ReactElement {
  const controller = useRecordingController();
  const { capabilities } = useSpeechCapabilities();
  const [{ resolution, countdownSec, isGuideVisible }] = useSelfTapeSettings();
  const { filePath, prepareFile } = useTemporaryVideoFile('slate-recording');
  const [result, setResult] = useState<RecordingResult | null>(null);

  function recordSlate(): void {
    const [bestVoice] = capabilities ? rankVoices(capabilities) : [];
    const countdownVoiceId = bestVoice?.id ?? null;
    void controller.recordVideo({ resolution, countdownSec, countdownVoiceId, prepareFile }).then(setResult);
  }

  return result ? (
    <SlateReview
      recording={{ filePath, durationSec: result.durationSec }}
      hasEndedEarly={result.endReason !== 'stopped'}
      onRecordAgain={() => setResult(null)}
    />
  ) : (
    <CameraStage controller={controller} isGuideVisible={isGuideVisible}>
      <SlateOverlay controller={controller} />
      <ControlBar controller={controller} onRecord={recordSlate} trailingControl={<SwitchCameraButton />} />
    </CameraStage>
  );
}

export function SlateCameraScreen(): ReactElement {
  return (
    <CaptureGate>
      <SlateCamera />
    </CaptureGate>
  );
}
