import type { Audition, PurchaseSubmission } from '@rehearsal-reader/contracts';
import type { ColumnType, Generated, Selectable } from 'kysely';

/** `pg` returns a `bigint` as a string. */
type BigintColumn = ColumnType<string, number, number | string>;

interface UserTable {
  id: Generated<string>;
  email: string | null;
  created_at: Generated<Date>;
  free_imports_used: Generated<number>;
  /** The latest `access_expires_at` of the user's subscriptions. */
  entitlement_expires_at: Date | null;
  audition_record_count: Generated<number>;
  /** Replaced by every audition write, so a conditional pull needs no second query. */
  audition_list_version: Generated<string>;
}
export type UserRow = Selectable<UserTable>;

interface SubscriptionTable {
  store: PurchaseSubmission['store'];
  environment: 'production' | 'sandbox';
  id: string;
  user_id: string | null;
  access_expires_at: Date | null;
  period_started_at: Generated<Date>;
  observed_at: Generated<Date>;
  is_replaced: Generated<boolean>;
}
export type SubscriptionRow = Selectable<SubscriptionTable>;

export interface Tables {
  users: UserTable;
  deleted_users: { id: string };
  auth_tokens: { token_hash: string; user_id: string; expires_at: Date };
  email_codes: { email_hash: string; code_hash: string; attempt_count: number; expires_at: Date };
  apple_identities: { subject: string; user_id: string; encrypted_refresh_token: string | null };
  rate_limits: { key: string; request_count: number; expires_at: Date };
  single_use_keys: { key: string; expires_at: Date };
  import_records: { user_id: string; id: string; content_hash: string; counted: boolean; created_at: Generated<Date> };
  /** A null `content` is a tombstone, whose `updated_at_ms` is the time of deletion. */
  auditions: {
    user_id: string;
    id: string;
    updated_at_ms: BigintColumn;
    content: Audition | null;
  };
  subscriptions: SubscriptionTable;
}
