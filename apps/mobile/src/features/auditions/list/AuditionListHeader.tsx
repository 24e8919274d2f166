import type { Audition } from '@rehearsal-reader/contracts';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../ui/theme';
import { listYears } from '../calendar-date';
import type { AuditionFilter } from './audition-filter';
import { AuditionSummary } from './AuditionSummary';
import { FilterBar } from './FilterBar';
import { SearchField } from './SearchField';
import { SyncBanners } from './SyncBanners';

interface AuditionListHeaderProps {
  /** Every audition. The summary does not depend on `filter`. */
  auditions: readonly Audition[];
  filter: AuditionFilter;
  onFilterChange: (filter: AuditionFilter) => void;
  onRetry: () => void;
}

export function AuditionListHeader({
  auditions,
  filter,
  onFilterChange,
  onRetry,
}: AuditionListHeaderProps): ReactElement {
  const years = useMemo(() => listYears(auditions), [auditions]);
  const hasAuditions = auditions.length > 0;
  // During a search, the summary would push the results behind the keyboard.
  const isSearching = hasAuditions && filter.query !== '';

  return (
    <View style={styles.header}>
      {hasAuditions && <SearchField query={filter.query} onChange={(query) => onFilterChange({ ...filter, query })} />}
      <SyncBanners onRetry={onRetry} />
      {!isSearching && (
        <AuditionSummary
          auditions={auditions}
          selectedContactName={filter.contactName}
          onContactChange={(contactName) => onFilterChange({ ...filter, contactName })}
        />
      )}
      {hasAuditions && <FilterBar filter={filter} years={years} onChange={onFilterChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.sm },
});
