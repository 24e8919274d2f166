// Apple requires an app to revoke its grant when an account is deleted. A stored grant is an encrypted refresh token.
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Database } from '../database/database';
import { requireProvider } from '../http/api-error';
import type { ServerDependencies } from '../server-dependencies';
import type { AppleIdentityProvider } from './apple-identity-provider';

export function getAppleIdentityProvider(dependencies: ServerDependencies): AppleIdentityProvider {
  return requireProvider(dependencies.appleIdentityProvider, 'Sign in with Apple');
}

export async function storeAppleGrant(
  dependencies: ServerDependencies,
  subject: string,
  authorizationCode: string,
): Promise<void> {
  const identityProvider = getAppleIdentityProvider(dependencies);
  const refreshToken = await identityProvider.exchangeAuthorizationCode(authorizationCode);
  const encryptedRefreshToken = await new CompactEncrypt(Buffer.from(refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(dependencies.keys.encryptionKey);
  const { numUpdatedRows: updatedRowCount } = await dependencies.database
    .updateTable('apple_identities')
    .set({ encrypted_refresh_token: encryptedRefreshToken })
    .where('subject', '=', subject)
    .executeTakeFirstOrThrow();
  // The account was deleted during the exchange, so its deletion could not revoke this grant.
  if (updatedRowCount === 0n) await identityProvider.revokeRefreshToken(refreshToken);
}

export async function listAppleGrants(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('apple_identities')
    .select('encrypted_refresh_token')
    .where('user_id', '=', userId)
    .execute();
  return rows.flatMap((row) => row.encrypted_refresh_token ?? []);
}

export async function revokeAppleGrant(dependencies: ServerDependencies, encryptedRefreshToken: string): Promise<void> {
  const { plaintext } = await compactDecrypt(encryptedRefreshToken, dependencies.keys.encryptionKey);
  await getAppleIdentityProvider(dependencies).revokeRefreshToken(new TextDecoder().decode(plaintext));
}
