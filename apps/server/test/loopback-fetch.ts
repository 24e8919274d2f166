import type { FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';

/**
 * Starts `providerServer` on loopback and returns a `fetch` that can reach nothing else:
 * `https://HOST/PATH` is sent to its route `/HOST/PATH`.
 */
export async function createLoopbackFetch(providerServer: FastifyInstance): Promise<typeof fetch> {
  providerServer.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => {
      done(null, Object.fromEntries(new URLSearchParams(body.toString())));
    },
  );
  const serverUrl = await providerServer.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => providerServer.close());
  return (input, init) => {
    const { host, pathname } = new URL(new Request(input).url);
    return fetch(`${serverUrl}/${host}${pathname}`, init);
  };
}
