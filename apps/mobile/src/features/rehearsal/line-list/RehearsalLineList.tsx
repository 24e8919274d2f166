import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../ui/theme';
import type { Script, ScriptLine } from '../../scripts/script';
import { DialogueRow } from './DialogueRow';
import type { RehearsalController } from '../rehearsal-controller';
import { useScriptSettings } from '../settings-store';
import { UnspokenRow } from './UnspokenRow';
import { useAutoScroll } from './use-auto-scroll';

interface RehearsalLineListProps {
  controller: RehearsalController;
  script: Script;
  lines: readonly ScriptLine[];
}

export function RehearsalLineList({ controller, script, lines }: RehearsalLineListProps): ReactElement {
  const { hideMode } = useScriptSettings(script.id);
  const [list, setList] = useState<FlashListRef<ScriptLine> | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const { handleDragStart, handleDragEnd } = useAutoScroll(isLoaded ? list : null, lines, controller);

  function renderLine({ item: line, index: lineIndex }: ListRenderItemInfo<ScriptLine>): ReactElement {
    const character = script.characters.find(({ id }) => id === line.characterId);
    if (!character || line.isExcluded) return <UnspokenRow line={line} characterName={character?.name} />;
    return (
      <DialogueRow
        controller={controller}
        lineIndex={lineIndex}
        text={line.text}
        character={character}
        isMine={script.myCharacterIds.includes(character.id)}
        hideMode={hideMode}
      />
    );
  }

  return (
    <FlashList
      ref={setList}
      data={lines}
      renderItem={renderLine}
      keyExtractor={({ id }) => id}
      getItemType={({ characterId, isExcluded }) => (characterId === null || isExcluded ? 'unspoken' : 'dialogue')}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setIsLoaded(true)}
      onScrollBeginDrag={handleDragStart}
      onScrollEndDrag={handleDragEnd}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.sm, paddingBottom: SPACING.xxl },
});
