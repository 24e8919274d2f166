import { useServices } from '../../../app/services-context';
import { extractAuditions } from '../audition-record';
import { useAuditionStore } from '../audition-store';
import { describeDueTime, findScriptDueAt } from './due-auditions';
import { useCurrentTime } from './use-current-time';

/** Returns null when no due audition links to `scriptId`. */
export function useScriptDueText(scriptId: string): string | null {
  const { deviceLocale } = useServices();
  const timeMs = useCurrentTime();
  const dueAt = useAuditionStore((state) => findScriptDueAt(extractAuditions(state.activeRecords), scriptId, timeMs));
  return dueAt === undefined ? null : describeDueTime(dueAt, timeMs, deviceLocale);
}
