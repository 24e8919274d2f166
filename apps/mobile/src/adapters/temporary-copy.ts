import type * as Picker from '@react-native-documents/picker';
import type { ReceivedFile } from '../services/file-system';

// The display name comes from another app, so it is never used as a path.
const COPY_FILE_NAME = 'received.pdf';
const DEFAULT_DISPLAY_NAME = 'Sides.pdf';

/** Copies `sourceUri` into a new cache directory. On iOS the library moves the file, which empties the Inbox. */
export async function createTemporaryCopy(
  pickerModule: Pick<typeof Picker, 'keepLocalCopy'>,
  sourceUri: string,
  displayName: string | null,
): Promise<ReceivedFile> {
  const [copy] = await pickerModule.keepLocalCopy({
    files: [{ uri: sourceUri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return { uri: copy.localUri, fileName: displayName ?? DEFAULT_DISPLAY_NAME };
}
