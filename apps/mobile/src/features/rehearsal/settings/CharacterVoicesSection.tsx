import { createSpeakableText, splitDisplayWords } from '@rehearsal-reader/rehearsal-engine';
import { useState, type ReactElement } from 'react';
import { useSaveGuard } from '../../../app/use-save-guard';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import type { Script, ScriptLine } from '../../scripts/script';
import { useScriptStore } from '../../scripts/script-store';
import { useScriptSettings } from '../settings-store';
import type { SpeechCapabilities } from '../speech-capabilities';
import { listReaderCharacters, type VoiceAssignment } from '../voice-assignment';
import { VoiceRow } from './VoiceRow';

// A first line can be a single word, which is too short to judge a voice by.
const SAMPLE_LINE_COUNT = 2;
const MAX_SAMPLE_WORD_COUNT = 25;
// A feature film has dozens of characters, whose rows would push the later sections out of reach.
const COLLAPSED_ROW_COUNT = 5;

interface CharacterVoicesSectionProps {
  script: Script;
  lines: ScriptLine[];
  capabilities: SpeechCapabilities;
  voiceAssignment: VoiceAssignment | null;
}

function createSampleText(lines: readonly ScriptLine[], characterId: string): string {
  const sampleLines = lines
    .filter((line) => line.characterId === characterId && !line.isExcluded)
    .slice(0, SAMPLE_LINE_COUNT);
  const words = splitDisplayWords(sampleLines.map(({ text }) => text).join(' '));
  return words.slice(0, MAX_SAMPLE_WORD_COUNT).join('');
}

export function CharacterVoicesSection({
  script,
  lines,
  capabilities,
  voiceAssignment,
}: CharacterVoicesSectionProps): ReactElement | null {
  const { readerSpeed, pronunciations } = useScriptSettings(script.id);
  const saveScript = useScriptStore((state) => state.saveScript);
  const guardSave = useSaveGuard();
  const readerCharacters = listReaderCharacters({ ...script, lines });
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCharacters = isExpanded ? readerCharacters : readerCharacters.slice(0, COLLAPSED_ROW_COUNT);

  function saveVoice(characterId: string, voiceId: string | null): void {
    const characters = script.characters.map((character) =>
      character.id === characterId ? { ...character, voiceId } : character,
    );
    guardSave(() => saveScript({ ...script, characters }));
  }

  if (readerCharacters.length === 0) return null;
  return (
    <Section title="Reader voice">
      {visibleCharacters.map(({ id, name, voiceId }) => (
        <VoiceRow
          key={id}
          label={name}
          capabilities={capabilities}
          voiceId={voiceId}
          assignedVoiceId={voiceAssignment?.voiceIdByCharacterId.get(id)}
          sample={{ text: createSpeakableText(createSampleText(lines, id), pronunciations), speed: readerSpeed }}
          onChange={(selectedVoiceId) => saveVoice(id, selectedVoiceId)}
        />
      ))}
      {visibleCharacters.length < readerCharacters.length && (
        <Button
          label={`Show all ${readerCharacters.length} characters`}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
