import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { useRootNavigation } from '../../app/routes';
import { useUserScope } from '../../app/user-scope';
import { useInboxStore } from './inbox-store';
import type { PendingImport } from './pending-import';
import { FILE_COPY_FAILURE_MESSAGE, type ImportLauncher } from './use-import-launcher';

/**
 * Makes each file that another app sent a pending import of the signed-in user at once, so that no later user gets it.
 * The last one opens in Import progress when Scripts, the calling screen, has the focus.
 */
export function useInboxImport({ resumeImport }: ImportLauncher): void {
  const scope = useUserScope();
  const navigation = useRootNavigation();
  const inboxStore = useInboxStore();
  const inboxFiles = useStore(inboxStore, ({ files }) => files);
  const unopenedImportRef = useRef<PendingImport>(undefined);

  const openImportIfFocused = useEffectEvent(() => {
    const pendingImport = unopenedImportRef.current;
    if (!pendingImport || !navigation.isFocused()) return;
    unopenedImportRef.current = undefined;
    void resumeImport(pendingImport);
  });

  const claimFiles = useEffectEvent(async () => {
    try {
      unopenedImportRef.current = (await inboxStore.getState().claimFiles(scope)).at(-1);
      openImportIfFocused();
    } catch {
      scope.services.dialogs.showMessage(FILE_COPY_FAILURE_MESSAGE);
    }
  });

  useEffect(() => {
    if (inboxFiles.length > 0) void claimFiles();
  }, [inboxFiles]);

  useEffect(() => navigation.addListener('focus', () => openImportIfFocused()), [navigation]);

  // A new file opens Scripts, unless a screen with unsaved changes refuses to close.
  useEffect(
    () =>
      inboxStore.subscribe(({ files }, previousState) => {
        const hasNewFile = files.length > previousState.files.length;
        if (hasNewFile && !navigation.isFocused()) navigation.popTo('Tabs', { screen: 'ScriptsTab' });
      }),
    [inboxStore, navigation],
  );
}
