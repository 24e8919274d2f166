import type * as Picker from '@react-native-documents/picker';
import type { DocumentPicker } from '../services/document-picker';
import { isPickerCancellation, type PickerErrorModule } from './picker-cancellation';
import { createTemporaryCopy } from './temporary-copy';

export function createDocumentPicker(
  pickerModule: PickerErrorModule & Pick<typeof Picker, 'keepLocalCopy' | 'pick' | 'types'>,
): DocumentPicker {
  return {
    async pickPdf() {
      try {
        const [document] = await pickerModule.pick({ mode: 'import', type: pickerModule.types.pdf });
        return await createTemporaryCopy(pickerModule, document.uri, document.name);
      } catch (error) {
        if (isPickerCancellation(pickerModule, error)) return null;
        throw error;
      }
    },
  };
}
