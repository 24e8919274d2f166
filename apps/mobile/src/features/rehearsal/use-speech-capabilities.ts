import { useEffect, useReducer, useState } from 'react';
import { useServices } from '../../app/services-context';
import { useSettingsStore } from './settings-store';
import { loadSpeechCapabilities, type SpeechCapabilities } from './speech-capabilities';

interface SpeechCapabilitiesResult {
  /** Null until the first load completes. */
  capabilities: SpeechCapabilities | null;
  /** Call it after a permission request or a model download. */
  reloadCapabilities: () => void;
}

/** Reloads on app resume, because permissions and voices are changed in the system settings. It shows no dialog. */
export function useSpeechCapabilities(): SpeechCapabilitiesResult {
  const services = useServices();
  const selectedLocale = useSettingsStore((state) => state.readerDefaults.recognitionLocale);
  const [capabilities, setCapabilities] = useState<SpeechCapabilities | null>(null);
  const [reloadCount, reloadCapabilities] = useReducer((count: number) => count + 1, 0);

  useEffect(() => services.appLifecycle.subscribeToResume(reloadCapabilities), [services]);

  useEffect(() => {
    let isCurrent = true;
    void loadSpeechCapabilities(services, selectedLocale).then((loadedCapabilities) => {
      if (isCurrent) setCapabilities(loadedCapabilities);
    });
    return () => {
      isCurrent = false;
    };
  }, [services, selectedLocale, reloadCount]);

  return { capabilities, reloadCapabilities };
}
