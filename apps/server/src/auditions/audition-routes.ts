import { auditionDeletionSchema, auditionListSchema, auditionWriteSchema } from '@rehearsal-reader/contracts';
import { z } from 'zod';
import { getAuthentication } from '../auth/require-authentication';
import { emptyResponseSchema, ERROR_RESPONSES, NO_CONTENT_RESPONSES, type ApiServer } from '../http/route-schemas';
import type { ServerDependencies } from '../server-dependencies';
import { deleteAudition, listAuditions, saveAudition } from './audition-records';

const auditionParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export function registerAuditionRoutes(server: ApiServer, { database }: ServerDependencies): void {
  server.get(
    '/auditions',
    {
      schema: {
        headers: z.looseObject({ 'if-none-match': z.string().optional() }),
        response: { 200: auditionListSchema, 304: emptyResponseSchema, ...ERROR_RESPONSES },
      },
      // Each record was validated when it was written. Validating it again would double the duration of a pull.
      serializerCompiler: () => JSON.stringify,
    },
    async (request, reply) => {
      const { user } = getAuthentication(request);
      // The version was read before the list, so a concurrent write causes an extra pull and never a missed one.
      const entityTag = `"${user.audition_list_version}"`;
      reply.header('etag', entityTag);
      // The header can list several tags, and a compressing proxy prefixes `W/`.
      if (request.headers['if-none-match']?.includes(entityTag)) return reply.status(304).send(null);
      return listAuditions(database, user.id);
    },
  );

  server.put(
    '/auditions/:id',
    { schema: { params: auditionParamsSchema, body: auditionWriteSchema, response: NO_CONTENT_RESPONSES } },
    async (request, reply) => {
      await saveAudition(database, getAuthentication(request).user.id, { ...request.body, ...request.params });
      return reply.status(204).send(null);
    },
  );

  server.delete(
    '/auditions/:id',
    {
      schema: {
        params: auditionParamsSchema,
        querystring: auditionDeletionSchema.pick({ deletedAt: true }),
        response: NO_CONTENT_RESPONSES,
      },
    },
    async (request, reply) => {
      await deleteAudition(database, getAuthentication(request).user.id, { ...request.query, ...request.params });
      return reply.status(204).send(null);
    },
  );
}
