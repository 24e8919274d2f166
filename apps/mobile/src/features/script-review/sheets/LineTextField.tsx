import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from '../../../ui/TextField';
import { TYPOGRAPHY } from '../../../ui/theme';

export function LineTextField(textFieldProps: TextFieldProps): ReactElement {
  return <TextField {...textFieldProps} multiline style={styles.input} />;
}

const styles = StyleSheet.create({
  // A long speech scrolls inside the field, so that the cursor stays above the keyboard.
  input: { ...TYPOGRAPHY.dialogue, maxHeight: 200 },
});
