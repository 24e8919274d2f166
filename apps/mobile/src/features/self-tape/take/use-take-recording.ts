import { useState } from 'react';
import { useRootNavigation } from '../../../app/routes';
import { useUserScope } from '../../../app/user-scope';
import { RehearsalController } from '../../rehearsal/rehearsal-controller';
import type { Take } from '../../takes/take';
import { getTakeStore } from '../../takes/take-store';
import { recordWithReader } from '../recording/record-with-reader';
import type { RecordingController } from '../recording/recording-controller';
import { useSelfTapeSettings } from '../self-tape-settings';
import type { StartLine } from '../setup/start-lines';
import type { TakePlan } from './take-plan';

interface TakeRecording {
  /** Null between takes. */
  activeReader: RehearsalController | null;
  /** Counts down, records, saves the take and opens Take review. */
  recordTake: (startLine: StartLine) => Promise<void>;
}

export function useTakeRecording(
  controller: RecordingController,
  scene: Pick<Take, 'scriptId' | 'sceneId'>,
  { countdownVoiceId, ...readerOptions }: TakePlan,
): TakeRecording {
  const scope = useUserScope();
  const navigation = useRootNavigation();
  const [{ resolution, countdownSec }] = useSelfTapeSettings();
  const [activeReader, setActiveReader] = useState<RehearsalController | null>(null);

  async function recordTake(startLine: StartLine): Promise<void> {
    if (controller.isBusy()) return;
    const { services } = scope;
    const { createTake, completeTake, deleteTake } = getTakeStore(scope).getState();
    const takeId = services.createUuid();
    const reader = new RehearsalController(services, {
      ...readerOptions,
      startLineIndex: startLine.lineIndex,
      audioMode: 'recording',
      isHandsFree: true,
    });

    setActiveReader(reader);
    const outcome = await recordWithReader(controller, services.clock, {
      reader,
      resolution,
      countdownSec,
      countdownVoiceId,
      isReaderFirst: !startLine.isMine && readerOptions.configuration.voiceAssignment !== null,
      prepareFile: () => createTake({ ...scene, id: takeId, startLineOrder: startLine.lineOrder }).filePath,
    });
    setActiveReader(null);

    if (outcome) {
      completeTake(takeId, outcome);
      navigation.navigate('TakeReview', { takeId });
    } else {
      deleteTake(takeId);
    }
  }

  return { activeReader, recordTake };
}
