import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRootNavigation } from '../../../app/routes';
import { useSaveGuard } from '../../../app/use-save-guard';
import { LinkRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SelectRow } from '../../../ui/SelectRow';
import { MyCharactersSheet } from '../../scripts/MyCharactersSheet';
import { listSceneOptions } from '../../scripts/scene-options';
import { listMyCharacterNames, type Script } from '../../scripts/script';
import { useScriptStore } from '../../scripts/script-store';

/** Selects the scene and the actor's roles. A change to either starts a new run. */
export function SceneSection({ script, sceneId }: { script: Script; sceneId: string | null }): ReactElement {
  const navigation = useRootNavigation();
  const saveScript = useScriptStore((state) => state.saveScript);
  const guardSave = useSaveGuard();
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);
  const roleNames = listMyCharacterNames(script).join(', ');

  function saveRoles(myCharacterIds: string[]): void {
    guardSave(() => saveScript({ ...script, myCharacterIds }));
  }

  return (
    <View>
      <Section>
        {script.scenes.length > 1 && (
          <SelectRow
            label="Scene"
            options={listSceneOptions(script)}
            value={sceneId}
            onChange={(selectedSceneId) => navigation.setParams({ sceneId: selectedSceneId })}
          />
        )}
        <LinkRow label="My character" value={roleNames || 'Just listening'} onPress={() => setIsRoleSheetOpen(true)} />
      </Section>
      {isRoleSheetOpen && (
        <MyCharactersSheet script={script} onChange={saveRoles} onClose={() => setIsRoleSheetOpen(false)} />
      )}
    </View>
  );
}
