import { useEffect, useEffectEvent } from 'react';
import { useRootNavigation } from '../../app/routes';
import { useUserScope, type UserScope } from '../../app/user-scope';
import { loadVideoExport } from './load-video-export';
import type { Take } from './take';
import { getTakeStore } from './take-store';

async function recoverTake(scope: UserScope, { id, filePath }: Take): Promise<Take | null> {
  const { readVideoDurationSec } = await loadVideoExport();
  const durationSec = await readVideoDurationSec(scope.services.fileSystem, filePath).catch(() => null);
  return getTakeStore(scope).getState().completeTake(id, { endReason: 'appClosed', durationSec });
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
    if (shouldReview) navigation.navigate('TakeReview', { takeId: recoveredTake.id });
  });

  useEffect(() => void recoverTakes(), []);
}
