import { createProviders } from './configuration/create-providers';
import { readProductionConfiguration } from './configuration/production-configuration';
import { createServer } from './create-server';
import { openDatabase } from './database/database';
import { startParserPool } from './imports/parser-pool';
import { deriveKeys } from './keys';
import { DEFAULT_RATE_LIMITS } from './limits/rate-limits';
import { createShutdownController, reportFatalError, serveUntilShutdown } from './process-lifecycle';

async function main(): Promise<void> {
  const configuration = readProductionConfiguration(process.env);
  const dependencies = {
    ...createProviders(configuration, fetch),
    database: await openDatabase(configuration.DATABASE_URL),
    keys: deriveKeys(configuration.SERVER_SECRET),
    parserPool: await startParserPool({ workerCount: configuration.IMPORT_WORKER_COUNT }),
    rateLimits: DEFAULT_RATE_LIMITS,
  };
  const server = createServer(dependencies, {
    logger: { level: configuration.LOG_LEVEL },
    trustProxy: configuration.TRUSTED_PROXIES,
  });
  await serveUntilShutdown(server, dependencies, {
    host: configuration.HOST,
    port: configuration.PORT,
    shutdownSignal: createShutdownController().signal,
  });
}

await main().catch(reportFatalError);
