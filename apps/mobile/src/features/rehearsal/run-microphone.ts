import type { UntimedRehearsalEvent } from '@rehearsal-reader/rehearsal-engine';
import type { AppServices } from '../../services/app-services';
import type { RecognitionOptions } from '../../services/speech-recognizer';
import type { ReaderConfiguration } from './reader-configuration';
import { createRecognitionSupervisor } from './recognition-supervisor';

interface RunMicrophoneOptions {
  audioMode: RecognitionOptions['audioMode'];
  dispatchEvent: (event: UntimedRehearsalEvent) => void;
  onLevel: (levelDb: number) => void;
  onInterrupted: () => void;
}

export interface RunMicrophone {
  /** Opens the microphone if `cueMode` is `listening`, and else closes it. Resolves also if it fails to open. */
  applyConfiguration: (configuration: ReaderConfiguration) => Promise<void>;
  closeMicrophone: () => Promise<void>;
}

/** Converts the recognizer's output, and its failure, to engine events. */
export function createRunMicrophone(
  services: Pick<AppServices, 'audioSession' | 'clock' | 'speechRecognizer'>,
  { audioMode, dispatchEvent, onLevel, onInterrupted }: RunMicrophoneOptions,
): RunMicrophone {
  const isRehearsal = audioMode === 'rehearsal';
  const supervisor = createRecognitionSupervisor(services, {
    canRestart: isRehearsal,
    onStarting: () => dispatchEvent({ type: 'recognitionRestarted' }),
    onTranscript: (text) => dispatchEvent({ type: 'transcriptChanged', text }),
    onLevel(levelDb) {
      onLevel(levelDb);
      dispatchEvent({ type: 'levelMeasured', levelDb });
    },
    onInterrupted,
    onFailed: () => dispatchEvent({ type: 'cueModeChanged', cueMode: isRehearsal ? 'tap' : 'timed' }),
  });

  return {
    async applyConfiguration({ cueMode, locale, contextualStrings }) {
      const isListening = cueMode === 'listening';
      dispatchEvent({ type: 'cueModeChanged', cueMode });
      if (isRehearsal) services.audioSession.setMode(isListening ? 'rehearsal' : 'playback');
      if (isListening) await supervisor.startRecognition({ locale, contextualStrings, audioMode });
      else await supervisor.stopRecognition();
    },
    closeMicrophone: supervisor.stopRecognition,
  };
}
