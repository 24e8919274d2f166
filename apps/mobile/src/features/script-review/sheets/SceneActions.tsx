import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useServices } from '../../../app/services-context';
import { ActionRow } from '../../../ui/ActionRow';
import { Section } from '../../../ui/Section';
import {
  findSceneAtOrAfter,
  findSceneAtOrBefore,
  findSplittableScene,
  setSceneEnd,
  setSceneStart,
  splitScene,
} from '../edits/scene-edits';
import type { LineEditorProps } from '../use-script-draft';

/** The scene boundaries that can move to the line at `lineIndex`. */
export function SceneActions({ script, lineIndex, onEdit }: LineEditorProps): ReactElement | null {
  const { createUuid } = useServices();
  const startLineIndex = findSceneAtOrAfter(script, lineIndex)?.startLineIndex ?? lineIndex;
  const endLineIndex = findSceneAtOrBefore(script, lineIndex)?.endLineIndex ?? lineIndex;
  if (startLineIndex === lineIndex && endLineIndex === lineIndex) return null;

  function startNewScene(): void {
    const sceneId = createUuid();
    onEdit((draft) => splitScene(draft, lineIndex, sceneId));
  }

  return (
    <Section title="Scene" footnote="Lines before the start and after the end are skipped. You can restore them.">
      {startLineIndex !== lineIndex && (
        <ActionRow
          label="Start the scene here"
          icon={Play}
          onPress={() => onEdit((draft) => setSceneStart(draft, lineIndex))}
        />
      )}
      {endLineIndex !== lineIndex && (
        <ActionRow
          label="End the scene here"
          icon={Square}
          onPress={() => onEdit((draft) => setSceneEnd(draft, lineIndex))}
        />
      )}
      {findSplittableScene(script, lineIndex) && (
        <ActionRow label="Start a new scene here" icon={Clapperboard} onPress={startNewScene} />
      )}
    </Section>
  );
}
