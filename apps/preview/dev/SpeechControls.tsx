import type { FakeServices } from '@rehearsal-reader/mobile/dev/fake-services';
import { useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { usePolling } from './use-polling';

/** Rehearse gives this id to the text of the line that the actor is due to say. */
function readActorLine(): string | null {
  return document.getElementById('current-actor-line')?.textContent ?? null;
}

export function SpeechControls({ services }: { services: FakeServices }): ReactElement {
  const { simulateSpeech } = services.speechRecognizer;
  const utterance = useStore(services.speechSynthesizer.pendingUtterance);
  const [actorLine, setActorLine] = useState<string | null>(null);
  const [isAutomatic, setIsAutomatic] = useState(false);
  const [typedText, setTypedText] = useState('');
  const automaticLineRef = useRef<string | null>(null);

  usePolling(() => {
    const currentLine = readActorLine();
    setActorLine(currentLine);
    if (!isAutomatic || currentLine === automaticLineRef.current) return;
    automaticLineRef.current = currentLine;
    if (currentLine !== null) simulateSpeech(currentLine);
  });

  function speakTypedText(): void {
    simulateSpeech(typedText);
    setTypedText('');
  }

  return (
    <fieldset>
      <legend>Speech</legend>
      <output aria-label="Reader">{utterance ? `“${utterance.text}”` : 'The reader is silent.'}</output>
      <button disabled={actorLine === null} onClick={() => simulateSpeech(actorLine ?? '')}>
        Say my line
      </button>
      <button onClick={() => simulateSpeech('line')}>Call “line”</button>
      <button aria-pressed={isAutomatic} onClick={() => setIsAutomatic(!isAutomatic)}>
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
