import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from '../src/configuration/parse-environment';
import { connectPool } from '../src/database/connection-pool';

const databaseVariablesSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default('postgres://postgres:postgres@127.0.0.1:5432/rehearsal_reader_dev'),
});

export function getDevDatabaseUrl(): string {
  return parseEnvironment(databaseVariablesSchema, process.env).DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the maintenance database of the server at `databaseUrl`. */
async function runMaintenanceQuery(databaseUrl: string, statement: string, values?: string[]): Promise<pg.QueryResult> {
  const pool = await connectPool(replaceDatabaseName(databaseUrl, 'postgres'));
  return pool.query(statement, values).finally(() => pool.end());
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const statement = 'select from pg_database where datname = $1';
  const { rowCount } = await runMaintenanceQuery(databaseUrl, statement, [getDatabaseName(databaseUrl)]);
  return rowCount === 1;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runMaintenanceQuery(databaseUrl, `create database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`);
  } catch (error) {
    // Checking afterwards also covers another process that creates the database concurrently.
    if (!(await hasDatabase(databaseUrl))) throw error;
  }
}

/** Names a database that does not exist yet, on the development PostgreSQL server. */
export function createTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(getDevDatabaseUrl(), `rehearsal_reader_test_${randomUUID().replaceAll('-', '')}`);
}

/** Returns the URL of the new database. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${databaseName} with (force)`);
}
