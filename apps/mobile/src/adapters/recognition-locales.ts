import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { waitWithTimeout, type Clock } from '../services/clock';

// The Android promise settles only in a callback of the recognition service, which may never answer.
const QUERY_TIMEOUT_MS = 5000;

interface SupportedLocales {
  locales: string[];
  installedLocales: string[];
}

/**
 * Returns a function that queries the locales unless `isCacheHit` accepts the last result. A query is costly: the
 * patched iOS module creates a recognizer per locale. After a failure or a timeout, it resolves to the last result.
 */
export function createLocaleCache(
  recognitionModule: Pick<typeof ExpoSpeechRecognitionModule, 'getSupportedLocales'>,
  clock: Clock,
): (isCacheHit: (cachedLocales: SupportedLocales) => boolean) => Promise<SupportedLocales> {
  let cachedLocales: SupportedLocales = { locales: [], installedLocales: [] };

  async function updateCache(): Promise<void> {
    // Some Android recognition services reject the query.
    cachedLocales = await recognitionModule.getSupportedLocales({}).catch(() => cachedLocales);
  }

  return async (isCacheHit) => {
    if (isCacheHit(cachedLocales)) return cachedLocales;
    await waitWithTimeout(clock, QUERY_TIMEOUT_MS, updateCache());
    return cachedLocales;
  };
}
