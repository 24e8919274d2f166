import Fastify, { LogController, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './account/account-routes';
import { registerAuditionRoutes } from './auditions/audition-routes';
import { registerSignInRoutes, registerSignOutRoute } from './auth/auth-routes';
import { requireAuthentication } from './auth/require-authentication';
import { scheduleExpiredRowDeletion } from './database/delete-expired-rows';
import { MINUTE_MS } from './durations';
import { ApiError } from './http/api-error';
import { handleError } from './http/handle-error';
import { registerHealthRoute } from './http/health-route';
import type { ApiServer } from './http/route-schemas';
import { registerImportRoute } from './imports/import-route';
import type { ServerDependencies } from './server-dependencies';
import { registerPurchaseRoute, registerStoreNotificationRoutes } from './subscriptions/subscription-routes';

// The largest body outside `POST /imports` is an Apple notification, with three certificate chains.
const MAX_BODY_BYTE_COUNT = 128 * 1024;
// Allows a 25 MB upload at 1 Mbit/s.
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

const PUBLIC_ROUTE_GROUPS = [registerHealthRoute, registerSignInRoutes, registerStoreNotificationRoutes];
const AUTHENTICATED_ROUTE_GROUPS = [
  registerSignOutRoute,
  registerAccountRoutes,
  registerImportRoute,
  registerAuditionRoutes,
  registerPurchaseRoute,
];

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
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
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

  // Each group has its own scope, which encapsulates its hooks and body parsers.
  for (const registerRoutes of [...PUBLIC_ROUTE_GROUPS, ...AUTHENTICATED_ROUTE_GROUPS]) {
    server.register((scope: ApiServer, _options, done) => {
      if (!PUBLIC_ROUTE_GROUPS.includes(registerRoutes)) requireAuthentication(scope, dependencies);
      registerRoutes(scope, dependencies);
      done();
    });
  }
  return server;
}
