import type { FakeDialogs } from '@rehearsal-reader/mobile/dev/fake-dialogs';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { useStore } from 'zustand';

/** Draws the alerts that a phone shows natively. */
export function DialogOverlay({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const [dialog] = useStore(dialogs.openDialogs);
  if (!dialog) return null;

  return (
    <Modal transparent aria-label={dialog.title}>
      <div className="alert-backdrop">
        <div className="alert controls" role="alertdialog" aria-label={dialog.title}>
          <h1>{dialog.title}</h1>
          <p>{dialog.message}</p>
          {dialog.buttonLabels.map((buttonLabel) => (
            <button key={buttonLabel} onClick={() => dialogs.pressButton(buttonLabel)}>
              {buttonLabel}
            </button>
          ))}
        </div>
      </div>
    </Modal>
  );
}
