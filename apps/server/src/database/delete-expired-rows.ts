import type { FastifyInstance } from 'fastify';
import { HOUR_MS } from '../durations';
import type { Database } from './database';

const EXPIRING_TABLES = ['auth_tokens', 'email_codes', 'rate_limits', 'single_use_keys'] as const;

export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expires_at', '<', new Date()).execute();
  }
}

export function scheduleExpiredRowDeletion(server: FastifyInstance, database: Database): void {
  const timer = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => server.log.error(error, 'Deleting expired rows failed'));
  }, HOUR_MS);
  server.addHook('onClose', () => clearInterval(timer));
}
