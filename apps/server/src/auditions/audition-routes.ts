import { auditionListSchema, auditionWriteSchema } from '@rehearsal-reader/contracts';
import { z } from 'zod';
import { getAuthentication } from '../auth/require-authentication';
import { instantSchema } from '../http/instant-schema';
import { emptyResponseSchema, ERROR_RESPONSES, NO_CONTENT_RESPONSES, type ApiServer } from '../http/route-schemas';
import { sendJsonText } from '../http/send-json-text';
import type { ServerDependencies } from '../server-dependencies';
import { deleteAudition, readAuditionListJson, saveAudition } from './audition-records';

const auditionParamsSchema = z.object({ id: z.uuid().toLowerCase() });
const auditionBodySchema = auditionWriteSchema.extend({
  dueAt: instantSchema.nullish(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export function registerAuditionRoutes(server: ApiServer, { database }: ServerDependencies): void {
  server.get(
    '/auditions',
    {
      schema: {
        summary: 'List auditions and deletions',
        headers: z.looseObject({ 'if-none-match': z.string().optional() }),
        response: { 200: auditionListSchema, 304: emptyResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const { user } = getAuthentication(request);
      // The version was read before the list, so a concurrent write causes an extra pull and never a missed one.
      const entityTag = `"${user.audition_list_version}"`;
      reply.header('etag', entityTag);
      // The header can list several tags, and a compressing proxy prefixes `W/`.
      if (request.headers['if-none-match']?.includes(entityTag)) return reply.status(304).send();
      return sendJsonText(reply, await readAuditionListJson(database, user.id));
    },
  );

  server.put(
    '/auditions/:id',
    {
      schema: {
        summary: 'Create or replace an audition',
        params: auditionParamsSchema,
        body: auditionBodySchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async (request, reply) => {
      await saveAudition(database, getAuthentication(request).user.id, { ...request.body, ...request.params });
      return reply.status(204).send();
    },
  );

  server.delete(
    '/auditions/:id',
    {
      schema: {
        summary: 'Delete an audition',
        params: auditionParamsSchema,
        querystring: z.object({ deletedAt: instantSchema }),
        response: NO_CONTENT_RESPONSES,
      },
    },
    async (request, reply) => {
      await deleteAudition(database, getAuthentication(request).user.id, { ...request.query, ...request.params });
      return reply.status(204).send();
    },
  );
}
