import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LinkRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import type { ScriptSettings } from '../rehearsal-settings';
import { useScriptSettings, useScriptSettingsUpdate } from '../settings-store';
import { removePronunciation, setPronunciation, type Pronunciation } from './pronunciations';
import { PronunciationSheet } from './PronunciationSheet';

export function PronunciationSection({ scriptId, voiceId }: { scriptId: string; voiceId?: string }): ReactElement {
  const { pronunciations } = useScriptSettings(scriptId);
  const updateSettings = useScriptSettingsUpdate(scriptId);
  const [editedValue, setEditedValue] = useState<Pronunciation | null>(null);

  function saveAndClose(nextPronunciations: ScriptSettings['pronunciations']): void {
    if (updateSettings({ pronunciations: nextPronunciations })) setEditedValue(null);
  }

  return (
    <View>
      <Section title="Pronunciation" footnote="Teach the reader a name it gets wrong.">
        {Object.entries(pronunciations).map(([name, respelling]) => (
          <LinkRow key={name} label={name} value={respelling} onPress={() => setEditedValue({ name, respelling })} />
        ))}
        <LinkRow label="Add a name" icon={Plus} onPress={() => setEditedValue({ name: '', respelling: '' })} />
      </Section>
      {editedValue && (
        <PronunciationSheet
          initialValue={editedValue}
          voiceId={voiceId}
          onSave={(value) =>
            saveAndClose(setPronunciation(removePronunciation(pronunciations, editedValue.name), value))
          }
          onRemove={() => saveAndClose(removePronunciation(pronunciations, editedValue.name))}
          onClose={() => setEditedValue(null)}
        />
      )}
    </View>
  );
}
