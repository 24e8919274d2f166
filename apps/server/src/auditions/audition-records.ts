// The server never queries an audition's fields, so it stores the validated record as JSON. No `date` or
// `timestamptz` conversion applies: a date cannot shift with a time zone or fall outside PostgreSQL's range.
import { MAX_AUDITION_RECORD_COUNT, type Audition, type AuditionDeletion } from '@rehearsal-reader/contracts';
import { sql } from 'kysely';
import pg from 'pg';
import { createAccountDeletedError } from '../account/users';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';

interface AuditionRecord {
  id: string;
  updatedAt: string;
  content: Audition | null;
}

type Tombstone = [id: string, deletedAtMs: number];

function convertWriteError(error: unknown, userId: string): unknown {
  if (!(error instanceof pg.DatabaseError)) return error;
  if (error.constraint === 'audition_record_limit') {
    return new ApiError(
      'audition_limit',
      `The account has MAX_AUDITION_RECORD_COUNT ${MAX_AUDITION_RECORD_COUNT} records`,
    );
  }
  // `user_id` is null when the account was deleted after the request was authenticated.
  return error.column === 'user_id' ? createAccountDeletedError(userId) : error;
}

/**
 * One atomic statement, in which the stored row wins a tie. It locks the user's row first, as account deletion does,
 * so the two cannot deadlock. `xmax` is 0 for an inserted row and nonzero for an updated one.
 */
async function upsertRecord(database: Database, userId: string, record: AuditionRecord): Promise<void> {
  try {
    await sql`
      with written as (
        insert into auditions (user_id, id, updated_at_ms, content)
        values (
          (select id from users where id = ${userId} for no key update),
          ${record.id}, ${Date.parse(record.updatedAt)}, ${record.content}
        )
        on conflict (user_id, id) do update
          set updated_at_ms = excluded.updated_at_ms, content = excluded.content
          where auditions.updated_at_ms < excluded.updated_at_ms
        returning user_id, xmax = 0 as is_inserted
      )
      update users
      set audition_record_count = audition_record_count + written.is_inserted::integer,
        audition_list_version = gen_random_uuid()
      from written
      where users.id = written.user_id
    `.execute(database);
  } catch (error) {
    throw convertWriteError(error, userId);
  }
}

export function saveAudition(database: Database, userId: string, audition: Audition): Promise<void> {
  return upsertRecord(database, userId, { id: audition.id, updatedAt: audition.updatedAt, content: audition });
}

export function deleteAudition(database: Database, userId: string, { id, deletedAt }: AuditionDeletion): Promise<void> {
  return upsertRecord(database, userId, { id, updatedAt: deletedAt, content: null });
}

/** Returns an `AuditionList` as JSON text. The stored auditions are concatenated, and never parsed. */
export async function readAuditionListJson(database: Database, userId: string): Promise<string> {
  const { joinedAuditions, tombstones } = await database
    .selectFrom('auditions')
    .select([
      sql<string | null>`string_agg(content::text, ',')`.as('joinedAuditions'),
      sql<Tombstone[] | null>`json_agg(json_build_array(id, updated_at_ms)) filter (where content is null)`.as(
        'tombstones',
      ),
    ])
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  const deletions = (tombstones ?? []).map(([id, deletedAtMs]) => ({ id, deletedAt: new Date(deletedAtMs) }));
  return `{"auditions":[${joinedAuditions ?? ''}],"deletions":${JSON.stringify(deletions)}}`;
}
