import { MAX_AUDITION_ROLE_LENGTH, type AuditionFields } from '@rehearsal-reader/contracts';
import type { ScriptSummary } from '../../scripts/script-summary';
import { getCalendarDate } from '../calendar-date';

/** Returns the fields of a self-tape on the day of `timeMs`, filled in from `script` when there is one. */
export function createNewAuditionFields(timeMs: number, script: ScriptSummary | undefined): AuditionFields {
  return {
    date: getCalendarDate(timeMs),
    project: script?.title ?? '',
    role: script?.myCharacterNames.join(', ').slice(0, MAX_AUDITION_ROLE_LENGTH) ?? '',
    castingContact: '',
    type: 'self-tape',
    status: 'submitted',
    notes: '',
    scriptId: script?.id ?? null,
    dueAt: null,
  };
}
