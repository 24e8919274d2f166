import { createFakeVideoBytes } from '../../../../dev/fake-video-file';
import { createPhone, createUserScope } from '../../../../test/test-phone';
import { deleteExpiredExports, retainExport } from './export-directories';
import { exportTape } from './export-tape';

const MINUTE_MS = 60_000;
const TAKE_PATH = 'Take_1.mov';
const CLIP = { filePath: TAKE_PATH, durationSec: 3, trim: { startSec: 1, endSec: 3 } };

let phone;
let scope;

beforeEach(async () => {
  phone = createPhone();
  scope = createUserScope(phone, { token: 'token', user: { id: 'user' } });
  phone.fileSystem.bytesByUri.set(phone.fileSystem.getUri(TAKE_PATH), await createFakeVideoBytes(3, '1080p'));
});

function runExport(jobFields) {
  const files = [{ fileName: 'Tape.mp4', clips: [CLIP] }];
  const outcome = exportTape(scope, {
    files,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...jobFields,
  });
  phone.clock.advanceTime(0);
  return outcome;
}

function listExportedPaths() {
  return phone.fileSystem.listPaths().filter((path) => path !== TAKE_PATH);
}

test('does not modify the original', async () => {
  const originalBytes = Buffer.from(await phone.fileSystem.readBytes(TAKE_PATH));

  await runExport();

  expect(originalBytes.equals(await phone.fileSystem.readBytes(TAKE_PATH))).toBe(true);
});

test('holds the wake lock only while it runs', async () => {
  const outcome = runExport();
  const wasLocked = phone.wakeLock.isLocked();
  await outcome;

  expect([wasLocked, phone.wakeLock.isLocked()]).toEqual([true, false]);
});

test('refuses at once when the files would not fit', async () => {
  const onProgress = jest.fn();
  phone.fileSystem.setFreeByteCount(15_000_000);

  expect(await runExport({ onProgress })).toEqual({ status: 'storageFull', missingByteCount: 7_000_000 });
  expect(onProgress).not.toHaveBeenCalled();
});

test.each([0, 1_500_000])('a disk that is full after %d bytes is reported, and leaves no file', async (byteCount) => {
  const outcome = await runExport({ onProgress: () => phone.fileSystem.setFreeByteCount(byteCount) });

  expect(outcome.status).toBe('storageFull');
  expect(listExportedPaths()).toEqual([]);
});

test('a cancellation after the last packet leaves no file', async () => {
  const abortController = new AbortController();
  const { openWriter } = phone.fileSystem;
  phone.fileSystem.openWriter = (path) => ({ ...openWriter(path), close: () => abortController.abort() });

  await runExport({ signal: abortController.signal });

  expect(listExportedPaths()).toEqual([]);
});

test('reports an unreadable video', async () => {
  phone.fileSystem.writeText(TAKE_PATH, 'not a video');

  expect(await runExport()).toEqual({ status: 'unreadable' });
});

test("replaces an export that was not shared, in the user's directory", async () => {
  await runExport();

  const { exportId } = await runExport();

  expect(listExportedPaths()).toEqual([`users/user/exports/${exportId}/Tape.mp4`]);
});

test.each([
  [59, 1],
  [60, 0],
])('a cleanup %d minutes after sharing leaves %d files', async (minuteCount, expectedCount) => {
  retainExport(scope, (await runExport()).exportId);
  phone.clock.advanceTime(minuteCount * MINUTE_MS);

  deleteExpiredExports(scope);

  expect(listExportedPaths()).toHaveLength(expectedCount);
});
