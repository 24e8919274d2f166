import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerDependencies } from '../server-dependencies';
import { ApiError } from './api-error';
import { ERROR_RESPONSES, type ApiServer } from './route-schemas';

const healthSchema = z.object({ status: z.literal('ok') });

export function registerHealthRoute(server: ApiServer, { database }: ServerDependencies): void {
  server.get(
    '/health',
    { schema: { summary: 'Check that the database answers', response: { 200: healthSchema, ...ERROR_RESPONSES } } },
    async () => {
      try {
        await sql`select 1`.execute(database);
        return { status: 'ok' as const };
      } catch (error) {
        throw new ApiError('server_busy', 'The database does not answer', { cause: error });
      }
    },
  );
}
