import { useRootNavigation } from '../../app/routes';
import { useSaveGuard } from '../../app/use-save-guard';
import { useUserScope } from '../../app/user-scope';
import { DEMO_SCRIPT_ID } from '../scripts/demo-script';
import { useEntitlementService } from '../subscription/use-entitlement';
import { sendVideo } from './send-video';
import type { Take } from './take';
import { getTakeStore } from './take-store';

interface TakeActions {
  keepTake: () => void;
  discardTake: () => Promise<void>;
  recordAgain: () => Promise<void>;
  shareTake: () => Promise<void>;
  saveToFiles: () => Promise<void>;
}

export function useTakeActions(take: Take): TakeActions {
  const scope = useUserScope();
  const navigation = useRootNavigation();
  const entitlementService = useEntitlementService();
  const guardSave = useSaveGuard();
  const { dialogs } = scope.services;
  const { saveTake, deleteTake } = getTakeStore(scope).getState();

  return {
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
      const hasAccess =
        isSelfTapeOpen ||
        scriptId === DEMO_SCRIPT_ID ||
        (await entitlementService.getStatus()).isSubscriber ||
        (await entitlementService.showPaywall('rehearse_locked'));
      if (!hasAccess) return;
      // If Self-tape is not in the stack, it replaces this screen, and the phone is not set up for a countdown.
      navigation.popTo('SelfTape', { scriptId, sceneId, startLineOrder, shouldStartCountdown: isSelfTapeOpen });
    },
  };
}
