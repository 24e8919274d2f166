import type { AppLifecycle } from '../src/services/app-lifecycle';
import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  emitBackground: () => void;
  emitResume: () => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const backgroundEmitter = createEmitter();
  const resumeEmitter = createEmitter();

  return {
    subscribeToBackground: backgroundEmitter.addListener,
    subscribeToResume: resumeEmitter.addListener,
    emitBackground: backgroundEmitter.emitEvent,
    emitResume: resumeEmitter.emitEvent,
  };
}
