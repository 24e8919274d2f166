import { MAX_AUDITION_RECORD_COUNT } from '@rehearsal-reader/contracts';
import { describe, expect, test } from 'vitest';
import { createAudition, pullAuditions, putAudition, sendDeletion } from '../../test/auditions';
import { countOutcomes, getOutcome, sendRequest, signInByEmail } from '../../test/test-client';
import { createTestServer } from '../../test/test-server';

const EARLIER_INSTANT = '2026-03-01T10:00:00.001Z';
const STORED_INSTANT = '2026-03-01T10:00:00.002Z';
const LATER_INSTANT = '2026-03-01T10:00:00.003Z';

async function storeAudition(overrides) {
  const client = await signInByEmail(await createTestServer());
  const audition = createAudition({ updatedAt: STORED_INSTANT, ...overrides });
  await putAudition(client, audition);
  return { client, audition };
}

describe('conflicts', () => {
  test('replaces an audition with a later edit', async () => {
    const { client, audition } = await storeAudition();
    const editedAudition = { ...audition, status: 'booked', updatedAt: LATER_INSTANT };

    await putAudition(client, editedAudition);

    expect(await pullAuditions(client)).toEqual({ auditions: [editedAudition], deletions: [] });
  });

  test.each([EARLIER_INSTANT, STORED_INSTANT])(
    'acknowledges and ignores an edit that is not later: %s',
    async (updatedAt) => {
      const { client, audition } = await storeAudition();

      const response = await putAudition(client, { ...audition, status: 'booked', updatedAt });

      expect(getOutcome(response)).toBe('204');
      expect((await pullAuditions(client)).auditions).toEqual([audition]);
    },
  );

  test('replaces an audition with a later deletion', async () => {
    const { client, audition } = await storeAudition();

    await sendDeletion(client, audition.id, LATER_INSTANT);

    expect(await pullAuditions(client)).toEqual({
      auditions: [],
      deletions: [{ id: audition.id, deletedAt: LATER_INSTANT }],
    });
  });

  test('ignores an earlier deletion', async () => {
    const { client, audition } = await storeAudition();

    await sendDeletion(client, audition.id, EARLIER_INSTANT);

    expect(await pullAuditions(client)).toEqual({ auditions: [audition], deletions: [] });
  });
});

describe('isolation', () => {
  test("does not list another user's audition", async () => {
    const { client } = await storeAudition();

    expect(await pullAuditions(await signInByEmail(client.server))).toEqual({ auditions: [], deletions: [] });
  });

  test('keeps an audition when another user writes its id', async () => {
    const { client, audition } = await storeAudition();

    await putAudition(await signInByEmail(client.server), { ...audition, project: 'Other', updatedAt: LATER_INSTANT });

    expect((await pullAuditions(client)).auditions).toEqual([audition]);
  });

  test('keeps an audition when another user deletes its id', async () => {
    const { client, audition } = await storeAudition();

    await sendDeletion(await signInByEmail(client.server), audition.id, LATER_INSTANT);

    expect((await pullAuditions(client)).auditions).toEqual([audition]);
  });
});

describe('ETag', () => {
  const fetchEntityTag = async (client) => (await sendRequest(client, 'GET /auditions')).headers.etag;
  const pullIfChanged = (client, entityTag) =>
    sendRequest(client, 'GET /auditions', undefined, { 'if-none-match': entityTag });

  test.each(['', 'W/'])('answers 304 for an unchanged list and the tag prefix %j', async (prefix) => {
    const { client } = await storeAudition();

    const response = await pullIfChanged(client, prefix + (await fetchEntityTag(client)));

    expect(getOutcome(response)).toBe('304');
  });

  test('announces no body with status 304, for which a client would wait', async () => {
    const { client } = await storeAudition();

    const response = await pullIfChanged(client, await fetchEntityTag(client));

    expect(response.headers).not.toHaveProperty('content-length');
  });

  test.each([
    ['an insertion', (client) => putAudition(client, createAudition({ updatedAt: EARLIER_INSTANT }))],
    ['an edit', (client, audition) => putAudition(client, { ...audition, updatedAt: LATER_INSTANT })],
    ['a deletion', (client, audition) => sendDeletion(client, audition.id, LATER_INSTANT)],
  ])('answers 200 after %s', async (_description, changeList) => {
    const { client, audition } = await storeAudition();
    const entityTag = await fetchEntityTag(client);

    await changeList(client, audition);

    expect(getOutcome(await pullIfChanged(client, entityTag))).toBe('200');
  });
});

describe('record limit', () => {
  async function setFreeRecordCount({ server, user }, freeRecordCount) {
    await server.database
      .updateTable('users')
      .set({ audition_record_count: MAX_AUDITION_RECORD_COUNT - freeRecordCount })
      .where('id', '=', user.id)
      .execute();
  }

  test('holds when two instances insert concurrently', async () => {
    const client = await signInByEmail(await createTestServer());
    const clients = [client, { ...client, server: await createTestServer() }];
    await setFreeRecordCount(client, 3);

    const outcomeCounts = await countOutcomes(8, (index) => putAudition(clients[index % 2], createAudition()));

    expect(outcomeCounts).toEqual({ 204: 3, '409 audition_limit': 5 });
    expect((await pullAuditions(client)).auditions).toHaveLength(3);
  });

  test('allows an edit at the limit', async () => {
    const { client, audition } = await storeAudition();
    await setFreeRecordCount(client, 0);

    expect(getOutcome(await putAudition(client, { ...audition, updatedAt: LATER_INSTANT }))).toBe('204');
  });

  test('counts a deleted audition', async () => {
    const { client, audition } = await storeAudition();
    await setFreeRecordCount(client, 0);

    const responses = [
      await sendDeletion(client, audition.id, LATER_INSTANT),
      await putAudition(client, createAudition()),
    ];

    expect(responses.map(getOutcome)).toEqual(['204', '409 audition_limit']);
  });
});
