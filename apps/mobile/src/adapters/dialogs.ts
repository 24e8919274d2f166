import type { AlertStatic } from 'react-native';
import type { Dialogs } from '../services/dialogs';

export function createDialogs(alertModule: Pick<AlertStatic, 'alert'>): Dialogs {
  return {
    confirmAction: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false }) =>
      new Promise((resolve) => {
        alertModule.alert(
          title,
          message,
          [
            { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
            { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
          ],
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
    showMessage: ({ title, message }) => alertModule.alert(title, message),
  };
}
