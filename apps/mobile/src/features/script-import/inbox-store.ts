import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../app/required-context';
import type { UserScope } from '../../app/user-scope';
import type { AppServices } from '../../services/app-services';
import type { ReceivedFile } from '../../services/file-system';
import { createRecordCollection } from '../../storage/record-collection';
import { openDeviceStorage } from '../../storage/user-data';
import { addPendingPdf } from './add-pending-import';
import type { PendingImport } from './pending-import';

const inboxFileSchema = z.object({ id: z.uuid(), fileName: z.string(), receivedTimeMs: z.number() });
type InboxFile = z.infer<typeof inboxFileSchema>;

/** Files that other apps sent. They belong to no user until one is signed in and opens Scripts. */
interface InboxState {
  /** In order of arrival. */
  files: InboxFile[];
  addFile: (receivedFile: ReceivedFile) => Promise<void>;
  /** Turns every file into a pending import of `scope`'s user. After a rejection, the next launch has the rest. */
  claimFiles: (scope: UserScope) => Promise<PendingImport[]>;
}

export const [InboxContext, useInboxStore] = createRequiredContext<StoreApi<InboxState>>('InboxContext');

function getInboxPath(fileId: string): string {
  return `inbox/${fileId}.pdf`;
}

export function createInboxStore({ clock, createUuid, fileSystem, keyValueStores }: AppServices): StoreApi<InboxState> {
  const records = createRecordCollection(openDeviceStorage(keyValueStores), 'inbox-file', inboxFileSchema);

  async function claimFile(scope: UserScope, { id, fileName }: InboxFile): Promise<PendingImport> {
    const pendingImport = await addPendingPdf(scope, {
      id,
      fileName,
      async moveFile(destinationPath) {
        // An interrupted claim may have moved the file already.
        const isInInbox = fileSystem.getByteCount(getInboxPath(id)) !== null;
        if (isInInbox) await fileSystem.moveFile(getInboxPath(id), destinationPath);
      },
    });
    records.deleteRecord(id);
    return pendingImport;
  }

  return createStore<InboxState>((setState, getState) => ({
    files: records.readAllRecords().sort((a, b) => a.receivedTimeMs - b.receivedTimeMs),
    async addFile(receivedFile) {
      const file = { id: createUuid(), fileName: receivedFile.fileName, receivedTimeMs: clock.getTimeMs() };
      await fileSystem.storeReceivedFile(receivedFile, getInboxPath(file.id));
      try {
        records.writeRecord(file.id, file);
      } catch (error) {
        fileSystem.deleteFile(getInboxPath(file.id));
        throw error;
      }
      setState({ files: [...getState().files, file] });
    },
    async claimFiles(scope) {
      const { files } = getState();
      setState({ files: [] });
      const pendingImports: PendingImport[] = [];
      for (const file of files) pendingImports.push(await claimFile(scope, file));
      return pendingImports;
    },
  }));
}
