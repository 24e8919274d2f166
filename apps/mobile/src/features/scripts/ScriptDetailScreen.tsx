import { useIsFocused } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation, type RootScreenProps } from '../../app/routes';
import { useSaveGuard } from '../../app/use-save-guard';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { LinkRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SelectRow } from '../../ui/SelectRow';
import { SPACING } from '../../ui/theme';
import { useReaderGate } from '../subscription/use-reader-gate';
import { TakeList } from '../takes/TakeList';
import { MyCharactersSheet } from './MyCharactersSheet';
import { describeLineCounts, listSceneOptions } from './scene-options';
import { listMyCharacterNames, type Script } from './script';
import { useScript, useScriptStore } from './script-store';
import { ScriptUnavailableScreen } from './ScriptUnavailableScreen';
import { useScriptDeletion } from './use-script-deletion';

function ScriptDetail({ script }: { script: Script }): ReactElement {
  const navigation = useRootNavigation();
  const requestReaderAccess = useReaderGate();
  const saveScript = useScriptStore((state) => state.saveScript);
  const requestDeletion = useScriptDeletion();
  const guardSave = useSaveGuard();
  const [selectedSceneId, setSelectedSceneId] = useState<string | null>(null);
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);
  const scriptId = script.id;
  // An edit can delete the selected scene.
  const sceneId = script.scenes.some(({ id }) => id === selectedSceneId) ? selectedSceneId : null;

  async function openReaderScreen(routeName: 'Rehearse' | 'SelfTape'): Promise<void> {
    if (script.myCharacterIds.length === 0) {
      setIsRoleSheetOpen(true);
      return;
    }
    if (await requestReaderAccess(scriptId)) navigation.navigate(routeName, { scriptId, sceneId });
  }

  const footer = (
    <ButtonRow>
      <Button label="Self-tape" icon={Video} variant="secondary" onPress={() => void openReaderScreen('SelfTape')} />
      <Button label="Rehearse" icon={Mic} onPress={() => void openReaderScreen('Rehearse')} />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.heading}>
        <AppText variant="largeDialogue" role="heading" style={styles.title}>
          {script.title}
        </AppText>
        <AppText color="mutedText">{describeLineCounts(script, sceneId)}</AppText>
      </View>
      <Section>
        <LinkRow
          label="My character"
          value={listMyCharacterNames(script).join(', ') || 'Choose'}
          onPress={() => setIsRoleSheetOpen(true)}
        />
        {script.scenes.length > 1 && (
          <SelectRow label="Scene" options={listSceneOptions(script)} value={sceneId} onChange={setSelectedSceneId} />
        )}
        {!script.isDemo && <LinkRow label="Edit" onPress={() => navigation.navigate('ScriptReview', { scriptId })} />}
        <LinkRow label="Log this audition" onPress={() => navigation.navigate('AuditionEdit', { scriptId })} />
      </Section>
      <TakeList script={script} />
      {!script.isDemo && (
        <Button label="Delete script" variant="destructive" onPress={() => void requestDeletion(script)} />
      )}
      {isRoleSheetOpen && (
        <MyCharactersSheet
          script={script}
          onChange={(myCharacterIds) => guardSave(() => saveScript({ ...script, myCharacterIds }))}
          onClose={() => setIsRoleSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export function ScriptDetailScreen({ navigation, route }: RootScreenProps<'ScriptDetail'>): ReactElement {
  const script = useScript(route.params.scriptId);
  // The screen stays visible during the transition that follows the script's deletion.
  const [initialScript] = useState(script);
  const visibleScript = script ?? initialScript;
  const isDeleted = script === null && initialScript !== null;
  const isFocused = useIsFocused();

  // The stack can hold this screen twice, so the deletion can also come from a screen above it.
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  return visibleScript ? <ScriptDetail script={visibleScript} /> : <ScriptUnavailableScreen />;
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  title: { fontWeight: '700' },
});
