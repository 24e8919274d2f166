import { createFakeClock } from '../../dev/fake-clock';
import {
  createRecognitionListener,
  createScriptedRecognitionModule,
  RECOGNITION_OPTIONS,
  SUPPORTED_PLATFORM,
} from '../../test/scripted-recognition-module';
import { createSpeechRecognizer } from './speech-recognizer';

const IOS = { OS: 'ios', Version: '18.0' };
const ANDROID = { OS: 'android', Version: 33 };

function createFixture(platform = SUPPORTED_PLATFORM) {
  const module = createScriptedRecognitionModule();
  const clock = createFakeClock();
  const recognizer = createSpeechRecognizer(module, platform, clock);
  const startRecognition = (options) =>
    recognizer.startRecognition({ ...RECOGNITION_OPTIONS, ...options }, createRecognitionListener());
  return { clock, module, recognizer, startRecognition };
}

describe('availability', () => {
  test.each([
    ['en-US', IOS, 'available'],
    ['fr-FR', IOS, 'unavailable'],
    ['en-US', ANDROID, 'available'],
    ['fr-FR', ANDROID, 'downloadable'],
    ['cy-GB', ANDROID, 'unavailable'],
    ['en-US', { OS: 'android', Version: 32 }, 'unavailable'],
  ])('of %s on %j is %s', async (locale, platform, expectedAvailability) => {
    expect(await createFixture(platform).recognizer.getAvailability(locale)).toBe(expectedAvailability);
  });

  test('is unavailable on an Android phone with no on-device service', async () => {
    const { module, recognizer } = createFixture(ANDROID);
    module.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await recognizer.getAvailability('en-US')).toBe('unavailable');
  });

  test('does not depend on the model of the device locale on iOS', async () => {
    const { module, recognizer } = createFixture(IOS);
    module.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await recognizer.getAvailability('en-US')).toBe('available');
  });

  test('is unavailable when the service rejects the locale query', async () => {
    const { module, recognizer } = createFixture();
    module.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    expect(await recognizer.getAvailability('en-US')).toBe('unavailable');
  });

  test('is unavailable when the service does not answer the locale query', async () => {
    const { clock, module, recognizer } = createFixture();
    module.getSupportedLocales.mockReturnValue(new Promise(() => undefined));

    const availability = recognizer.getAvailability('en-US');
    clock.advanceTime(5000);

    expect(await availability).toBe('unavailable');
  });

  test('changes when the model has been downloaded', async () => {
    const { module, recognizer } = createFixture(ANDROID);
    await recognizer.getAvailability('fr-FR');

    module.getSupportedLocales.mockResolvedValue({ locales: ['fr-FR'], installedLocales: ['fr-FR'] });

    expect(await recognizer.getAvailability('fr-FR')).toBe('available');
  });
});

test('queries the locales once while the selected locale is installed', async () => {
  const { module, recognizer } = createFixture();

  await recognizer.listLocales();
  await recognizer.getAvailability('en-US');
  await recognizer.listLocales();

  expect(module.getSupportedLocales).toHaveBeenCalledTimes(1);
});

test('lists locales that are not installed too', async () => {
  expect(await createFixture().recognizer.listLocales()).toEqual(['en-US', 'fr-FR']);
});

test('asks Android to download the model of a locale', async () => {
  const { module, recognizer } = createFixture(ANDROID);

  await recognizer.downloadModel('fr-FR');

  expect(module.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'fr-FR' });
});

describe('startRecognition', () => {
  test.each([
    ['fr-FR', IOS],
    ['fr-FR', ANDROID],
    ['en-US', { OS: 'android', Version: 32 }],
  ])('does not open the microphone for %s on %j, which would need a server', async (locale, platform) => {
    const { module, startRecognition } = createFixture(platform);

    await expect(startRecognition({ locale })).rejects.toThrow(`not available for locale ${locale}`);
    expect(module.start).not.toHaveBeenCalled();
  });

  test('does not open the microphone without permission', async () => {
    const { module, startRecognition } = createFixture();
    module.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

    await expect(startRecognition()).rejects.toThrow('denied');
    expect(module.start).not.toHaveBeenCalled();
  });

  test('requests continuous, unmasked, on-device recognition', async () => {
    const { module, startRecognition } = createFixture();

    await startRecognition();

    expect(module.start.mock.lastCall[0]).toMatchObject({
      lang: 'en-US',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
    });
  });

  test('keeps the reader on the loudspeaker during a take', async () => {
    const { module, startRecognition } = createFixture(IOS);

    await startRecognition({ audioMode: 'recording' });

    expect(module.start.mock.lastCall[0].iosCategory).toEqual({
      category: 'playAndRecord',
      mode: 'videoRecording',
      categoryOptions: ['defaultToSpeaker'],
    });
  });

  test('passes at most 100 contextual strings', async () => {
    const { module, startRecognition } = createFixture();

    await startRecognition({ contextualStrings: Array(101).fill('Niamh') });

    expect(module.start.mock.lastCall[0].contextualStrings).toHaveLength(100);
  });

  test('does not query the locales again for a restart', async () => {
    const { module, startRecognition } = createFixture();

    await startRecognition();
    await startRecognition();

    expect(module.getSupportedLocales).toHaveBeenCalledTimes(1);
  });
});
