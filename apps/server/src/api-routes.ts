import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './account/account-routes';
import { registerAuditionRoutes } from './auditions/audition-routes';
import { registerSignInRoutes, registerSignOutRoute } from './auth/auth-routes';
import { registerAuthenticatedScope } from './auth/require-authentication';
import { registerHealthRoute } from './http/health-route';
import type { ApiServer } from './http/route-schemas';
import { registerImportRoute } from './imports/import-route';
import type { ServerDependencies } from './server-dependencies';
import { registerPurchaseRoute, registerStoreNotificationRoutes } from './subscriptions/subscription-routes';

const PUBLIC_ROUTE_GROUPS = [registerHealthRoute, registerSignInRoutes, registerStoreNotificationRoutes];
const AUTHENTICATED_ROUTE_GROUPS = [
  registerSignOutRoute,
  registerAccountRoutes,
  registerImportRoute,
  registerAuditionRoutes,
  registerPurchaseRoute,
];

export function registerApiRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  for (const registerRoutes of PUBLIC_ROUTE_GROUPS) registerRoutes(server, dependencies);
  for (const registerRoutes of AUTHENTICATED_ROUTE_GROUPS) {
    registerAuthenticatedScope(server, dependencies, (scope) => registerRoutes(scope, dependencies));
  }
}
