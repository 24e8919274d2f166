import { randomUUID } from 'node:crypto';
import {
  importResponseSchema,
  MAX_PDF_BYTE_COUNT,
  MAX_TEXT_BYTE_COUNT,
  textImportSchema,
} from '@rehearsal-reader/contracts';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { getAuthentication } from '../auth/require-authentication';
import { ApiError } from '../http/api-error';
import { ERROR_RESPONSES, type ApiServer } from '../http/route-schemas';
import { consumeRateLimit } from '../limits/rate-limiter';
import type { ServerDependencies } from '../server-dependencies';
import { authorizeImport, computeContentHash, recordImport } from './import-records';
import { limitUploadMemory } from './upload-memory-limit';

// JSON escapes one byte of text as up to six. The seventh part leaves space for `fileName`.
const MAX_JSON_BYTE_COUNT = 7 * MAX_TEXT_BYTE_COUNT;

const importRouteSchema = {
  summary: 'Parse a script',
  consumes: ['application/pdf', 'application/json'],
  querystring: z.object({
    useOcr: z.stringbool().default(false).describe('`true` reads scanned pages'),
    allowSingleCharacter: z.stringbool().default(false).describe('`true` accepts a monologue'),
  }),
  headers: z.looseObject({
    'idempotency-key': z.uuid().optional(),
    'x-pdf-password': z.string().optional().describe('Percent-encoded'),
  }),
  body: z.union([z.instanceof(Uint8Array), textImportSchema]),
  response: { 200: importResponseSchema, ...ERROR_RESPONSES },
};

function addBodyParsers(scope: ApiServer): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    'application/pdf',
    { parseAs: 'buffer', bodyLimit: MAX_PDF_BYTE_COUNT },
    (_request, body, done) => done(null, body),
  );
  scope.addContentTypeParser(
    'application/json',
    { parseAs: 'string', bodyLimit: MAX_JSON_BYTE_COUNT },
    scope.getDefaultJsonParser('error', 'error'),
  );
}

function decodePassword(headerValue: string | undefined): string | undefined {
  try {
    return headerValue === undefined ? undefined : decodeURIComponent(headerValue);
  } catch {
    throw new ApiError('invalid_request', 'X-Pdf-Password is not percent-encoded UTF-8');
  }
}

function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort(new ApiError('invalid_request', 'The client closed the connection')));
  return controller.signal;
}

/** Replaces the body parsers of `scope`, which must therefore hold no other route. */
export function registerImportRoute(scope: ApiServer, dependencies: ServerDependencies): void {
  const { database, keys, parserPool } = dependencies;
  addBodyParsers(scope);
  limitUploadMemory(scope);
  scope.addHook('onRequest', (request) =>
    consumeRateLimit(dependencies, 'importsPerUser', getAuthentication(request).user.id),
  );

  // The worker has validated the script. Validating it again would block the event loop.
  scope.post(
    '/imports',
    { schema: importRouteSchema, serializerCompiler: () => JSON.stringify },
    async (request, reply) => {
      const { body, headers, query } = request;
      const { user } = getAuthentication(request);
      const disconnectSignal = createDisconnectSignal(reply);
      const content = body instanceof Uint8Array ? body : body.text;
      const password = decodePassword(headers['x-pdf-password']);
      const attempt = {
        id: headers['idempotency-key'] ?? randomUUID(),
        contentHash: await computeContentHash(keys, content),
      };

      await authorizeImport(database, user, attempt);
      const script = await parserPool.parseScript({ content, password, ...query }, disconnectSignal);
      return { ...script, freeImportsUsed: await recordImport(database, user.id, attempt) };
    },
  );
}
