import { useIsFocused } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useRootNavigation, type RootScreenProps } from '../../app/routes';
import { useUserScope } from '../../app/user-scope';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { useSignOutDeferral } from '../auth/auth-context';
import { listSceneLines, type Script } from '../scripts/script';
import { useScript } from '../scripts/script-store';
import { ScriptUnavailableScreen } from '../scripts/ScriptUnavailableScreen';
import { findNextSceneId } from './next-scene';
import { RehearsalRun } from './RehearsalRun';
import { RehearsalSettingsSheet } from './settings/RehearsalSettingsSheet';
import { requestSpeechPermissionsOnce } from './speech-capabilities';
import { useSpeechCapabilities } from './use-speech-capabilities';

function LoadingScreen(): ReactElement {
  const { colors } = useTheme();

  return (
    <Screen>
      <ActivityIndicator aria-label="Getting the reader ready" color={colors.mutedText} style={styles.spinner} />
    </Screen>
  );
}

function Rehearsal({ script, sceneId }: { script: Script; sceneId: string | null }): ReactElement {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const { capabilities, reloadCapabilities } = useSpeechCapabilities();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lines = useMemo(() => listSceneLines(script, sceneId), [script, sceneId]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton label="Rehearsal settings" icon={SlidersHorizontal} onPress={() => setIsSheetOpen(true)} />
      ),
    });
  }, [navigation]);

  if (!capabilities) return <LoadingScreen />;
  return (
    <>
      <RehearsalRun
        key={[sceneId, ...script.myCharacterIds].join()}
        script={script}
        lines={lines}
        nextSceneId={findNextSceneId(script, sceneId)}
        capabilities={capabilities}
        reloadCapabilities={reloadCapabilities}
        isVisible={isFocused && !isSheetOpen}
      />
      {isSheetOpen && (
        <RehearsalSettingsSheet
          script={script}
          sceneId={sceneId}
          lines={lines}
          capabilities={capabilities}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function RehearseScreen({ navigation, route }: RootScreenProps<'Rehearse'>): ReactElement {
  const { scriptId, sceneId } = route.params;
  const scope = useUserScope();
  const script = useScript(scriptId);
  const [hasRequestedPermissions, setHasRequestedPermissions] = useState(false);
  const title = script?.scenes.find(({ id }) => id === sceneId)?.title ?? script?.title;
  useSignOutDeferral();

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // The run mounts afterwards, because an Android permission dialog sends a background event, which would pause it.
  useEffect(() => {
    void requestSpeechPermissionsOnce(scope).finally(() => setHasRequestedPermissions(true));
  }, [scope]);

  if (!script) return <ScriptUnavailableScreen />;
  return hasRequestedPermissions ? <Rehearsal script={script} sceneId={sceneId} /> : <LoadingScreen />;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
