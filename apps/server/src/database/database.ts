import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { ConfigurationError } from '../configuration/parse-environment';
import { createTables } from './migrations/0001-create-tables';
import { enablePreparedStatements } from './prepared-statements';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const MIGRATIONS = { '0001-create-tables': createTables };
const CONNECTION_TIMEOUT_MS = 10_000;
// Ends a query on a connection that the network dropped without a TCP reset.
const QUERY_TIMEOUT_MS = 60_000;

/** Without a listener, a dropped connection ends the process. The pool discards it and its query rejects. */
function ignoreConnectionError(): void {}

/** Rejects with a `ConfigurationError` if PostgreSQL does not accept a connection. */
export async function connectPool(databaseUrl: string): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  try {
    await pool.query('select 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { host } = new URL(databaseUrl);
    throw new ConfigurationError(`Cannot connect to PostgreSQL at ${host} (DATABASE_URL): ${String(error)}`);
  }
}

/** Connects and migrates. The migrator holds an advisory lock, so instances can start concurrently. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const pool = enablePreparedStatements(await connectPool(databaseUrl));
  const database = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await database.destroy();
    throw new Error('Database migration failed', { cause: error });
  }
  return database;
}
