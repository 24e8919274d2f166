import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { importPdf, importText, SCENE_LINES, SCENE_TEXT } from '../../test/imports';
import { startTestParserPool } from '../../test/parser-pool';
import { countOutcomes, fetchAccount, getOutcome, sendRequest, signInByEmail } from '../../test/test-client';
import { createTestServer } from '../../test/test-server';

const parserPool = await startTestParserPool();

const createImportClient = async () => signInByEmail(await createTestServer({ parserPool }));

describe('limits', () => {
  test('allows a free user three of the imports that two instances receive concurrently', async () => {
    const client = await createImportClient();
    const clients = [client, { ...client, server: await createTestServer({ parserPool }) }];

    const outcomeCounts = await countOutcomes(8, (index) => importText(clients[index % 2]));

    expect(outcomeCounts).toEqual({ 200: 3, '402 import_limit': 5 });
    expect((await fetchAccount(client)).freeImportsUsed).toBe(3);
  });

  test('checks the free limit before parsing', async () => {
    const client = await createImportClient();
    await countOutcomes(3, () => importText(client));

    expect(getOutcome(await importPdf(client, new Uint8Array(1)))).toBe('402 import_limit');
  });

  test('does not count a refused file', async () => {
    const client = await createImportClient();

    await importPdf(client, new Uint8Array(1));

    expect((await fetchAccount(client)).freeImportsUsed).toBe(0);
  });

  test("neither limits nor counts a subscriber's imports", async () => {
    const client = await createImportClient();
    const purchaseToken = `sandbox:rehearsal_reader_monthly:${randomUUID()}`;
    await sendRequest(client, 'POST /subscriptions/purchases', { store: 'apple', purchaseToken });

    expect(await countOutcomes(4, () => importText(client))).toEqual({ 200: 4 });
    expect((await fetchAccount(client)).freeImportsUsed).toBe(0);
  });

  test('allows a user 60 attempts an hour', async () => {
    const client = await createImportClient();
    await countOutcomes(60, () => sendRequest(client, 'POST /imports', {}));

    expect(getOutcome(await importText(client))).toBe('429 rate_limited');
  });
});

describe('Idempotency-Key', () => {
  const headers = { 'idempotency-key': randomUUID() };

  test('counts concurrent retries once', async () => {
    const client = await createImportClient();

    expect(await countOutcomes(5, () => importText(client, SCENE_TEXT, headers))).toEqual({ 200: 5 });
    expect((await fetchAccount(client)).freeImportsUsed).toBe(1);
  });

  test('allows a retry of the third import', async () => {
    const client = await createImportClient();
    await countOutcomes(2, () => importText(client));
    await importText(client, SCENE_TEXT, headers);

    const response = await importText(client, SCENE_TEXT, headers);

    expect(response.json()).toMatchObject({ lines: SCENE_LINES, freeImportsUsed: 3 });
  });

  test('refuses the same key with other content', async () => {
    const client = await createImportClient();
    await importText(client, SCENE_TEXT, headers);

    expect(getOutcome(await importText(client, `${SCENE_TEXT} Twice.`, headers))).toBe('409 idempotency_conflict');
  });

  test('accepts the key of a failed import again', async () => {
    const client = await createImportClient();
    await importText(client, '', headers);

    expect((await importText(client, SCENE_TEXT, headers)).json().freeImportsUsed).toBe(1);
  });

  test("counts an import with another user's key", async () => {
    await importText(await createImportClient(), SCENE_TEXT, headers);

    expect((await importText(await createImportClient(), SCENE_TEXT, headers)).json().freeImportsUsed).toBe(1);
  });
});
