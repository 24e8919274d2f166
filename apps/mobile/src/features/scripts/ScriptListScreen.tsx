import { FREE_IMPORT_LIMIT } from '@rehearsal-reader/contracts';
import { FlashList } from '@shopify/flash-list';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../app/routes';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/format-count';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { ImportButtons } from '../script-import/ImportButtons';
import { PendingImports } from '../script-import/PendingImports';
import { useImportLauncher, type ImportLauncher } from '../script-import/use-import-launcher';
import { useInboxImport } from '../script-import/use-inbox-import';
import { useEntitlementStatus } from '../subscription/use-entitlement';
import { useScriptStore } from './script-store';
import { ScriptCard } from './ScriptCard';
import { useScriptDeletion } from './use-script-deletion';

function ImportFooter({ launcher }: { launcher: ImportLauncher }): ReactElement {
  const { isSubscriber, remainingFreeImportCount } = useEntitlementStatus();

  return (
    <>
      {!isSubscriber && (
        <AppText variant="caption" color="mutedText" style={styles.importCount}>
          Imports left: {remainingFreeImportCount} of {FREE_IMPORT_LIMIT}
        </AppText>
      )}
      <ImportButtons launcher={launcher} />
    </>
  );
}

function ListHeader({ launcher }: { launcher: ImportLauncher }): ReactElement {
  const unreadableCount = useScriptStore((state) => state.unreadableCount);

  return (
    <View style={styles.header}>
      {unreadableCount > 0 && (
        <Banner
          tone="error"
          message={`Couldn't open ${formatCount(unreadableCount, 'script')}. Nothing was deleted: update the app, or import the file again.`}
        />
      )}
      <PendingImports launcher={launcher} />
    </View>
  );
}

function FirstImportHint(): ReactElement {
  return (
    <EmptyState
      icon={FilePlus}
      title="Import your sides to start"
      message="Pick a PDF below, or share it to this app straight from your email."
    />
  );
}

export function ScriptListScreen(): ReactElement {
  const navigation = useRootNavigation();
  const summaries = useScriptStore((state) => state.summaries);
  const requestDeletion = useScriptDeletion();
  const launcher = useImportLauncher();
  useInboxImport(launcher);

  return (
    <Screen isScrollable={false} footer={<ImportFooter launcher={launcher} />}>
      <FlashList
        data={summaries}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<ListHeader launcher={launcher} />}
        ListFooterComponent={summaries.every(({ isDemo }) => isDemo) ? FirstImportHint : null}
        renderItem={({ item: summary }) => (
          <View style={styles.item}>
            <ScriptCard
              summary={summary}
              onOpen={() => navigation.navigate('ScriptDetail', { scriptId: summary.id })}
              onDelete={() => void requestDeletion(summary)}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { gap: SPACING.sm },
  item: { paddingTop: SPACING.sm },
  importCount: { textAlign: 'center' },
});
