import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';
import type { ApiServer } from '../http/route-schemas';
import type { ServerDependencies } from '../server-dependencies';
import { authenticateToken, type Authentication } from './auth-tokens';

const DECORATOR_NAME = 'authentication';
const OPENAPI_SECURITY = [{ bearerToken: [] }];

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token === undefined) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
  return token;
}

/**
 * Passes `registerRoutes` a new scope, which authenticates each request before its body is read. Hooks and body
 * parsers that are added to the scope apply to no other route.
 */
export function registerAuthenticatedScope(
  server: ApiServer,
  dependencies: ServerDependencies,
  registerRoutes: (scope: ApiServer) => void,
): void {
  server.register((scope: ApiServer, _options, done) => {
    scope.decorateRequest(DECORATOR_NAME, null);
    scope.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, security: OPENAPI_SECURITY };
    });
    scope.addHook('onRequest', async (request) => {
      request.setDecorator(DECORATOR_NAME, await authenticateToken(dependencies, getBearerToken(request)));
    });
    registerRoutes(scope);
    done();
  });
}

/** Throws outside a scope of `registerAuthenticatedScope`. */
export function getAuthentication(request: FastifyRequest): Authentication {
  return request.getDecorator<Authentication>(DECORATOR_NAME);
}
