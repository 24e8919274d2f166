import { importResponseSchema, PARSE_TIMEOUT_MS, type ImportResponse } from '@rehearsal-reader/contracts';
import type { ApiClient } from './api-client';

// The server's parse timeout excludes the transfer, so the client adds the time that a slow mobile connection needs.
const MIN_UPLOAD_BYTES_PER_MS = 50;
const RESPONSE_TRANSFER_MS = 5000;

export interface ImportOptions {
  useOcr: boolean;
  allowSingleCharacter: boolean;
  password?: string;
}

/** The bytes of a PDF, or plain text. */
export type ImportContent = Uint8Array<ArrayBuffer> | string;

interface ImportRequest {
  idempotencyKey: string;
  content: ImportContent;
  options: ImportOptions;
  signal: AbortSignal;
}

export async function uploadScript(api: ApiClient, request: ImportRequest): Promise<ImportResponse> {
  const { idempotencyKey, content, options, signal } = request;
  const isText = typeof content === 'string';
  const { body } = await api.sendRequest({
    method: 'POST',
    path: `/imports?useOcr=${String(options.useOcr)}&allowSingleCharacter=${String(options.allowSingleCharacter)}`,
    headers: {
      'idempotency-key': idempotencyKey,
      ...(!isText && { 'content-type': 'application/pdf' }),
      ...(options.password !== undefined && { 'x-pdf-password': encodeURIComponent(options.password) }),
    },
    body: isText ? { text: content, fileName: '' } : content,
    timeoutMs: Math.ceil(content.length / MIN_UPLOAD_BYTES_PER_MS) + PARSE_TIMEOUT_MS + RESPONSE_TRANSFER_MS,
    signal,
  });
  return importResponseSchema.parse(body);
}
