import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './account/account-routes';
import { registerAuditionRoutes } from './auditions/audition-routes';
import { registerSignInRoutes, registerSignOutRoute } from './auth/auth-routes';
import { requireAuthentication } from './auth/require-authentication';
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
  // Each group has its own scope, which encapsulates its hooks and body parsers.
  for (const registerRoutes of [...PUBLIC_ROUTE_GROUPS, ...AUTHENTICATED_ROUTE_GROUPS]) {
    server.register((scope: ApiServer, _options, done) => {
      if (!PUBLIC_ROUTE_GROUPS.includes(registerRoutes)) requireAuthentication(scope, dependencies);
      registerRoutes(scope, dependencies);
      done();
    });
  }
}
