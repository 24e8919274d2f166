import { useReducer, useState, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { RootParamList, RootScreenProps } from '../../app/routes';
import { useServices } from '../../app/services-context';
import { useSpeechCapabilities } from '../rehearsal/use-speech-capabilities';
import type { Script } from '../scripts/script';
import { useScript } from '../scripts/script-store';
import { ScriptUnavailableScreen } from '../scripts/ScriptUnavailableScreen';
import { CaptureGate } from './camera/CaptureGate';
import { IdleOverlay } from './camera/IdleOverlay';
import { overlayStyles } from './camera/overlay-styles';
import { useSelfTapeSettings, useSoundCheckOutcome, type SoundCheckOutcome } from './self-tape-settings';
import { SoundCheck } from './sound-check/SoundCheck';
import { TakeCamera } from './take/TakeCamera';

function SelfTape({ script, params }: { script: Script; params: RootParamList['SelfTape'] }): ReactElement {
  const { osVersion } = useServices().camera;
  const { capabilities } = useSpeechCapabilities();
  const [, updateSettings] = useSelfTapeSettings();
  const storedOutcome = useSoundCheckOutcome();
  const [isSoundCheckOpen, setIsSoundCheckOpen] = useState(storedOutcome === null);
  const [repeatCount, repeatSoundCheck] = useReducer((count: number) => count + 1, 0);

  function saveOutcome(outcome: SoundCheckOutcome): void {
    updateSettings({ soundCheck: { outcome, osVersion } });
  }

  function skipSoundCheck(): void {
    if (storedOutcome === null) saveOutcome('skipped');
    setIsSoundCheckOpen(false);
  }

  if (!capabilities) {
    // The screen has no header and no back gesture, so Close must not wait for the speech services.
    return (
      <SafeAreaView style={overlayStyles.fill}>
        <IdleOverlay />
      </SafeAreaView>
    );
  }
  return isSoundCheckOpen ? (
    <SoundCheck
      key={repeatCount}
      script={script}
      capabilities={capabilities}
      onOutcome={saveOutcome}
      onRepeat={repeatSoundCheck}
      onSkip={skipSoundCheck}
      onClose={() => setIsSoundCheckOpen(false)}
    />
  ) : (
    <TakeCamera
      script={script}
      params={params}
      capabilities={capabilities}
      onSoundCheck={() => setIsSoundCheckOpen(true)}
    />
  );
}

export function SelfTapeScreen({ route }: RootScreenProps<'SelfTape'>): ReactElement {
  const script = useScript(route.params.scriptId);

  if (!script) return <ScriptUnavailableScreen />;
  return (
    <CaptureGate>
      <SelfTape script={script} params={route.params} />
    </CaptureGate>
  );
}
