import { createSignedInPhone, createUserScope } from '../../../test/test-phone';
import { createTestScript } from '../../../test/test-scripts';
import { getScriptStore } from './script-store';

function listTitles(scope) {
  return getScriptStore(scope)
    .getState()
    .summaries.map(({ title }) => title);
}

test('lists the demo first, then the most recent import', async () => {
  const phone = await createSignedInPhone({
    scripts: [
      createTestScript({ title: 'Older', importedAt: '2026-03-01T00:00:00.000Z' }),
      createTestScript({ title: 'Newer', importedAt: '2026-04-01T00:00:00.000Z' }),
    ],
  });

  expect(listTitles(createUserScope(phone))).toEqual(['Lost Property', 'Newer', 'Older']);
});

test('returns a saved script unchanged after a restart', async () => {
  const script = createTestScript();
  const phone = await createSignedInPhone({ scripts: [script] });

  expect(getScriptStore(createUserScope(phone)).getState().getScript(script.id)).toEqual(script);
});

test('lists a script without reading its lines', async () => {
  const script = createTestScript();
  const scope = createUserScope(await createSignedInPhone({ scripts: [script] }));
  const getString = jest.spyOn(scope.storage, 'getString');

  listTitles(scope);

  expect(getString).not.toHaveBeenCalledWith(`script/${script.id}`);
});

test('lists a script whose save ended before its summary was written', async () => {
  const script = createTestScript();
  const scope = createUserScope(await createSignedInPhone({ scripts: [script] }));

  scope.storage.deleteKey(`script-summary/${script.id}`);

  expect(listTitles(scope)).toContain('The Boathouse');
});

test('saves a script when the disk becomes full before its summary is written', async () => {
  const scope = createUserScope(await createSignedInPhone());
  const { setString } = scope.storage;
  jest.spyOn(scope.storage, 'setString').mockImplementationOnce((key, value) => {
    setString(key, value);
    scope.services.keyValueStores.setDiskFull(true);
  });

  getScriptStore(scope).getState().saveScript(createTestScript());

  expect(listTitles(scope)).toContain('The Boathouse');
});
