import type { Unsubscribe } from '../src/services/unsubscribe';

interface Emitter {
  addListener: (listener: () => void) => Unsubscribe;
  emitEvent: () => void;
}

export function createEmitter(): Emitter {
  const listeners = new Set<() => void>();

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent() {
      for (const listener of [...listeners]) listener();
    },
  };
}
