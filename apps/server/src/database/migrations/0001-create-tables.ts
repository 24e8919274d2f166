import { sql, type Migration } from 'kysely';

export const createTables: Migration = {
  async up(database) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        email text unique,
        created_at timestamptz not null default now(),
        free_imports_used integer not null default 0,
        entitlement_expires_at timestamptz,
        audition_record_count integer not null default 0
          constraint audition_record_limit check (audition_record_count <= 10000),
        audition_list_version uuid not null default gen_random_uuid()
      );

      create table deleted_users (id uuid primary key);

      create table auth_tokens (
        token_hash text primary key,
        user_id uuid not null references users on delete cascade,
        expires_at timestamptz not null
      );
      create index on auth_tokens (user_id);

      create table email_codes (
        email_hash text primary key,
        code_hash text not null,
        attempt_count integer not null,
        expires_at timestamptz not null
      );

      create table apple_identities (
        subject text primary key,
        user_id uuid not null references users on delete cascade,
        encrypted_refresh_token text
      );
      create index on apple_identities (user_id);

      -- Unlogged, so that counting a request does not wait for the disk. A database crash resets the counters.
      create unlogged table rate_limits (
        key text primary key,
        request_count integer not null,
        expires_at timestamptz not null
      );

      create table single_use_keys (key text primary key, expires_at timestamptz not null);

      create table import_records (
        user_id uuid not null references users on delete cascade,
        id uuid not null,
        content_hash text not null,
        counted boolean not null,
        created_at timestamptz not null default now(),
        primary key (user_id, id)
      );

      create table auditions (
        user_id uuid not null references users on delete cascade,
        id uuid not null,
        updated_at_ms bigint not null,
        content json,
        primary key (user_id, id)
      );

      create table subscriptions (
        store text not null,
        environment text not null,
        id text not null,
        user_id uuid references users on delete set null,
        access_expires_at timestamptz,
        period_started_at timestamptz not null default 'epoch',
        observed_at timestamptz not null default 'epoch',
        is_replaced boolean not null default false,
        primary key (store, environment, id)
      );
      create index on subscriptions (user_id);
    `.execute(database);
  },
};
