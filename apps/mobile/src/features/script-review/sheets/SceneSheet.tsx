import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { ActionRow } from '../../../ui/ActionRow';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/Section';
import { sceneSchema, type Scene } from '../../scripts/script';
import { mergeSceneWithPrevious, renameScene } from '../edits/scene-edits';
import type { EditorSheetProps } from '../use-script-draft';
import { TextEditSheet } from './TextEditSheet';

export function SceneSheet({ script, scene, onEdit, onClose }: EditorSheetProps & { scene: Scene }): ReactElement {
  const sceneIndex = script.scenes.findIndex(({ id }) => id === scene.id);

  function mergeWithPrevious(): void {
    onEdit((draft) => mergeSceneWithPrevious(draft, sceneIndex));
    onClose();
  }

  return (
    <TextEditSheet
      title="Edit scene"
      label="Scene title"
      text={scene.title}
      schema={sceneSchema.shape.title}
      onCommit={(title) => onEdit((draft) => renameScene(draft, sceneIndex, title))}
      onClose={onClose}
    >
      {sceneIndex > 0 && (
        <Section>
          <ActionRow label="Join with the scene before" icon={ArrowUpToLine} onPress={mergeWithPrevious} />
        </Section>
      )}
      <AppText variant="caption" color="mutedText">
        To move the start or the end, tap the line where you want it.
      </AppText>
    </TextEditSheet>
  );
}
