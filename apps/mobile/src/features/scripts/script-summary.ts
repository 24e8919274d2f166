import { z } from 'zod';
import { listMyCharacterNames, scriptSchema, type Script } from './script';

/** What a script's card shows. It is stored beside the script, so that a launch reads no script's lines. */
export const scriptSummarySchema = scriptSchema
  .pick({ id: true, title: true, isDemo: true, importedAt: true, lastRehearsedAt: true })
  .extend({ characterCount: z.int(), myCharacterNames: z.array(z.string()) });
export type ScriptSummary = z.infer<typeof scriptSummarySchema>;

export function summarizeScript(script: Script): ScriptSummary {
  const { id, title, isDemo, importedAt, lastRehearsedAt, characters } = script;
  const myCharacterNames = listMyCharacterNames(script);
  return { id, title, isDemo, importedAt, lastRehearsedAt, characterCount: characters.length, myCharacterNames };
}

/** Orders the demo first, then the most recent import. */
export function compareSummaries(a: ScriptSummary, b: ScriptSummary): number {
  return Number(b.isDemo) - Number(a.isDemo) || Date.parse(b.importedAt) - Date.parse(a.importedAt);
}
