import { createStore, type StoreApi } from 'zustand';
import type { Dialogs, Message } from '../src/services/dialogs';

interface OpenDialog extends Message {
  buttonLabels: string[];
  onButtonPressed?: (buttonLabel: string) => void;
}

export interface FakeDialogs extends Dialogs {
  /** The visible dialog comes first. */
  openDialogs: StoreApi<OpenDialog[]>;
  getVisibleDialog: () => OpenDialog | null;
  pressButton: (buttonLabel: string) => void;
}

export function createFakeDialogs(): FakeDialogs {
  const openDialogs = createStore<OpenDialog[]>(() => []);
  const getVisibleDialog = (): OpenDialog | null => openDialogs.getState()[0] ?? null;
  const openDialog = (dialog: OpenDialog): void => openDialogs.setState((dialogs) => [...dialogs, dialog], true);

  return {
    openDialogs,
    getVisibleDialog,
    confirmAction: ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) =>
      new Promise((resolve) => {
        openDialog({
          title,
          message,
          buttonLabels: [cancelLabel, confirmLabel],
          onButtonPressed: (buttonLabel) => resolve(buttonLabel === confirmLabel),
        });
      }),
    showMessage: (message) => openDialog({ ...message, buttonLabels: ['OK'] }),
    pressButton(buttonLabel) {
      const dialog = getVisibleDialog();
      if (!dialog?.buttonLabels.includes(buttonLabel))
        throw new Error(`no visible dialog has buttonLabel "${buttonLabel}"`);
      openDialogs.setState((dialogs) => dialogs.slice(1), true);
      dialog.onButtonPressed?.(buttonLabel);
    },
  };
}
