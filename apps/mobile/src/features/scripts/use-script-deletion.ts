import { useSaveGuard } from '../../app/use-save-guard';
import { useUserScope } from '../../app/user-scope';
import { formatCount } from '../../ui/format-count';
import { deleteRehearsalRecords } from '../rehearsal/rehearsal-records';
import { useEntitlementStatus } from '../subscription/use-entitlement';
import { countScriptTakes, deleteScriptTakes } from '../takes/script-takes';
import type { Script } from './script';
import { getScriptStore } from './script-store';

function describeDeletion(takeCount: number, isSubscriber: boolean): string {
  const sentences = ["This can't be undone."];
  if (takeCount > 0) sentences.push(`${formatCount(takeCount, 'take')} will be deleted with it.`);
  if (!isSubscriber) sentences.push("You won't get the import back.");
  return sentences.join(' ');
}

/** Returns a function that asks for confirmation, and then deletes a script with its takes. */
export function useScriptDeletion(): (script: Pick<Script, 'id' | 'title'>) => Promise<void> {
  const scope = useUserScope();
  const { isSubscriber } = useEntitlementStatus();
  const guardSave = useSaveGuard();

  return async function requestDeletion({ id, title }) {
    const isConfirmed = await scope.services.dialogs.confirmAction({
      title: `Delete “${title}”?`,
      message: describeDeletion(countScriptTakes(scope, id), isSubscriber),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    guardSave(() => {
      deleteScriptTakes(scope, id);
      deleteRehearsalRecords(scope, id);
      getScriptStore(scope).getState().deleteScript(id);
    });
  };
}
