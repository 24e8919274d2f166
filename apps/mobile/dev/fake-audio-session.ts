import type { AudioMode, AudioSession } from '../src/services/audio-session';
import { createEmitter } from './emitter';

export interface FakeAudioSession extends AudioSession {
  getMode: () => AudioMode | null;
  emitInterruption: () => void;
  setMicrophoneSilenced: (isSilenced: boolean) => void;
}

export function createFakeAudioSession(): FakeAudioSession {
  const interruptionEmitter = createEmitter();
  let currentMode: AudioMode | null = null;
  let isMicrophoneSilenced = false;

  return {
    setMode(audioMode) {
      currentMode = audioMode;
    },
    isMicrophoneSilenced: () => isMicrophoneSilenced,
    subscribeToInterruptions: interruptionEmitter.addListener,
    getMode: () => currentMode,
    emitInterruption: interruptionEmitter.emitEvent,
    setMicrophoneSilenced(isSilenced) {
      isMicrophoneSilenced = isSilenced;
    },
  };
}
