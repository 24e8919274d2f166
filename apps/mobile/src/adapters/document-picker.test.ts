import { createScriptedPickerModule, LOCAL_COPY_URI, PICKER_CANCELLATION } from '../../test/scripted-picker-module';
import { createDocumentPicker } from './document-picker';

let module, picker;

beforeEach(() => {
  module = createScriptedPickerModule();
  picker = createDocumentPicker(module);
});

test('delivers a temporary copy with the display name', async () => {
  expect(await picker.pickPdf()).toEqual({ uri: LOCAL_COPY_URI, fileName: 'Mara sides.pdf' });
});

test('does not use the display name as a path', async () => {
  module.pick.mockResolvedValue([{ uri: 'content://documents/7', name: 'Sides 1/8.pdf' }]);

  await picker.pickPdf();

  expect(module.keepLocalCopy.mock.lastCall[0].files[0].fileName).toBe('received.pdf');
});

test('resolves to null when the user cancels', async () => {
  module.pick.mockRejectedValue(PICKER_CANCELLATION);

  expect(await picker.pickPdf()).toBeNull();
});

test('rejects when the copy resolves with an error status', async () => {
  module.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);

  await expect(picker.pickPdf()).rejects.toThrow('offline');
});
