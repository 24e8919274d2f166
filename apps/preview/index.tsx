// The page loads this bundle twice. The top window holds the layout. The iframe runs the app, so that sheets and window
// dimensions are those of the phone frame, and renders the panel into its parent.
import { App } from '@rehearsal-reader/mobile/src/app/App';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { ControlPanel } from './dev/ControlPanel';
import { DialogOverlay } from './dev/DialogOverlay';
import { createPreviewServices } from './dev/preview-services';
import './dev/preview.css';
import { PANEL_ELEMENT_ID, PreviewLayout } from './dev/PreviewLayout';

const panelElement = window.parent.document.getElementById(PANEL_ELEMENT_ID);

if (panelElement) {
  const services = createPreviewServices();
  createRoot(panelElement).render(<ControlPanel services={services} />);
  registerRootComponent(() => (
    <>
      <App services={services} />
      <DialogOverlay dialogs={services.dialogs} />
    </>
  ));
} else {
  registerRootComponent(PreviewLayout);
}
