import { memoizePerScope } from '../../app/user-scope';
import type { AppServices } from '../../services/app-services';
import type { Permissions } from '../../services/permissions';
import type { RecognitionAvailability } from '../../services/speech-recognizer';
import type { Voice } from '../../services/speech-synthesizer';
import { matchLocale } from './locales';

/** What this phone can speak and recognize. */
export interface SpeechCapabilities {
  /** Best quality first. */
  voices: readonly Voice[];
  supportedLocales: readonly string[];
  recognitionLocale: string;
  /** The `listening` cue mode needs `available`. */
  recognitionStatus: RecognitionAvailability | 'permissionDenied';
}

/** Shows the system dialog for each missing permission, and stops at the first refusal. */
export async function requestSpeechPermissions({ hasPermission, requestPermission }: Permissions): Promise<void> {
  for (const permissionName of ['microphone', 'speechRecognition'] as const) {
    const isGranted = (await hasPermission(permissionName)) || (await requestPermission(permissionName));
    if (!isGranted) return;
  }
}

/** Asks once per launch, because Android repeats its dialog after a first refusal. */
export const requestSpeechPermissionsOnce = memoizePerScope(({ services }) =>
  requestSpeechPermissions(services.permissions),
);

/** Shows no dialog. A null `selectedLocale` selects the phone's language. */
export async function loadSpeechCapabilities(
  { deviceLocale, permissions, speechRecognizer, speechSynthesizer }: AppServices,
  selectedLocale: string | null,
): Promise<SpeechCapabilities> {
  const [voices, supportedLocales, canUseMicrophone, canRecognizeSpeech] = await Promise.all([
    // Android rejects when its speech engine cannot list voices.
    speechSynthesizer.listVoices().catch(() => []),
    speechRecognizer.listLocales(),
    permissions.hasPermission('microphone'),
    permissions.hasPermission('speechRecognition'),
  ]);
  const recognitionLocale = selectedLocale ?? matchLocale(deviceLocale, supportedLocales);
  const recognitionStatus =
    canUseMicrophone && canRecognizeSpeech
      ? await speechRecognizer.getAvailability(recognitionLocale)
      : 'permissionDenied';
  return { voices, supportedLocales, recognitionLocale, recognitionStatus };
}
