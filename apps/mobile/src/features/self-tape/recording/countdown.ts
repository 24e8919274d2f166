import type { AppServices } from '../../../services/app-services';
import type { CancelTimer } from '../../../services/clock';

const TICK_INTERVAL_MS = 1000;

export interface CountdownOptions {
  countdownSec: number;
  /** With null, the countdown is silent. */
  countdownVoiceId: string | null;
}

/** Calls `onTick` with `countdownSec` at once, and then each second down to 0. Speaks each number except 0. */
export function startCountdown(
  { clock, speechSynthesizer }: Pick<AppServices, 'clock' | 'speechSynthesizer'>,
  { countdownSec, countdownVoiceId: voiceId }: CountdownOptions,
  onTick: (remainingSec: number) => void,
): CancelTimer {
  let cancelTimer: CancelTimer | undefined;

  function handleTick(remainingSec: number): void {
    onTick(remainingSec);
    if (remainingSec === 0) return;
    cancelTimer = clock.startTimer(TICK_INTERVAL_MS, () => handleTick(remainingSec - 1));
    if (voiceId === null) return;
    speechSynthesizer.speakText({ text: String(remainingSec), voiceId, speed: 1, volume: 1 }, () => undefined);
  }

  handleTick(countdownSec);
  return () => {
    cancelTimer?.();
    speechSynthesizer.stopSpeech();
  };
}
