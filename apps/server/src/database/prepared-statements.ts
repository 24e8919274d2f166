import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/**
 * SQL without parameters can hold several statements, which PostgreSQL cannot prepare. A prepared `select *` would
 * fail after a newer instance adds a column.
 */
function isPreparable(text: string, values: unknown[]): boolean {
  return values.length > 0 && !text.includes('*');
}

/**
 * Names each statement, so that a connection parses and plans it once. For this server's queries, planning costs more
 * than execution. A connection keeps every name, so SQL text must never vary with a request's content.
 */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string {
    const name = namesByText.get(text) ?? `statement_${namesByText.size}`;
    namesByText.set(text, name);
    return name;
  }

  return {
    async connect() {
      const client = await pool.connect();
      const runQuery = (text: string, values: unknown[]): unknown =>
        client.query({ text, values, name: isPreparable(text, values) ? getStatementName(text) : undefined });
      return {
        // The other overload takes a cursor, which Kysely passes only if the dialect has a `cursor` option.
        query: runQuery as PostgresPoolClient['query'],
        release: (shouldDestroy) => client.release(shouldDestroy),
      };
    },
    end: () => pool.end(),
  };
}
