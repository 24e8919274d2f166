import { getDeviceLocale } from './device-locale';

test.each([
  ['en-GB', 'en-GB'],
  ['en-US-u-mu-celsius', 'en-US'],
])('reads the language tag %s as %s', (languageTag, expectedLocale) => {
  expect(getDeviceLocale({ getLocales: () => [{ languageTag }] })).toBe(expectedLocale);
});
