import { inject, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases';
import { createFakeAppleIdentityProvider } from '../dev/fake-apple-identity-provider';
import { createFakeMailer, type FakeMailer } from '../dev/fake-mailer';
import { createFakeStoreVerifiers } from '../dev/fake-store-verifiers';
import { createServer } from '../src/create-server';
import { openDatabase, type Database } from '../src/database/database';
import type { ApiServer } from '../src/http/route-schemas';
import type { ParserPool } from '../src/imports/parser-pool';
import { deriveKeys } from '../src/keys';
import { DEFAULT_RATE_LIMITS } from '../src/limits/rate-limits';
import type { ServerDependencies } from '../src/server-dependencies';

export interface TestServer {
  instance: ApiServer;
  database: Database;
  mailer: FakeMailer;
  logLines: string[];
}

type TestServerOptions = Partial<ServerDependencies> & { databaseUrl?: string };

// Starting a worker takes about a second, so only the tests that import a script pass a real pool.
const UNAVAILABLE_PARSER_POOL: ParserPool = {
  parseScript: () => Promise.reject(new Error('createTestServer was called without parserPool')),
  close: () => Promise.resolve(),
};

/** One server instance with the production limits. It closes when the current test finishes. */
export async function createTestServer({ databaseUrl, ...overrides }: TestServerOptions = {}): Promise<TestServer> {
  const database = await openDatabase(databaseUrl ?? inject('sharedDatabaseUrl'));
  const mailer = createFakeMailer();
  const logLines: string[] = [];
  const instance = createServer(
    {
      database,
      mailer,
      keys: deriveKeys('test'),
      parserPool: UNAVAILABLE_PARSER_POOL,
      rateLimits: DEFAULT_RATE_LIMITS,
      appleIdentityProvider: createFakeAppleIdentityProvider(),
      storeVerifiers: createFakeStoreVerifiers(),
      ...overrides,
    },
    { logger: { level: 'debug', stream: { write: (line) => logLines.push(line) } } },
  );
  onTestFinished(async () => {
    instance.server.closeAllConnections();
    await instance.close();
    await database.destroy();
  });
  return { instance, database, mailer, logLines };
}

/** For a test that needs a real connection. Returns the URL. */
export function listenOnLoopback({ instance }: TestServer): Promise<string> {
  return instance.listen({ host: '127.0.0.1', port: 0 });
}

/** For a test that would disturb other users of the shared database. Returns the URL. */
export async function createExclusiveDatabase(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
