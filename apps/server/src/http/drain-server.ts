import { PARSE_TIMEOUT_MS } from '@rehearsal-reader/contracts';
import type { FastifyInstance } from 'fastify';
import { SECOND_MS } from '../durations';

const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;
export const DRAIN_TIMEOUT_MS = PARSE_TIMEOUT_MS + 5 * SECOND_MS;

/** Stops accepting connections. Resolves when every started request has its response, or after `DRAIN_TIMEOUT_MS`. */
export async function drainServer(server: FastifyInstance): Promise<void> {
  // A keep-alive connection that becomes idle after `close` would otherwise stay open until its timeout.
  const pollTimer = setInterval(() => server.server.closeIdleConnections(), IDLE_CONNECTION_POLL_INTERVAL_MS);
  // Node stops enforcing `requestTimeout` at `close`, so a stalled upload would otherwise prevent the exit.
  const timeoutTimer = setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await server.close();
  clearInterval(pollTimer);
  clearTimeout(timeoutTimer);
}
