// Entry point for the app's and the browser's tests: the dev server on a free loopback port and a new database.
// Start it with a piped stdin. It drops the database on SIGTERM or when stdin closes, as it does if the parent dies.
import { createShutdownController, reportFatalError } from '../src/process-lifecycle';
import { createTemporaryDatabase, dropDatabase } from './databases';
import { runDevServer } from './run-dev-server';

const ENVIRONMENT = {
  LOG_LEVEL: 'error',
  IMPORT_WORKER_COUNT: '1',
  ...process.env,
  HOST: '127.0.0.1',
  PORT: '0',
  EMAIL_CODE_RESEND_INTERVAL_SEC: '0',
};

async function main(): Promise<void> {
  const shutdownController = createShutdownController();
  const databaseUrl = await createTemporaryDatabase();
  process.stdin.once('end', () => shutdownController.abort()).resume();
  try {
    await runDevServer({
      databaseUrl,
      environment: ENVIRONMENT,
      shutdownSignal: shutdownController.signal,
      onListening: (serverUrl) => console.log(`Server listening at ${serverUrl}`),
    });
  } finally {
    process.stdin.destroy();
    await dropDatabase(databaseUrl);
  }
}

await main().catch(reportFatalError);
