// SKELETON: replace this file.
import type { UserScope } from '../../app/user-scope';

export function countScriptTakes(_scope: UserScope, _scriptId: string): number {
  return 0;
}

export function deleteScriptTakes(_scope: UserScope, _scriptId: string): void {}
