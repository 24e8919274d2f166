import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ChoiceRow, LinkRow } from '../../../ui/ListRow';
import type { SelectionProps } from '../../../ui/selection';
import { Separator } from '../../../ui/Separator';
import { Sheet } from '../../../ui/Sheet';

/** A `SelectRow` for a line index. Its list is virtualized, because a script can have thousands of lines. */
export function LineSelectRow({ label, options, value, onChange }: SelectionProps<number>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectLine(lineIndex: number): void {
    setIsSheetOpen(false);
    onChange(lineIndex);
  }

  return (
    <>
      <LinkRow label={label} value={selectedOption?.label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={label} closeLabel="Cancel" isScrollable={false} onClose={() => setIsSheetOpen(false)}>
          <FlashList
            data={options}
            ItemSeparatorComponent={Separator}
            renderItem={({ item: option }) => (
              <ChoiceRow
                role="radio"
                label={option.label}
                description={option.description}
                isChecked={option === selectedOption}
                onPress={() => selectLine(option.value)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
