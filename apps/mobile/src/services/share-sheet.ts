export interface SharedFile {
  /** A `file://` URI. The recipient sees its last path segment as the file name. */
  uri: string;
  mimeType: string;
}

/** Both methods resolve in the same way when the user cancels, so a screen cannot claim that the file was saved. */
export interface ShareSheet {
  /** Opens the system share sheet: Photos, Mail and other apps. */
  shareFile: (sharedFile: SharedFile) => Promise<void>;
  /** Opens the system dialog that saves a copy to Files. Android's share sheet has no such target. */
  saveToFiles: (sharedFile: SharedFile) => Promise<void>;
}
