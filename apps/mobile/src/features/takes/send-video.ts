import type { AppServices } from '../../services/app-services';
import type { ShareSheet } from '../../services/share-sheet';

/** Opens the system dialog of `methodName` for the video at `filePath`, and tells the user if that fails. */
export async function sendVideo(
  { dialogs, fileSystem, shareSheet }: AppServices,
  methodName: keyof ShareSheet,
  filePath: string,
): Promise<void> {
  const mimeType = filePath.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
  await shareSheet[methodName]({ uri: fileSystem.getUri(filePath), mimeType }).catch(() =>
    dialogs.showMessage({ title: "Couldn't send the video", message: 'Check your free storage and try again.' }),
  );
}
