import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useRootNavigation } from '../../app/routes';
import { useUserScope } from '../../app/user-scope';
import { useInboxStore } from './inbox-store';
import { FILE_COPY_FAILURE_MESSAGE, type ImportLauncher } from './use-import-launcher';

/**
 * Imports the files that other apps sent, whenever Scripts, the calling screen, has the focus.
 * The last file opens in Import progress, and the others are listed as pending.
 */
export function useInboxImport({ resumeImport }: ImportLauncher): void {
  const scope = useUserScope();
  const navigation = useRootNavigation();
  const inboxStore = useInboxStore();
  const inboxFiles = useStore(inboxStore, ({ files }) => files);
  const isFocused = useIsFocused();

  const importFiles = useEffectEvent(async () => {
    try {
      const lastImport = (await inboxStore.getState().claimFiles(scope)).at(-1);
      if (lastImport) await resumeImport(lastImport);
    } catch {
      scope.services.dialogs.showMessage(FILE_COPY_FAILURE_MESSAGE);
    }
  });

  useEffect(() => {
    if (isFocused && inboxFiles.length > 0) void importFiles();
  }, [isFocused, inboxFiles]);

  // A new file opens Scripts. A screen with unsaved changes can refuse to close, and the file then stays in the inbox.
  useEffect(
    () =>
      inboxStore.subscribe(({ files }, previousState) => {
        const hasNewFile = files.length > previousState.files.length;
        if (hasNewFile && !navigation.isFocused()) navigation.popTo('Tabs', { screen: 'ScriptsTab' });
      }),
    [inboxStore, navigation],
  );
}
