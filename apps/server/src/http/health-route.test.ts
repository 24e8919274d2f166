import { expect, test } from 'vitest';
import { createClient, getOutcome, sendRequest } from '../../test/test-client';
import { createTestServer } from '../../test/test-server';

test('answers 200 while the database answers', async () => {
  expect(getOutcome(await sendRequest(createClient(await createTestServer()), 'GET /health'))).toBe('200');
});

test('answers server_busy without a database connection', async () => {
  const client = createClient(await createTestServer());
  await client.server.database.destroy();

  expect(getOutcome(await sendRequest(client, 'GET /health'))).toBe('503 server_busy');
});
