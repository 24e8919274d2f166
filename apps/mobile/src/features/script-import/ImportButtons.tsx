import FilePlus from 'lucide-react-native/icons/file-plus';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import type { ImportLauncher } from './use-import-launcher';

export function ImportButtons({ launcher }: { launcher: ImportLauncher }): ReactElement {
  const { importPickedPdf, importText } = launcher;
  const [isPicking, setIsPicking] = useState(false);

  // The picker downloads a cloud file before it resolves, and rejects a second call meanwhile.
  async function pickPdf(): Promise<void> {
    setIsPicking(true);
    await importPickedPdf();
    setIsPicking(false);
  }

  return (
    <ButtonRow>
      <Button label="Paste or type" variant="secondary" isDisabled={isPicking} onPress={() => void importText()} />
      <Button label="Import PDF" icon={FilePlus} isBusy={isPicking} onPress={() => void pickPdf()} />
    </ButtonRow>
  );
}
