import { useMemo } from 'react';
import { useUserScope } from '../../../app/user-scope';
import { useReaderConfiguration, type ReaderConfiguration } from '../../rehearsal/reader-configuration';
import { readTurnDurations } from '../../rehearsal/rehearsal-records';
import type { SpeechCapabilities } from '../../rehearsal/speech-capabilities';
import { listSceneLines, type Script, type ScriptLine } from '../../scripts/script';
import { useSelfTapeSettings, useSoundCheckOutcome } from '../self-tape-settings';

/** What the reader performs in a take, and how. */
export interface TakePlan {
  lines: ScriptLine[];
  myCharacterIds: string[];
  configuration: ReaderConfiguration;
  previousTurnDurationsMs: Readonly<Record<string, number>>;
  /** Null if the phone has no usable voice. The countdown is spoken also when the reader is off. */
  countdownVoiceId: string | null;
}

export function useTakePlan(script: Script, sceneId: string | null, capabilities: SpeechCapabilities): TakePlan {
  const scope = useUserScope();
  const [{ isReaderOn, readerVolume, timedDurationFactor }] = useSelfTapeSettings();
  const hasPassedSoundCheck = useSoundCheckOutcome() === 'passed';
  const lines = useMemo(() => listSceneLines(script, sceneId), [script, sceneId]);
  const previousTurnDurationsMs = useMemo(() => readTurnDurations(scope, script.id), [scope, script.id]);
  const configuration = useReaderConfiguration(script, lines, capabilities);

  return {
    lines,
    previousTurnDurationsMs,
    myCharacterIds: script.myCharacterIds,
    countdownVoiceId: configuration.voiceAssignment?.defaultVoiceId ?? null,
    configuration: {
      ...configuration,
      readerVolume,
      // On some phones the recognizer takes the microphone from the camera, with no error.
      cueMode: hasPassedSoundCheck && configuration.cueMode === 'listening' ? 'listening' : 'timed',
      settings: { ...configuration.settings, timedDurationFactor },
      voiceAssignment: isReaderOn ? configuration.voiceAssignment : null,
    },
  };
}
