import type { AuditionFields } from '@rehearsal-reader/contracts';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUserScope } from '../../../app/user-scope';
import { Banner } from '../../../ui/Banner';
import { SwitchRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SPACING } from '../../../ui/theme';
import { parseCalendarDate } from '../calendar-date';
import { DateRow } from '../edit/DateRow';
import { isDue } from './due-auditions';
import { REMINDER_LEAD_HOURS } from './plan-reminders';
import { getReminderStore } from './reminder-store';
import { useCurrentTime } from './use-current-time';

const DEFAULT_DUE_HOUR = 10;
const REMINDER_FOOTNOTE = `The reminder comes ${REMINDER_LEAD_HOURS} hours before, or halfway there when time is short.`;
const NO_REMINDER_FOOTNOTE = "There's no reminder after the due time, or once an audition is booked or passed.";

/** Returns the morning of the audition's date, or of tomorrow if that is later. */
function getDefaultDueAt(calendarDate: string, timeMs: number): string {
  const dayTimeMs = Math.max(parseCalendarDate(calendarDate).getTime(), addDays(timeMs, 1).getTime());
  return setHours(startOfDay(dayTimeMs), DEFAULT_DUE_HOUR).toISOString();
}

function PermissionBanner(): ReactElement | null {
  const scope = useUserScope();
  const { permission, requestPermission } = useStore(getReminderStore(scope));
  if (permission === null || permission === 'granted') return null;

  const action =
    permission === 'requestable'
      ? { label: 'Turn on reminders', onPress: () => void requestPermission() }
      : { label: 'Open Settings', onPress: scope.services.permissions.openSettings };
  return <Banner message="Notifications are off, so this phone can't remind you." action={action} />;
}

export function DeadlineSection({ control }: { control: Control<AuditionFields> }): ReactElement {
  const { requestPermissionOnce } = getReminderStore(useUserScope()).getState();
  const timeMs = useCurrentTime();
  const { value: dueAt, onChange: setDueAt } = useController({ control, name: 'dueAt' }).field;
  const [date, status] = useWatch({ control, name: ['date', 'status'] });
  const hasDueTime = typeof dueAt === 'string';
  const hasReminder = isDue({ dueAt, status }, timeMs);
  const footnote = hasReminder ? REMINDER_FOOTNOTE : NO_REMINDER_FOOTNOTE;
  const changeDueTime = (value: Date): void => setDueAt(value.toISOString());

  function toggleDueTime(isOn: boolean): void {
    setDueAt(isOn ? getDefaultDueAt(date, timeMs) : null);
    if (isOn) void requestPermissionOnce();
  }

  return (
    <View style={styles.container}>
      <Section footnote={hasDueTime ? footnote : undefined}>
        <SwitchRow label="Deadline" isOn={hasDueTime} onChange={toggleDueTime} />
        {hasDueTime && <DateRow label="Due date" mode="date" value={new Date(dueAt)} onChange={changeDueTime} />}
        {hasDueTime && <DateRow label="Due time" mode="time" value={new Date(dueAt)} onChange={changeDueTime} />}
      </Section>
      {hasReminder && <PermissionBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
