import type * as Picker from '@react-native-documents/picker';
import type * as Sharing from 'expo-sharing';
import type { ShareSheet } from '../services/share-sheet';
import { getFileName } from './file-uri';
import { getNativeErrorCode } from './native-error-code';
import { isPickerCancellation, type PickerErrorModule } from './picker-cancellation';

export function createShareSheet(
  sharingModule: Pick<typeof Sharing, 'shareAsync'>,
  pickerModule: PickerErrorModule & Pick<typeof Picker, 'saveDocuments'>,
): ShareSheet {
  return {
    async shareFile({ uri, mimeType }) {
      try {
        await sharingModule.shareAsync(uri, { mimeType });
      } catch (error) {
        // Android rejects the second press of a double tap, while the first one opens the share sheet.
        if (getNativeErrorCode(error) !== 'ERR_SHARING_IN_PROGRESS') throw error;
      }
    },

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
