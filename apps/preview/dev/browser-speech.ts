import type { FakeSpeechSynthesizer } from '@rehearsal-reader/mobile/dev/fake-speech-synthesizer';
import type { Utterance } from '@rehearsal-reader/mobile/src/services/speech-synthesizer';

const SILENT_MS_PER_CHARACTER = 45;

/** Uses a local browser voice, or waits silently if there is none. Returns a function that stops the utterance. */
function playUtterance({ text, speed, volume }: Utterance, onFinished: () => void): () => void {
  const voice = speechSynthesis.getVoices().find(({ localService, lang }) => localService && lang.startsWith('en'));
  if (!voice) {
    const timeoutId = setTimeout(onFinished, (text.length * SILENT_MS_PER_CHARACTER) / speed);
    return () => clearTimeout(timeoutId);
  }

  const browserUtterance = Object.assign(new SpeechSynthesisUtterance(text), { voice, rate: speed, volume });
  browserUtterance.addEventListener('end', onFinished);
  speechSynthesis.speak(browserUtterance);
  return () => {
    browserUtterance.removeEventListener('end', onFinished);
    speechSynthesis.cancel();
  };
}

/** Plays and then finishes each utterance of the fake synthesizer. */
export function playUtterances({ pendingUtterance, finishUtterance }: FakeSpeechSynthesizer): void {
  let stopPlayback: (() => void) | null = null;

  pendingUtterance.subscribe((utterance) => {
    stopPlayback?.();
    stopPlayback = utterance && playUtterance(utterance, finishUtterance);
  });
}
