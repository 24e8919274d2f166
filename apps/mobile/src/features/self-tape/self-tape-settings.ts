import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { useSaveGuard } from '../../app/use-save-guard';
import { memoizePerScope, useUserScope } from '../../app/user-scope';
import { CAMERA_POSITIONS, VIDEO_RESOLUTIONS } from '../../services/camera';
import { createRecordCollection } from '../../storage/record-collection';

const soundCheckOutcomeSchema = z.enum(['passed', 'notRecognized', 'notAudible', 'skipped']);
export type SoundCheckOutcome = z.infer<typeof soundCheckOutcomeSchema>;

const selfTapeSettingsSchema = z.object({
  cameraPosition: z.enum(CAMERA_POSITIONS).default('front'),
  resolution: z.enum(VIDEO_RESOLUTIONS).default('1080p'),
  countdownSec: z.int().positive().default(3),
  isGuideVisible: z.boolean().default(true),
  isPrompterVisible: z.boolean().default(false),
  isReaderOn: z.boolean().default(true),
  // The loudspeaker is much closer to the microphone than the actor is.
  readerVolume: z.number().positive().max(1).default(0.7),
  timedDurationFactor: z.number().positive().default(1),
  soundCheck: z.object({ outcome: soundCheckOutcomeSchema, osVersion: z.string() }).nullable().default(null),
});
export type SelfTapeSettings = z.infer<typeof selfTapeSettingsSchema>;

interface SelfTapeSettingsState {
  settings: SelfTapeSettings;
  /** Throws when the write fails. The changes still apply until the app closes. */
  updateSettings: (changes: Partial<SelfTapeSettings>) => void;
}

export const getSelfTapeSettingsStore = memoizePerScope(({ storage, userId }) => {
  const settingsRecords = createRecordCollection(storage, 'self-tape-settings', selfTapeSettingsSchema);

  return createStore<SelfTapeSettingsState>((setState, getState) => ({
    settings: settingsRecords.readRecord(userId) ?? selfTapeSettingsSchema.parse({}),
    updateSettings(changes) {
      setState({ settings: { ...getState().settings, ...changes } });
      settingsRecords.writeRecord(userId, getState().settings);
    },
  }));
});

export function useSelfTapeSettings(): [SelfTapeSettings, (changes: Partial<SelfTapeSettings>) => void] {
  const { settings, updateSettings } = useStore(getSelfTapeSettingsStore(useUserScope()));
  const guardSave = useSaveGuard();

  return [settings, (changes) => guardSave(() => updateSettings(changes))];
}

/** Returns null if the sound check has not been offered on this OS version. */
export function useSoundCheckOutcome(): SoundCheckOutcome | null {
  const { osVersion } = useUserScope().services.camera;
  const [{ soundCheck }] = useSelfTapeSettings();

  return soundCheck?.osVersion === osVersion ? soundCheck.outcome : null;
}
