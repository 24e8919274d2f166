import type * as Picker from '@react-native-documents/picker';

export type PickerErrorModule = Pick<typeof Picker, 'errorCodes' | 'isErrorWithCode'>;

export function isPickerCancellation(pickerModule: PickerErrorModule, error: unknown): boolean {
  return pickerModule.isErrorWithCode(error) && error.code === pickerModule.errorCodes.OPERATION_CANCELED;
}
