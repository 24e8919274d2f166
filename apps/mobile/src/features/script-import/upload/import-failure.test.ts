import { describeImportFailure } from './import-failure';

const DEFAULT_OPTIONS = { useOcr: false, allowSingleCharacter: false };

test.each([
  ['offline', 'Import needs a connection; try again'],
  ['parse_timeout', 'Parsing took too long; try again'],
  ['parse_failed', 'Parsing took too long; try again'],
  ['scanned', "Couldn't read this file; try a text-based PDF"],
  ['no_dialogue', "Couldn't read this file; try a text-based PDF"],
])('words %s as "%s"', (code, expectedTitle) => {
  expect(describeImportFailure(code, DEFAULT_OPTIONS, false).title).toBe(expectedTitle);
});

test.each([
  ['scanned', 'useOcr'],
  ['no_dialogue', 'allowSingleCharacter'],
])('offers no further upload when %s persists with %s', (code, optionName) => {
  const failure = describeImportFailure(code, { ...DEFAULT_OPTIONS, [optionName]: true }, false);

  expect(failure).toMatchObject({ retryAction: null, canEnterText: true });
});

test('names the OCR page limit when a scan is too large', () => {
  const failure = describeImportFailure('too_large', { ...DEFAULT_OPTIONS, useOcr: true }, false);

  expect(failure.message).toContain('10 scanned pages');
});

test.each(['unauthorized', 'internal_error', 'server_busy'])('offers a retry after %s', (code) => {
  expect(describeImportFailure(code, DEFAULT_OPTIONS, false).retryAction).toBe('retry');
});
