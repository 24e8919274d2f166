import pg from 'pg';
import type { Database } from './database';

const DEADLOCK_ERROR_CODE = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/**
 * PostgreSQL resolves a deadlock by rolling back one transaction, which this function then repeats. `runQueries` must
 * therefore have no effect outside `transaction`.
 */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await database.transaction().execute(runQueries);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_ERROR_CODE;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
