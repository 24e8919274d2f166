import { once } from 'node:events';
import { createServer } from 'node:net';
import { stripVTControlCharacters } from 'node:util';
import { expect, inject, onTestFinished, test } from 'vitest';
import { postJson, startServerProcess } from '../test/server-process';
import { createEmail } from '../test/test-client';
import { createTemporaryDatabaseUrl, dropDatabase } from './databases';

const startDevServer = (variables) =>
  startServerProcess('dev/main.ts', { DATABASE_URL: inject('sharedDatabaseUrl'), ...variables });

/** Returns the port of a loopback server that closes every connection. */
async function startClosingServer() {
  const closingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => closingServer.close());
  await once(closingServer, 'listening');
  return closingServer.address().port;
}

test('creates a missing database', async () => {
  const databaseUrl = createTemporaryDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));

  const serverUrl = await startDevServer({ DATABASE_URL: databaseUrl }).waitForServerUrl();

  expect(await (await fetch(`${serverUrl}/health`)).json()).toEqual({ status: 'ok' });
});

test('prints a sign-in code on its own line', async () => {
  const { waitForServerUrl, stopProcess, exitResult } = startDevServer();
  const email = createEmail();

  await postJson(`${await waitForServerUrl()}/auth/email/request`, { email });
  await stopProcess();

  const output = stripVTControlCharacters((await exitResult).output);
  expect(output).toMatch(new RegExp(`^  Sign-in code for ${email}: \\d{6}$`, 'm'));
});

test('names the variable and the address when PostgreSQL does not answer', async () => {
  const address = `127.0.0.1:${await startClosingServer()}`;

  const exitResult = await startDevServer({ DATABASE_URL: `postgres://postgres@${address}/unused` }).exitResult;

  expect(exitResult).toEqual({ exitCode: 1, output: expect.stringContaining(`at ${address} (DATABASE_URL)`) });
});
