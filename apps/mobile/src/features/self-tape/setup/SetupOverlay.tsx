import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { ICON_SIZE, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useIsLandscape } from '../../../ui/use-is-landscape';
import { CameraWaitNotice } from '../camera/CameraWaitNotice';
import { IdleOverlay } from '../camera/IdleOverlay';
import { overlayStyles } from '../camera/overlay-styles';
import type { RecordingController } from '../recording/recording-controller';
import { useSelfTapeSettings } from '../self-tape-settings';
import type { TakePlan } from '../take/take-plan';
import { describeCueMode } from '../take/take-status';
import { MissingVoiceBanner } from './MissingVoiceBanner';
import type { StartLine } from './start-lines';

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

/** What the actor sees between takes. */
export function SetupOverlay({ controller, plan, startLine, onOpenSheet }: SetupOverlayProps): ReactElement {
  const [{ isReaderOn }] = useSelfTapeSettings();
  const isLandscape = useIsLandscape();
  const { cueMode, voiceAssignment } = plan.configuration;
  const cueModeText = describeCueMode({ cueMode, readerMode: voiceAssignment ? 'voice' : 'silent' });

  return (
    <IdleOverlay headerControl={<ChipButton label={cueModeText} onPress={() => onOpenSheet('settings')} />}>
      <CameraWaitNotice controller={controller} />
      {isReaderOn && !voiceAssignment && <MissingVoiceBanner />}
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
    </IdleOverlay>
  );
}
