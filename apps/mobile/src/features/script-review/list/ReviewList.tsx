import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useMemo, type ReactElement, type Ref } from 'react';
import type { ScriptLine } from '../../scripts/script';
import { restoreLine } from '../edits/line-edits';
import { findSceneAtOrBefore } from '../edits/scene-edits';
import type { SheetRequest } from '../sheets/ReviewSheet';
import type { EditorProps } from '../use-script-draft';
import { ReviewHeader } from './ReviewHeader';
import { ReviewLineRow, type LineHandlers } from './ReviewLineRow';
import { SceneEndMarker, SceneStartMarker } from './SceneMarkers';

interface ReviewListProps extends EditorProps {
  listRef: Ref<FlashListRef<ScriptLine>>;
  onOpenSheet: (request: SheetRequest) => void;
}

export const ReviewList = memo(function ReviewList({
  script,
  listRef,
  onEdit,
  onOpenSheet,
}: ReviewListProps): ReactElement {
  const lineHandlers = useMemo<LineHandlers>(
    () => ({
      onReassign: (lineIndex) => onOpenSheet({ type: 'speaker', lineIndex }),
      onOpen: (lineIndex) => onOpenSheet({ type: 'line', lineIndex }),
      onRestore: (lineIndex) => onEdit((draft) => restoreLine(draft, lineIndex)),
    }),
    [onEdit, onOpenSheet],
  );

  function renderLine({ item: line, index: lineIndex }: ListRenderItemInfo<ScriptLine>): ReactElement {
    const scene = findSceneAtOrBefore(script, lineIndex);
    const character = script.characters.find(({ id }) => id === line.characterId);
    const isMine = character !== undefined && script.myCharacterIds.includes(character.id);

    return (
      <>
        {scene?.startLineIndex === lineIndex && (
          <SceneStartMarker title={scene.title} onPress={() => onOpenSheet({ type: 'scene', scene })} />
        )}
        <ReviewLineRow {...lineHandlers} line={line} lineIndex={lineIndex} character={character} isMine={isMine} />
        {scene?.endLineIndex === lineIndex && <SceneEndMarker />}
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={script.lines}
      keyExtractor={({ id }) => id}
      getItemType={({ characterId }) => (characterId === null ? 'stageDirection' : 'dialogue')}
      renderItem={renderLine}
      ListHeaderComponent={<ReviewHeader script={script} onEdit={onEdit} onOpenSheet={onOpenSheet} />}
    />
  );
});
