import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../../app/routes';
import { useServices } from '../../../app/services-context';
import { useSaveGuard } from '../../../app/use-save-guard';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { TrimEditor } from '../trim/TrimEditor';
import { useSlateStore } from './slate-store';

/** Renders nothing during the transition that follows the slate's deletion. */
export function SlateScreen({ navigation }: RootScreenProps<'Slate'>): ReactElement | null {
  const { dialogs } = useServices();
  const { slate, saveSlate, deleteSlate } = useSlateStore();
  const guardSave = useSaveGuard();

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete your slate?',
      message: "It won't be in your next tapes. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && guardSave(deleteSlate)) navigation.goBack();
  }

  if (!slate) return null;
  return (
    <TrimEditor
      key={slate.filePath}
      video={slate}
      presetTrim={{ startSec: 0, endSec: slate.durationSec }}
      onChange={(trim) => guardSave(() => saveSlate({ ...slate, trim }))}
    >
      <ButtonRow>
        <Button label="Delete slate" variant="destructive" onPress={() => void requestDeletion()} />
        <Button label="Record again" variant="secondary" onPress={() => navigation.navigate('SlateCamera')} />
      </ButtonRow>
    </TrimEditor>
  );
}
