import type { RehearsalEvent } from './events';
import type { RehearsalState } from './state';

/** An effect for the caller to execute, in array order. */
export type RehearsalCommand =
  /** Answer with `utteranceFinished`. `characterId` is null for a line prompt. */
  | {
      readonly type: 'speakText';
      readonly utteranceId: number;
      readonly text: string;
      readonly characterId: string | null;
    }
  | { readonly type: 'stopSpeech' }
  /** Answer with `timerElapsed` after `delayMs`. It supersedes the previous timer. */
  | { readonly type: 'startTimer'; readonly delayMs: number };

/** Returns the commands that take the synthesizer from `previousState` to `state`. */
export function createSpeechCommands(
  previousState: RehearsalState,
  state: RehearsalState,
  event: RehearsalEvent,
): RehearsalCommand[] {
  const { utterance: previousUtterance } = previousState;
  if (state.utterance === previousUtterance) return [];

  const commands: RehearsalCommand[] = [];
  const hasFinished = event.type === 'utteranceFinished' && event.utteranceId === previousUtterance?.id;
  if (previousUtterance && !hasFinished) commands.push({ type: 'stopSpeech' });
  if (state.utterance) {
    const { id, text, characterId } = state.utterance;
    commands.push({ type: 'speakText', utteranceId: id, text, characterId });
  }
  return commands;
}
