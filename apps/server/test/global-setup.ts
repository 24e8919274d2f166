import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases';

declare module 'vitest' {
  interface ProvidedContext {
    /** Tests share this database. Each test has its own users and IP addresses. */
    sharedDatabaseUrl: string;
  }
}

export default async function setUpSharedDatabase(project: TestProject): Promise<() => Promise<void>> {
  const databaseUrl = await createTemporaryDatabase();
  project.provide('sharedDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
