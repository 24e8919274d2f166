import type { AudioMode, AudioSession } from '../src/services/audio-session';
import { createEmitter } from './emitter';

export interface FakeAudioSession extends AudioSession {
  getMode: () => AudioMode | null;
  emitInterruption: () => void;
}

export function createFakeAudioSession(): FakeAudioSession {
  const interruptionEmitter = createEmitter();
  let currentMode: AudioMode | null = null;

  return {
    setMode(audioMode) {
      currentMode = audioMode;
    },
    subscribeToInterruptions: interruptionEmitter.addListener,
    getMode: () => currentMode,
    emitInterruption: interruptionEmitter.emitEvent,
  };
}
