import type { ReactElement } from 'react';
import { Section } from '../../ui/Section';
import { SelectRow } from '../../ui/SelectRow';
import { PaceRows } from './settings/PaceRows';
import { RecognitionLocaleRow } from './settings/RecognitionLocaleRow';
import { HIDE_MODE_OPTIONS } from './rehearsal-settings';
import { useReaderDefaultsUpdate, useSettingsStore } from './settings-store';
import { useSpeechCapabilities } from './use-speech-capabilities';
import { VoiceRow } from './settings/VoiceRow';

const SAMPLE_TEXT = "Whenever you're ready. I'll come in on your cue.";

export function ReaderDefaultsSection(): ReactElement {
  const readerDefaults = useSettingsStore((state) => state.readerDefaults);
  const updateReaderDefaults = useReaderDefaultsUpdate();
  const { capabilities } = useSpeechCapabilities();

  return (
    <Section title="Reader defaults" footnote="Each script uses these until you change them while rehearsing it.">
      {capabilities && (
        <VoiceRow
          label="Reader voice"
          capabilities={capabilities}
          voiceId={readerDefaults.voiceId}
          sample={{ text: SAMPLE_TEXT, speed: readerDefaults.readerSpeed }}
          onChange={(voiceId) => updateReaderDefaults({ voiceId })}
        />
      )}
      <PaceRows pace={readerDefaults} onChange={updateReaderDefaults} />
      <SelectRow
        label="My lines"
        options={HIDE_MODE_OPTIONS}
        value={readerDefaults.hideMode}
        onChange={(hideMode) => updateReaderDefaults({ hideMode })}
      />
      {capabilities && <RecognitionLocaleRow supportedLocales={capabilities.supportedLocales} />}
    </Section>
  );
}
