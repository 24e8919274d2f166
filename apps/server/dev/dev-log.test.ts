import { stripVTControlCharacters } from 'node:util';
import { expect, test } from 'vitest';
import { createClient, sendRequest } from '../test/test-client';
import { createTestServer } from '../test/test-server';
import { formatLogLine } from './dev-log';

test('formats a refused request as one line of text', async () => {
  const server = await createTestServer();
  await sendRequest(createClient(server), 'GET /account');

  const text = stripVTControlCharacters(formatLogLine(server.logLines[0]));

  expect(text).toMatch(/^\[[\d:]{8}\] INFO: Request refused: GET \/account 401 unauthorized\n$/);
});
