import { createFakeServices, type FakeServices } from '@rehearsal-reader/mobile/dev/fake-services';
import { systemClock } from '@rehearsal-reader/mobile/src/adapters/clock';
import type { KeyValueStore } from '@rehearsal-reader/mobile/src/services/key-value-store';
import { pickBrowserPdf } from './browser-file-picker';
import { playUtterances } from './browser-speech';

const DEFAULT_SERVER_PORT = '3000';

const localStorageStore: KeyValueStore = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  deleteKey: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};

/** The query parameter `serverPort` selects a dev server that is not on the default port. */
export function createPreviewServices(): FakeServices {
  const serverPort = Number(new URLSearchParams(location.search).get('serverPort') ?? DEFAULT_SERVER_PORT);
  const services = createFakeServices({
    platform: 'ios',
    serverUrl: `http://${location.hostname}:${serverPort}`,
    fetch: (url, init) => fetch(url, init),
    clock: systemClock,
    createUuid: () => crypto.randomUUID(),
    backingStore: localStorageStore,
  });
  services.documentPicker.pickPdf = () => pickBrowserPdf(services.fileSystem);
  playUtterances(services.speechSynthesizer);
  return services;
}
