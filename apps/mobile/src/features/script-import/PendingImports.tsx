import FileClock from 'lucide-react-native/icons/file-clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../app/services-context';
import { useSaveGuard } from '../../app/use-save-guard';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { PendingImport } from './pending-import';
import { usePendingImportStore } from './pending-import-store';
import type { ImportLauncher } from './use-import-launcher';

interface PendingImportRowProps {
  pendingImport: PendingImport;
  onResume: () => void;
}

function PendingImportRow({ pendingImport, onResume }: PendingImportRowProps): ReactElement {
  const { id, title } = pendingImport;
  const { dialogs } = useServices();
  const deletePendingImport = usePendingImportStore((state) => state.deletePendingImport);
  const guardSave = useSaveGuard();

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: `Remove “${title}”?`,
      message: "It hasn't finished importing.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) guardSave(() => deletePendingImport(id));
  }

  return (
    <View style={styles.row}>
      <Touchable label={`Finish importing ${title}`} onPress={onResume} style={styles.fill}>
        <ListRow icon={FileClock} label={title} description="Not imported yet. Tap to finish." />
      </Touchable>
      <IconButton label={`Remove ${title}`} icon={Trash} color="mutedText" onPress={() => void requestRemoval()} />
    </View>
  );
}

export function PendingImports({ launcher }: { launcher: ImportLauncher }): ReactElement | null {
  const pendingImports = usePendingImportStore((state) => state.pendingImports);
  if (pendingImports.length === 0) return null;

  return (
    <Section>
      {pendingImports.map((pendingImport) => (
        <PendingImportRow
          key={pendingImport.id}
          pendingImport={pendingImport}
          onResume={() => void launcher.resumeImport(pendingImport)}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACING.xs },
  fill: { flex: 1 },
});
