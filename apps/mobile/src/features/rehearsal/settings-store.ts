import { useCallback } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useSaveGuard } from '../../app/use-save-guard';
import { memoizePerScope, useUserScope, type UserScope } from '../../app/user-scope';
import { getRehearsalRecords } from './rehearsal-records';
import {
  INITIAL_READER_DEFAULTS,
  resolveScriptSettings,
  type ReaderDefaults,
  type ScriptSettings,
} from './rehearsal-settings';

interface SettingsState {
  readerDefaults: ReaderDefaults;
  /** Returns the same object until a setting changes. */
  getScriptSettings: (scriptId: string) => ScriptSettings;
  /** Throws when the write fails. */
  updateReaderDefaults: (changes: Partial<ReaderDefaults>) => void;
  /** Throws when the write fails. */
  updateScriptSettings: (scriptId: string, changes: Partial<ScriptSettings>) => void;
}

function createSettingsStore(scope: UserScope): StoreApi<SettingsState> {
  const records = getRehearsalRecords(scope);
  const settingsCache = new Map<string, ScriptSettings>();

  return createStore<SettingsState>((setState, getState) => ({
    readerDefaults: records.readerDefaults.readRecord(scope.userId) ?? INITIAL_READER_DEFAULTS,
    getScriptSettings(scriptId) {
      const settings =
        settingsCache.get(scriptId) ??
        resolveScriptSettings(getState().readerDefaults, records.settingOverrides.readRecord(scriptId) ?? {});
      settingsCache.set(scriptId, settings);
      return settings;
    },
    updateReaderDefaults(changes) {
      const readerDefaults = { ...getState().readerDefaults, ...changes };
      records.readerDefaults.writeRecord(scope.userId, readerDefaults);
      settingsCache.clear();
      setState({ readerDefaults });
    },
    updateScriptSettings(scriptId, changes) {
      records.settingOverrides.writeRecord(scriptId, { ...records.settingOverrides.readRecord(scriptId), ...changes });
      settingsCache.delete(scriptId);
      // Notifies the subscribers, which then call `getScriptSettings` again.
      setState({});
    },
  }));
}

export const getSettingsStore = memoizePerScope(createSettingsStore);

export function useSettingsStore<Selection>(selectValue: (state: SettingsState) => Selection): Selection {
  return useStore(getSettingsStore(useUserScope()), selectValue);
}

export function useScriptSettings(scriptId: string): ScriptSettings {
  return useSettingsStore((state) => state.getScriptSettings(scriptId));
}

/** Returns a function that saves changes to a script's settings, and tells the user if that fails. */
export function useScriptSettingsUpdate(scriptId: string): (changes: Partial<ScriptSettings>) => boolean {
  const guardSave = useSaveGuard();
  const updateScriptSettings = useSettingsStore((state) => state.updateScriptSettings);
  return (changes) => guardSave(() => updateScriptSettings(scriptId, changes));
}

/** Returns a function that saves changes to the reader defaults, and tells the user if that fails. */
export function useReaderDefaultsUpdate(): (changes: Partial<ReaderDefaults>) => boolean {
  const guardSave = useSaveGuard();
  const updateReaderDefaults = useSettingsStore((state) => state.updateReaderDefaults);
  return useCallback((changes) => guardSave(() => updateReaderDefaults(changes)), [guardSave, updateReaderDefaults]);
}
