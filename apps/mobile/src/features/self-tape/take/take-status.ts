import type { RehearsalView } from '@rehearsal-reader/rehearsal-engine';

export function describeCueMode({ cueMode, readerMode }: Pick<RehearsalView, 'cueMode' | 'readerMode'>): string {
  if (readerMode === 'silent') return 'Reader off';
  return cueMode === 'listening' ? 'Listening for cues' : 'Timed cues';
}

/** Returns null during a scene with a live partner, where the engine only estimates whose turn it is. */
export function describeTurn({ phase, readerMode }: RehearsalView, isEndKnown: boolean): string | null {
  if (phase === 'finished') return isEndKnown ? 'Hold… stopping' : 'Tap Stop when done';
  if (readerMode === 'silent') return null;
  return phase === 'actorTurn' || phase === 'prompting' ? 'Your line' : 'Reader';
}
