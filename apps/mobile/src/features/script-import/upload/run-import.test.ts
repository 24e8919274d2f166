import { createFixtureFile, FIXTURE_PASSWORD, isUpload, listUploads } from '../../../../test/import-driver';
import { createSignedInPhone, createUserScope } from '../../../../test/test-phone';
import { createTestScript } from '../../../../test/test-scripts';
import { eraseUserData } from '../../../storage/user-data';
import { getScriptStore } from '../../scripts/script-store';
import { addPendingPdf } from '../add-pending-import';
import { getPendingImportStore } from '../pending-import-store';
import { runImport } from './run-import';

async function createScope() {
  return createUserScope(await createSignedInPhone());
}

function addFixture(scope, fileName) {
  const phone = scope.services;
  const moveFile = (path) => phone.fileSystem.storeReceivedFile(createFixtureFile(phone, fileName), path);
  return addPendingPdf(scope, { id: phone.createUuid(), fileName, moveFile });
}

function startImport(scope, pendingImport, options = {}) {
  const { signal } = new AbortController();
  return runImport(scope, pendingImport, { useOcr: false, allowSingleCharacter: false, ...options }, signal);
}

async function importWithLostResponse(scope, pendingImport, options) {
  scope.services.networkMonitor.dropNextResponse(isUpload);
  await Promise.allSettled([startImport(scope, pendingImport, options)]);
}

test('replaces the pending import and its file with the script', async () => {
  const scope = await createScope();
  const pendingImport = await addFixture(scope, 'screenplay.pdf');

  await startImport(scope, pendingImport);

  expect(getScriptStore(scope).getState().getScript(pendingImport.id).sourceFileName).toBe('screenplay.pdf');
  expect(getPendingImportStore(scope).getState().pendingImports).toEqual([]);
  expect(scope.services.fileSystem.listPaths()).toEqual([]);
});

test('counts one import when the same file is picked again after a lost response', async () => {
  const scope = await createScope();
  await importWithLostResponse(scope, await addFixture(scope, 'screenplay.pdf'));

  const freeImportsUsed = await startImport(scope, await addFixture(scope, 'screenplay.pdf'));

  expect(freeImportsUsed).toBe(1);
});

test('keeps different files as separate pending imports', async () => {
  const scope = await createScope();

  await addFixture(scope, 'screenplay.pdf');
  await addFixture(scope, 'scanned.pdf');

  expect(getPendingImportStore(scope).getState().pendingImports).toHaveLength(2);
});

test('stores no password', async () => {
  const scope = await createScope();

  await importWithLostResponse(scope, await addFixture(scope, 'password-protected.pdf'), {
    password: FIXTURE_PASSWORD,
  });

  expect(scope.storage.listKeys().map(scope.storage.getString).join()).not.toContain(FIXTURE_PASSWORD);
});

test('does not overwrite a script that an earlier run stored', async () => {
  const scope = await createScope();
  const { getScript, saveScript } = getScriptStore(scope).getState();
  const pendingImport = await addFixture(scope, 'screenplay.pdf');
  saveScript({ ...createTestScript({ title: 'Edited title' }), id: pendingImport.id });

  await startImport(scope, pendingImport);

  expect(getScript(pendingImport.id).title).toBe('Edited title');
});

test('uploads nothing while the disk is full', async () => {
  const scope = await createScope();
  const pendingImport = await addFixture(scope, 'screenplay.pdf');
  scope.services.keyValueStores.setDiskFull(true);

  await expect(startImport(scope, pendingImport)).rejects.toMatchObject({ code: 'write_failed' });
  expect(listUploads(scope.services)).toEqual([]);
});

test('reports a pending import whose file a backup did not restore', async () => {
  const scope = await createScope();
  const pendingImport = await addFixture(scope, 'screenplay.pdf');
  scope.services.fileSystem.deleteDirectory('users');

  await expect(startImport(scope, pendingImport)).rejects.toMatchObject({ code: 'file_missing' });
});

test("keeps no file that is picked after the account's deletion", async () => {
  const scope = await createScope();
  eraseUserData(scope.services, scope.userId);

  await expect(addFixture(scope, 'screenplay.pdf')).rejects.toThrow('has no stored record');

  expect(scope.services.fileSystem.listPaths()).toEqual([]);
});
