import type { ReactElement } from 'react';
import { Separator } from '../../../ui/Separator';
import { SliderRow } from '../../../ui/SliderRow';
import { CUE_PAUSE_RANGE, READER_SPEED_RANGE, type ScriptSettings } from '../rehearsal-settings';

type Pace = Pick<ScriptSettings, 'readerSpeed' | 'cuePauseSec'>;

export function PaceRows({ pace, onChange }: { pace: Pace; onChange: (changes: Partial<Pace>) => void }): ReactElement {
  return (
    <>
      <SliderRow
        label="Speed"
        value={pace.readerSpeed}
        range={READER_SPEED_RANGE}
        formatValue={(speed) => `${speed.toFixed(2).replace(/0$/, '')}×`}
        onChange={(readerSpeed) => onChange({ readerSpeed })}
      />
      <Separator />
      <SliderRow
        label="Cue pause"
        value={pace.cuePauseSec}
        range={CUE_PAUSE_RANGE}
        formatValue={(durationSec) => `${durationSec.toFixed(1)} s`}
        onChange={(cuePauseSec) => onChange({ cuePauseSec })}
      />
    </>
  );
}
