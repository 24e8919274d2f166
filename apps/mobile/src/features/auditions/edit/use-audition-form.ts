import { zodResolver } from '@hookform/resolvers/zod';
import { auditionFieldsSchema, type AuditionFields } from '@rehearsal-reader/contracts';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useRootNavigation, type RootParamList } from '../../../app/routes';
import { useDiscardGuard } from '../../../app/use-discard-guard';
import { useSaveGuard } from '../../../app/use-save-guard';
import { useUserScope, type UserScope } from '../../../app/user-scope';
import { getScriptStore } from '../../scripts/script-store';
import { getAuditionStore } from '../audition-store';
import { createNewAuditionFields } from './new-audition-fields';

type EditParams = RootParamList['AuditionEdit'];

interface AuditionForm {
  form: UseFormReturn<AuditionFields>;
  /** Validates and stores the fields, then closes the screen. */
  submitForm: () => Promise<void>;
  /** Asks for confirmation and deletes the audition, then closes the screen. */
  requestDeletion: () => Promise<void>;
}

function getInitialFields(scope: UserScope, { auditionId, scriptId }: EditParams): AuditionFields {
  const audition = auditionId === undefined ? null : getAuditionStore(scope).getState().getAudition(auditionId);
  if (audition) return { dueAt: null, ...auditionFieldsSchema.parse(audition) };

  const { summaries } = getScriptStore(scope).getState();
  const script = summaries.find(({ id }) => id === scriptId);
  return createNewAuditionFields(scope.services.clock.getTimeMs(), script);
}

function selectEditedFields(fields: AuditionFields, initialFields: Record<string, unknown>): Partial<AuditionFields> {
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== initialFields[name]));
}

export function useAuditionForm(params: EditParams): AuditionForm {
  const scope = useUserScope();
  const navigation = useRootNavigation();
  const [id] = useState(() => params.auditionId ?? scope.services.createUuid());
  const [defaultValues] = useState(() => getInitialFields(scope, params));
  const form = useForm({ resolver: zodResolver(auditionFieldsSchema), defaultValues });
  const { isDirty } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const guardSave = useSaveGuard();
  const { getAudition, saveAudition, deleteAudition } = getAuditionStore(scope).getState();

  function closeScreen(): void {
    disableDiscardGuard();
    navigation.goBack();
  }

  /** Writes only the edited fields, because a pull can change the others while the form is open. */
  function saveFields(fields: AuditionFields): void {
    saveAudition(id, { ...fields, ...getAudition(id), ...selectEditedFields(fields, defaultValues) });
  }

  const submitForm = form.handleSubmit((fields) => {
    // Saving unchanged fields would give them a new timestamp, and so undo an edit from another phone.
    const isUnchanged = params.auditionId !== undefined && !isDirty;
    if (isUnchanged || guardSave(() => saveFields(fields))) closeScreen();
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await scope.services.dialogs.confirmAction({
      title: `Delete “${defaultValues.project}”?`,
      message: "It will be removed from all your devices. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && guardSave(() => deleteAudition(id))) closeScreen();
  }

  return { form, submitForm, requestDeletion };
}
