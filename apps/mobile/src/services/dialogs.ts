export interface Message {
  title: string;
  message: string;
}

export interface Confirmation extends Message {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The platform's own alerts. */
export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the alert. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  showMessage: (message: Message) => void;
}
