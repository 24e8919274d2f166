import Fastify, { LogController, type FastifyServerOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerApiRoutes } from './api-routes';
import { scheduleExpiredRowDeletion } from './database/delete-expired-rows';
import { MINUTE_MS } from './durations';
import { ApiError } from './http/api-error';
import { handleClientError } from './http/handle-client-error';
import { handleError } from './http/handle-error';
import type { ApiServer } from './http/route-schemas';
import type { ServerDependencies } from './server-dependencies';

// The largest body outside `POST /imports` is an Apple notification, with three certificate chains.
const MAX_BODY_BYTE_COUNT = 128 * 1024;
// Allows a 25 MB upload at 1 Mbit/s.
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

/** Builds the HTTP API without listening. The caller owns `dependencies` and closes them. */
export function createServer(
  dependencies: ServerDependencies,
  options: Pick<FastifyServerOptions, 'logger' | 'trustProxy'>,
): ApiServer {
  const server = Fastify({
    ...options,
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // `handleError` logs each failure, without the URL, headers or body.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
    // A request on a connection that is open at shutdown is served. Fastify's refusal would have another error format.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  // Many clients send `Content-Type` with every request, and Fastify would then refuse the empty body.
  server.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
  });
  server.addHook('onRequest', (_request, reply, done) => {
    // A phone's HTTP cache would keep responses after sign-out and account deletion.
    reply.header('cache-control', 'no-store');
    done();
  });
  scheduleExpiredRowDeletion(server, dependencies.database);
  registerApiRoutes(server, dependencies);
  return server;
}
