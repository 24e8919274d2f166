import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme';
import { formatBookingRate, type AuditionCounts } from './audition-counts';

function Statistic({ label, value }: { label: string; value: number | string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.statistic}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
    </View>
  );
}

export function AuditionTotals({ counts }: { counts: AuditionCounts }): ReactElement {
  return (
    <View style={styles.row}>
      <Statistic label="Total" value={counts.totalCount} />
      <Statistic label="Booked" value={counts.bookedCount} />
      <Statistic label="Booking rate" value={formatBookingRate(counts)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  statistic: { flexGrow: 1, minWidth: '33%', paddingLeft: SPACING.sm },
});
