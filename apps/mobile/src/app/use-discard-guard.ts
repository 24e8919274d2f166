import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSignOutDeferral } from '../features/auth/auth-context';
import { useRootNavigation } from './routes';
import { useServices } from './services-context';

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true, and keeps a rejected token from closing it.
 * Returns a function to call after a save, so that the navigation that follows it is not intercepted.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { dialogs } = useServices();
  const navigation = useRootNavigation();
  const isDisabledRef = useRef(false);
  useSignOutDeferral();

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(action);
      return;
    }
    void dialogs
      .confirmAction({
        title: 'Discard your changes?',
        message: "They haven't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      .then((isConfirmed) => {
        if (isConfirmed) navigation.dispatch(action);
      });
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
