import { useState, type ReactElement } from 'react';
import type { Voice } from '../../../services/speech-synthesizer';
import { ChoiceRow, LinkRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { formatLocale } from '../locales';
import type { SpeechCapabilities } from '../speech-capabilities';
import { rankVoices } from '../voice-assignment';
import { VOICE_SETTINGS_PATH } from '../voice-instructions';
import { useVoiceSample } from './use-voice-sample';

const QUALITY_LABELS: Record<Voice['quality'], string> = { premium: 'Premium', enhanced: 'Enhanced', basic: 'Basic' };

interface VoiceRowProps {
  label: string;
  capabilities: SpeechCapabilities;
  /** Null, or a voice that is no longer installed, selects one automatically. */
  voiceId: string | null;
  /** The voice in use, if it is known. */
  assignedVoiceId?: string;
  sample: { text: string; speed: number };
  onChange: (voiceId: string | null) => void;
}

function VoiceSheet({
  label,
  capabilities,
  voiceId,
  sample,
  onChange,
  onClose,
}: VoiceRowProps & { onClose: () => void }): ReactElement {
  const playSample = useVoiceSample(sample.speed);
  const rankedVoices = rankVoices(capabilities);
  const otherVoices = capabilities.voices.filter((voice) => !rankedVoices.includes(voice));

  function renderVoice({ id, name, locale, quality }: Voice): ReactElement {
    return (
      <ChoiceRow
        key={id}
        role="radio"
        label={name}
        description={`${formatLocale(locale)} · ${QUALITY_LABELS[quality]}`}
        isChecked={id === voiceId}
        onPress={() => {
          onChange(id);
          playSample(id, sample.text);
        }}
      />
    );
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <Section footnote={`Download more natural voices for free in ${VOICE_SETTINGS_PATH}.`}>
        <ChoiceRow
          role="radio"
          label="Automatic"
          description="The best voices on this phone, a different one for each character"
          isChecked={!capabilities.voices.some(({ id }) => id === voiceId)}
          onPress={() => onChange(null)}
        />
      </Section>
      {rankedVoices.length > 0 && <Section title="Tap a voice to hear it">{rankedVoices.map(renderVoice)}</Section>}
      {otherVoices.length > 0 && <Section title="Other languages">{otherVoices.map(renderVoice)}</Section>}
    </Sheet>
  );
}

/** A row that shows a voice and opens the list of installed voices. */
export function VoiceRow(props: VoiceRowProps): ReactElement {
  const { label, capabilities, voiceId, assignedVoiceId = voiceId } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const voiceName = capabilities.voices.find(({ id }) => id === assignedVoiceId)?.name;

  return (
    <>
      <LinkRow label={label} value={voiceName ?? 'Automatic'} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <VoiceSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
