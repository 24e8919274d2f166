import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { ConfigurationError } from '../configuration/parse-environment';
import { getStatementName } from './statement-names';

const CONNECTION_TIMEOUT_MS = 10_000;
// Ends a query on a connection that the network dropped without a TCP reset.
export const QUERY_TIMEOUT_MS = 60_000;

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

function createKyselyClient(client: pg.PoolClient): PostgresPoolClient {
  let isUnresponsive = false;

  async function runQuery(text: string, values: unknown[]): Promise<unknown> {
    try {
      return await client.query({ text, values, name: getStatementName(text, values) });
    } catch (error) {
      // Only a `DatabaseError` is an answer. After a timeout, `pg` queues every later query behind the unanswered one.
      if (!(error instanceof pg.DatabaseError)) isUnresponsive = true;
      throw error;
    }
  }

  return {
    // The other overload takes a cursor, which Kysely passes only if the dialect has a `cursor` option.
    query: runQuery as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(isUnresponsive || shouldDestroy),
  };
}

/** Adapts `pool` for Kysely. It prepares statements, and never reuses a connection whose query timed out. */
export function createKyselyPool(pool: pg.Pool): PostgresPool {
  return { connect: async () => createKyselyClient(await pool.connect()), end: () => pool.end() };
}
