// Plays the actor and the loudspeaker on a simulated phone.
import { act, screen, waitFor } from '@testing-library/react-native';
import { advanceTime, pressButton } from './app-driver';

// The fake recognizer delivers the last word 150 ms after it is spoken.
const TRANSCRIPT_DELAY_MS = 200;
// Longer than the default cue pause, and shorter than any timeout.
const CUE_SILENCE_MS = 800;

/** Goes from Scripts to Rehearse, and waits until the run has started. */
export async function openRehearsal(scriptTitle) {
  await pressButton(scriptTitle);
  await pressButton('Rehearse');
  await screen.findByText(/^(Reader|Your turn)$/);
}

/** Returns null while the reader is silent. */
export function getPendingText(phone) {
  return phone.speechSynthesizer.pendingUtterance.getState()?.text ?? null;
}

/** Returns the row that Rehearse highlights. */
export function getCurrentRow() {
  return screen.getByRole('button', { name: /^Current line/ });
}

/** Waits for the reader to speak, and then finishes that utterance. */
export async function finishUtterance(phone) {
  await waitFor(() => expect(getPendingText(phone)).not.toBeNull());
  await act(async () => phone.speechSynthesizer.finishUtterance());
}

/** Says `text`, and advances the clock until its last word is transcribed. */
export async function speakWords(phone, text) {
  await advanceTime(phone, phone.speechRecognizer.simulateSpeech(text) + TRANSCRIPT_DELAY_MS);
}

/** Says `text`, and then stays silent for the cue pause. */
export async function speakTurn(phone, text) {
  await speakWords(phone, text);
  await advanceTime(phone, CUE_SILENCE_MS);
}
