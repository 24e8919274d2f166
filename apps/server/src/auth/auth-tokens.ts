import { randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { CompiledQuery } from 'kysely';
import { createAccountDeletedError } from '../account/users';
import type { Database } from '../database/database';
import type { UserRow } from '../database/tables';
import { DAY_MS, getDateAfter } from '../durations';
import { ApiError } from '../http/api-error';
import { computeKeyedHash } from '../keys';
import type { ServerDependencies } from '../server-dependencies';

const TOKEN_ALGORITHM = 'HS256';
// An actor can go months between auditions.
const TOKEN_IDLE_LIFETIME_MS = 180 * DAY_MS;
const TOKEN_EXTENSION_INTERVAL_MS = DAY_MS;

// Every request runs this query, so it bypasses the query builder. It lists the columns, because `*` is not prepared.
const TOKEN_USER_SQL = `
  select id, email, created_at, free_imports_used, entitlement_expires_at, audition_record_count,
    audition_list_version, expires_at as token_expires_at
  from auth_tokens join users on users.id = auth_tokens.user_id
  where token_hash = $1
`;
type TokenUserRow = UserRow & { token_expires_at: Date };

type TokenDependencies = Pick<ServerDependencies, 'database' | 'keys'>;

export interface Authentication {
  user: UserRow;
  tokenHash: string;
}

/** The token has no `exp` claim: its expiry is in its row, where use extends it. */
export async function issueToken({ database, keys }: TokenDependencies, userId: string): Promise<string> {
  const token = await new SignJWT()
    .setProtectedHeader({ alg: TOKEN_ALGORITHM })
    .setSubject(userId)
    .setJti(randomUUID())
    .sign(keys.signingKey);
  await database
    .insertInto('auth_tokens')
    .values({
      token_hash: computeKeyedHash(keys, token),
      user_id: userId,
      expires_at: getDateAfter(TOKEN_IDLE_LIFETIME_MS),
    })
    .execute();
  return token;
}

export async function revokeToken(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('auth_tokens').where('token_hash', '=', tokenHash).execute();
}

/** `account_deleted` makes a phone erase its data, so it requires a valid signature and a recorded deletion. */
async function createRefusalError({ database, keys }: TokenDependencies, token: string): Promise<ApiError> {
  const verifiedToken = await jwtVerify(token, keys.signingKey, { algorithms: [TOKEN_ALGORITHM] }).catch(() => null);
  const userId = verifiedToken?.payload.sub;
  if (userId === undefined) return new ApiError('unauthorized', 'The token has no valid signature');

  const deletedUser = await database
    .selectFrom('deleted_users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return deletedUser
    ? createAccountDeletedError(userId)
    : new ApiError('unauthorized', 'The token is expired or revoked');
}

/**
 * Costs one primary-key query. The key is an HMAC of the whole token, so a matching row proves that this server
 * issued it, and the slower JWT verification runs only to explain a refusal.
 */
export async function authenticateToken(dependencies: TokenDependencies, token: string): Promise<Authentication> {
  const { database, keys } = dependencies;
  const tokenHash = computeKeyedHash(keys, token);
  const { rows } = await database.executeQuery<TokenUserRow>(CompiledQuery.raw(TOKEN_USER_SQL, [tokenHash]));
  const [row] = rows;
  if (!row || row.token_expires_at <= new Date()) throw await createRefusalError(dependencies, token);

  if (row.token_expires_at < getDateAfter(TOKEN_IDLE_LIFETIME_MS - TOKEN_EXTENSION_INTERVAL_MS)) {
    await database
      .updateTable('auth_tokens')
      .set({ expires_at: getDateAfter(TOKEN_IDLE_LIFETIME_MS) })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return { user: row, tokenHash };
}
