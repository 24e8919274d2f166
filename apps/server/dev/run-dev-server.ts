import cors from '@fastify/cors';
import { EMAIL_CODE_RESEND_INTERVAL_SEC } from '@rehearsal-reader/contracts';
import { z } from 'zod';
import { commonVariablesSchema, parseEnvironment } from '../src/configuration/parse-environment';
import { createServer } from '../src/create-server';
import { openDatabase } from '../src/database/database';
import { HOUR_MS, SECOND_MS } from '../src/durations';
import { startParserPool } from '../src/imports/parser-pool';
import { deriveKeys } from '../src/keys';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '../src/limits/rate-limits';
import { serveUntilShutdown } from '../src/process-lifecycle';
import { formatLogLine } from './dev-log';
import { registerDevRoutes } from './dev-routes';
import { createFakeAppleIdentityProvider } from './fake-apple-identity-provider';
import { createFakeMailer } from './fake-mailer';
import { createFakeStoreVerifiers } from './fake-store-verifiers';

// A constant, so that tokens survive a restart.
const DEV_SERVER_SECRET = 'development';
const HIGH_RATE_LIMIT = { maxCount: 1_000_000, windowMs: HOUR_MS };

const devVariablesSchema = commonVariablesSchema.extend({
  EMAIL_CODE_RESEND_INTERVAL_SEC: z.coerce.number().min(0).default(EMAIL_CODE_RESEND_INTERVAL_SEC),
});

function createDevRateLimits(resendIntervalSec: number): RateLimits {
  return {
    ...DEFAULT_RATE_LIMITS,
    emailCodeResend: { maxCount: 1, windowMs: resendIntervalSec * SECOND_MS },
    emailCodesPerIp: HIGH_RATE_LIMIT,
    emailCodesPerAddress: HIGH_RATE_LIMIT,
    signInsPerIp: HIGH_RATE_LIMIT,
    importsPerUser: HIGH_RATE_LIMIT,
    purchasesPerUser: HIGH_RATE_LIMIT,
  };
}

interface DevServerOptions {
  databaseUrl: string;
  environment: NodeJS.ProcessEnv;
  shutdownSignal: AbortSignal;
  onCodeSent?: (email: string, code: string) => void;
  onListening?: (serverUrl: string) => void;
}

/** Runs the server with fake providers, CORS and the `/dev` routes. Resolves after it has shut down. */
export async function runDevServer(options: DevServerOptions): Promise<void> {
  const { databaseUrl, environment, shutdownSignal, onCodeSent, onListening } = options;
  const variables = parseEnvironment(devVariablesSchema, environment);
  const dependencies = {
    database: await openDatabase(databaseUrl),
    keys: deriveKeys(DEV_SERVER_SECRET),
    parserPool: await startParserPool({ workerCount: variables.IMPORT_WORKER_COUNT }),
    rateLimits: createDevRateLimits(variables.EMAIL_CODE_RESEND_INTERVAL_SEC),
    mailer: createFakeMailer(onCodeSent),
    appleIdentityProvider: createFakeAppleIdentityProvider(),
    storeVerifiers: createFakeStoreVerifiers(),
  };
  const logStream = { write: (line: string) => process.stdout.write(formatLogLine(line)) };
  const server = createServer(dependencies, { logger: { level: variables.LOG_LEVEL, stream: logStream } });
  await server.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
  });
  registerDevRoutes(server, dependencies);

  await serveUntilShutdown(server, dependencies, {
    host: variables.HOST,
    port: variables.PORT,
    shutdownSignal,
    onListening,
  });
}
