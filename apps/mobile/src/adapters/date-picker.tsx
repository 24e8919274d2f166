import type * as NativeDatePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { type PlatformOSType, StyleSheet } from 'react-native';
import type { DateInputProps, DatePicker } from '../services/date-picker';
import { AppText } from '../ui/AppText';
import { RADIUS, SPACING, useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface PlatformDateInputProps extends DateInputProps {
  pickerModule: typeof NativeDatePicker;
}

export function createDatePicker(pickerModule: typeof NativeDatePicker, platformName: PlatformOSType): DatePicker {
  const PlatformDateInput = platformName === 'ios' ? IosDateInput : AndroidDateInput;
  return { DateInput: (props) => <PlatformDateInput {...props} pickerModule={pickerModule} /> };
}

function IosDateInput({ pickerModule, label, mode, value, onChange }: PlatformDateInputProps): ReactElement {
  const { colors } = useTheme();
  const DateTimePicker = pickerModule.default;

  return (
    <DateTimePicker
      accessibilityLabel={label}
      accentColor={colors.accentText}
      display="compact"
      mode={mode}
      value={value}
      onValueChange={(_event, selectedDate) => onChange(selectedDate)}
    />
  );
}

/** Android has no compact control, so a button opens the picker dialog. */
function AndroidDateInput({ pickerModule, label, mode, value, onChange }: PlatformDateInputProps): ReactElement {
  const { colors } = useTheme();
  const formattedValue =
    mode === 'date'
      ? value.toLocaleDateString(undefined, { year: 'numeric', month: 'short', day: 'numeric' })
      : value.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

  function openPicker(): void {
    pickerModule.DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, selectedDate) => onChange(selectedDate),
    });
  }

  return (
    <Touchable
      label={label}
      aria-valuetext={formattedValue}
      onPress={openPicker}
      style={[styles.button, { backgroundColor: colors.control }]}
    >
      <AppText>{formattedValue}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACING.lg, borderRadius: RADIUS.md },
});
