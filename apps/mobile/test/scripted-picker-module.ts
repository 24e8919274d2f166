export const PICKER_CANCELLATION = { code: 'OPERATION_CANCELED' };
export const LOCAL_COPY_URI = 'file:///cache/1/received.pdf';

/** Answers as @react-native-documents/picker does when each call succeeds. */
export function createScriptedPickerModule() {
  return {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error) => 'code' in error,
    types: { pdf: 'application/pdf' },
    pick: jest.fn(async () => [{ uri: 'content://documents/7', name: 'Mara sides.pdf' }]),
    keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: LOCAL_COPY_URI }]),
    saveDocuments: jest.fn(async () => [{ error: null }]),
  };
}
