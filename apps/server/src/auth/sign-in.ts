import type { SignInResponse } from '@rehearsal-reader/contracts';
import { serializeUser } from '../account/users';
import type { Database } from '../database/database';
import { runTransaction } from '../database/run-transaction';
import type { UserRow } from '../database/tables';
import type { ServerDependencies } from '../server-dependencies';
import { issueToken } from './auth-tokens';

/** `resolveUser` must lock the row that it returns, so that a concurrent account deletion waits for the new token. */
export function signInUser(
  { database, keys }: Pick<ServerDependencies, 'database' | 'keys'>,
  resolveUser: (transaction: Database) => Promise<UserRow>,
): Promise<SignInResponse> {
  return runTransaction(database, async (transaction) => {
    const user = await resolveUser(transaction);
    return { token: await issueToken({ database: transaction, keys }, user.id), user: serializeUser(user) };
  });
}
