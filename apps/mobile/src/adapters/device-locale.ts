import type * as Localization from 'expo-localization';

// Android appends regional preferences as a Unicode extension, as in `en-US-u-mu-celsius`.
const UNICODE_EXTENSION = /-u-.*$/;

export function getDeviceLocale(localizationModule: Pick<typeof Localization, 'getLocales'>): string {
  return localizationModule.getLocales()[0].languageTag.replace(UNICODE_EXTENSION, '');
}
