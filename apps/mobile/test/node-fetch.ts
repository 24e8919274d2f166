import { runInThisContext } from 'node:vm';

// The Jest preset replaces the global `fetch` with a function that reaches no server.
const fetchOutsideSandbox = runInThisContext('fetch');

/**
 * Node's own `fetch`, with one connection per request. Jest can block the event loop for longer than the server's
 * keep-alive timeout while it compiles, and a pooled connection would then be reused after the server has closed it.
 */
export function nodeFetch(url, init) {
  return fetchOutsideSandbox(url, { ...init, headers: { ...init.headers, connection: 'close' } });
}
