import { afterAll, beforeAll, expect, inject, test, vi } from 'vitest';
import { postJson } from '../test/server-process';
import { createEmail } from '../test/test-client';
import { runDevServer } from './run-dev-server';

const shutdownController = new AbortController();
const onCodeSent = vi.fn();
let shutdownPromise;
let serverUrl;

beforeAll(async () => {
  serverUrl = await new Promise((resolve, reject) => {
    shutdownPromise = runDevServer({
      databaseUrl: inject('sharedDatabaseUrl'),
      environment: { HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'silent', IMPORT_WORKER_COUNT: '1' },
      shutdownSignal: shutdownController.signal,
      onCodeSent,
      onListening: resolve,
    }).catch(reject);
  });
});
afterAll(() => {
  shutdownController.abort();
  return shutdownPromise;
});

async function fetchEmailCode(email) {
  await postJson(`${serverUrl}/auth/email/request`, { email });
  return (await (await fetch(`${serverUrl}/dev/email-code?email=${email}`)).json()).code;
}

test('GET /dev/email-code returns the code that was sent', async () => {
  const email = createEmail();

  const code = await fetchEmailCode(email);

  expect(onCodeSent).toHaveBeenLastCalledWith(email, code);
});

test('PUT /dev/subscription makes the caller a subscriber', async () => {
  const email = createEmail();
  const code = await fetchEmailCode(email);
  const { token } = await (await postJson(`${serverUrl}/auth/email/verify`, { email, code })).json();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };

  await fetch(`${serverUrl}/dev/subscription`, {
    method: 'PUT',
    headers,
    body: '{"expiresAt":"2999-01-01T00:00:00Z"}',
  });

  expect((await (await fetch(`${serverUrl}/account`, { headers })).json()).isSubscriber).toBe(true);
});

test('allows cross-origin requests from the preview', async () => {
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
