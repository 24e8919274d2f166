import { expect, test } from 'vitest';
import { createClient, getOutcome, sendRequest, signInByEmail } from '../../test/test-client';
import { createTestServer, listenOnLoopback } from '../../test/test-server';

test.each([
  ['an unknown route', 'GET /unknown', undefined, '404 not_found'],
  ['a malformed URL', 'PUT /auditions/%zz', '{}', '400 invalid_request'],
  ['malformed JSON', 'POST /auth/email/request', '{', '400 invalid_request'],
  ['an empty body', 'POST /auth/email/request', '', '400 invalid_request'],
  ['a missing field', 'POST /auth/email/request', '{}', '400 invalid_request'],
  ['an oversized body', 'POST /auth/email/request', ' '.repeat(200_000), '413 too_large'],
])('answers %s in the error format', async (_description, route, body, expectedOutcome) => {
  const client = createClient(await createTestServer());

  const response = await sendRequest(client, route, body, { 'content-type': 'application/json' });

  expect(getOutcome(response)).toBe(expectedOutcome);
});

test('keeps the connection open for the rest of a refused body', async () => {
  const client = createClient(await createTestServer());

  const response = await sendRequest(client, 'POST /auth/email/request', { email: ' '.repeat(200_000) });

  expect(response.headers.connection).not.toBe('close');
});

test('answers oversized headers in the error format', async () => {
  const serverUrl = await listenOnLoopback(await createTestServer());

  const response = await fetch(`${serverUrl}/health`, { headers: { 'x-pdf-password': 'a'.repeat(20_000) } });

  expect(await response.json()).toEqual({ error: { code: 'invalid_request', message: expect.any(String) } });
});

test('reports a database outage as an internal error without details', async () => {
  const client = await signInByEmail(await createTestServer());
  await client.server.database.destroy();

  const response = await sendRequest(client, 'GET /account');

  expect(response.json()).toEqual({ error: { code: 'internal_error', message: 'Unexpected server error' } });
});
