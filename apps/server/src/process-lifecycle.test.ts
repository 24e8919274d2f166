import { expect, test, vi } from 'vitest';
import { createTestServer, listenOnLoopback } from '../test/test-server';
import { serveUntilShutdown } from './process-lifecycle';

test('names the variables when the port is in use', async () => {
  const port = Number(new URL(await listenOnLoopback(await createTestServer())).port);
  const { instance, database } = await createTestServer();
  const options = { host: '127.0.0.1', port, shutdownSignal: AbortSignal.abort() };

  const result = serveUntilShutdown(instance, { database, parserPool: { close: vi.fn() } }, options);

  await expect(result).rejects.toThrow(`Cannot listen at 127.0.0.1:${port} (HOST, PORT)`);
});
