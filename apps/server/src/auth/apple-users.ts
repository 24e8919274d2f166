import { sql } from 'kysely';
import { findOrCreateUser } from '../account/users';
import type { Database } from '../database/database';
import type { UserRow } from '../database/tables';
import { ApiError } from '../http/api-error';
import { claimSingleUseKey } from '../limits/single-use-keys';
import type { AppleIdentity } from './apple-identity-provider';

/**
 * Returns the user of `identity.subject`, locked until `transaction` ends. A new subject joins the account with its
 * verified email, or creates one.
 */
export async function redeemAppleIdentity(transaction: Database, identity: AppleIdentity): Promise<UserRow> {
  const { subject, verifiedEmail, nonceDigest, expiresAt } = identity;
  if (!(await claimSingleUseKey(transaction, `apple-nonce:${nonceDigest}`, expiresAt))) {
    throw new ApiError('unauthorized', 'nonce has already been used');
  }

  // Concurrent first sign-ins have no row to lock, and would each create a user.
  await sql`select pg_advisory_xact_lock(hashtext(${subject}))`.execute(transaction);
  const linkedUser = await transaction
    .selectFrom('apple_identities')
    .innerJoin('users', 'users.id', 'apple_identities.user_id')
    .selectAll('users')
    .where('subject', '=', subject)
    .forKeyShare('users')
    .executeTakeFirst();
  if (linkedUser) return linkedUser;

  const user = await findOrCreateUser(transaction, verifiedEmail);
  await transaction.insertInto('apple_identities').values({ subject, user_id: user.id }).execute();
  return user;
}
