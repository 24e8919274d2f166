import { zodResolver } from '@hookform/resolvers/zod';
import { createSpeakableText } from '@rehearsal-reader/rehearsal-engine';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../../app/services-context';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { FormTextField } from '../../../ui/FormTextField';
import { Sheet } from '../../../ui/Sheet';
import { pronunciationSchema, type Pronunciation } from './pronunciations';
import { useVoiceSample } from './use-voice-sample';

const SAMPLE_SPEED = 1;

interface PronunciationSheetProps {
  /** Its `name` is empty for a new pronunciation. */
  initialValue: Pronunciation;
  /** Absent when no voice is installed. */
  voiceId?: string;
  onSave: (pronunciation: Pronunciation) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PronunciationSheet({
  initialValue,
  voiceId,
  onSave,
  onRemove,
  onClose,
}: PronunciationSheetProps): ReactElement {
  const { dialogs } = useServices();
  const playSample = useVoiceSample(SAMPLE_SPEED);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(pronunciationSchema),
    defaultValues: initialValue,
  });
  const { isDirty } = formState;
  const submitPronunciation = handleSubmit((pronunciation) => onSave(pronunciation));
  const playRespelling = handleSubmit(({ respelling }) => {
    if (voiceId !== undefined) playSample(voiceId, createSpeakableText(respelling, {}));
  });

  async function confirmClose(): Promise<void> {
    const confirmation = {
      title: 'Discard this pronunciation?',
      message: "It hasn't been saved.",
      confirmLabel: 'Discard',
      isDestructive: true,
    };
    if (!isDirty || (await dialogs.confirmAction(confirmation))) onClose();
  }

  const footer = (
    <ButtonRow>
      {voiceId !== undefined && (
        <Button label="Hear it" icon={Volume2} variant="secondary" onPress={() => void playRespelling()} />
      )}
      <Button label="Save" onPress={() => void submitPronunciation()} />
    </ButtonRow>
  );

  return (
    <Sheet title="Pronunciation" closeLabel="Cancel" onClose={() => void confirmClose()} footer={footer}>
      <FormTextField control={control} name="name" label="Name" placeholder="Niamh" autoCorrect={false} />
      <FormTextField control={control} name="respelling" label="Sounds like" placeholder="Neev" autoCorrect={false} />
      {initialValue.name !== '' && <Button label="Remove" variant="destructive" onPress={onRemove} />}
    </Sheet>
  );
}
