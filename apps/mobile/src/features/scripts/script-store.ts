import { createStore, useStore, type StoreApi } from 'zustand';
import { memoizePerScope, useUserScope, type UserScope } from '../../app/user-scope';
import { getTimestamp } from '../../services/clock';
import { createRecordCollection } from '../../storage/record-collection';
import { createDemoScript, DEMO_SCRIPT_ID } from './demo-script';
import { scriptSchema, type Script } from './script';
import { compareSummaries, scriptSummarySchema, summarizeScript, type ScriptSummary } from './script-summary';

interface ScriptState {
  /** In display order. */
  summaries: ScriptSummary[];
  /** The number of stored scripts that have no card because they are unreadable. */
  unreadableCount: number;
  /** Reads the script on first use. Returns null when it is missing or unreadable. */
  getScript: (scriptId: string) => Script | null;
  /** Adds or replaces a script. Throws when the write fails. */
  saveScript: (script: Script) => void;
  deleteScript: (scriptId: string) => void;
}

function createScriptStore({ storage, services }: UserScope): StoreApi<ScriptState> {
  const scriptRecords = createRecordCollection(storage, 'script', scriptSchema);
  const summaryRecords = createRecordCollection(storage, 'script-summary', scriptSummarySchema);
  const scriptCache = new Map<string, Script | null>();

  /** The demo has a record only once the actor has changed or rehearsed it. */
  function readScript(scriptId: string): Script | null {
    const script = scriptRecords.readRecord(scriptId);
    return script === null && scriptId === DEMO_SCRIPT_ID ? createDemoScript(getTimestamp(services.clock)) : script;
  }

  function getScript(scriptId: string): Script | null {
    if (!scriptCache.has(scriptId)) scriptCache.set(scriptId, readScript(scriptId));
    return scriptCache.get(scriptId) ?? null;
  }

  function readSummary(scriptId: string): ScriptSummary | null {
    const summary = summaryRecords.readRecord(scriptId);
    if (summary) return summary;
    const script = getScript(scriptId);
    return script && summarizeScript(script);
  }

  function cacheSummary(summary: ScriptSummary): void {
    try {
      summaryRecords.writeRecord(summary.id, summary);
    } catch {
      // The script is already stored, so its save has succeeded.
    }
  }

  const scriptIds = [...new Set([DEMO_SCRIPT_ID, ...scriptRecords.listIds()])];
  const initialSummaries = scriptIds.map(readSummary).filter((summary) => summary !== null);

  return createStore<ScriptState>((setState, getState) => {
    const listOtherSummaries = (scriptId: string): ScriptSummary[] =>
      getState().summaries.filter(({ id }) => id !== scriptId);

    return {
      summaries: initialSummaries.sort(compareSummaries),
      unreadableCount: scriptIds.length - initialSummaries.length,
      getScript,
      saveScript(script) {
        const summary = summarizeScript(script);
        // An interrupted save leaves no summary instead of a stale one, and `readSummary` derives a missing one.
        summaryRecords.deleteRecord(script.id);
        scriptRecords.writeRecord(script.id, script);
        cacheSummary(summary);
        scriptCache.set(script.id, script);
        setState({ summaries: [summary, ...listOtherSummaries(script.id)].sort(compareSummaries) });
      },
      deleteScript(scriptId) {
        summaryRecords.deleteRecord(scriptId);
        scriptRecords.deleteRecord(scriptId);
        scriptCache.delete(scriptId);
        setState({ summaries: listOtherSummaries(scriptId) });
      },
    };
  });
}

export const getScriptStore = memoizePerScope(createScriptStore);

export function useScriptStore<Selection>(selectValue: (state: ScriptState) => Selection): Selection {
  return useStore(getScriptStore(useUserScope()), selectValue);
}

export function useScript(scriptId: string): Script | null {
  return useScriptStore((state) => state.getScript(scriptId));
}
