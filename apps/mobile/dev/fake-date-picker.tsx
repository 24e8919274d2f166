import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { DateInputProps, DatePicker } from '../src/services/date-picker';
import { MIN_TARGET_SIZE, RADIUS, TYPOGRAPHY, useTheme } from '../src/ui/theme';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Accepts text in the pattern of its mode. Like the native pickers, it keeps the other part of `value`. */
function TextDateInput({ label, mode, value, onChange }: DateInputProps): ReactElement {
  const { colors } = useTheme();
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  const textByMode = { date: lightFormat(value, PATTERN_BY_MODE.date), time: lightFormat(value, PATTERN_BY_MODE.time) };

  function changeText(text: string): void {
    const typedValue = parseISO(mode === 'date' ? `${text}T${textByMode.time}` : `${textByMode.date}T${text}`);
    const isComplete = text.length === PATTERN_BY_MODE[mode].length && isValid(typedValue);
    setIncompleteText(isComplete ? null : text);
    if (isComplete) onChange(typedValue);
  }

  return (
    <TextInput
      aria-label={label}
      value={incompleteText ?? textByMode[mode]}
      onChangeText={changeText}
      onBlur={() => setIncompleteText(null)}
      style={[styles.input, { color: colors.text, backgroundColor: colors.control }]}
    />
  );
}

export function createFakeDatePicker(): DatePicker {
  return { DateInput: TextDateInput };
}

const styles = StyleSheet.create({
  input: {
    width: 128,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.md,
    fontSize: TYPOGRAPHY.body.fontSize,
    textAlign: 'center',
  },
});
