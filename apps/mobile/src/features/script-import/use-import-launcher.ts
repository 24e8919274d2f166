import { FREE_IMPORT_LIMIT } from '@rehearsal-reader/contracts';
import { useRootNavigation } from '../../app/routes';
import { useUserScope } from '../../app/user-scope';
import type { Confirmation, Message } from '../../services/dialogs';
import { useEntitlementService } from '../subscription/use-entitlement';
import { addPendingPdf } from './add-pending-import';
import type { PendingImport } from './pending-import';

const FIRST_IMPORT_NOTICE: Confirmation = {
  title: `Your first ${FREE_IMPORT_LIMIT} imports are free`,
  message:
    'You can import your sides and check every line. Rehearsing or taping an imported script needs a subscription. The demo scene is always free.',
  confirmLabel: 'Continue',
};

export const FILE_COPY_FAILURE_MESSAGE: Message = {
  title: "Couldn't open that file",
  message: 'Check that it has finished downloading and that your phone has free space, then try again.',
};

/** The ways to start an import. Each one checks the import limit first. */
export interface ImportLauncher {
  importPickedPdf: () => Promise<void>;
  importText: () => Promise<void>;
  resumeImport: (pendingImport: PendingImport) => Promise<void>;
}

/** Call it once per screen, because each `useEntitlementService` refreshes the account on focus. */
export function useImportLauncher(): ImportLauncher {
  const scope = useUserScope();
  const navigation = useRootNavigation();
  const entitlementService = useEntitlementService();
  const { createUuid, dialogs, documentPicker, fileSystem } = scope.services;

  async function requestImportAccess(): Promise<boolean> {
    const { canImport, isSubscriber, remainingFreeImportCount } = await entitlementService.getStatus();
    // The user can open another screen while `getStatus` waits for the server.
    if (!navigation.isFocused()) return false;
    if (!canImport) return entitlementService.showPaywall('import_limit');
    const isFirstFreeImport = !isSubscriber && remainingFreeImportCount === FREE_IMPORT_LIMIT;
    return isFirstFreeImport ? dialogs.confirmAction(FIRST_IMPORT_NOTICE) : true;
  }

  return {
    async importPickedPdf() {
      if (!(await requestImportAccess())) return;
      try {
        const receivedFile = await documentPicker.pickPdf();
        if (receivedFile === null) return;
        const { id } = await addPendingPdf(scope, {
          id: createUuid(),
          fileName: receivedFile.fileName,
          moveFile: (path) => fileSystem.storeReceivedFile(receivedFile, path),
        });
        navigation.navigate('ImportProgress', { importId: id });
      } catch {
        dialogs.showMessage(FILE_COPY_FAILURE_MESSAGE);
      }
    },
    async importText() {
      if (await requestImportAccess()) navigation.navigate('PasteScript');
    },
    async resumeImport({ id, uploadOptions }) {
      // The server may have counted an earlier upload, so only the server can apply the limit to a retry.
      const isRetry = uploadOptions !== null;
      if (isRetry || (await requestImportAccess())) navigation.navigate('ImportProgress', { importId: id });
    },
  };
}
