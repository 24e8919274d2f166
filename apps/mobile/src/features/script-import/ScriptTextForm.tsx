import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT_BYTE_COUNT } from '@rehearsal-reader/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useRootNavigation } from '../../app/routes';
import { useDiscardGuard } from '../../app/use-discard-guard';
import { useSaveGuard } from '../../app/use-save-guard';
import { useUserScope } from '../../app/user-scope';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { scriptSchema } from '../scripts/script';
import { addPendingText } from './add-pending-import';
import type { PendingImport } from './pending-import';
import { getPendingImportStore } from './pending-import-store';
import { DEFAULT_TITLE } from './script-title';

const EXAMPLE_TEXT = 'MARA: You kept the key?\nDEV: (quietly) I kept everything.';

const scriptTextSchema = z.object({
  title: z
    .string()
    .overwrite((title) => title.trim() || DEFAULT_TITLE)
    .pipe(scriptSchema.shape.title),
  // The text is not trimmed, because the parser reads its indentation.
  text: z
    .string()
    .regex(/\S/, 'Paste or type your scene')
    .refine(
      (text) => new TextEncoder().encode(text).length <= MAX_TEXT_BYTE_COUNT,
      'This is too long. Keep just your sides.',
    ),
});

/** Imports pasted or typed text. The new import takes the title and text of `failedImport`, and replaces it. */
export function ScriptTextForm({ failedImport }: { failedImport?: PendingImport }): ReactElement {
  const scope = useUserScope();
  const navigation = useRootNavigation();
  const guardSave = useSaveGuard();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(scriptTextSchema),
    defaultValues: {
      title: failedImport?.title ?? '',
      text: failedImport?.source.type === 'text' ? failedImport.source.text : '',
    },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const submitText = handleSubmit(({ title, text }) => {
    guardSave(() => {
      const { id } = addPendingText(scope, title, text);
      if (failedImport) getPendingImportStore(scope).getState().deletePendingImport(failedImport.id);
      disableDiscardGuard();
      navigation.replace('ImportProgress', { importId: id });
    });
  });

  return (
    <Screen footer={<Button label="Import" onPress={() => void submitText()} isBusy={formState.isSubmitting} />}>
      <FormTextField control={control} name="title" label="Title" placeholder={DEFAULT_TITLE} autoCapitalize="words" />
      <FormTextField
        control={control}
        name="text"
        label="Script text"
        placeholder={EXAMPLE_TEXT}
        multiline
        autoCorrect={false}
        style={styles.text}
      />
      <AppText variant="caption" color="mutedText">
        Start each speech with the character's name, or put the name in capitals on the line above. Directions go in
        (parentheses).
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With a fixed height, a long text scrolls inside the field and its error stays visible.
  text: { height: 240 },
});
