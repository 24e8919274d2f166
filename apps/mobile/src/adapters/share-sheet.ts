import type * as Picker from '@react-native-documents/picker';
import type * as Sharing from 'expo-sharing';
import type { ShareSheet } from '../services/share-sheet';
import { getFileName } from './file-uri';
import { isPickerCancellation, type PickerErrorModule } from './picker-cancellation';

export function createShareSheet(
  sharingModule: Pick<typeof Sharing, 'shareAsync'>,
  pickerModule: PickerErrorModule & Pick<typeof Picker, 'saveDocuments'>,
): ShareSheet {
  return {
    shareFile: ({ uri, mimeType }) => sharingModule.shareAsync(uri, { mimeType }),

    async saveToFiles({ uri, mimeType }) {
      try {
        // Without `copy`, iOS moves the file out of the app.
        const options = { sourceUris: [uri], mimeType, fileName: getFileName(uri), copy: true };
        const [savedDocument] = await pickerModule.saveDocuments(options);
        if (savedDocument.error) throw new Error(`saveDocuments failed: ${savedDocument.error}`);
      } catch (error) {
        if (!isPickerCancellation(pickerModule, error)) throw error;
      }
    },
  };
}
