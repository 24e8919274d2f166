import { useState, type ReactElement } from 'react';
import { LinkRow } from './ListRow';
import { OptionSheet } from './OptionSheet';
import type { SelectionProps } from './selection';

/** A row that shows the selected option and opens a sheet of all options. */
export function SelectRow<Value>(selectionProps: SelectionProps<Value>): ReactElement {
  const { label, options, value } = selectionProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <LinkRow label={label} value={selectedOption?.label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <OptionSheet {...selectionProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
