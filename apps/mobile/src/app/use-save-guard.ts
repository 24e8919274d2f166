import { useCallback } from 'react';
import { useServices } from './services-context';

/** Returns a function that runs a storage write, tells the user if it fails, and returns whether it succeeded. */
export function useSaveGuard(): (writeData: () => void) => boolean {
  const { dialogs } = useServices();

  return useCallback(
    (writeData) => {
      try {
        writeData();
        return true;
      } catch {
        dialogs.showMessage({
          title: "Couldn't save",
          message: 'Your phone may be out of storage. Free up some space and try again.',
        });
        return false;
      }
    },
    [dialogs],
  );
}
