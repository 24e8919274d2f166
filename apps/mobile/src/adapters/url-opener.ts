import type { Linking } from 'react-native';
import type { Dialogs } from '../services/dialogs';

export function createUrlOpener(linking: Pick<typeof Linking, 'openURL'>, dialogs: Dialogs): (url: string) => void {
  return (url) => {
    linking.openURL(url).catch(() => {
      dialogs.showMessage({ title: 'Couldn’t open this link', message: `Visit ${url} in a browser.` });
    });
  };
}
