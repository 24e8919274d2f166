import type { AppStateStatic } from 'react-native';
import type { AppLifecycle } from '../services/app-lifecycle';

export function createAppLifecycle(appState: Pick<AppStateStatic, 'addEventListener' | 'currentState'>): AppLifecycle {
  return {
    subscribeToBackground(onBackground) {
      const subscription = appState.addEventListener('change', (status) => {
        if (status === 'background') onBackground();
      });
      return () => subscription.remove();
    },

    subscribeToResume(onResume) {
      // An iOS system dialog changes the status to `inactive` and back to `active`, which is not a resume.
      let wasInBackground = appState.currentState === 'background';
      const subscription = appState.addEventListener('change', (status) => {
        if (status === 'background') {
          wasInBackground = true;
        } else if (status === 'active' && wasInBackground) {
          wasInBackground = false;
          onResume();
        }
      });
      return () => subscription.remove();
    },
  };
}
