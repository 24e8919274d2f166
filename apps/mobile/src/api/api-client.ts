import { errorResponseSchema, isErrorCode } from '@rehearsal-reader/contracts';
import type { AppServices } from '../services/app-services';
import { ApiError } from './api-error';

const DEFAULT_TIMEOUT_MS = 20_000;

export type TokenRejectionCode = 'unauthorized' | 'account_deleted';

interface Authorization {
  token: string;
  onTokenRejected: (code: TokenRejectionCode) => void;
}

interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** With its query string, already encoded. */
  path: string;
  /** Bytes are sent unchanged, with the content type in `headers`. Any other object is sent as JSON. */
  body?: Uint8Array<ArrayBuffer> | Record<string, unknown>;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface ApiResponse {
  status: number;
  headers: Headers;
  /** The parsed JSON, or null for an empty body. */
  body: unknown;
}

export interface ApiClient {
  /** Rejects with `ApiError` when no response arrives or its status is 400 or above. */
  sendRequest: (request: ApiRequest) => Promise<ApiResponse>;
}

type NetworkServices = Pick<AppServices, 'serverUrl' | 'fetch' | 'clock'>;

function createRequestInit({ method, body, headers }: ApiRequest): RequestInit {
  if (body === undefined || body instanceof Uint8Array) return { method, headers, body };
  return { method, headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

/** Returns null for a body that is not JSON, such as a proxy's error page. */
async function readJsonBody(response: Response): Promise<unknown> {
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.startsWith('application/json') ?? false;
  return isJson && text !== '' ? JSON.parse(text) : null;
}

async function fetchResponse({ serverUrl, fetch, clock }: NetworkServices, request: ApiRequest): Promise<ApiResponse> {
  const { method, path, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const cancelTimeout = clock.startTimer(timeoutMs, abortRequest);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();

  try {
    const response = await fetch(serverUrl + path, { ...createRequestInit(request), signal: abortController.signal });
    return { status: response.status, headers: response.headers, body: await readJsonBody(response) };
  } catch (cause) {
    if (signal?.aborted) throw new ApiError('cancelled', `${method} ${path} was cancelled`);
    if (abortController.signal.aborted)
      throw new ApiError('timeout', `${method} ${path} exceeded timeoutMs ${timeoutMs}`);
    throw new ApiError('offline', `${method} ${path} received no response`, { cause });
  } finally {
    cancelTimeout();
    signal?.removeEventListener('abort', abortRequest);
  }
}

function createResponseError({ status, body }: ApiResponse): ApiError {
  const error = errorResponseSchema.safeParse(body).data?.error;
  if (error && isErrorCode(error.code)) return new ApiError(error.code, error.message);
  return new ApiError('internal_error', `response with status ${status} has no known error code`);
}

/** A client keeps one token for its lifetime, so it cannot send one user's data with another user's token. */
export function createApiClient(services: NetworkServices, authorization?: Authorization): ApiClient {
  return {
    async sendRequest(request) {
      const headers = { ...request.headers, ...(authorization && { authorization: `Bearer ${authorization.token}` }) };
      const response = await fetchResponse(services, { ...request, headers });
      if (response.status < 400) return response;

      const error = createResponseError(response);
      if (error.code === 'unauthorized' || error.code === 'account_deleted') authorization?.onTokenRejected(error.code);
      throw error;
    },
  };
}
