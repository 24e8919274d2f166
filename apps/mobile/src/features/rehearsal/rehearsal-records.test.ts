import { createMemoryStore } from '../../../dev/fake-key-value-stores';
import { deleteRehearsalRecords, readTurnDurations, saveTurnDurations } from './rehearsal-records';
import { getSettingsStore } from './settings-store';

function createScope(storage = createMemoryStore()) {
  return { userId: 'user-1', storage };
}

function getSettingsState(scope) {
  return getSettingsStore(scope).getState();
}

test('gives a new script the initial settings', () => {
  expect(getSettingsState(createScope()).getScriptSettings('script-1')).toEqual({
    hideMode: 'show',
    readerSpeed: 1,
    cuePauseSec: 0.5,
    matchThreshold: 0.6,
    pronunciations: {},
  });
});

test('applies a reader default only to a setting that the script does not override', () => {
  const settingsState = getSettingsState(createScope());
  settingsState.updateScriptSettings('script-1', { readerSpeed: 0.8 });

  settingsState.updateReaderDefaults({ readerSpeed: 1.3, cuePauseSec: 1 });

  expect(settingsState.getScriptSettings('script-1')).toMatchObject({ readerSpeed: 0.8, cuePauseSec: 1 });
});

test('keeps the settings across a restart', () => {
  const scope = createScope();
  getSettingsState(scope).updateReaderDefaults({ cuePauseSec: 1 });
  getSettingsState(scope).updateScriptSettings('script-1', { hideMode: 'hide' });

  const actualSettings = getSettingsState(createScope(scope.storage)).getScriptSettings('script-1');

  expect(actualSettings).toMatchObject({ cuePauseSec: 1, hideMode: 'hide' });
});

test('keeps the latest duration of each turn', () => {
  const scope = createScope();
  saveTurnDurations(scope, 'script-1', { 'line-2': 4000, 'line-4': 2000 });

  saveTurnDurations(scope, 'script-1', { 'line-4': 2500 });

  expect(readTurnDurations(scope, 'script-1')).toEqual({ 'line-2': 4000, 'line-4': 2500 });
});

test('deletes every record of a script', () => {
  const scope = createScope();
  saveTurnDurations(scope, 'script-1', { 'line-2': 4000 });
  getSettingsState(scope).updateScriptSettings('script-1', { hideMode: 'hide' });

  deleteRehearsalRecords(scope, 'script-1');

  expect(scope.storage.listKeys()).toEqual([]);
});
