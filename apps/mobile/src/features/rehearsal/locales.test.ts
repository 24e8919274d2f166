import { formatLocale, matchLocale } from './locales';

const SUPPORTED_LOCALES = ['en-AU', 'en-GB', 'en-US', 'fr-CA', 'fr-FR', 'ja-JP'];

test.each([
  ['en-GB', 'en-GB'],
  ['en-DE', 'en-US'],
  ['fr-US', 'fr-FR'],
  ['ja-US', 'ja-JP'],
  ['cy-GB', 'cy-GB'],
])('matches deviceLocale %s to %s', (deviceLocale, expectedLocale) => {
  expect(matchLocale(deviceLocale, SUPPORTED_LOCALES)).toBe(expectedLocale);
});

test.each([
  ['en-GB', 'English (GB)'],
  ['de', 'German'],
  ['yue-CN', 'yue-CN'],
])('formats %s as %s', (locale, expectedText) => {
  expect(formatLocale(locale)).toBe(expectedText);
});
