import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AlertText } from './AlertText';
import { AppText } from './AppText';
import { RADIUS, SPACING, TYPOGRAPHY, useTheme } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, errorMessage, style, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = errorMessage === undefined ? colors.inputBorder : colors.danger;

  return (
    <View style={styles.field}>
      <AppText variant="overline" color="mutedText" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          { color: colors.text, backgroundColor: colors.surface, borderColor },
          style,
        ]}
      />
      {errorMessage !== undefined && <AlertText message={errorMessage} color="danger" />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 50,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multilineInput: { minHeight: 120, textAlignVertical: 'top' },
});
