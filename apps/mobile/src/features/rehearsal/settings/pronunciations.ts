import { z } from 'zod';
import type { ScriptSettings } from '../rehearsal-settings';

const MAX_TEXT_LENGTH = 60;
const textSchema = z.string().trim().max(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH} characters or fewer`);

export const pronunciationSchema = z.object({
  name: textSchema.min(1, 'Enter the name as the script spells it'),
  respelling: textSchema.min(1, 'Spell it the way it sounds'),
});
export type Pronunciation = z.infer<typeof pronunciationSchema>;

type Pronunciations = ScriptSettings['pronunciations'];

/** Ignores case, as the reader does when it matches a name. */
export function removePronunciation(pronunciations: Pronunciations, name: string): Pronunciations {
  return Object.fromEntries(
    Object.entries(pronunciations).filter(([storedName]) => storedName.toLowerCase() !== name.toLowerCase()),
  );
}

export function setPronunciation(pronunciations: Pronunciations, { name, respelling }: Pronunciation): Pronunciations {
  return { ...removePronunciation(pronunciations, name), [name]: respelling };
}
