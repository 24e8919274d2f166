import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingIndicator } from '../../../ui/LoadingIndicator';
import { SPACING } from '../../../ui/theme';
import { useSyncStore } from '../sync/sync-store';

interface EmptyAuditionListProps {
  /** True when auditions exist and the filter excludes them all. */
  hasAuditions: boolean;
  onClearFilter: () => void;
}

export function EmptyAuditionList({ hasAuditions, onClearFilter }: EmptyAuditionListProps): ReactElement {
  const isLoading = useSyncStore((state) => state.isLoading);

  if (hasAuditions) {
    return (
      <View>
        <EmptyState icon={SearchX} title="No matching auditions" message="Try other words, or clear the filters." />
        <Button label="Show all auditions" variant="plain" onPress={onClearFilter} />
      </View>
    );
  }
  if (isLoading) {
    return <LoadingIndicator label="Loading your auditions" style={styles.spinner} />;
  }
  return (
    <EmptyState
      icon={Clapperboard}
      title="Log your first audition"
      message="The project's name is enough. You'll see who calls you in most, and how often you book."
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACING.xxl },
});
