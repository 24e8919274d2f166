import type { AppleIdentityProvider } from './auth/apple-identity-provider';
import type { Mailer } from './auth/mailer';
import type { Database } from './database/database';
import type { ParserPool } from './imports/parser-pool';
import type { ServerKeys } from './keys';
import type { RateLimits } from './limits/rate-limits';
import type { AppleStoreVerifier, GoogleStoreVerifier } from './subscriptions/store-verifier';

/** Services outside this server. Null means that the operator has not configured one. */
export interface Providers {
  mailer: Mailer;
  appleIdentityProvider: AppleIdentityProvider | null;
  storeVerifiers: { apple: AppleStoreVerifier | null; google: GoogleStoreVerifier | null };
}

export interface ServerDependencies extends Providers {
  database: Database;
  keys: ServerKeys;
  parserPool: ParserPool;
  rateLimits: RateLimits;
}
