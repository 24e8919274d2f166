import ISO6391 from 'iso-639-1';

/** Returns the language subtag of a BCP 47 tag: `en` for `en-US`. */
export function getLanguageCode(locale: string): string {
  return locale.replace(/-.*/, '');
}

/**
 * A phone can pair any language with any region, as in `en-DE`, but a recognizer supports only some pairs.
 * Returns `deviceLocale` if it is supported, else a supported locale of the same language, else `deviceLocale`.
 */
export function matchLocale(deviceLocale: string, supportedLocales: readonly string[]): string {
  const languageCode = getLanguageCode(deviceLocale);
  const primaryLocale = languageCode === 'en' ? 'en-US' : `${languageCode}-${languageCode.toUpperCase()}`;
  return (
    [deviceLocale, primaryLocale].find((locale) => supportedLocales.includes(locale)) ??
    supportedLocales.find((locale) => getLanguageCode(locale) === languageCode) ??
    deviceLocale
  );
}

/** Returns text such as "English (GB)", or `locale` itself for a language with no ISO 639-1 code. */
export function formatLocale(locale: string): string {
  const languageName = ISO6391.getName(getLanguageCode(locale));
  if (languageName === '') return locale;
  const subtags = locale.split('-').slice(1);
  return subtags.length === 0 ? languageName : `${languageName} (${subtags.join(', ')})`;
}
