import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../app/services-context';
import type { DateInputProps } from '../../../services/date-picker';
import { AppText } from '../../../ui/AppText';
import { SPACING } from '../../../ui/theme';

/** A row of a `Section` with the platform's picker, which wraps below the label at large text sizes. */
export function DateRow(inputProps: DateInputProps): ReactElement {
  const { DateInput } = useServices().datePicker;

  return (
    <View style={styles.row}>
      <AppText aria-hidden>{inputProps.label}</AppText>
      <DateInput {...inputProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
