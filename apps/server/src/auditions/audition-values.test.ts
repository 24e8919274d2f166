import { expect, onTestFinished, test, vi } from 'vitest';
import { createAudition, pullAuditions, putAudition, sendDeletion } from '../../test/auditions';
import { getOutcome, signInByEmail } from '../../test/test-client';
import { createTestServer } from '../../test/test-server';

async function storeAudition(fields) {
  const client = await signInByEmail(await createTestServer());
  const audition = createAudition(fields);
  await putAudition(client, audition);
  return { client, audition };
}

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'keeps dates unchanged in the time zone %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());

    const { client, audition } = await storeAudition();

    expect((await pullAuditions(client)).auditions).toEqual([audition]);
  },
);

test.each([
  [{ notes: 'a\0b\ud800c' }, { notes: 'abc' }],
  [{ notes: "\\u0000'); drop table users; --" }, {}],
  [{ dueAt: '2026-03-02T09:00:00.000Z' }, {}],
  [{ dueAt: null }, {}],
  [{ dueAt: '2026-03-02T09:00:00.123456789-08:00' }, { dueAt: '2026-03-02T17:00:00.123Z' }],
  [{ createdAt: '2026-03-01T10:00:00+00:00' }, { createdAt: '2026-03-01T10:00:00.000Z' }],
  [{ date: '0000-01-01', updatedAt: '0000-01-01T00:00:00.000Z' }, {}],
  [{ date: '9999-12-31', updatedAt: '9999-12-31T23:59:59.9999999999Z' }, { updatedAt: '9999-12-31T23:59:59.999Z' }],
])('stores %j', async (fields, expectedChanges) => {
  const { client, audition } = await storeAudition(fields);

  expect((await pullAuditions(client)).auditions).toEqual([{ ...audition, ...expectedChanges }]);
});

test.each([
  { id: '1' },
  { project: ' \0' },
  { date: '2026-02-30' },
  { status: 'hired' },
  { updatedAt: 'now' },
  { dueAt: '2026-03-02' },
])('refuses %j', async (fields) => {
  const client = await signInByEmail(await createTestServer());

  expect(getOutcome(await putAudition(client, createAudition(fields)))).toBe('400 invalid_request');
});

test('compares a deletedAt that has an offset as an instant', async () => {
  const { client, audition } = await storeAudition({ updatedAt: '2026-03-01T10:00:00.000Z' });

  await sendDeletion(client, audition.id, '2026-03-01T09:00:00-02:00');

  expect((await pullAuditions(client)).deletions).toEqual([{ id: audition.id, deletedAt: '2026-03-01T11:00:00.000Z' }]);
});

test('treats an id in upper case as the same audition', async () => {
  const { client, audition } = await storeAudition();
  const editedAudition = { ...audition, updatedAt: '2026-03-02T10:00:00.000Z' };

  await putAudition(client, { ...editedAudition, id: audition.id.toUpperCase() });

  expect((await pullAuditions(client)).auditions).toEqual([editedAudition]);
});
