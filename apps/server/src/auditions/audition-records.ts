// The server never queries an audition's fields, so it stores the validated record as JSON. No `date` or
// `timestamptz` conversion applies: a date cannot shift with a time zone or fall outside PostgreSQL's range.
import {
  MAX_AUDITION_RECORD_COUNT,
  type Audition,
  type AuditionDeletion,
  type AuditionList,
} from '@rehearsal-reader/contracts';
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

/** ISO 8601 allows any number of fractional digits. Sync compares milliseconds. */
function normalizeInstant(instant: string): string {
  return new Date(instant).toISOString();
}

export function saveAudition(database: Database, userId: string, audition: Audition): Promise<void> {
  const content = {
    ...audition,
    createdAt: normalizeInstant(audition.createdAt),
    updatedAt: normalizeInstant(audition.updatedAt),
  };
  return upsertRecord(database, userId, { id: audition.id, updatedAt: audition.updatedAt, content });
}

export function deleteAudition(database: Database, userId: string, { id, deletedAt }: AuditionDeletion): Promise<void> {
  return upsertRecord(database, userId, { id, updatedAt: deletedAt, content: null });
}

export async function listAuditions(database: Database, userId: string): Promise<AuditionList> {
  const rows = await database
    .selectFrom('auditions')
    .select(['id', 'updated_at_ms', 'content'])
    .where('user_id', '=', userId)
    .execute();
  const list: AuditionList = { auditions: [], deletions: [] };
  for (const { id, updated_at_ms: updatedAtMs, content } of rows) {
    if (content) list.auditions.push(content);
    else list.deletions.push({ id, deletedAt: new Date(Number(updatedAtMs)).toISOString() });
  }
  return list;
}
