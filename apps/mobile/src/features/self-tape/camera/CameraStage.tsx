import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRootNavigation } from '../../../app/routes';
import { useServices } from '../../../app/services-context';
import type { VideoRecorder } from '../../../services/camera';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { useIsLandscape } from '../../../ui/use-is-landscape';
import type { RecordingController } from '../recording/recording-controller';
import { useSelfTapeSettings } from '../self-tape-settings';
import { FramingGuide } from './FramingGuide';

interface CameraStageProps {
  controller: RecordingController;
  isGuideVisible?: boolean;
  /** Laid out over the picture, inside the safe area: in a column, or in a row in landscape. */
  children: ReactNode;
}

function ActiveCamera({ controller, onError }: { controller: RecordingController; onError: () => void }): ReactElement {
  const { audioSession, camera, wakeLock } = useServices();
  const [{ cameraPosition, resolution }] = useSelfTapeSettings();
  const setRecorder = useCallback((recorder: VideoRecorder | null) => controller.setRecorder(recorder), [controller]);

  // A layout effect runs before the effect in which the camera starts.
  useLayoutEffect(() => audioSession.setMode('recording'), [audioSession]);
  useEffect(() => wakeLock.acquireLock(), [wakeLock]);

  return (
    <camera.CameraView
      position={cameraPosition}
      resolution={resolution}
      onRecorderChange={setRecorder}
      onError={onError}
    />
  );
}

/** Runs the camera for `controller` while the screen is focused. */
export function CameraStage({ controller, isGuideVisible = false, children }: CameraStageProps): ReactElement {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  const isRecording = useStore(controller.store, ({ phase }) => phase === 'recording');
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => {
    controller.stopRecording('interrupted');
    setHasFailed(true);
  }, [controller]);

  // A failure during a take opens Take review, from which Record again needs a running camera.
  useFocusEffect(useCallback(() => setHasFailed(false), []));

  if (hasFailed) {
    const footer = (
      <ButtonRow>
        <Button label="Close" variant="secondary" onPress={() => navigation.goBack()} />
        <Button label="Try again" onPress={() => setHasFailed(false)} />
      </ButtonRow>
    );
    return (
      <Screen footer={footer}>
        <EmptyState
          icon={CameraOff}
          title="The camera stopped"
          message="Close any other app that uses it, then try again."
        />
      </Screen>
    );
  }
  return (
    <>
      {isFocused && <ActiveCamera controller={controller} onError={handleError} />}
      {isGuideVisible && !isRecording && <FramingGuide />}
      <SafeAreaView style={[styles.overlay, isLandscape && styles.landscapeOverlay]}>{children}</SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  landscapeOverlay: { flexDirection: 'row' },
});
