import { useRootNavigation } from '../../app/routes';
import { useSaveGuard } from '../../app/use-save-guard';
import { useUserScope } from '../../app/user-scope';
import { useReaderGate } from '../subscription/use-reader-gate';
import { sendVideo } from './send-video';
import type { Take } from './take';
import { getTakeStore } from './take-store';

interface TakeActions {
  keepTake: () => void;
  discardTake: () => Promise<void>;
  recordAgain: () => Promise<void>;
  openExport: () => void;
  shareTake: () => Promise<void>;
  saveToFiles: () => Promise<void>;
}

export function useTakeActions(take: Take): TakeActions {
  const scope = useUserScope();
  const navigation = useRootNavigation();
  const requestReaderAccess = useReaderGate();
  const guardSave = useSaveGuard();
  const { dialogs } = scope.services;
  const { saveTake, deleteTake } = getTakeStore(scope).getState();

  return {
    openExport: () => navigation.navigate('TapeExport', { scriptId: take.scriptId, takeId: take.id }),
    shareTake: () => sendVideo(scope.services, 'shareFile', take.filePath),
    saveToFiles: () => sendVideo(scope.services, 'saveToFiles', take.filePath),
    keepTake() {
      if (guardSave(() => saveTake({ ...take, isKept: true }))) navigation.goBack();
    },
    async discardTake() {
      const isConfirmed = await dialogs.confirmAction({
        title: `Discard Take ${take.number}?`,
        message: "The video will be deleted from this phone. This can't be undone.",
        confirmLabel: 'Discard',
        isDestructive: true,
      });
      if (isConfirmed && guardSave(() => deleteTake(take.id))) navigation.goBack();
    },
    async recordAgain() {
      const { scriptId, sceneId, startLineOrder } = take;
      const isSelfTapeOpen = navigation.getState().routes.some(({ name }) => name === 'SelfTape');
      if (!isSelfTapeOpen && !(await requestReaderAccess(scriptId))) return;
      // If Self-tape is not in the stack, it replaces this screen, and the phone is not set up for a countdown.
      navigation.popTo('SelfTape', { scriptId, sceneId, startLineOrder, shouldStartCountdown: isSelfTapeOpen });
    },
  };
}
