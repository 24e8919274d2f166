import type { RehearsalLine } from '@rehearsal-reader/rehearsal-engine';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../ui/theme';
import type { Script } from '../../scripts/script';
import type { RehearsalController } from '../rehearsal-controller';
import { useScriptSettings } from '../settings-store';
import { DialogueRow } from './DialogueRow';
import { createScriptRows, type ScriptRow } from './script-rows';
import { UnspokenRow } from './UnspokenRow';
import { useAutoScroll } from './use-auto-scroll';

interface RehearsalLineListProps {
  controller: RehearsalController;
  script: Script;
  lines: readonly RehearsalLine[];
}

export function RehearsalLineList({ controller, script, lines }: RehearsalLineListProps): ReactElement {
  const { hideMode } = useScriptSettings(script.id);
  const rows = useMemo(() => createScriptRows(lines), [lines]);
  const [list, setList] = useState<FlashListRef<ScriptRow> | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const { handleDragStart, handleDragEnd } = useAutoScroll(isLoaded ? list : null, rows, controller);

  function renderRow({ item: row }: ListRenderItemInfo<ScriptRow>): ReactElement {
    const { line } = row;
    const character = script.characters.find(({ id }) => id === line.characterId);
    if (!character || !row.isDialogue) return <UnspokenRow line={line} characterName={character?.name} />;
    return (
      <DialogueRow
        controller={controller}
        row={row}
        character={character}
        isMine={!line.isCue && script.myCharacterIds.includes(character.id)}
        hideMode={hideMode}
      />
    );
  }

  return (
    <FlashList
      ref={setList}
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ line }) => line.id}
      getItemType={({ isDialogue }) => (isDialogue ? 'dialogue' : 'unspoken')}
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
