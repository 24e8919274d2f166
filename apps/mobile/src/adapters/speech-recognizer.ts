import type { ExpoSpeechRecognitionModule, ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import type { Platform } from 'react-native';
import type { Clock } from '../services/clock';
import type {
  RecognitionAvailability,
  RecognitionListener,
  RecognitionOptions,
  SpeechRecognizer,
} from '../services/speech-recognizer';
import { IOS_AUDIO_CATEGORIES } from './audio-session';
import { createLocaleCache } from './recognition-locales';
import { createRecognitionSession, type RecognitionSessionModule } from './recognition-session';

// Below this level, the library uses the network recognizer even with `requiresOnDeviceRecognition`.
const MIN_ANDROID_API_LEVEL = 33;
const MAX_CONTEXTUAL_STRING_COUNT = 100;
const LEVEL_INTERVAL_MS = 100;

type RecognitionModule = RecognitionSessionModule &
  Pick<
    typeof ExpoSpeechRecognitionModule,
    'androidTriggerOfflineModelDownload' | 'getPermissionsAsync' | 'getSupportedLocales' | 'supportsOnDeviceRecognition'
  >;

/** One `startRecognition` call. `listener` becomes null when the request is stopped or replaced. */
interface RecognitionRequest {
  options: RecognitionOptions;
  listener: RecognitionListener | null;
}

export function createSpeechRecognizer(
  recognitionModule: RecognitionModule,
  platform: Pick<typeof Platform, 'OS' | 'Version'>,
  clock: Clock,
): SpeechRecognizer {
  const isAndroid = platform.OS === 'android';
  const session = createRecognitionSession(recognitionModule, clock);
  const loadLocales = createLocaleCache(recognitionModule, clock);
  let currentRequest: RecognitionRequest | null = null;
  let lastOperation = Promise.resolve();

  async function getAvailability(locale: string): Promise<RecognitionAvailability> {
    if (isAndroid && Number(platform.Version) < MIN_ANDROID_API_LEVEL) return 'unavailable';
    if (isAndroid && !recognitionModule.supportsOnDeviceRecognition()) return 'unavailable';
    // The patched iOS module lists as installed only the locales that it recognizes on the device.
    const { locales, installedLocales } = await loadLocales((cached) => cached.installedLocales.includes(locale));
    if (installedLocales.includes(locale)) return 'available';
    return isAndroid && locales.includes(locale) ? 'downloadable' : 'unavailable';
  }

  async function assertCanRecognize(locale: string): Promise<void> {
    if ((await getAvailability(locale)) !== 'available') {
      throw new Error(`On-device recognition is not available for locale ${locale}`);
    }
    // In on-device mode, the iOS module does not check the speech recognition permission.
    const permission = await recognitionModule.getPermissionsAsync();
    if (!permission.granted) throw new Error(`Recognition permission status is ${permission.status}`);
  }

  async function executeRequest(request: RecognitionRequest): Promise<void> {
    await assertCanRecognize(request.options.locale);
    if (!request.listener) return;
    await session.openMicrophone(createNativeOptions(request.options), {
      onTranscript: (transcript) => request.listener?.onTranscript(transcript),
      onLevel: (levelDb) => request.listener?.onLevel(levelDb),
      onEnd: (reason) => request.listener?.onEnd(reason),
    });
  }

  // The native `start` and `abort` are asynchronous, and can overtake each other unless each is awaited.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function stopRecognition(): Promise<void> {
    if (currentRequest) currentRequest.listener = null;
    return enqueueOperation(session.closeMicrophone);
  }

  return {
    getAvailability,
    listLocales: async () => (await loadLocales((cached) => cached.locales.length > 0)).locales,
    async downloadModel(locale) {
      if (isAndroid) await recognitionModule.androidTriggerOfflineModelDownload({ locale });
    },
    startRecognition(options, listener) {
      void stopRecognition();
      const request = { options, listener };
      currentRequest = request;
      return enqueueOperation(() => executeRequest(request));
    },
    stopRecognition,
  };
}

function createNativeOptions(options: RecognitionOptions): ExpoSpeechRecognitionOptions {
  return {
    lang: options.locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    contextualStrings: options.contextualStrings.slice(0, MAX_CONTEXTUAL_STRING_COUNT),
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
    androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
    iosCategory: IOS_AUDIO_CATEGORIES[options.audioMode],
    iosTaskHint: 'dictation',
    // Voice processing lowers the reader's volume and changes the audio mode during a take.
    iosVoiceProcessingEnabled: false,
  };
}
