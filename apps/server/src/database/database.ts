import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { connectPool, createKyselyPool } from './connection-pool';
import { createTables } from './migrations/0001-create-tables';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const MIGRATIONS = { '0001-create-tables': createTables };

/** Connects and migrates. The migrator holds an advisory lock, so instances can start concurrently. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const pool = createKyselyPool(await connectPool(databaseUrl));
  const database = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await database.destroy();
    throw new Error('Database migration failed', { cause: error });
  }
  return database;
}
