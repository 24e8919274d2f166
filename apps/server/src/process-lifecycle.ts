import { once } from 'node:events';
import type { FastifyInstance } from 'fastify';
import { ConfigurationError } from './configuration/parse-environment';
import { drainServer } from './http/drain-server';
import type { ServerDependencies } from './server-dependencies';

/** Returns a controller that SIGINT and SIGTERM abort. Repeats are ignored: a terminal and npm each send one. */
export function createShutdownController(): AbortController {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => controller.abort());
  return controller;
}

interface ServeOptions {
  host: string;
  port: number;
  shutdownSignal: AbortSignal;
  onListening?: (serverUrl: string) => void;
}

/** Listens until `shutdownSignal` aborts, then drains `server` and closes `dependencies`. */
export async function serveUntilShutdown(
  server: FastifyInstance,
  { database, parserPool }: ServerDependencies,
  { host, port, shutdownSignal, onListening }: ServeOptions,
): Promise<void> {
  try {
    const serverUrl = await server.listen({ host, port }).catch((error: unknown) => {
      throw new ConfigurationError(`Cannot listen at ${host}:${port} (HOST, PORT): ${String(error)}`);
    });
    onListening?.(serverUrl);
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
