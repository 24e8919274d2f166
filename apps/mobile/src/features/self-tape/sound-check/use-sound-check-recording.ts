import { useEffect, useState } from 'react';
import { useUserScope } from '../../../app/user-scope';
import type { AppServices } from '../../../services/app-services';
import { getUserDirectory } from '../../../storage/user-data';
import type { ReaderConfiguration } from '../../rehearsal/reader-configuration';
import { RehearsalController } from '../../rehearsal/rehearsal-controller';
import { recordWithReader } from '../recording/record-with-reader';
import type { RecordingController } from '../recording/recording-controller';
import { useSelfTapeSettings } from '../self-tape-settings';
import type { SoundCheckText } from './sound-check-text';
import { RECORDING_FAILURE_MESSAGE } from '../recording/use-recording-controller';

const ACTOR_ID = 'actor';
const READER_ID = 'reader';

export interface SoundCheckVideo {
  filePath: string;
  isSentenceRecognized: boolean;
}

interface SoundCheckRecording {
  /** Null unless a recording is in progress. */
  activeReader: RehearsalController | null;
  /** Null until a recording has ended normally. Its file is deleted when the calling component unmounts. */
  video: SoundCheckVideo | null;
  recordVideo: () => Promise<void>;
}

function createReader(
  services: AppServices,
  configuration: ReaderConfiguration,
  text: SoundCheckText,
): RehearsalController {
  return new RehearsalController(services, {
    lines: [
      { id: READER_ID, characterId: READER_ID, text: text.readerText, isExcluded: false },
      { id: ACTOR_ID, characterId: ACTOR_ID, text: text.actorText, isExcluded: false },
    ],
    myCharacterIds: [ACTOR_ID],
    configuration: { ...configuration, cueMode: configuration.cueMode === 'listening' ? 'listening' : 'timed' },
    audioMode: 'recording',
    isHandsFree: true,
  });
}

export function useSoundCheckRecording(
  controller: RecordingController,
  configuration: ReaderConfiguration,
  text: SoundCheckText,
): SoundCheckRecording {
  const { services, userId } = useUserScope();
  const [{ resolution, countdownSec, readerVolume }] = useSelfTapeSettings();
  const [activeReader, setActiveReader] = useState<RehearsalController | null>(null);
  const [video, setVideo] = useState<SoundCheckVideo | null>(null);
  const { camera, clock, dialogs, fileSystem } = services;
  const filePath = `${getUserDirectory(userId)}/sound-check.${camera.fileExtension}`;

  useEffect(() => () => fileSystem.deleteFile(filePath), [fileSystem, filePath]);

  function prepareFile(): string {
    fileSystem.createDirectory(getUserDirectory(userId));
    fileSystem.deleteFile(filePath);
    return filePath;
  }

  async function recordVideo(): Promise<void> {
    const reader = createReader(services, { ...configuration, readerVolume }, text);
    // Unlike a take, a sound check also stops when the sentence has timed out.
    reader.viewStore.subscribe(({ phase }) => {
      if (phase === 'finished') controller.stopRecording('stopped');
    });
    const countdownVoiceId = configuration.voiceAssignment?.defaultVoiceId ?? null;
    const job = { reader, resolution, countdownSec, countdownVoiceId, prepareFile, isReaderFirst: true };

    setActiveReader(reader);
    const result = await recordWithReader(controller, clock, job).catch(() => ({ endReason: 'failed' }));
    setActiveReader(null);

    // A turn has a duration only if the cue rule ended it.
    const isSentenceRecognized = ACTOR_ID in reader.getSummary().turnDurationsMs;
    if (result?.endReason === 'stopped') setVideo({ filePath, isSentenceRecognized });
    else if (result) dialogs.showMessage(RECORDING_FAILURE_MESSAGE);
  }

  return { activeReader, video, recordVideo };
}
