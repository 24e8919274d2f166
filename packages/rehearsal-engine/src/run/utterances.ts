import { createEchoSource } from '../listening/echo';
import { clearWords } from '../listening/transcript';
import { createSpeakableText } from '../text/speakable-text';
import type { RehearsalState } from './state';

/** Replaces the pending utterance, if any. `characterId` is null for a line prompt. */
export function startUtterance(state: RehearsalState, scriptText: string, characterId: string | null): RehearsalState {
  const id = state.utteranceCount + 1;
  const text = createSpeakableText(scriptText, state.settings.pronunciations);
  return {
    ...endUtterance(state),
    utterance: { id, text, characterId, startTimeMs: state.timeMs },
    utteranceCount: id,
    transcript: clearWords(state.transcript),
  };
}

/** Ends the pending utterance, if any, and keeps its text so that its echo can be identified. */
export function endUtterance(state: RehearsalState, { isComplete = false } = {}): RehearsalState {
  if (!state.utterance) return state;
  const echoSource = createEchoSource(state.echoSource, {
    text: state.utterance.text,
    startTimeMs: state.utterance.startTimeMs,
    endTimeMs: state.timeMs,
    isComplete,
    wasTranscribed: state.transcript.words.length > 0,
  });
  return { ...state, utterance: null, echoSource };
}
