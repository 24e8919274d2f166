import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useRootNavigation, type RootParamList } from '../../../app/routes';
import { IconButton } from '../../../ui/IconButton';
import type { SpeechCapabilities } from '../../rehearsal/speech-capabilities';
import type { Script } from '../../scripts/script';
import { CameraStage } from '../camera/CameraStage';
import { ControlBar } from '../camera/ControlBar';
import { SwitchCameraButton } from '../camera/SwitchCameraButton';
import { useRecordingController } from '../recording/use-recording-controller';
import { useSelfTapeSettings } from '../self-tape-settings';
import { SelfTapeSettingsSheet } from '../setup/SelfTapeSettingsSheet';
import { SetupOverlay } from '../setup/SetupOverlay';
import { findLastTurnLineIndex, listStartLines } from '../setup/start-lines';
import { StartLineSheet } from '../setup/StartLineSheet';
import { useTakePlan } from './take-plan';
import { TakeOverlay } from './TakeOverlay';
import { useTakeRecording } from './use-take-recording';

interface TakeCameraProps {
  script: Script;
  params: RootParamList['SelfTape'];
  capabilities: SpeechCapabilities;
  onSoundCheck: () => void;
}

export function TakeCamera({ script, params, capabilities, onSoundCheck }: TakeCameraProps): ReactElement {
  const { sceneId, startLineOrder, shouldStartCountdown } = params;
  const navigation = useRootNavigation();
  const controller = useRecordingController();
  const [{ isGuideVisible }] = useSelfTapeSettings();
  const plan = useTakePlan(script, sceneId, capabilities);
  const { activeReader, recordTake } = useTakeRecording(controller, { scriptId: script.id, sceneId }, plan);
  const startLines = useMemo(() => listStartLines(script, sceneId), [script, sceneId]);
  const startLine = startLines.find(({ lineOrder }) => lineOrder === startLineOrder) ?? startLines.at(0);
  const [openSheetName, setOpenSheetName] = useState<'settings' | 'startLine' | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);

  const recordAgain = useEffectEvent(() => {
    navigation.setParams({ shouldStartCountdown: false });
    if (startLine) void recordTake(startLine);
  });
  useEffect(() => {
    if (shouldStartCountdown) recordAgain();
  }, [shouldStartCountdown]);

  return (
    <CameraStage controller={controller} isGuideVisible={isGuideVisible}>
      {activeReader ? (
        <TakeOverlay
          controller={controller}
          reader={activeReader}
          plan={plan}
          lastTurnLineIndex={findLastTurnLineIndex(startLines)}
        />
      ) : (
        <SetupOverlay controller={controller} plan={plan} startLine={startLine} onOpenSheet={setOpenSheetName} />
      )}
      <ControlBar
        controller={controller}
        onRecord={startLine ? () => void recordTake(startLine) : null}
        leadingControl={
          <IconButton
            label="Self-tape settings"
            icon={SlidersHorizontal}
            onPress={() => setOpenSheetName('settings')}
          />
        }
        trailingControl={<SwitchCameraButton />}
      />
      {openSheetName === 'settings' && <SelfTapeSettingsSheet onSoundCheck={onSoundCheck} onClose={closeSheet} />}
      {openSheetName === 'startLine' && (
        <StartLineSheet
          startLines={startLines}
          selectedLine={startLine}
          onSelect={({ lineOrder }) => navigation.setParams({ startLineOrder: lineOrder })}
          onClose={closeSheet}
        />
      )}
    </CameraStage>
  );
}
