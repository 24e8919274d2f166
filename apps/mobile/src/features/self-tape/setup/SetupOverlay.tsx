import { useIsFocused } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useRootNavigation } from '../../../app/routes';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { IconButton } from '../../../ui/IconButton';
import { ICON_SIZE, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { VOICE_SETTINGS_PATH } from '../../rehearsal/voice-instructions';
import { useIsLandscape } from '../../../ui/use-is-landscape';
import { overlayStyles } from '../camera/overlay-styles';
import type { RecordingController } from '../recording/recording-controller';
import { useSelfTapeSettings } from '../self-tape-settings';
import type { StartLine } from './start-lines';
import type { TakePlan } from '../take/take-plan';
import { describeCueMode } from '../take/take-status';
import { useElapsedTimeMs } from '../camera/use-elapsed-time';

// Longer than a normal start of the camera.
const CAMERA_WAIT_NOTICE_DELAY_MS = 3000;

interface SetupOverlayProps {
  controller: RecordingController;
  plan: TakePlan;
  /** Undefined if the scene has no dialogue. */
  startLine: StartLine | undefined;
  onOpenSheet: (sheetName: 'settings' | 'startLine') => void;
}

function ChipButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable label={label} onPress={onPress} style={overlayStyles.chip}>
      <AppText style={overlayStyles.chipText}>{label}</AppText>
      <ChevronRight size={ICON_SIZE} color={colors.mutedText} />
    </Touchable>
  );
}

function CameraWaitNotice(): ReactElement | null {
  const isOverdue = useElapsedTimeMs(CAMERA_WAIT_NOTICE_DELAY_MS) > 0;

  return isOverdue ? (
    <Banner message="Waiting for the camera. End any call, and close other apps that use it." />
  ) : null;
}

export function CloseButton(): ReactElement {
  const navigation = useRootNavigation();

  return (
    <View style={overlayStyles.circle}>
      <IconButton label="Close" icon={X} onPress={() => navigation.goBack()} />
    </View>
  );
}

/** What the actor sees between takes. */
export function SetupOverlay({ controller, plan, startLine, onOpenSheet }: SetupOverlayProps): ReactElement {
  const [{ isReaderOn }] = useSelfTapeSettings();
  const isCameraRunning = useStore(controller.store, ({ recorder }) => recorder !== null);
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const { cueMode, voiceAssignment } = plan.configuration;

  return (
    <ScrollView bounces={false} style={overlayStyles.fill} contentContainerStyle={overlayStyles.content}>
      <View style={overlayStyles.row}>
        <CloseButton />
        <ChipButton
          label={describeCueMode({ cueMode, readerMode: voiceAssignment ? 'voice' : 'silent' })}
          onPress={() => onOpenSheet('settings')}
        />
      </View>
      <View style={overlayStyles.fill} />
      {isFocused && !isCameraRunning && <CameraWaitNotice />}
      {isReaderOn && !voiceAssignment && (
        <Banner
          tone="error"
          message={`The reader will be silent: no offline voice is installed. Add one in ${VOICE_SETTINGS_PATH}.`}
        />
      )}
      {!isLandscape && (
        <Banner message="Turn your phone sideways, with rotation lock off. Casting expects landscape." />
      )}
      {startLine ? (
        <View style={overlayStyles.row}>
          <ChipButton label={`Start from line ${startLine.number}`} onPress={() => onOpenSheet('startLine')} />
        </View>
      ) : (
        <Banner tone="error" message="This scene has no lines to perform. Go back and choose another scene." />
      )}
    </ScrollView>
  );
}
