import { useState, type ReactElement } from 'react';

export const PANEL_ELEMENT_ID = 'control-panel';

const FRAME_SIZES = [
  { label: 'Phone', width: 390, height: 844 },
  { label: 'Small phone', width: 320, height: 568 },
  { label: 'Landscape', width: 844, height: 390 },
  { label: 'Small landscape', width: 568, height: 320 },
] as const;

export function PreviewLayout(): ReactElement {
  const [frameSize, setFrameSize] = useState<(typeof FRAME_SIZES)[number]>(FRAME_SIZES[0]);

  return (
    <main className="preview">
      <iframe title="Phone" src={`/phone${location.search}`} width={frameSize.width} height={frameSize.height} />
      <aside className="controls">
        <h1>Preview controls</h1>
        <p>The app and its server are real. The microphone, camera and store are simulated.</p>
        <div id={PANEL_ELEMENT_ID} />
        <fieldset>
          <legend>Frame</legend>
          {FRAME_SIZES.map((size) => (
            <button key={size.label} aria-pressed={size === frameSize} onClick={() => setFrameSize(size)}>
              {size.label}
            </button>
          ))}
        </fieldset>
      </aside>
    </main>
  );
}
