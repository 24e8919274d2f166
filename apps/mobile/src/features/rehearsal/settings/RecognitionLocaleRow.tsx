import type { ReactElement } from 'react';
import { SelectRow } from '../../../ui/SelectRow';
import { formatLocale } from '../locales';
import { useReaderDefaultsUpdate, useSettingsStore } from '../settings-store';

export function RecognitionLocaleRow({ supportedLocales }: { supportedLocales: readonly string[] }): ReactElement {
  const selectedLocale = useSettingsStore((state) => state.readerDefaults.recognitionLocale);
  const updateReaderDefaults = useReaderDefaultsUpdate();
  const localeOptions = supportedLocales
    .map((locale) => ({ value: locale, label: formatLocale(locale) }))
    .sort((first, second) => (first.label < second.label ? -1 : 1));

  return (
    <SelectRow<string | null>
      label="Language I speak"
      options={[{ value: null, label: 'Same as phone' }, ...localeOptions]}
      value={selectedLocale}
      onChange={(recognitionLocale) => updateReaderDefaults({ recognitionLocale })}
    />
  );
}
