import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createTestServer } from '../../test/test-server';
import { runTransaction } from './run-transaction';

const raiseDeadlock = (transaction) => sql`do $$ begin raise deadlock_detected; end $$`.execute(transaction);

test('repeats a transaction that a deadlock rolled back', async () => {
  const { database } = await createTestServer();
  const runQueries = vi.fn().mockImplementationOnce(raiseDeadlock).mockResolvedValue('committed');

  expect(await runTransaction(database, runQueries)).toBe('committed');
});

test('rejects when every attempt deadlocks', async () => {
  const { database } = await createTestServer();

  await expect(runTransaction(database, raiseDeadlock)).rejects.toThrow('deadlock_detected');
});

test('does not repeat a transaction after another error', async () => {
  const { database } = await createTestServer();
  const runQueries = vi.fn().mockRejectedValueOnce(new Error('Refused')).mockResolvedValue('committed');

  await expect(runTransaction(database, runQueries)).rejects.toThrow('Refused');
});
