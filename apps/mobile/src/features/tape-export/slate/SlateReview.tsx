import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../app/routes';
import { useDiscardGuard } from '../../../app/use-discard-guard';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { PlaybackLayout } from '../../takes/PlaybackLayout';
import { VideoPlayback } from '../../takes/VideoPlayback';
import { useSlateStore, type SlateRecording } from './slate-store';

interface SlateReviewProps {
  recording: SlateRecording;
  hasEndedEarly: boolean;
  onRecordAgain: () => void;
}

/** Plays a new recording. The current slate stays until the actor accepts this one. */
export function SlateReview({ recording, hasEndedEarly, onRecordAgain }: SlateReviewProps): ReactElement {
  const navigation = useRootNavigation();
  const { replaceSlate } = useSlateStore();
  const [saveStatus, setSaveStatus] = useState<'unsaved' | 'saving' | 'failed'>('unsaved');
  const disableDiscardGuard = useDiscardGuard(true);
  const isSaving = saveStatus === 'saving';

  async function acceptRecording(): Promise<void> {
    setSaveStatus('saving');
    try {
      await replaceSlate(recording);
      disableDiscardGuard();
      navigation.goBack();
    } catch {
      setSaveStatus('failed');
    }
  }

  const footer = (
    <ButtonRow>
      <Button label="Record again" variant="secondary" isDisabled={isSaving} onPress={onRecordAgain} />
      <Button label="Use this slate" isBusy={isSaving} onPress={() => void acceptRecording()} />
    </ButtonRow>
  );

  return (
    <PlaybackLayout video={!isSaving && <VideoPlayback filePath={recording.filePath} shouldAutoplay />} footer={footer}>
      <View style={styles.heading}>
        <AppText variant="title" role="heading" style={styles.title}>
          Happy with it?
        </AppText>
        <Button label="Cancel" variant="plain" isDisabled={isSaving} onPress={() => navigation.goBack()} />
      </View>
      <AppText color="mutedText">You can trim it later, and use it in every tape.</AppText>
      {hasEndedEarly && <Banner message="Recording ended early. Check that nothing is missing." />}
      {saveStatus === 'failed' && (
        <Banner tone="error" message="Couldn't save the slate. Free up some space and try again." />
      )}
    </PlaybackLayout>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
