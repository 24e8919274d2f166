import type { FakeFileSystem } from '@rehearsal-reader/mobile/dev/fake-file-system';
import type { ReceivedFile } from '@rehearsal-reader/mobile/src/services/file-system';

function openFileInput(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'application/pdf' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export async function pickBrowserPdf(fileSystem: FakeFileSystem): Promise<ReceivedFile | null> {
  const file = await openFileInput();
  return file ? fileSystem.createReceivedFile(file.name, new Uint8Array(await file.arrayBuffer())) : null;
}
