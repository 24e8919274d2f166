// SKELETON: replace this file.
import type { UserScope } from '../../app/user-scope';

export function deleteRehearsalRecords(_scope: UserScope, _scriptId: string): void {}
