import type { ReactElement } from 'react';
import { ChoiceRow } from './ListRow';
import { Section } from './Section';
import type { SelectionProps } from './selection';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  onClose: () => void;
}

/** A sheet that closes when an option is selected. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={label} closeLabel="Cancel" onClose={onClose}>
      <Section>
        {options.map((option, optionIndex) => (
          <ChoiceRow
            key={optionIndex}
            role="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
