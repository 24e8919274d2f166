import type { Audition } from '@rehearsal-reader/contracts';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../app/services-context';
import { extractAuditions } from './audition-record';
import { useAuditionStore } from './audition-store';
import { describeDueTime, selectDueAuditions } from './deadlines/due-auditions';
import { useCurrentTime } from './deadlines/use-current-time';
import { IconCaption } from './IconCaption';

function EarliestDueTime({ auditions }: { auditions: readonly Audition[] }): ReactElement | null {
  const { deviceLocale } = useServices();
  const timeMs = useCurrentTime();
  const [audition] = selectDueAuditions(auditions, timeMs);
  if (!audition) return null;

  return (
    <IconCaption icon={AlarmClock} color="accentText" text={describeDueTime(audition.dueAt, timeMs, deviceLocale)} />
  );
}

/** Shows the earliest due time among the auditions that link to `scriptId`. A script with none starts no timer. */
export function ScriptDueLabel({ scriptId }: { scriptId: string }): ReactElement | null {
  const linkedAuditions = useAuditionStore(
    useShallow(({ activeRecords }) =>
      extractAuditions(activeRecords).filter((audition) => audition.scriptId === scriptId),
    ),
  );

  return linkedAuditions.length === 0 ? null : <EarliestDueTime auditions={linkedAuditions} />;
}
