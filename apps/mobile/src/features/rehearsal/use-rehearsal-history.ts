import { useEffect } from 'react';
import { useSaveGuard } from '../../app/use-save-guard';
import { useUserScope } from '../../app/user-scope';
import { getTimestamp } from '../../services/clock';
import { getScriptStore } from '../scripts/script-store';
import type { RehearsalController } from './rehearsal-controller';
import { saveTurnDurations } from './rehearsal-records';

/** Saves `lastRehearsedAt` when the run opens, and, if `savesDurations`, the turn durations whenever it stops. */
export function useRehearsalHistory(
  scriptId: string,
  controller: RehearsalController,
  { savesDurations }: { savesDurations: boolean },
): void {
  const scope = useUserScope();
  const guardSave = useSaveGuard();

  useEffect(() => {
    const { getScript, saveScript } = getScriptStore(scope).getState();
    const script = getScript(scriptId);
    if (script) guardSave(() => saveScript({ ...script, lastRehearsedAt: getTimestamp(scope.services.clock) }));
  }, [guardSave, scope, scriptId]);

  useEffect(() => {
    if (!savesDurations) return;

    function saveDurations(): void {
      guardSave(() => saveTurnDurations(scope, scriptId, controller.getSummary().turnDurationsMs));
    }

    const unsubscribe = controller.viewStore.subscribe(({ phase }, previousView) => {
      if (phase !== previousView.phase && (phase === 'paused' || phase === 'finished')) saveDurations();
    });
    return () => {
      unsubscribe();
      saveDurations();
    };
  }, [controller, guardSave, savesDurations, scope, scriptId]);
}
