import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';
import type { ServerDependencies } from '../server-dependencies';
import { authenticateToken, type Authentication } from './auth-tokens';

const DECORATOR_NAME = 'authentication';
const OPENAPI_SECURITY = [{ bearerToken: [] }];

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
  return token;
}

/** Authenticates every route of `scope`, before the request body is read. */
export function requireAuthentication(scope: FastifyInstance, dependencies: ServerDependencies): void {
  scope.decorateRequest(DECORATOR_NAME, null);
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: OPENAPI_SECURITY };
  });
  scope.addHook('onRequest', async (request) => {
    request.setDecorator(DECORATOR_NAME, await authenticateToken(dependencies, getBearerToken(request)));
  });
}

/** Throws outside a scope that called `requireAuthentication`. */
export function getAuthentication(request: FastifyRequest): Authentication {
  return request.getDecorator<Authentication>(DECORATOR_NAME);
}
