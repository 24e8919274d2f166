import { useIsFocused } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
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
import { PracticeSheet } from './practice/PracticeSheet';
import { usePractice } from './practice/use-practice';
import { RehearsalRun } from './RehearsalRun';
import { RehearsalSettingsSheet } from './settings/RehearsalSettingsSheet';
import { requestSpeechPermissionsOnce } from './speech-capabilities';
import { useIsInForeground } from './use-is-in-foreground';
import { useSpeechCapabilities } from './use-speech-capabilities';

type SheetName = 'practice' | 'settings';

function HeaderButtons({ onOpenSheet }: { onOpenSheet: (sheetName: SheetName) => void }): ReactElement {
  return (
    <View style={styles.headerButtons}>
      <IconButton label="Learn lines" icon={Repeat} onPress={() => onOpenSheet('practice')} />
      <IconButton label="Rehearsal settings" icon={SlidersHorizontal} onPress={() => onOpenSheet('settings')} />
    </View>
  );
}

function LoadingScreen(): ReactElement {
  const { colors } = useTheme();

  return (
    <Screen>
      <ActivityIndicator
        accessible
        accessibilityLabel="Getting the reader ready"
        color={colors.mutedText}
        style={styles.spinner}
      />
    </Screen>
  );
}

interface RehearsalProps {
  script: Script;
  sceneId: string | null;
  isInForeground: boolean;
}

function Rehearsal({ script, sceneId, isInForeground }: RehearsalProps): ReactElement {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const { capabilities, reloadCapabilities } = useSpeechCapabilities();
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const practice = usePractice([sceneId, ...script.myCharacterIds].join());
  const lines = useMemo(() => listSceneLines(script, sceneId), [script, sceneId]);
  const closeSheet = (): void => setOpenSheetName(null);

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <HeaderButtons onOpenSheet={setOpenSheetName} /> });
  }, [navigation]);

  if (!capabilities) return <LoadingScreen />;
  return (
    <>
      <RehearsalRun
        key={practice.runKey}
        script={script}
        sceneLines={lines}
        practice={practice}
        nextSceneId={findNextSceneId(script, sceneId)}
        speech={{ capabilities, reloadCapabilities }}
        isVisible={isInForeground && isFocused && openSheetName === null}
      />
      {openSheetName === 'practice' && (
        <PracticeSheet characters={script.characters} sceneLines={lines} practice={practice} onClose={closeSheet} />
      )}
      {openSheetName === 'settings' && (
        <RehearsalSettingsSheet
          script={script}
          sceneId={sceneId}
          lines={lines}
          capabilities={capabilities}
          onClose={closeSheet}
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
  // Read here, because the app can move to the background before the run mounts.
  const isInForeground = useIsInForeground();
  const title = script?.scenes.find(({ id }) => id === sceneId)?.title ?? script?.title;
  useSignOutDeferral();

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // The run mounts afterwards, because an Android permission dialog sends a background event, which would pause it.
  useEffect(() => {
    void requestSpeechPermissionsOnce(scope).finally(() => setHasRequestedPermissions(true));
  }, [scope]);

  if (!script) return <ScriptUnavailableScreen />;
  return hasRequestedPermissions ? (
    <Rehearsal script={script} sceneId={sceneId} isInForeground={isInForeground} />
  ) : (
    <LoadingScreen />
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row' },
  spinner: { flex: 1 },
});
