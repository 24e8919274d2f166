import type { FakeServices } from '@rehearsal-reader/mobile/dev/fake-services';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { usePolling } from './use-polling';

/** How much the simulated actor says with no further click. A turn can have several lines. */
type SpeechExtent = 'nothing' | 'turn' | 'script';

/** The app gives this id to the element whose text or label is the line that the actor is due to say. */
function findActorLine(): HTMLElement | null {
  return document.getElementById('current-actor-line');
}

export function SpeechControls({ services }: { services: FakeServices }): ReactElement {
  const { simulateSpeech } = services.speechRecognizer;
  const { pendingUtterance } = services.speechSynthesizer;
  const utterance = useStore(pendingUtterance);
  const [isActorDue, setIsActorDue] = useState(false);
  const [speechExtent, setSpeechExtent] = useState<SpeechExtent>('nothing');
  const [typedText, setTypedText] = useState('');
  const spokenLineRef = useRef<{ element: HTMLElement; text: string } | null>(null);
  const isAutomatic = speechExtent === 'script';

  // A short utterance can start and finish between two polls.
  useEffect(
    () =>
      pendingUtterance.subscribe(() => {
        spokenLineRef.current = null;
        setSpeechExtent((extent) => (extent === 'turn' ? 'nothing' : extent));
      }),
    [pendingUtterance],
  );

  usePolling(() => {
    const element = findActorLine();
    setIsActorDue(element !== null);
    if (!element) {
      spokenLineRef.current = null;
      if (speechExtent === 'turn') setSpeechExtent('nothing');
      return;
    }
    const text = element.ariaLabel ?? element.textContent;
    const isSpoken = spokenLineRef.current?.element === element && spokenLineRef.current.text === text;
    if (speechExtent === 'nothing' || isSpoken) return;
    spokenLineRef.current = { element, text };
    simulateSpeech(text);
  });

  function speakTypedText(): void {
    simulateSpeech(typedText);
    setTypedText('');
  }

  return (
    <fieldset>
      <legend>Speech</legend>
      <output aria-label="Reader">{utterance ? `“${utterance.text}”` : 'The reader is silent.'}</output>
      <button disabled={!isActorDue || speechExtent !== 'nothing'} onClick={() => setSpeechExtent('turn')}>
        Say my line
      </button>
      <button onClick={() => simulateSpeech('line')}>Call “line”</button>
      <button aria-pressed={isAutomatic} onClick={() => setSpeechExtent(isAutomatic ? 'nothing' : 'script')}>
        Say all my lines
      </button>
      <form action={speakTypedText}>
        <input
          aria-label="Words to say"
          placeholder="Type what the actor says"
          value={typedText}
          onChange={(event) => setTypedText(event.target.value)}
        />
        <button>Say</button>
      </form>
    </fieldset>
  );
}
