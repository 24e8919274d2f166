import { expect, test } from 'vitest';
import { getOutcome, sendRequest, signInByEmail } from '../test/test-client';
import { createTestServer } from '../test/test-server';

test.each([
  'DELETE /account',
  'DELETE /auth/token',
  'DELETE /auditions/7c9e6679-7425-40de-944b-e07fc1f90ae7?deletedAt=2026-03-01T10:00:00Z',
])('accepts %s with a JSON content type and no body', async (route) => {
  const client = await signInByEmail(await createTestServer());

  const response = await sendRequest(client, route, undefined, { 'content-type': 'application/json' });

  expect(getOutcome(response)).toBe('204');
});

test('forbids caching a response', async () => {
  const response = await sendRequest(await signInByEmail(await createTestServer()), 'GET /account');

  expect(response.headers['cache-control']).toBe('no-store');
});

test.each(['GET /dev/email-code', 'PUT /dev/subscription'])('has no route %s', async (route) => {
  const client = await signInByEmail(await createTestServer());

  expect(getOutcome(await sendRequest(client, route))).toBe('404 not_found');
});
