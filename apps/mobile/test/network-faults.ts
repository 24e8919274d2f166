// Replaces the `fetch` of a simulated phone, to inject faults that the real server does not produce on demand.
import { HTTP_STATUS_BY_ERROR_CODE } from '@rehearsal-reader/contracts';

function createErrorResponse(code) {
  return {
    status: HTTP_STATUS_BY_ERROR_CODE[code],
    headers: new Headers({ 'content-type': 'application/json' }),
    text: async () => JSON.stringify({ error: { code, message: `injected error ${code}` } }),
  };
}

/** Passes each later request of `phone` to `handleRequest(url, init, forwardRequest)`. */
export function interceptRequests(phone, handleRequest) {
  const forwardRequest = phone.fetch;
  phone.fetch = (url, init) => handleRequest(url, init, forwardRequest);
}

/** Answers each later request to `path` with the error `code`. */
export function failRequests(phone, path, code) {
  interceptRequests(phone, async (url, init, forwardRequest) =>
    new URL(url).pathname === path ? createErrorResponse(code) : forwardRequest(url, init),
  );
}

/** Answers only the next request to `path` with the error `code`. */
export function failNextRequest(phone, path, code) {
  interceptRequests(phone, async (url, init, forwardRequest) => {
    if (new URL(url).pathname !== path) return forwardRequest(url, init);
    phone.fetch = forwardRequest;
    return createErrorResponse(code);
  });
}

/** Makes `phone.fetch` a mock function whose requests never settle. */
export function stallRequests(phone) {
  phone.fetch = jest.fn(() => new Promise(jest.fn()));
}
