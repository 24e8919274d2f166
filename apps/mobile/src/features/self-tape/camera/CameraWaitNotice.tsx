import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../ui/Banner';
import type { RecordingController } from '../recording/recording-controller';
import { useElapsedTimeMs } from './use-elapsed-time';

// Longer than a normal start of the camera.
const NOTICE_DELAY_MS = 3000;

function DelayedNotice(): ReactElement | null {
  const elapsedMs = useElapsedTimeMs(NOTICE_DELAY_MS);

  if (elapsedMs === 0) return null;
  return <Banner message="Waiting for the camera. End any call, and close other apps that use it." />;
}

/** Says what to do when the camera does not start. */
export function CameraWaitNotice({ controller }: { controller: RecordingController }): ReactElement | null {
  const isCameraRunning = useStore(controller.store, ({ recorder }) => recorder !== null);
  const isFocused = useIsFocused();

  return isFocused && !isCameraRunning ? <DelayedNotice /> : null;
}
