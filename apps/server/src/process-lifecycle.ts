import { once } from 'node:events';
import type { FastifyInstance } from 'fastify';
import { ConfigurationError } from './configuration/parse-environment';
import type { ServerDependencies } from './server-dependencies';

const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;

/** Returns a controller that SIGINT and SIGTERM abort. Repeats are ignored: a terminal and npm each send one. */
export function createShutdownController(): AbortController {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => controller.abort());
  return controller;
}

/** Stops accepting connections and resolves when every started request has its response. */
async function drainServer(server: FastifyInstance): Promise<void> {
  // A keep-alive connection that becomes idle after `close` would otherwise stay open until its timeout.
  const timer = setInterval(() => server.server.closeIdleConnections(), IDLE_CONNECTION_POLL_INTERVAL_MS);
  await server.close();
  clearInterval(timer);
}

interface ServeOptions {
  host: string;
  port: number;
  shutdownSignal: AbortSignal;
  onListening?: (port: string) => void;
}

/** Listens until `shutdownSignal` aborts, then drains `server` and closes `dependencies`. */
export async function serveUntilShutdown(
  server: FastifyInstance,
  { database, parserPool }: ServerDependencies,
  { host, port, shutdownSignal, onListening }: ServeOptions,
): Promise<void> {
  try {
    const serverUrl = await server.listen({ host, port });
    onListening?.(new URL(serverUrl).port);
    if (!shutdownSignal.aborted) await once(shutdownSignal, 'abort');
  } finally {
    await drainServer(server);
    await Promise.all([parserPool.close(), database.destroy()]);
  }
}

export function reportFatalError(error: unknown): void {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exitCode = 1;
}
