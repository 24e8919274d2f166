import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useRootNavigation } from '../../app/routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { useAuditionStore } from './audition-store';
import { useCurrentTime } from './deadlines/use-current-time';
import { HistoryLauncher } from './history/HistoryLauncher';
import { EMPTY_FILTER, filterAuditions } from './list/audition-filter';
import { groupAuditions } from './list/audition-groups';
import { AuditionListHeader } from './list/AuditionListHeader';
import { AuditionRow } from './list/AuditionRow';
import { EmptyAuditionList } from './list/EmptyAuditionList';
import { GroupHeading } from './list/GroupHeading';
import { StatusSheet } from './list/StatusSheet';
import { useSyncStore } from './sync/sync-store';

// Each keystroke of a search renders every mounted row. The default mounts 21 screens of them.
const RENDERED_SCREEN_COUNT = 7;

/** Only a sync that the user requests shows the refresh indicator. */
function useManualSync(): { isRefreshing: boolean; refreshList: () => void } {
  const requestSync = useSyncStore((state) => state.requestSync);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void requestSync().then(() => setIsRefreshing(false));
  }

  return { isRefreshing, refreshList };
}

export function AuditionListScreen(): ReactElement {
  const navigation = useRootNavigation();
  const auditions = useAuditionStore((state) => state.listAuditions());
  const { isRefreshing, refreshList } = useManualSync();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [statusAuditionId, setStatusAuditionId] = useState<string | null>(null);
  const timeMs = useCurrentTime();
  const groups = useMemo(() => groupAuditions(filterAuditions(auditions, filter), timeMs), [auditions, filter, timeMs]);
  const clearFilter = (): void => setFilter(EMPTY_FILTER);

  function addAudition(): void {
    // A filter could hide the new audition.
    clearFilter();
    navigation.navigate('AuditionEdit', {});
  }

  return (
    <Screen isScrollable={false} footer={<Button label="Add audition" icon={Plus} onPress={addAudition} />}>
      <SectionList
        sections={groups}
        renderSectionHeader={({ section }) => <GroupHeading groupKey={section.key} />}
        renderItem={({ item: audition, index, section }) => (
          <AuditionRow
            audition={audition}
            isFirstInGroup={index === 0}
            isLastInGroup={index === section.data.length - 1}
            timeMs={timeMs}
            onStatusPress={() => setStatusAuditionId(audition.id)}
          />
        )}
        stickySectionHeadersEnabled={false}
        windowSize={RENDERED_SCREEN_COUNT}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AuditionListHeader auditions={auditions} filter={filter} onFilterChange={setFilter} onRetry={refreshList} />
        }
        ListEmptyComponent={<EmptyAuditionList hasAuditions={auditions.length > 0} onClearFilter={clearFilter} />}
      />
      {statusAuditionId && <StatusSheet auditionId={statusAuditionId} onClose={() => setStatusAuditionId(null)} />}
      {auditions.length > 0 && <HistoryLauncher auditions={auditions} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
