import type { AuditionFields } from '@rehearsal-reader/contracts';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useRootNavigation } from '../../../app/routes';
import { LinkRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import type { Option } from '../../../ui/selection';
import { SelectRow } from '../../../ui/SelectRow';
import { useScriptStore } from '../../scripts/script-store';
import { STATUS_OPTIONS, TYPE_OPTIONS } from '../audition-labels';
import { getCalendarDate, parseCalendarDate } from '../calendar-date';
import { DateRow } from './DateRow';

export function DetailsSection({ control, isNew }: { control: Control<AuditionFields>; isNew: boolean }): ReactElement {
  const navigation = useRootNavigation();
  const scripts = useScriptStore((state) => state.summaries);
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: status, onChange: setStatus } = useController({ control, name: 'status' }).field;
  const { value: scriptId, onChange: setScriptId } = useController({ control, name: 'scriptId' }).field;

  const linkedScript = scripts.find(({ id }) => id === scriptId);
  const scriptOptions: Option<string | null>[] = [
    { value: null, label: 'None' },
    ...scripts.map(({ id, title }) => ({ value: id, label: title })),
  ];
  // Scripts do not sync, so the link is kept for the phone that has the script.
  if (scriptId !== null && !linkedScript) scriptOptions.push({ value: scriptId, label: 'Not on this phone' });

  return (
    <Section>
      <DateRow
        label="Date"
        mode="date"
        value={parseCalendarDate(date)}
        onChange={(value) => setDate(getCalendarDate(value))}
      />
      <SelectRow label="Type" options={TYPE_OPTIONS} value={type} onChange={setType} />
      <SelectRow label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <SelectRow label="Script" options={scriptOptions} value={scriptId} onChange={setScriptId} />
      {linkedScript && !isNew && (
        <LinkRow
          label="Open script"
          onPress={() => navigation.navigate('ScriptDetail', { scriptId: linkedScript.id })}
        />
      )}
    </Section>
  );
}
