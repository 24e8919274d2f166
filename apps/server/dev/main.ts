import { createShutdownController, reportFatalError } from '../src/process-lifecycle';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases';
import { runDevServer } from './run-dev-server';

async function main(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await runDevServer(databaseUrl, process.env, createShutdownController().signal);
}

await main().catch(reportFatalError);
