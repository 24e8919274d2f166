import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { useServices } from '../../../app/services-context';
import { AppText } from '../../../ui/AppText';
import { SectionContent } from '../../../ui/Section';
import { SPACING, useTheme } from '../../../ui/theme';
import { formatCalendarDate } from '../calendar-date';
import type { MonthlyCounts } from './monthly-counts';

// In the units of the view box.
const COLUMN_WIDTH = 26;
const BAR_WIDTH = 18;
const MAX_BAR_HEIGHT = 120;
const LABEL_HEIGHT = 20;
const LABEL_GAP = 4;
const CHART_WIDTH = 12 * COLUMN_WIDTH;
const AXIS_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;
const CHART_HEIGHT = AXIS_Y + LABEL_HEIGHT;

// Centers a bar on its column, and makes its height extend upwards from the axis.
const BAR_TRANSFORM = `translate(${-BAR_WIDTH / 2} 0) scale(1 -1)`;
const LABEL_FONT = { fontSize: 12, fontFamily: Platform.select({ ios: 'System', default: 'sans-serif' }) };

interface MonthColumnProps {
  counts: MonthlyCounts;
  monthIndex: number;
  heightPerAudition: number;
}

function MonthColumn({ counts, monthIndex, heightPerAudition }: MonthColumnProps): ReactElement {
  const { colors } = useTheme();
  const { deviceLocale } = useServices();
  const centerX = (monthIndex + 0.5) * COLUMN_WIDTH;
  const totalHeight = counts.totalCount * heightPerAudition;
  // The stroke separates the two bars for a user who cannot distinguish their colors.
  const barProps = { transform: BAR_TRANSFORM, width: BAR_WIDTH, rx: 2, stroke: colors.surface };
  const labelProps = { ...LABEL_FONT, textAnchor: 'middle', fill: colors.mutedText } as const;

  return (
    <G transform={`translate(${centerX} ${AXIS_Y})`}>
      <Rect {...barProps} height={totalHeight} fill={colors.accent} />
      <Rect {...barProps} height={counts.bookedCount * heightPerAudition} fill={colors.success} />
      {counts.totalCount > 0 && (
        <Text {...labelProps} transform={`translate(0 ${-totalHeight - LABEL_GAP})`}>
          {counts.totalCount}
        </Text>
      )}
      <Text {...labelProps} transform={`translate(0 ${LABEL_HEIGHT - LABEL_GAP})`}>
        {formatCalendarDate(counts.startDate, deviceLocale, { month: 'narrow' })}
      </Text>
    </G>
  );
}

function LegendEntry({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
    </View>
  );
}

/** A screen reader treats the chart as one image. The caller lists the same counts as text. */
export function MonthlyChart({ months }: { months: readonly MonthlyCounts[] }): ReactElement {
  const { colors } = useTheme();
  const heightPerAudition = MAX_BAR_HEIGHT / Math.max(1, ...months.map(({ totalCount }) => totalCount));

  return (
    <View accessible role="img" aria-label="Chart of auditions and bookings by month. The numbers are listed below.">
      <SectionContent>
        <View style={styles.chart}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}>
            {months.map((counts, monthIndex) => (
              <MonthColumn
                key={monthIndex}
                counts={counts}
                monthIndex={monthIndex}
                heightPerAudition={heightPerAudition}
              />
            ))}
            <Line x1={0} x2={CHART_WIDTH} y1={AXIS_Y} y2={AXIS_Y} stroke={colors.separator} />
          </Svg>
        </View>
        <View style={styles.legend}>
          <LegendEntry label="Auditions" color={colors.accent} />
          <LegendEntry label="Booked" color={colors.success} />
        </View>
      </SectionContent>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { aspectRatio: CHART_WIDTH / CHART_HEIGHT },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 12, height: 12, borderRadius: 2 },
});
