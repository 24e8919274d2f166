import type { ReactElement } from 'react';
import { Banner } from '../../../ui/Banner';
import { VOICE_SETTINGS_PATH } from '../../rehearsal/voice-instructions';

export function MissingVoiceBanner(): ReactElement {
  return (
    <Banner
      tone="error"
      message={`The reader will be silent: no offline voice is installed. Add one in ${VOICE_SETTINGS_PATH}.`}
    />
  );
}
