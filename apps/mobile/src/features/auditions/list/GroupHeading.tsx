import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../app/services-context';
import { AppText } from '../../../ui/AppText';
import { SPACING } from '../../../ui/theme';
import { formatCalendarDate } from '../calendar-date';
import { DUE_GROUP_KEY } from './audition-groups';

export function GroupHeading({ groupKey }: { groupKey: string }): ReactElement {
  const { deviceLocale } = useServices();

  return (
    <AppText variant="overline" color="mutedText" role="heading" style={styles.heading}>
      {groupKey === DUE_GROUP_KEY
        ? 'Due'
        : formatCalendarDate(`${groupKey}-01`, deviceLocale, { month: 'long', year: 'numeric' })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
