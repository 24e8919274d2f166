import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useUserScope } from '../../../app/user-scope';
import type { RecordingResult } from '../../../services/camera';
import { getUserDirectory } from '../../../storage/user-data';
import { AppText } from '../../../ui/AppText';
import { CameraStage } from '../../self-tape/camera/CameraStage';
import { CaptureGate } from '../../self-tape/camera/CaptureGate';
import { ControlBar } from '../../self-tape/camera/ControlBar';
import { overlayStyles } from '../../self-tape/camera/overlay-styles';
import type { RecordingController } from '../../self-tape/recording/recording-controller';
import { RecordingProgress, RecordingTimer } from '../../self-tape/camera/RecordingStatus';
import { useSelfTapeSettings } from '../../self-tape/self-tape-settings';
import { CloseButton } from '../../self-tape/setup/SetupOverlay';
import { SwitchCameraButton } from '../../self-tape/camera/SwitchCameraButton';
import { RECORDING_FAILURE_MESSAGE, useRecordingController } from '../../self-tape/recording/use-recording-controller';
import { SlateReview } from './SlateReview';

function SlateOverlay({ controller }: { controller: RecordingController }): ReactElement {
  const phase = useStore(controller.store, (state) => state.phase);

  if (phase !== 'idle' && phase !== 'recording') return <RecordingProgress controller={controller} />;
  return (
    <ScrollView bounces={false} style={overlayStyles.fill} contentContainerStyle={overlayStyles.content}>
      <View style={overlayStyles.fill} />
      {phase === 'recording' ? (
        <View style={overlayStyles.row}>
          <RecordingTimer />
        </View>
      ) : (
        <View style={overlayStyles.panel}>
          <AppText variant="headline" role="heading">
            Say your name, height and location
          </AppText>
          <AppText variant="caption">Turn the phone the same way as for your takes, so they can be joined.</AppText>
        </View>
      )}
    </ScrollView>
  );
}

function SlateCamera(): ReactElement {
  const { services, userId } = useUserScope();
  const controller = useRecordingController();
  const [{ resolution, countdownSec, isGuideVisible }] = useSelfTapeSettings();
  const [result, setResult] = useState<RecordingResult | null>(null);
  const { camera, dialogs, fileSystem } = services;
  const filePath = `${getUserDirectory(userId)}/slate-recording.${camera.fileExtension}`;

  useEffect(() => () => fileSystem.deleteFile(filePath), [fileSystem, filePath]);

  function prepareFile(): string {
    fileSystem.createDirectory(getUserDirectory(userId));
    fileSystem.deleteFile(filePath);
    return filePath;
  }

  function recordSlate(): void {
    controller
      .recordVideo({ resolution, countdownSec, countdownVoiceId: null, prepareFile })
      .then(setResult, () => dialogs.showMessage(RECORDING_FAILURE_MESSAGE));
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
      <ControlBar
        controller={controller}
        onRecord={recordSlate}
        leadingControl={<CloseButton />}
        trailingControl={<SwitchCameraButton />}
      />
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
