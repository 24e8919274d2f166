import { HTTP_STATUS_BY_ERROR_CODE } from '@rehearsal-reader/contracts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

type RequestError = Error & { statusCode?: number };

function convertToApiError(error: RequestError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('too_large', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  return new ApiError('internal_error', 'Unexpected server error', { cause: error });
}

export function handleError(error: RequestError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertToApiError(error);
  const { code, message, retryAfterSec } = apiError;
  const status = HTTP_STATUS_BY_ERROR_CODE[code];

  // pino writes only the message and stack of a `cause`. Its other properties can hold row values or credentials.
  const logFields = { method: request.method, route: request.routeOptions.url, status, code };
  if (status >= 500) request.log.error({ ...logFields, err: apiError }, 'Request failed');
  else request.log.info(logFields, 'Request refused');

  // Fastify closes the connection after refusing a body. A proxy that is still sending it would then answer 502.
  reply.removeHeader('connection');
  if (retryAfterSec !== undefined) reply.header('retry-after', retryAfterSec);
  reply.status(status).send({ error: { code, message } });
}
