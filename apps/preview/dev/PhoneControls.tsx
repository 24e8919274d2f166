import type { FakeServices } from '@rehearsal-reader/mobile/dev/fake-services';
import { useState, type ReactElement } from 'react';
import { pickBrowserPdf } from './browser-file-picker';

function ToggleButton({ label, onToggle }: { label: string; onToggle: (isOn: boolean) => void }): ReactElement {
  const [isOn, setIsOn] = useState(false);

  function toggleState(): void {
    setIsOn(!isOn);
    onToggle(!isOn);
  }

  return (
    <button aria-pressed={isOn} onClick={toggleState}>
      {label}
    </button>
  );
}

export function PhoneControls({ services }: { services: FakeServices }): ReactElement {
  const { audioSession, fileSystem, incomingFiles, networkMonitor, permissions } = services;

  async function sendIncomingFile(): Promise<void> {
    const receivedFile = await pickBrowserPdf(fileSystem);
    if (receivedFile) incomingFiles.sendFile(receivedFile);
  }

  return (
    <fieldset>
      <legend>Phone</legend>
      <ToggleButton label="Airplane mode" onToggle={(isOn) => networkMonitor.setOnline(!isOn)} />
      <ToggleButton
        label="Deny microphone"
        onToggle={(isOn) => permissions.setStatus('microphone', isOn ? 'denied' : 'granted')}
      />
      <button onClick={audioSession.emitInterruption}>Incoming call</button>
      <button onClick={() => void sendIncomingFile()}>Open a PDF from Mail</button>
    </fieldset>
  );
}
