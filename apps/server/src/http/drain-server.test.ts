import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test, vi } from 'vitest';
import { installFakeTimeouts } from '../../test/system-time';
import { createTestServer, listenOnLoopback } from '../../test/test-server';
import { DRAIN_TIMEOUT_MS, drainServer } from './drain-server';

test('closes the connection of a stalled upload after DRAIN_TIMEOUT_MS', async () => {
  const server = await createTestServer();
  const upload = request(`${await listenOnLoopback(server)}/auth/email/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  upload.write('{');
  await once(server.instance.server, 'request');
  installFakeTimeouts();

  const results = Promise.all([once(upload, 'error'), drainServer(server.instance)]);
  vi.advanceTimersByTime(DRAIN_TIMEOUT_MS);

  const [[uploadError]] = await results;
  expect(uploadError.code).toBe('ECONNRESET');
});
