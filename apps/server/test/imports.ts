import type { LightMyRequestResponse } from 'fastify';
import { sendRequest, type TestClient } from './test-client';

export const SCENE_LINES = [
  { character: 'MARA', text: 'You kept the key?' },
  { character: 'DEV', text: 'You never asked for it back.' },
  { character: 'MARA', text: 'I changed the locks in March.' },
  { character: 'DEV', text: 'I know. I tried it in April.' },
];
export const SCENE_TEXT = SCENE_LINES.map(({ character, text }) => `${character}\n${text}`).join('\n\n');

type RequestHeaders = Record<string, string>;

export function importText(
  client: TestClient,
  text = SCENE_TEXT,
  headers?: RequestHeaders,
): Promise<LightMyRequestResponse> {
  return sendRequest(client, 'POST /imports', { text, fileName: 'confidential-pilot.txt' }, headers);
}

export function importPdf(
  client: TestClient,
  pdfBytes: Uint8Array,
  { query = '', headers }: { query?: string; headers?: RequestHeaders } = {},
): Promise<LightMyRequestResponse> {
  return sendRequest(client, `POST /imports?${query}`, Buffer.from(pdfBytes), {
    'content-type': 'application/pdf',
    ...headers,
  });
}
