import { createStore, useStore, type StoreApi } from 'zustand';
import { memoizePerScope, useUserScope, type UserScope } from '../../app/user-scope';
import { getTimestamp } from '../../services/clock';
import { createRecordCollection } from '../../storage/record-collection';
import { getUserDirectory } from '../../storage/user-data';
import { takeSchema, type Take } from './take';
import type { LineTimes } from './trim';

type TakeSource = Pick<Take, 'id' | 'scriptId' | 'sceneId' | 'startLineOrder'>;
type TakeOutcome = Pick<Take, 'endReason' | 'durationSec'> & Partial<LineTimes>;

interface TakeState {
  /** In no particular order. */
  takes: Take[];
  /** Stores the record of a take that is about to be recorded, and creates its directory. Throws when either fails. */
  createTake: (source: TakeSource) => Take;
  /** Records how a take ended. It does not throw when the write fails. */
  completeTake: (takeId: string, outcome: TakeOutcome) => void;
  /** Replaces a take's record. Throws when the write fails. */
  saveTake: (take: Take) => void;
  /** Deletes the file and the record. */
  deleteTake: (takeId: string) => void;
}

function getTakeDirectory(userId: string, takeId: string): string {
  return `${getUserDirectory(userId)}/takes/${takeId}`;
}

function createTakeRecord({ userId, services }: UserScope, source: TakeSource, takes: readonly Take[]): Take {
  const sceneTakes = takes.filter(
    ({ scriptId, sceneId }) => scriptId === source.scriptId && sceneId === source.sceneId,
  );
  const number = Math.max(0, ...sceneTakes.map((take) => take.number)) + 1;

  return {
    ...source,
    number,
    // The recipient of a shared take sees this file name.
    filePath: `${getTakeDirectory(userId, source.id)}/Take_${number}.${services.camera.fileExtension}`,
    createdAt: getTimestamp(services.clock),
    endReason: null,
    durationSec: null,
    firstLineStartSec: null,
    lastLineEndSec: null,
    trim: null,
    isKept: false,
    isFavorite: false,
  };
}

function createTakeStore(scope: UserScope): StoreApi<TakeState> {
  const { fileSystem } = scope.services;
  const takeRecords = createRecordCollection(scope.storage, 'take', takeSchema);

  return createStore<TakeState>((setState, getState) => {
    const listOtherTakes = (takeId: string): Take[] => getState().takes.filter(({ id }) => id !== takeId);
    const publishTake = (take: Take): void => setState({ takes: [...listOtherTakes(take.id), take] });

    return {
      takes: takeRecords.readAllRecords(),
      createTake(source) {
        const take = createTakeRecord(scope, source, getState().takes);
        // The recorder would create the directory too, but only `FileSystem` excludes it from backup.
        fileSystem.createDirectory(getTakeDirectory(scope.userId, take.id));
        getState().saveTake(take);
        return take;
      },
      completeTake(takeId, outcome) {
        const take = getState().takes.find(({ id }) => id === takeId);
        if (!take) return;
        const completedTake = { ...take, ...outcome };
        try {
          getState().saveTake(completedTake);
        } catch {
          // The disk is full. The stored record still has a null `endReason`, so the next launch recovers the take.
          publishTake(completedTake);
        }
      },
      saveTake(take) {
        takeRecords.writeRecord(take.id, take);
        publishTake(take);
      },
      deleteTake(takeId) {
        fileSystem.deleteDirectory(getTakeDirectory(scope.userId, takeId));
        takeRecords.deleteRecord(takeId);
        setState({ takes: listOtherTakes(takeId) });
      },
    };
  });
}

export const getTakeStore = memoizePerScope(createTakeStore);

export function useTakeStore<Selection>(selectValue: (state: TakeState) => Selection): Selection {
  return useStore(getTakeStore(useUserScope()), selectValue);
}
