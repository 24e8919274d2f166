import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../app/services-context';
import { Banner } from '../../ui/Banner';
import { formatLocale } from './locales';
import type { RehearsalController } from './rehearsal-controller';
import type { SpeechCapabilities } from './speech-capabilities';
import { useRehearsalView } from './use-rehearsal-view';

const TAP_INSTRUCTION = 'Tap Next after each of your lines.';
// With Dictation off, iOS reports recognition as available and then fails every start.
const FAILURE_CAUSE = Platform.select({
  ios: "The reader can't hear you. Check that Dictation is on in Settings › General › Keyboard.",
  default: "The reader can't hear you.",
});

interface RecognitionBannerProps {
  controller: RehearsalController;
  capabilities: SpeechCapabilities;
  reloadCapabilities: () => void;
}

/** Says why the run is in tap-to-advance mode, and offers the next step. */
export function RecognitionBanner({
  controller,
  capabilities: { recognitionStatus, recognitionLocale },
  reloadCapabilities,
}: RecognitionBannerProps): ReactElement | null {
  const { dialogs, permissions, speechRecognizer } = useServices();
  const isVisible = useRehearsalView(controller, ({ cueMode, phase }) => cueMode === 'tap' && phase !== 'finished');
  const languageName = formatLocale(recognitionLocale);

  function downloadModel(): void {
    speechRecognizer.downloadModel(recognitionLocale).then(reloadCapabilities, () => {
      dialogs.showMessage({
        title: `Couldn't download ${languageName}`,
        message: 'Check your connection and try again.',
      });
    });
  }

  function retryRecognition(): void {
    controller.pauseRun();
    controller.resumeRun();
  }

  const { cause, action } = {
    permissionDenied: {
      cause: 'Microphone or speech recognition is off.',
      action: { label: 'Open Settings', onPress: permissions.openSettings },
    },
    downloadable: {
      cause: `To listen, your phone needs to download ${languageName}.`,
      action: { label: 'Download', onPress: downloadModel },
    },
    unavailable: { cause: `This phone can't recognize ${languageName} offline.`, action: undefined },
    available: { cause: FAILURE_CAUSE, action: { label: 'Try again', onPress: retryRecognition } },
  }[recognitionStatus];

  return isVisible ? <Banner message={`${cause} ${TAP_INSTRUCTION}`} action={action} /> : null;
}
