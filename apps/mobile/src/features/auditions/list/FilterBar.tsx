import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '../../../ui/Chip';
import { OptionSheet } from '../../../ui/OptionSheet';
import type { SelectionProps } from '../../../ui/selection';
import { STATUS_OPTIONS } from '../audition-labels';
import type { AuditionFilter } from './audition-filter';

/** A null `value` means that the filter is off. */
function FilterChip<Value>(selectionProps: SelectionProps<Value | null>): ReactElement {
  const { label, options, value } = selectionProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? String(value);

  return (
    <>
      <Chip
        label={`${label}, ${text}`}
        text={text}
        tone={value === null ? 'neutral' : 'highlighted'}
        icon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...selectionProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

interface FilterBarProps {
  filter: AuditionFilter;
  years: readonly string[];
  onChange: (filter: AuditionFilter) => void;
}

export function FilterBar({ filter, years, onChange }: FilterBarProps): ReactElement {
  return (
    <ChipRow>
      <FilterChip
        label="Filter by status"
        options={[{ value: null, label: 'All statuses' }, ...STATUS_OPTIONS]}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterChip
        label="Filter by year"
        options={[{ value: null, label: 'All years' }, ...years.map((year) => ({ value: year, label: year }))]}
        value={filter.year}
        onChange={(year) => onChange({ ...filter, year })}
      />
      {filter.contactName !== null && (
        <Chip
          label={`Remove filter, ${filter.contactName}`}
          text={filter.contactName}
          tone="highlighted"
          icon={X}
          onPress={() => onChange({ ...filter, contactName: null })}
        />
      )}
    </ChipRow>
  );
}
