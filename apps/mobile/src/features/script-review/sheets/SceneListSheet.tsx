import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { LinkRow } from '../../../ui/ListRow';
import { Separator } from '../../../ui/Separator';
import { Sheet } from '../../../ui/Sheet';
import { describeLineCounts } from '../../scripts/scene-options';
import type { Script } from '../../scripts/script';

interface SceneListSheetProps {
  script: Script;
  onScrollToLine: (lineIndex: number) => void;
  onClose: () => void;
}

export function SceneListSheet({ script, onScrollToLine, onClose }: SceneListSheetProps): ReactElement {
  return (
    <Sheet title="Scenes" closeLabel="Cancel" isScrollable={false} onClose={onClose}>
      <FlashList
        data={script.scenes}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Separator}
        renderItem={({ item: scene }) => (
          <LinkRow
            label={scene.title}
            description={describeLineCounts(script, scene.id)}
            onPress={() => {
              onClose();
              onScrollToLine(scene.startLineIndex);
            }}
          />
        )}
      />
    </Sheet>
  );
}
