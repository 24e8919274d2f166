import { randomUUID } from 'node:crypto';
import { auditionSchema } from '@rehearsal-reader/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAudition, pullAuditions, putAudition, sendDeletion } from '../../test/auditions';
import { signInByEmail } from '../../test/test-client';
import { createTestServer } from '../../test/test-server';

const instantArbitrary = fc
  .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());
const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom('\0', '\ud800', '\udfff', '\\', '"', "'"),
    fc.string({ unit: 'binary', maxLength: 2 }),
  ),
});

test('returns every schema-valid audition as the schema parses it', async () => {
  const client = await signInByEmail(await createTestServer());
  const fieldsArbitrary = fc.record({
    date: instantArbitrary.map((instant) => instant.slice(0, 10)),
    role: textArbitrary,
    notes: textArbitrary,
    scriptId: fc.option(fc.uuid()),
    createdAt: instantArbitrary,
    updatedAt: instantArbitrary,
  });

  await fc.assert(
    fc.asyncProperty(fieldsArbitrary, async (fields) => {
      const audition = createAudition(fields);

      await putAudition(client, audition);

      expect((await pullAuditions(client)).auditions).toContainEqual(auditionSchema.parse(audition));
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('keeps only the latest of concurrent edits and deletions', async () => {
  const client = await signInByEmail(await createTestServer());
  const sendEdit = (sender, id, instant) => putAudition(sender, createAudition({ id, updatedAt: instant }));
  const writeArbitrary = fc.record({ sendWrite: fc.constantFrom(sendEdit, sendDeletion), instant: instantArbitrary });

  await fc.assert(
    fc.asyncProperty(fc.array(writeArbitrary, { minLength: 1, maxLength: 5 }), async (writes) => {
      const id = randomUUID();

      await Promise.all(writes.map(({ sendWrite, instant }) => sendWrite(client, id, instant)));

      const { auditions, deletions } = await pullAuditions(client);
      const records = [...auditions, ...deletions].filter((record) => record.id === id);
      const latestInstant = writes
        .map(({ instant }) => instant)
        .sort()
        .at(-1);
      expect(records.map((record) => record.updatedAt ?? record.deletedAt)).toEqual([latestInstant]);
    }),
    { seed: 7, numRuns: 30 },
  );
});
