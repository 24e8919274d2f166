import type * as Picker from '@react-native-documents/picker';
import type * as Sharing from 'expo-sharing';
import type { Linking, PlatformOSType } from 'react-native';
import type { DeviceSupportModule } from '../../modules/device-support';
import type { ReceivedFile } from '../services/file-system';
import type { IncomingFileListener, IncomingFiles } from '../services/incoming-files';
import { getFileName } from './file-uri';
import { createTemporaryCopy } from './temporary-copy';

interface IncomingFilesDependencies {
  linking: Pick<typeof Linking, 'addEventListener' | 'getInitialURL'>;
  sharingModule: Pick<typeof Sharing, 'clearSharedPayloads' | 'getSharedPayloads'>;
  pickerModule: Pick<typeof Picker, 'keepLocalCopy'>;
  deviceSupport: Pick<DeviceSupportModule, 'getDisplayName'>;
  platformName: PlatformOSType;
}

/** Copies each file on arrival, because Android revokes access later, and queues it until a listener subscribes. */
export function createIncomingFiles(dependencies: IncomingFilesDependencies): IncomingFiles {
  const { linking, sharingModule, pickerModule, deviceSupport, platformName } = dependencies;
  const isAndroid = platformName === 'android';
  // On Android, a `file://` URI from another app could name one of this app's private files.
  const fileUriPrefix = isAndroid ? 'content://' : 'file://';
  const receivedUris = new Set<string>();
  /** An entry is null for a file that could not be copied. */
  const pendingFiles: (ReceivedFile | null)[] = [];
  let currentListener: IncomingFileListener | null = null;

  function deliverPendingFiles(): void {
    while (currentListener && pendingFiles.length > 0) {
      const receivedFile = pendingFiles.shift();
      if (receivedFile) currentListener.onFile(receivedFile);
      else currentListener.onFailure();
    }
  }

  async function copyFile(uri: string): Promise<ReceivedFile> {
    const displayName = isAndroid ? await deviceSupport.getDisplayName(uri).catch(() => null) : getFileName(uri);
    return createTemporaryCopy(pickerModule, uri, displayName);
  }

  async function receiveFile(uri: string): Promise<void> {
    if (!uri.startsWith(fileUriPrefix)) return;
    receivedUris.add(uri);
    pendingFiles.push(await copyFile(uri).catch(() => null));
    deliverPendingFiles();
  }

  // expo-sharing stores a SEND intent and then emits a URL event. Its payload functions throw on iOS.
  function receiveSharedFiles(): void {
    if (!isAndroid) return;
    const payloads = sharingModule.getSharedPayloads();
    sharingModule.clearSharedPayloads();
    for (const payload of payloads) void receiveFile(payload.value);
  }

  async function receiveLaunchFile(): Promise<void> {
    const launchUrl = await linking.getInitialURL();
    if (launchUrl !== null && !receivedUris.has(launchUrl)) await receiveFile(launchUrl);
  }

  linking.addEventListener('url', ({ url }) => {
    void receiveFile(url);
    receiveSharedFiles();
  });

  return {
    subscribeToFiles(listener) {
      currentListener = listener;
      deliverPendingFiles();
      void receiveLaunchFile();
      receiveSharedFiles();
      return () => {
        if (currentListener === listener) currentListener = null;
      };
    },
  };
}
