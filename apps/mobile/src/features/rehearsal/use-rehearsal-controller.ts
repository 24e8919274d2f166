import type { RehearsalLine } from '@rehearsal-reader/rehearsal-engine';
import { useEffect, useState } from 'react';
import { useServices } from '../../app/services-context';
import type { ReaderConfiguration } from './reader-configuration';
import { RehearsalController } from './rehearsal-controller';

interface RehearsalRunOptions {
  /** Read once, like `myCharacterIds` and `isLooping`. Remount the component to change them. */
  lines: readonly RehearsalLine[];
  myCharacterIds: readonly string[];
  isLooping: boolean;
  configuration: ReaderConfiguration;
  /** The run starts when this is first true, and pauses whenever it becomes false. */
  isVisible: boolean;
}

/** Runs a rehearsal while the calling component is mounted. A call or the app's move to the background pauses it. */
export function useRehearsalController({ isVisible, ...runOptions }: RehearsalRunOptions): RehearsalController {
  const services = useServices();
  const [controller] = useState(() => new RehearsalController(services, { ...runOptions, audioMode: 'rehearsal' }));
  const { configuration } = runOptions;

  useEffect(() => controller.updateConfiguration(configuration), [controller, configuration]);

  useEffect(() => {
    const pauseRun = (): void => controller.pauseRun();
    const unsubscribeFromBackground = services.appLifecycle.subscribeToBackground(pauseRun);
    const unsubscribeFromInterruptions = services.audioSession.subscribeToInterruptions(pauseRun);

    return () => {
      // A tap can resume the run while a sheet slides in, after `isVisible` has become false.
      pauseRun();
      unsubscribeFromInterruptions();
      unsubscribeFromBackground();
    };
  }, [controller, services]);

  useEffect(() => {
    if (!isVisible) return;
    const releaseWakeLock = services.wakeLock.acquireLock();
    controller.startRun();

    return () => {
      controller.pauseRun();
      releaseWakeLock();
    };
  }, [controller, isVisible, services]);

  return controller;
}
