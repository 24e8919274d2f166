import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { memoizePerScope, useUserScope } from '../../../app/user-scope';
import { createRecordCollection } from '../../../storage/record-collection';
import { getUserDirectory } from '../../../storage/user-data';
import { trimSchema } from '../../takes/trim';

const slateSchema = z.object({
  /** A `FileSystem` path. */
  filePath: z.string(),
  durationSec: z.number(),
  trim: trimSchema,
});
export type Slate = z.infer<typeof slateSchema>;
export type SlateRecording = Omit<Slate, 'trim'>;

/** Each method throws when a write fails, and then leaves the current slate as it is. */
interface SlateState {
  /** The one slate that all of the user's tapes share. */
  slate: Slate | null;
  saveSlate: (slate: Slate) => void;
  /** Moves the file of `recording` to a new path, and deletes the previous slate. */
  replaceSlate: (recording: SlateRecording) => Promise<void>;
  deleteSlate: () => void;
}

const getSlateStore = memoizePerScope(({ services: { camera, createUuid, fileSystem }, storage, userId }) => {
  const slateRecords = createRecordCollection(storage, 'slate', slateSchema);

  return createStore<SlateState>((setState, getState) => ({
    slate: slateRecords.readRecord(userId),
    saveSlate(slate) {
      slateRecords.writeRecord(userId, slate);
      setState({ slate });
    },
    async replaceSlate({ filePath: recordingPath, durationSec }) {
      const { slate: previousSlate, saveSlate } = getState();
      const filePath = `${getUserDirectory(userId)}/slates/${createUuid()}/Slate.${camera.fileExtension}`;
      await fileSystem.moveFile(recordingPath, filePath);
      try {
        saveSlate({ filePath, durationSec, trim: { startSec: 0, endSec: durationSec } });
      } catch (error) {
        await fileSystem.moveFile(filePath, recordingPath);
        throw error;
      }
      if (previousSlate) fileSystem.deleteFile(previousSlate.filePath);
    },
    deleteSlate() {
      const { slate } = getState();
      slateRecords.deleteRecord(userId);
      setState({ slate: null });
      if (slate) fileSystem.deleteFile(slate.filePath);
    },
  }));
});

export function useSlateStore(): SlateState {
  return useStore(getSlateStore(useUserScope()));
}
