import { FREE_IMPORT_LIMIT } from '@rehearsal-reader/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ImportOptions } from '../../../api/import-api';
import { useRootNavigation } from '../../../app/routes';
import { useSaveGuard } from '../../../app/use-save-guard';
import { useUserScope } from '../../../app/user-scope';
import { useAuthStore } from '../../auth/auth-context';
import { useEntitlementService } from '../../subscription/use-entitlement';
import type { PendingImport } from '../pending-import';
import { getPendingImportStore } from '../pending-import-store';
import { describeImportFailure, type ImportFailure } from './import-failure';
import { getImportErrorCode, runImport } from './run-import';

const DEFAULT_OPTIONS: ImportOptions = { useOcr: false, allowSingleCharacter: false };

export interface ImportUpload {
  /** The options of the latest upload. */
  options: ImportOptions;
  /** Null while an upload runs. */
  failure: ImportFailure | null;
  /** Uploads again, with `changedOptions` added to the previous options. */
  retryUpload: (changedOptions?: Partial<ImportOptions>) => void;
  /** Opens the Paywall, and uploads again after a purchase. */
  offerSubscription: () => Promise<void>;
}

/** Uploads `pendingImport` on mount, and opens Script review on success. Unmounting cancels the upload. */
export function useImportUpload(pendingImport: PendingImport): ImportUpload {
  const scope = useUserScope();
  const navigation = useRootNavigation();
  const entitlementService = useEntitlementService();
  const guardSave = useSaveGuard();
  const { updateUser } = useAuthStore().getState();
  const [options, setOptions] = useState<ImportOptions>(pendingImport.uploadOptions ?? DEFAULT_OPTIONS);
  const [failure, setFailure] = useState<ImportFailure | null>(null);

  function retryUpload(changedOptions: Partial<ImportOptions> = {}): void {
    setFailure(null);
    // Each new `options` object starts one upload.
    setOptions({ ...options, ...changedOptions });
  }

  async function offerSubscription(): Promise<void> {
    if (await entitlementService.showPaywall('import_limit')) retryUpload();
  }

  function handleError(error: unknown): void {
    const code = getImportErrorCode(error);
    const isText = pendingImport.source.type === 'text';
    const newFailure = describeImportFailure(code, options, isText);
    setFailure(newFailure);
    // Text stays pending, because the user can correct it and has no other copy.
    if (newFailure.retryAction === null && !isText) {
      guardSave(() => getPendingImportStore(scope).getState().deletePendingImport(pendingImport.id));
    }
    if (code === 'import_limit') {
      updateUser({ id: scope.userId, freeImportsUsed: FREE_IMPORT_LIMIT, isSubscriber: false });
      void offerSubscription();
    }
  }

  const startUpload = useEffectEvent((uploadOptions: ImportOptions, signal: AbortSignal) => {
    runImport(scope, pendingImport, uploadOptions, signal).then(
      (freeImportsUsed) => {
        updateUser({ id: scope.userId, freeImportsUsed });
        if (!signal.aborted) navigation.replace('ScriptReview', { scriptId: pendingImport.id });
      },
      (error: unknown) => {
        if (!signal.aborted) handleError(error);
      },
    );
  });

  useEffect(() => {
    const abortController = new AbortController();
    startUpload(options, abortController.signal);
    return () => abortController.abort();
  }, [options]);

  return { options, failure, retryUpload, offerSubscription };
}
