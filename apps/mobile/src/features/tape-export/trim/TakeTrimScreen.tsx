import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../../app/routes';
import { useSaveGuard } from '../../../app/use-save-guard';
import { isPlayableTake } from '../../takes/take';
import { useTakeStore } from '../../takes/take-store';
import { calculatePresetTrim } from '../../takes/trim';
import { TrimEditor } from './TrimEditor';

export function TakeTrimScreen({ route }: RootScreenProps<'TakeTrim'>): ReactElement | null {
  const take = useTakeStore((state) => state.takes.find(({ id }) => id === route.params.takeId));
  const saveTake = useTakeStore((state) => state.saveTake);
  const guardSave = useSaveGuard();

  if (!take || !isPlayableTake(take)) return null;
  const presetTrim = calculatePresetTrim(take, take.durationSec);
  return (
    <TrimEditor
      video={{ ...take, trim: take.trim ?? presetTrim }}
      presetTrim={presetTrim}
      onChange={(trim) => guardSave(() => saveTake({ ...take, trim }))}
    />
  );
}
