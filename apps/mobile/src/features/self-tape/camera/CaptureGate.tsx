import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../app/routes';
import { useServices } from '../../../app/services-context';
import type { Permissions } from '../../../services/permissions';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { DARK_THEME, ThemeContext } from '../../../ui/theme';
import { useSignOutDeferral } from '../../auth/auth-context';
import { requestSpeechPermissions } from '../../rehearsal/speech-capabilities';

const EXPLANATION_BY_STATUS = {
  cameraDenied: {
    icon: CameraOff,
    title: 'Allow the camera',
    message:
      'Self-tape needs your camera. Turn it on in Settings. Your videos stay on this phone until you share them.',
  },
  microphoneDenied: {
    icon: MicOff,
    title: 'Allow the microphone',
    message: 'Without it, your take would have no sound. Turn it on in Settings to record.',
  },
};

type DeniedStatus = keyof typeof EXPLANATION_BY_STATUS;
type PermissionStatus = DeniedStatus | 'granted';

async function readPermissionStatus({ hasPermission }: Permissions): Promise<PermissionStatus> {
  if (!(await hasPermission('camera'))) return 'cameraDenied';
  return (await hasPermission('microphone')) ? 'granted' : 'microphoneDenied';
}

async function requestCapturePermissions(permissions: Permissions): Promise<void> {
  if (!(await permissions.hasPermission('camera'))) await permissions.requestPermission('camera');
  // Requested also after a refusal, because the iOS settings list only the permissions that the app has requested.
  await requestSpeechPermissions(permissions);
}

/** Returns null while the system dialogs are open. Reads the status again on each return from the system settings. */
function usePermissionStatus(): PermissionStatus | null {
  const { appLifecycle, permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const request = Promise.allSettled([requestCapturePermissions(permissions)]);
    const updateStatus = (): void => void request.then(() => readPermissionStatus(permissions)).then(setStatus);
    updateStatus();
    return appLifecycle.subscribeToResume(updateStatus);
  }, [appLifecycle, permissions]);

  return status;
}

function PermissionScreen({ status }: { status: DeniedStatus }): ReactElement {
  const { permissions } = useServices();
  const navigation = useRootNavigation();
  const footer = (
    <ButtonRow>
      <Button label="Not now" variant="secondary" onPress={() => navigation.goBack()} />
      <Button label="Open Settings" onPress={permissions.openSettings} />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <EmptyState {...EXPLANATION_BY_STATUS[status]} />
    </Screen>
  );
}

/** The root of a screen that records. It is dark, defers sign-out, and shows `children` once recording is permitted. */
export function CaptureGate({ children }: { children: ReactNode }): ReactElement {
  const status = usePermissionStatus();
  const isFocused = useIsFocused();
  useSignOutDeferral();

  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.root}>
        {status === 'granted' ? children : status && <PermissionScreen status={status} />}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: DARK_THEME.colors.background },
});
