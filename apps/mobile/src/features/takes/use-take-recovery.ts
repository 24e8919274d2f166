import { useEffect, useEffectEvent } from 'react';
import { useRootNavigation } from '../../app/routes';
import { useUserScope, type UserScope } from '../../app/user-scope';
import { loadVideoExport } from './load-video-export';
import type { Take } from './take';
import { getTakeStore } from './take-store';

/** Resolves to `take`, or deletes it and resolves to null if it has no video. */
async function recoverTake(scope: UserScope, take: Take): Promise<Take | null> {
  const { fileSystem } = scope.services;
  const { completeTake, deleteTake } = getTakeStore(scope).getState();
  if (!fileSystem.getByteCount(take.filePath)) {
    deleteTake(take.id);
    return null;
  }
  const { readVideoDurationSec } = await loadVideoExport();
  const durationSec = await readVideoDurationSec(fileSystem, take.filePath).catch(() => null);
  completeTake(take.id, { endReason: 'appClosed', durationSec });
  return take;
}

/**
 * At launch, recovers each take that was recording when the app closed. A file with any content is kept, and Take
 * review reports whether it plays: a repair tool can restore a file that the phone's player rejects.
 */
export function useTakeRecovery(): void {
  const scope = useUserScope();
  const navigation = useRootNavigation();

  const recoverTakes = useEffectEvent(async () => {
    const { dialogs } = scope.services;
    const { takes } = getTakeStore(scope).getState();
    const unfinishedTakes = takes.filter(({ endReason }) => endReason === null);
    if (unfinishedTakes.length === 0) return;

    const title = 'The app closed during a take';
    const recoveredTake = (await Promise.all(unfinishedTakes.map((take) => recoverTake(scope, take)))).find(Boolean);
    if (!recoveredTake) {
      dialogs.showMessage({ title, message: 'No video had been saved yet. Your other takes are safe.' });
      return;
    }
    const shouldReview = await dialogs.confirmAction({
      title,
      message: `We kept the file as Take ${recoveredTake.number}. Check how much of it plays.`,
      confirmLabel: 'Review take',
      cancelLabel: 'Later',
    });
    if (!shouldReview) return;
    // An export from Take review returns to Script detail, which must therefore be in the stack.
    navigation.navigate('ScriptDetail', { scriptId: recoveredTake.scriptId });
    navigation.navigate('TakeReview', { takeId: recoveredTake.id });
  });

  useEffect(() => void recoverTakes(), []);
}
