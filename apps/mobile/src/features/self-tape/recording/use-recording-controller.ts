import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../app/services-context';
import { RecordingController } from './recording-controller';

/** Creates a controller whose recording stops and is saved on a call, in the background and on the back button. */
export function useRecordingController(): RecordingController {
  const services = useServices();
  const [controller] = useState(() => new RecordingController(services));
  const isBusy = useStore(controller.store, ({ phase }) => phase !== 'idle');

  usePreventRemove(isBusy, () => controller.stopRecording('stopped'));
  useEffect(
    () => services.appLifecycle.subscribeToBackground(() => controller.stopRecording('interrupted')),
    [services, controller],
  );
  useEffect(
    () => services.audioSession.subscribeToInterruptions(() => controller.stopRecording('interrupted')),
    [services, controller],
  );

  return controller;
}
