import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../app/services-context';
import { createInboxStore, InboxContext } from './inbox-store';
import { FILE_COPY_FAILURE_MESSAGE } from './use-import-launcher';

/** Stores each file that another app sends, also while nobody is signed in. */
export function InboxProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [inboxStore] = useState(() => createInboxStore(services));

  useEffect(() => {
    const reportFailure = (): void => services.dialogs.showMessage(FILE_COPY_FAILURE_MESSAGE);
    return services.incomingFiles.subscribeToFiles({
      onFile: (receivedFile) => void inboxStore.getState().addFile(receivedFile).catch(reportFailure),
      onFailure: reportFailure,
    });
  }, [services, inboxStore]);

  return <InboxContext value={inboxStore}>{children}</InboxContext>;
}
