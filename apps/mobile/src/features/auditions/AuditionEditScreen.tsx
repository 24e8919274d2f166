import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { DeadlineSection } from './deadlines/DeadlineSection';
import { CastingContactField } from './edit/CastingContactField';
import { DetailsSection } from './edit/DetailsSection';
import { useAuditionForm } from './edit/use-audition-form';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', returnKeyType: 'next', submitBehavior: 'submit' } as const;

export function AuditionEditScreen({ route: { params } }: RootScreenProps<'AuditionEdit'>): ReactElement {
  const { form, submitForm, requestDeletion } = useAuditionForm(params);
  const { control, setFocus } = form;
  const isNew = params.auditionId === undefined;

  return (
    <Screen footer={<Button label="Save" onPress={() => void submitForm()} />}>
      <View style={styles.nameFields}>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="project"
          label="Project"
          placeholder="Required"
          autoFocus={isNew && params.scriptId === undefined}
          onSubmitEditing={() => setFocus('role')}
        />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="role"
          label="Role"
          onSubmitEditing={() => setFocus('castingContact')}
        />
        <CastingContactField form={form} />
      </View>
      <DetailsSection control={control} isNew={isNew} />
      <DeadlineSection control={control} />
      <FormTextField control={control} name="notes" label="Notes" multiline />
      {!isNew && <Button label="Delete" variant="destructive" onPress={() => void requestDeletion()} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameFields: { gap: SPACING.lg },
});
