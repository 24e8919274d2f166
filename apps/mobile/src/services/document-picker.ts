import type { ReceivedFile } from './file-system';

export interface DocumentPicker {
  /** Resolves to null when the user cancels. Rejects when the file cannot be copied, as with an offline cloud file. */
  pickPdf: () => Promise<ReceivedFile | null>;
}
