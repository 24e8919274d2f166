import type { ReactElement } from 'react';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { SliderRow } from '../../../ui/SliderRow';
import type { Script, ScriptLine } from '../../scripts/script';
import { useReaderConfiguration } from '../reader-configuration';
import { MATCH_THRESHOLD_RANGE } from '../rehearsal-settings';
import { useScriptSettings, useScriptSettingsUpdate } from '../settings-store';
import type { SpeechCapabilities } from '../speech-capabilities';
import { CharacterVoicesSection } from './CharacterVoicesSection';
import { PaceRows } from './PaceRows';
import { PronunciationSection } from './PronunciationSection';
import { RecognitionLocaleRow } from './RecognitionLocaleRow';
import { SceneSection } from './SceneSection';

interface RehearsalSettingsSheetProps {
  script: Script;
  sceneId: string | null;
  lines: ScriptLine[];
  capabilities: SpeechCapabilities;
  onClose: () => void;
}

export function RehearsalSettingsSheet({
  script,
  sceneId,
  lines,
  capabilities,
  onClose,
}: RehearsalSettingsSheetProps): ReactElement {
  const settings = useScriptSettings(script.id);
  const updateSettings = useScriptSettingsUpdate(script.id);
  const { voiceAssignment } = useReaderConfiguration(script, lines, capabilities);

  return (
    <Sheet title="Rehearsal settings" onClose={onClose}>
      <SceneSection script={script} sceneId={sceneId} />
      <Section title="Pace" footnote="The cue pause is how long the reader waits after your last word.">
        <PaceRows pace={settings} onChange={updateSettings} />
      </Section>
      <CharacterVoicesSection
        script={script}
        lines={lines}
        capabilities={capabilities}
        voiceAssignment={voiceAssignment}
      />
      <PronunciationSection scriptId={script.id} voiceId={voiceAssignment?.defaultVoiceId} />
      <Section
        title="Listening"
        footnote="If the reader misses your last words, it moves on once it has heard this much of the line. Lower it if you paraphrase."
      >
        <RecognitionLocaleRow supportedLocales={capabilities.supportedLocales} />
        <SliderRow
          label="Words to match"
          value={settings.matchThreshold}
          range={MATCH_THRESHOLD_RANGE}
          formatValue={(fraction) => `${Math.round(fraction * 100)}%`}
          onChange={(matchThreshold) => updateSettings({ matchThreshold })}
        />
      </Section>
    </Sheet>
  );
}
