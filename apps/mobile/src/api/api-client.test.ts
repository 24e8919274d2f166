import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFakeClock } from '../../dev/fake-clock';
import { nodeFetch } from '../../test/node-fetch';
import { createApiClient } from './api-client';

const ACCOUNT_REQUEST = { method: 'GET', path: '/account' };

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function createClient(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const clock = createFakeClock();
  const onTokenRejected = jest.fn();
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  const api = createApiClient({ serverUrl, fetch: nodeFetch, clock }, { token: 'abc', onTokenRejected });
  return { api, clock, onTokenRejected };
}

function createErrorHandler(status, code) {
  const body = JSON.stringify({ error: { code, message: code } });
  return (_request, response) => response.writeHead(status, { 'content-type': 'application/json' }).end(body);
}

test("rejects with the server's error code", async () => {
  const { api } = await createClient(createErrorHandler(402, 'import_limit'));

  await expect(api.sendRequest(ACCOUNT_REQUEST)).rejects.toMatchObject({ code: 'import_limit' });
});

test('rejects with internal_error for a code from a newer server', async () => {
  const { api } = await createClient(createErrorHandler(400, 'future_code'));

  await expect(api.sendRequest(ACCOUNT_REQUEST)).rejects.toMatchObject({ code: 'internal_error' });
});

test('reports a rejected token', async () => {
  const { api, onTokenRejected } = await createClient(createErrorHandler(401, 'unauthorized'));

  await expect(api.sendRequest(ACCOUNT_REQUEST)).rejects.toThrow();

  expect(onTokenRejected).toHaveBeenCalledWith('unauthorized');
});

test("does not treat a proxy's 401 page as a rejected token", async () => {
  const { api, onTokenRejected } = await createClient((_request, response) => response.writeHead(401).end('<html>'));

  await expect(api.sendRequest(ACCOUNT_REQUEST)).rejects.toThrow();

  expect(onTokenRejected).not.toHaveBeenCalled();
});

test('rejects with offline when the connection drops', async () => {
  const { api } = await createClient((request) => request.socket.destroy());

  await expect(api.sendRequest(ACCOUNT_REQUEST)).rejects.toMatchObject({ code: 'offline' });
});

test('rejects with timeout after timeoutMs', async () => {
  const { api, clock } = await createClient(jest.fn());
  const responsePromise = api.sendRequest({ ...ACCOUNT_REQUEST, timeoutMs: 1000 });

  clock.advanceTime(1000);

  await expect(responsePromise).rejects.toMatchObject({ code: 'timeout' });
});

test('rejects with cancelled when the signal aborts', async () => {
  const { api } = await createClient(jest.fn());
  const abortController = new AbortController();
  const responsePromise = api.sendRequest({ ...ACCOUNT_REQUEST, signal: abortController.signal });

  abortController.abort();

  await expect(responsePromise).rejects.toMatchObject({ code: 'cancelled' });
});
