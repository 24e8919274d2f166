import type { Audition } from '@rehearsal-reader/contracts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../app/services-context';
import { AppText } from '../../../ui/AppText';
import { formatCount } from '../../../ui/format-count';
import { IconButton } from '../../../ui/IconButton';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { SPACING } from '../../../ui/theme';
import { countAuditions } from '../audition-counts';
import { AuditionTotals } from '../AuditionTotals';
import { formatCalendarDate, getYear, listYears } from '../calendar-date';
import { ExportButton } from './ExportButton';
import { countByMonth, type MonthlyCounts } from './monthly-counts';
import { MonthlyChart } from './MonthlyChart';

function MonthRow({ counts: { startDate, totalCount, bookedCount } }: { counts: MonthlyCounts }): ReactElement {
  const monthName = formatCalendarDate(startDate, useServices().deviceLocale, { month: 'long' });
  const countText = `${formatCount(totalCount, 'audition')}, ${bookedCount} booked`;

  return (
    <View accessible role="group" aria-label={`${monthName}: ${countText}`} style={styles.monthRow}>
      <AppText>{monthName}</AppText>
      <AppText variant="caption" color="mutedText">
        {countText}
      </AppText>
    </View>
  );
}

function YearHistory({ auditions, year }: { auditions: readonly Audition[]; year: string }): ReactElement {
  const yearAuditions = auditions.filter(({ date }) => getYear(date) === year);
  const months = countByMonth(yearAuditions, year);

  return (
    <>
      <Section>
        <AuditionTotals counts={countAuditions(yearAuditions)} />
        <MonthlyChart months={months} />
      </Section>
      <Section title="By month">
        {months.map((counts) => counts.totalCount > 0 && <MonthRow key={counts.startDate} counts={counts} />)}
      </Section>
    </>
  );
}

interface HistorySheetProps {
  auditions: readonly Audition[];
  onClose: () => void;
}

export function HistorySheet({ auditions, onClose }: HistorySheetProps): ReactElement {
  const years = listYears(auditions);
  const [yearIndex, setYearIndex] = useState(0);
  const year = years[yearIndex];

  return (
    <Sheet title="History" onClose={onClose} footer={<ExportButton auditions={auditions} />}>
      <View style={styles.yearSelector}>
        <IconButton
          label="Earlier year"
          icon={ChevronLeft}
          isDisabled={yearIndex >= years.length - 1}
          onPress={() => setYearIndex(yearIndex + 1)}
        />
        <AppText variant="title" role="heading">
          {year}
        </AppText>
        <IconButton
          label="Later year"
          icon={ChevronRight}
          isDisabled={yearIndex === 0}
          onPress={() => setYearIndex(yearIndex - 1)}
        />
      </View>
      {year !== undefined && <YearHistory auditions={auditions} year={year} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  yearSelector: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACING.md,
  },
  monthRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
