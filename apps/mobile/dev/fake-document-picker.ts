import type { DocumentPicker } from '../src/services/document-picker';
import type { ReceivedFile } from '../src/services/file-system';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the outcome of the next `pickPdf`. With none, the user cancels. */
  setNextResult: (result: ReceivedFile | Error) => void;
  getOpenCount: () => number;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let nextResult: ReceivedFile | Error | null = null;
  let openCount = 0;

  return {
    pickPdf() {
      const result = nextResult;
      nextResult = null;
      openCount += 1;
      return result instanceof Error ? Promise.reject(result) : Promise.resolve(result);
    },
    setNextResult(result) {
      nextResult = result;
    },
    getOpenCount: () => openCount,
  };
}
