import { useMemo, useState } from 'react';
import { useServices } from '../../../app/services-context';
import type { Script } from '../../scripts/script';
import { isPlayableTake, type PlayableTake } from '../../takes/take';
import { groupTakesByScene } from '../../takes/take-groups';
import { useTakeStore } from '../../takes/take-store';
import { moveTakeId, selectDefaultTakeIds, toggleTakeId } from './take-selection';

export interface TakeSelection {
  /** The takes that can be exported, in script order. */
  availableTakes: PlayableTake[];
  /** In the order of the tape. */
  selectedTakes: PlayableTake[];
  toggleTake: (takeId: string) => void;
  moveTake: (takeId: string, targetIndex: number) => void;
}

export function useTakeSelection(script: Script, initialTakeId: string | undefined): TakeSelection {
  const { fileSystem } = useServices();
  const takes = useTakeStore((state) => state.takes);
  const takesByScene = useMemo(
    () =>
      groupTakesByScene(script, takes).map((group) =>
        group.takes.filter(isPlayableTake).filter(({ filePath }) => fileSystem.getByteCount(filePath) !== null),
      ),
    [script, takes, fileSystem],
  );
  const [takeIds, setTakeIds] = useState(() =>
    initialTakeId === undefined ? selectDefaultTakeIds(takesByScene) : [initialTakeId],
  );
  const selectedTakes = useMemo(
    () => takeIds.flatMap((takeId) => takesByScene.flat().filter(({ id }) => id === takeId)),
    [takeIds, takesByScene],
  );

  return {
    availableTakes: takesByScene.flat(),
    selectedTakes,
    toggleTake: (takeId) => setTakeIds(toggleTakeId(takeIds, takeId, takesByScene)),
    moveTake: (takeId, targetIndex) => setTakeIds(moveTakeId(takeIds, takeId, targetIndex)),
  };
}
