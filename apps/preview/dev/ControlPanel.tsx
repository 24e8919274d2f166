import type { FakeServices } from '@rehearsal-reader/mobile/dev/fake-services';
import type { ReactElement } from 'react';
import { AccountControls } from './AccountControls';
import { PhoneControls } from './PhoneControls';
import { SpeechControls } from './SpeechControls';

export function ControlPanel({ services }: { services: FakeServices }): ReactElement {
  return (
    <>
      <AccountControls services={services} />
      <SpeechControls services={services} />
      <PhoneControls services={services} />
    </>
  );
}
