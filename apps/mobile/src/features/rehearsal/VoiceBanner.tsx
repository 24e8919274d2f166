import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { useReaderDefaultsUpdate, useSettingsStore } from './settings-store';
import type { SpeechCapabilities } from './speech-capabilities';
import { rankVoices } from './voice-assignment';
import { VOICE_SETTINGS_PATH } from './voice-instructions';

/** Visible during one rehearsal only. The voice sheet repeats its advice. */
function NaturalVoiceTip(): ReactElement | null {
  const hasSeenVoiceTip = useSettingsStore((state) => state.readerDefaults.hasSeenVoiceTip);
  const updateReaderDefaults = useReaderDefaultsUpdate();
  const [isVisible, setIsVisible] = useState(!hasSeenVoiceTip);

  useEffect(() => {
    if (!hasSeenVoiceTip) updateReaderDefaults({ hasSeenVoiceTip: true });
  }, [hasSeenVoiceTip, updateReaderDefaults]);

  if (!isVisible) return null;
  return (
    <Banner
      message={`For a more natural reader, download a free voice in ${VOICE_SETTINGS_PATH}.`}
      action={{ label: 'Got it', onPress: () => setIsVisible(false) }}
    />
  );
}

interface VoiceBannerProps {
  capabilities: SpeechCapabilities;
  hasVoice: boolean;
}

export function VoiceBanner({ capabilities, hasVoice }: VoiceBannerProps): ReactElement | null {
  if (!hasVoice) {
    return (
      <Banner
        message={`No offline voice is installed, so the reader's lines are captions. Add one in ${VOICE_SETTINGS_PATH}.`}
      />
    );
  }
  return rankVoices(capabilities).every(({ quality }) => quality === 'basic') ? <NaturalVoiceTip /> : null;
}
