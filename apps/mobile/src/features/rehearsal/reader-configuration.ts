import type { CueMode, RehearsalSettings } from '@rehearsal-reader/rehearsal-engine';
import { useMemo } from 'react';
import type { RecognitionOptions } from '../../services/speech-recognizer';
import type { Script, ScriptLine } from '../scripts/script';
import { listContextualStrings } from './contextual-strings';
import { useScriptSettings, useSettingsStore } from './settings-store';
import type { SpeechCapabilities } from './speech-capabilities';
import { assignVoices, type VoiceAssignment } from './voice-assignment';

/** The options of a `RehearsalController` that can change during a run. */
export interface ReaderConfiguration extends Pick<RecognitionOptions, 'locale' | 'contextualStrings'> {
  cueMode: CueMode;
  /** `timedDurationFactor` is the pace of the `timed` cue mode. */
  settings: Partial<RehearsalSettings>;
  /** Null makes the reader silent, for captions or a live partner. */
  voiceAssignment: VoiceAssignment | null;
  /** From 0 to 1. */
  readerVolume: number;
}

/** Returns the actor's configuration for `lines` of `script`. Its `cueMode` is `listening` if possible, else `tap`. */
export function useReaderConfiguration(
  { id, characters, myCharacterIds }: Script,
  lines: ScriptLine[],
  capabilities: SpeechCapabilities,
): ReaderConfiguration {
  const { readerSpeed, cuePauseSec, matchThreshold, pronunciations } = useScriptSettings(id);
  const preferredVoiceId = useSettingsStore((state) => state.readerDefaults.voiceId);
  const cast = useMemo(() => ({ characters, myCharacterIds, lines }), [characters, myCharacterIds, lines]);

  return useMemo(
    () => ({
      cueMode: capabilities.recognitionStatus === 'available' ? 'listening' : 'tap',
      settings: { readerSpeed, cuePauseSec, matchThreshold, pronunciations },
      voiceAssignment: assignVoices(cast, capabilities, preferredVoiceId),
      readerVolume: 1,
      locale: capabilities.recognitionLocale,
      contextualStrings: listContextualStrings(cast),
    }),
    [cast, capabilities, preferredVoiceId, readerSpeed, cuePauseSec, matchThreshold, pronunciations],
  );
}
