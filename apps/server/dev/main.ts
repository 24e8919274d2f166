import { createShutdownController, reportFatalError } from '../src/process-lifecycle';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases';
import { printEmailCode } from './dev-log';
import { runDevServer } from './run-dev-server';

async function main(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await runDevServer({
    databaseUrl,
    environment: process.env,
    shutdownSignal: createShutdownController().signal,
    onCodeSent: printEmailCode,
  });
}

await main().catch(reportFatalError);
