import type { AuditionFields } from '@rehearsal-reader/contracts';
import { useMemo, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../ui/Chip';
import { FormTextField } from '../../../ui/FormTextField';
import { SPACING } from '../../../ui/theme';
import { useAuditionStore } from '../audition-store';
import { rankContacts, suggestContactNames } from '../casting-contacts';

/** A text field that suggests earlier contacts, the most frequent first. */
export function CastingContactField({ form }: { form: UseFormReturn<AuditionFields> }): ReactElement {
  const { control, setValue } = form;
  const auditions = useAuditionStore((state) => state.listAuditions());
  const contacts = useMemo(() => rankContacts(auditions), [auditions]);
  const typedText = useWatch({ control, name: 'castingContact' });

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="castingContact"
        label="Casting contact"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ChipRow>
        {suggestContactNames(contacts, typedText).map((name) => (
          <Chip
            key={name}
            label={`Use ${name}`}
            text={name}
            onPress={() => setValue('castingContact', name, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
