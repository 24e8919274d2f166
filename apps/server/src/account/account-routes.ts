import { userSchema } from '@rehearsal-reader/contracts';
import { listAppleGrants, revokeAppleGrant } from '../auth/apple-grants';
import { getAuthentication } from '../auth/require-authentication';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES, type ApiServer } from '../http/route-schemas';
import type { ServerDependencies } from '../server-dependencies';
import { deleteUser, serializeUser } from './users';

export function registerAccountRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  server.get(
    '/account',
    { schema: { summary: 'Read the account', response: { 200: userSchema, ...ERROR_RESPONSES } } },
    (request) => serializeUser(getAuthentication(request).user),
  );

  server.delete(
    '/account',
    { schema: { summary: 'Delete the account', response: NO_CONTENT_RESPONSES } },
    async (request, reply) => {
      const { user } = getAuthentication(request);
      const appleGrants = await listAppleGrants(database, user.id);
      await deleteUser(database, user.id);
      for (const appleGrant of appleGrants) {
        await revokeAppleGrant(dependencies, appleGrant).catch((error: unknown) => {
          request.log.warn(error, 'Revoking the Apple grant failed');
        });
      }
      return reply.status(204).send();
    },
  );
}
