import { DEFAULT_REHEARSAL_SETTINGS } from '@rehearsal-reader/rehearsal-engine';
import { z } from 'zod';
import type { Option } from '../../ui/selection';
import type { SliderRange } from '../../ui/SliderRow';

export const READER_SPEED_RANGE: SliderRange = { min: 0.8, max: 1.3, step: 0.05 };
export const CUE_PAUSE_RANGE: SliderRange = { min: 0.3, max: 2, step: 0.1 };
export const MATCH_THRESHOLD_RANGE: SliderRange = { min: 0.5, max: 0.9, step: 0.05 };

function createRangeSchema({ min, max }: SliderRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const scriptSettingsSchema = z.object({
  hideMode: z.enum(['show', 'first', 'firstLetters', 'hide']),
  readerSpeed: createRangeSchema(READER_SPEED_RANGE),
  cuePauseSec: createRangeSchema(CUE_PAUSE_RANGE),
  matchThreshold: createRangeSchema(MATCH_THRESHOLD_RANGE),
  /** Respellings by name. */
  pronunciations: z.record(z.string(), z.string()),
});
export type ScriptSettings = z.infer<typeof scriptSettingsSchema>;
export type HideMode = ScriptSettings['hideMode'];

export const HIDE_MODE_OPTIONS: readonly Option<HideMode>[] = [
  { value: 'show', label: 'Show' },
  { value: 'first', label: 'First words' },
  { value: 'firstLetters', label: 'First letters' },
  { value: 'hide', label: 'Hide' },
];

export const readerDefaultsSchema = scriptSettingsSchema
  .pick({ hideMode: true, readerSpeed: true, cuePauseSec: true })
  .extend({
    /** The voice of the reader's largest part. Null selects the best installed voice. */
    voiceId: z.string().nullable(),
    /** Null selects the phone's language. */
    recognitionLocale: z.string().nullable(),
    hasSeenVoiceTip: z.boolean(),
  });
export type ReaderDefaults = z.infer<typeof readerDefaultsSchema>;

export const INITIAL_READER_DEFAULTS: ReaderDefaults = {
  hideMode: 'show',
  readerSpeed: DEFAULT_REHEARSAL_SETTINGS.readerSpeed,
  cuePauseSec: DEFAULT_REHEARSAL_SETTINGS.cuePauseSec,
  voiceId: null,
  recognitionLocale: null,
  hasSeenVoiceTip: false,
};

/** A script follows `readerDefaults` for each setting that is absent from `overrides`. */
export function resolveScriptSettings(
  readerDefaults: ReaderDefaults,
  overrides: Partial<ScriptSettings>,
): ScriptSettings {
  const { hideMode, readerSpeed, cuePauseSec } = readerDefaults;
  const { matchThreshold, pronunciations } = DEFAULT_REHEARSAL_SETTINGS;
  return { hideMode, readerSpeed, cuePauseSec, matchThreshold, pronunciations, ...overrides };
}
