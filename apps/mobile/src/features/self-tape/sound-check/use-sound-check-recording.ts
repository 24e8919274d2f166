import { useState } from 'react';
import { useServices } from '../../../app/services-context';
import type { AppServices } from '../../../services/app-services';
import type { ReaderConfiguration } from '../../rehearsal/reader-configuration';
import { RehearsalController } from '../../rehearsal/rehearsal-controller';
import { recordWithReader } from '../recording/record-with-reader';
import type { RecordingController } from '../recording/recording-controller';
import { useTemporaryVideoFile } from '../recording/use-temporary-video-file';
import { useSelfTapeSettings } from '../self-tape-settings';
import type { SoundCheckText } from './sound-check-text';

const ACTOR_ID = 'actor';
const READER_ID = 'reader';
const EARLY_END_MESSAGE = { title: 'The sound check stopped early', message: 'End any call and try again.' };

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
  const services = useServices();
  const [{ resolution, countdownSec, readerVolume }] = useSelfTapeSettings();
  const [activeReader, setActiveReader] = useState<RehearsalController | null>(null);
  const [video, setVideo] = useState<SoundCheckVideo | null>(null);
  const { filePath, prepareFile } = useTemporaryVideoFile('sound-check');

  async function recordVideo(): Promise<void> {
    if (controller.isBusy()) return;
    const reader = createReader(services, { ...configuration, readerVolume }, text);
    // Unlike a take, a sound check also stops when the sentence has timed out.
    reader.viewStore.subscribe(({ phase }) => {
      if (phase === 'finished') controller.stopRecording('stopped');
    });
    const countdownVoiceId = configuration.voiceAssignment?.defaultVoiceId ?? null;
    const job = { reader, resolution, countdownSec, countdownVoiceId, prepareFile, isReaderFirst: true };

    setActiveReader(reader);
    const result = await recordWithReader(controller, services.clock, job);
    setActiveReader(null);

    // A turn has a duration only if the cue rule ended it.
    const isSentenceRecognized = ACTOR_ID in reader.getSummary().turnDurationsMs;
    if (result?.endReason === 'stopped') setVideo({ filePath, isSentenceRecognized });
    else if (result) services.dialogs.showMessage(EARLY_END_MESSAGE);
  }

  return { activeReader, video, recordVideo };
}
