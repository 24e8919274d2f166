import {
  importResponseSchema,
  MAX_PDF_BYTE_COUNT,
  MAX_TEXT_BYTE_COUNT,
  textImportSchema,
} from '@rehearsal-reader/contracts';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import { ERROR_RESPONSES, type ApiServer } from '../http/route-schemas';

// JSON escapes one byte of text as up to six. The seventh part leaves space for `fileName`.
const MAX_JSON_BYTE_COUNT = 7 * MAX_TEXT_BYTE_COUNT;

export const importRouteSchema = {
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
  body: z.union(
    [z.instanceof(Uint8Array), textImportSchema],
    'Invalid input: expected a PDF, or JSON with the strings text and fileName',
  ),
  response: { 200: importResponseSchema, ...ERROR_RESPONSES },
};

export function replaceBodyParsers(scope: ApiServer): void {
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

export function decodePassword(headerValue: string | undefined): string | undefined {
  try {
    return headerValue === undefined ? undefined : decodeURIComponent(headerValue);
  } catch {
    throw new ApiError('invalid_request', 'X-Pdf-Password is not percent-encoded UTF-8');
  }
}
