import { randomUUID } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { getAuthentication } from '../auth/require-authentication';
import { ApiError } from '../http/api-error';
import type { ApiServer } from '../http/route-schemas';
import { sendJsonText } from '../http/send-json-text';
import { consumeRateLimit } from '../limits/rate-limiter';
import type { ServerDependencies } from '../server-dependencies';
import { computeContentHash } from './content-hash';
import { authorizeImport, recordImport } from './import-records';
import { decodePassword, importRouteSchema, replaceBodyParsers } from './import-request';
import { limitUploadMemory } from './upload-memory-limit';

function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort(new ApiError('invalid_request', 'The client closed the connection')));
  return controller.signal;
}

/** Inserts `freeImportsUsed` before the closing brace of `scriptJson`. */
function createResponseJson(scriptJson: string, freeImportsUsed: number): string {
  return `${scriptJson.slice(0, -1)},"freeImportsUsed":${freeImportsUsed}}`;
}

/** Replaces the body parsers of `scope`, which must therefore hold no other route. */
export function registerImportRoute(scope: ApiServer, dependencies: ServerDependencies): void {
  const { database, keys, parserPool } = dependencies;
  replaceBodyParsers(scope);
  limitUploadMemory(scope);
  scope.addHook('onRequest', (request) =>
    consumeRateLimit(dependencies, 'importsPerUser', getAuthentication(request).user.id),
  );

  scope.post('/imports', { schema: importRouteSchema }, async (request, reply) => {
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
    const scriptJson = await parserPool.parseScript({ content, password, ...query }, disconnectSignal);
    const freeImportsUsed = await recordImport(database, user.id, attempt);
    return sendJsonText(reply, createResponseJson(scriptJson, freeImportsUsed));
  });
}
