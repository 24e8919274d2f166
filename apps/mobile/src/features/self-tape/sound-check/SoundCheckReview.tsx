import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { PlaybackLayout } from '../../takes/PlaybackLayout';
import { VideoPlayback } from '../../takes/VideoPlayback';
import type { SoundCheckOutcome } from '../self-tape-settings';
import type { SoundCheckVideo } from './use-sound-check-recording';

const EXPLANATION_BY_OUTCOME = {
  passed: {
    icon: CircleCheck,
    title: 'Sound check passed',
    message: 'The reader will listen to you and come in on cue.',
  },
  notRecognized: {
    icon: Timer,
    title: 'Your sound is good',
    message:
      "The reader couldn't follow your words while filming, so it will use timed cues. Rehearse the scene once and it will match your pace.",
  },
  notAudible: {
    icon: VolumeX,
    title: 'A voice was missing',
    message:
      'Turn the volume up, disconnect earphones and check again. If you continue, the reader leaves the microphone to the camera and uses timed cues. Play your first take to be sure it has sound.',
  },
};

export interface SoundCheckCallbacks {
  onOutcome: (outcome: SoundCheckOutcome) => void;
  onRepeat: () => void;
  onClose: () => void;
}

/** Plays the sound check back, asks whether both voices are audible, and explains the outcome. */
export function SoundCheckReview(props: SoundCheckCallbacks & { video: SoundCheckVideo }): ReactElement {
  const { video, onOutcome, onRepeat, onClose } = props;
  const [outcome, setOutcome] = useState<keyof typeof EXPLANATION_BY_OUTCOME | null>(null);

  function submitOutcome(selectedOutcome: keyof typeof EXPLANATION_BY_OUTCOME): void {
    setOutcome(selectedOutcome);
    onOutcome(selectedOutcome);
  }

  if (outcome) {
    const footer = (
      <ButtonRow>
        <Button label="Check again" variant="secondary" onPress={onRepeat} />
        <Button label="Continue" onPress={onClose} />
      </ButtonRow>
    );
    return (
      <Screen footer={footer}>
        <EmptyState {...EXPLANATION_BY_OUTCOME[outcome]} />
      </Screen>
    );
  }

  const answerButtons = (
    <ButtonRow>
      <Button label="No" variant="secondary" onPress={() => submitOutcome('notAudible')} />
      <Button
        label="Yes, both"
        onPress={() => submitOutcome(video.isSentenceRecognized ? 'passed' : 'notRecognized')}
      />
    </ButtonRow>
  );
  return (
    <PlaybackLayout video={<VideoPlayback filePath={video.filePath} shouldAutoplay />} footer={answerButtons}>
      <AppText variant="title" role="heading">
        Can you hear both voices?
      </AppText>
      <AppText color="mutedText">Listen for the reader, then for yourself.</AppText>
    </PlaybackLayout>
  );
}
