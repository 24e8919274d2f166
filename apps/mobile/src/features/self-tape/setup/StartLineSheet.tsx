import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ChoiceRow } from '../../../ui/ListRow';
import { Separator } from '../../../ui/Separator';
import { Sheet } from '../../../ui/Sheet';
import type { StartLine } from './start-lines';

interface StartLineSheetProps {
  startLines: StartLine[];
  selectedLine: StartLine | undefined;
  onSelect: (startLine: StartLine) => void;
  onClose: () => void;
}

export function StartLineSheet({ startLines, selectedLine, onSelect, onClose }: StartLineSheetProps): ReactElement {
  return (
    <Sheet title="Start from" closeLabel="Cancel" isScrollable={false} onClose={onClose}>
      <FlashList
        data={startLines}
        ItemSeparatorComponent={Separator}
        renderItem={({ item: startLine }) => (
          <ChoiceRow
            role="radio"
            label={`Line ${startLine.number} · ${startLine.characterName}`}
            description={startLine.text}
            isChecked={startLine === selectedLine}
            onPress={() => {
              onClose();
              onSelect(startLine);
            }}
          />
        )}
      />
    </Sheet>
  );
}
