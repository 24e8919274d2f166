import { createScriptedPickerModule, PICKER_CANCELLATION } from '../../test/scripted-picker-module';
import { createShareSheet } from './share-sheet';

const SHARED_FILE = { uri: 'file:///takes/Take%201.mp4', mimeType: 'video/mp4' };
let pickerModule, shareAsync, shareSheet;

beforeEach(() => {
  pickerModule = createScriptedPickerModule();
  shareAsync = jest.fn();
  shareSheet = createShareSheet({ shareAsync }, pickerModule);
});

test('shares a file with its MIME type', async () => {
  await shareSheet.shareFile(SHARED_FILE);

  expect(shareAsync).toHaveBeenCalledWith(SHARED_FILE.uri, { mimeType: 'video/mp4' });
});

test('resolves when a share sheet is already opening', async () => {
  shareAsync.mockRejectedValue({ code: 'ERR_SHARING_IN_PROGRESS' });

  await expect(shareSheet.shareFile(SHARED_FILE)).resolves.toBeUndefined();
});

test('rejects when the file cannot be shared', async () => {
  shareAsync.mockRejectedValue(new Error('Failed to share the file'));

  await expect(shareSheet.shareFile(SHARED_FILE)).rejects.toThrow('Failed to share the file');
});

test('saves a copy under the decoded file name', async () => {
  await shareSheet.saveToFiles(SHARED_FILE);

  expect(pickerModule.saveDocuments.mock.lastCall[0]).toMatchObject({ copy: true, fileName: 'Take 1.mp4' });
});

test('resolves when the user cancels the save', async () => {
  pickerModule.saveDocuments.mockRejectedValue(PICKER_CANCELLATION);

  await expect(shareSheet.saveToFiles(SHARED_FILE)).resolves.toBeUndefined();
});

test('rejects when the save resolves with an error', async () => {
  pickerModule.saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);

  await expect(shareSheet.saveToFiles(SHARED_FILE)).rejects.toThrow('No data was copied');
});
