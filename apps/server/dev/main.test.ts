import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, inject, onTestFinished, test } from 'vitest';
import { postJson, startServerProcess } from '../test/server-process';
import { createEmail } from '../test/test-client';
import { createExclusiveDatabase } from '../test/test-server';
import { dropDatabase } from './databases';

const startDevServer = (databaseUrl = inject('sharedDatabaseUrl')) =>
  startServerProcess('dev/main.ts', { DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent' });

test('creates a missing database, in which the dev routes make a subscriber', async () => {
  const databaseUrl = await createExclusiveDatabase();
  await dropDatabase(databaseUrl);
  const serverUrl = await startDevServer(databaseUrl).waitForServerUrl();
  const email = createEmail();

  await postJson(`${serverUrl}/auth/email/request`, { email });
  const { code } = await (await fetch(`${serverUrl}/dev/email-code?email=${email}`)).json();
  const { token } = await (await postJson(`${serverUrl}/auth/email/verify`, { email, code })).json();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  await fetch(`${serverUrl}/dev/subscription`, {
    method: 'PUT',
    headers,
    body: '{"expiresAt":"2999-01-01T00:00:00Z"}',
  });

  expect(await (await fetch(`${serverUrl}/account`, { headers })).json()).toMatchObject({ email, isSubscriber: true });
});

test('allows cross-origin requests from the preview', async () => {
  const serverUrl = await startDevServer().waitForServerUrl();

  const response = await fetch(`${serverUrl}/auditions/1`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://localhost:8082',
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'authorization,idempotency-key',
    },
  });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringMatching(/PUT.*DELETE/),
    'access-control-allow-headers': 'authorization,idempotency-key',
    'access-control-expose-headers': 'ETag, Retry-After',
  });
});

test('names the variable and the address when PostgreSQL does not answer', async () => {
  const closingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => closingServer.close());
  await once(closingServer, 'listening');
  const address = `127.0.0.1:${closingServer.address().port}`;

  const exitResult = await startDevServer(`postgres://postgres@${address}/unused`).exitResult;

  expect(exitResult).toEqual({ exitCode: 1, output: expect.stringContaining(`at ${address} (DATABASE_URL)`) });
});
