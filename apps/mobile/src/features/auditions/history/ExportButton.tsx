import type { Audition } from '@rehearsal-reader/contracts';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useUserScope } from '../../../app/user-scope';
import { getUserDirectory } from '../../../storage/user-data';
import { Button } from '../../../ui/Button';
import { formatAuditionCsv } from './audition-csv';

export function ExportButton({ auditions }: { auditions: readonly Audition[] }): ReactElement {
  const { userId, services } = useUserScope();
  const [isExporting, setIsExporting] = useState(false);

  async function exportAuditions(): Promise<void> {
    const { fileSystem, shareSheet, dialogs } = services;
    // On Android, the recipient reads the file after the share sheet closes, so it stays until the next export.
    const path = `${getUserDirectory(userId)}/Auditions.csv`;
    setIsExporting(true);
    try {
      fileSystem.writeText(path, formatAuditionCsv(auditions));
      await shareSheet.shareFile({ uri: fileSystem.getUri(path), mimeType: 'text/csv' });
    } catch {
      dialogs.showMessage({
        title: "Couldn't export",
        message: 'Check that your phone has free space, and try again.',
      });
    }
    setIsExporting(false);
  }

  return <Button label="Export all as CSV" icon={Share} isBusy={isExporting} onPress={() => void exportAuditions()} />;
}
