import { useEffect } from 'react';
import { useServices } from '../../../app/services-context';

/** Returns a function that speaks a sample at `speed`. The sample stops when the calling component unmounts. */
export function useVoiceSample(speed: number): (voiceId: string, text: string) => void {
  const { audioSession, speechSynthesizer } = useServices();

  useEffect(() => speechSynthesizer.stopSpeech, [speechSynthesizer]);

  return (voiceId, text) => {
    audioSession.setMode('playback');
    speechSynthesizer.speakText({ text, voiceId, speed, volume: 1 }, () => undefined);
  };
}
