import { emailCodeRequestSchema } from '@rehearsal-reader/contracts';
import { z } from 'zod';
import { getAuthentication, registerAuthenticatedScope } from '../src/auth/require-authentication';
import { ApiError } from '../src/http/api-error';
import { instantSchema } from '../src/http/instant-schema';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES, type ApiServer } from '../src/http/route-schemas';
import type { ServerDependencies } from '../src/server-dependencies';
import type { FakeMailer } from './fake-mailer';

const emailCodeSchema = z.object({ code: z.string() });
const subscriptionGrantSchema = z.object({ expiresAt: instantSchema.nullable() });

export function registerDevRoutes(server: ApiServer, dependencies: ServerDependencies & { mailer: FakeMailer }): void {
  server.get(
    '/dev/email-code',
    { schema: { querystring: emailCodeRequestSchema, response: { 200: emailCodeSchema, ...ERROR_RESPONSES } } },
    (request) => {
      const code = dependencies.mailer.getLatestCode(request.query.email);
      if (code === undefined) throw new ApiError('not_found', `No code was sent to ${request.query.email}`);
      return { code };
    },
  );

  registerAuthenticatedScope(server, dependencies, (scope) => {
    scope.put(
      '/dev/subscription',
      { schema: { body: subscriptionGrantSchema, response: NO_CONTENT_RESPONSES } },
      async (request, reply) => {
        const { expiresAt } = request.body;
        await dependencies.database
          .updateTable('users')
          .set({ entitlement_expires_at: expiresAt === null ? null : new Date(expiresAt) })
          .where('id', '=', getAuthentication(request).user.id)
          .execute();
        return reply.status(204).send();
      },
    );
  });
}
