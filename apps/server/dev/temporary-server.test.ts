import { randomUUID } from 'node:crypto';
import { expect, inject, test } from 'vitest';
import { startServerProcess } from '../test/server-process';
import { createTestServer } from '../test/test-server';

test.each([
  ['SIGTERM', (child) => child.kill('SIGTERM')],
  ['the end of stdin', (child) => child.stdin.end()],
])('drops its database on %s', async (_description, stopProcess) => {
  const { database } = await createTestServer();
  const applicationName = randomUUID();
  const variables = { DATABASE_URL: inject('sharedDatabaseUrl'), PGAPPNAME: applicationName };
  const serverProcess = startServerProcess('dev/temporary-server.ts', variables);
  await fetch(`${await serverProcess.waitForServerUrl()}/health`);
  const { datname: databaseName } = await database
    .selectFrom('pg_stat_activity')
    .select('datname')
    .where('application_name', '=', applicationName)
    .executeTakeFirstOrThrow();

  stopProcess(serverProcess.child);

  expect((await serverProcess.exitResult).exitCode).toBe(0);
  expect(await database.selectFrom('pg_database').select('oid').where('datname', '=', databaseName).execute()).toEqual(
    [],
  );
});
