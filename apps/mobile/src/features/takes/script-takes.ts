import type { UserScope } from '../../app/user-scope';
import type { Take } from './take';
import { getTakeStore } from './take-store';

function listScriptTakes(scope: UserScope, scriptId: string): Take[] {
  const { takes } = getTakeStore(scope).getState();
  return takes.filter((take) => take.scriptId === scriptId);
}

export function countScriptTakes(scope: UserScope, scriptId: string): number {
  return listScriptTakes(scope, scriptId).length;
}

export function deleteScriptTakes(scope: UserScope, scriptId: string): void {
  for (const { id } of listScriptTakes(scope, scriptId)) getTakeStore(scope).getState().deleteTake(id);
}
