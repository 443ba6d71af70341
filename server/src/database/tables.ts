import type { Role, UnitType } from '@landlord-tenant/domain';
import type { Kysely, Transaction } from 'kysely';

// Columns are the kinds that SQLite and PostgreSQL read back alike: dates, timestamps, decimals
// and JSON are text, and a flag is 0 or 1. A `_folded` column is its neighbour without case or
// accents, for search.
export type Flag = 0 | 1;

export const toFlag = (isSet: boolean): Flag => (isSet ? 1 : 0);

export interface AccountRow {
  id: string;
  /** In lower case. */
  email: string;
  password_hash: string;
  display_name: string;
  phone: string | null;
  active_role: Role | null;
  push_token: string | null;
  time_zone: string;
  notifications_enabled: Flag;
  created_at: string;
}

export interface SessionRow {
  token_hash: string;
  account_id: string;
  created_at: string;
}

export interface AttemptRow {
  key: string;
  failures: number;
  expires_at: string;
}

export interface PropertyRow {
  id: string;
  owner_id: string;
  name: string;
  /** Sorts names naturally. */
  name_key: string;
  address: string | null;
  notes: string | null;
  /** JSON: the landlord's own order of floors, bottom to top. Empty for the default order. */
  floor_order: string;
  /** Counts edits of the fields above, to refuse a stale one. */
  version: number;
  /** Replaced by every write to the property or to anything in it. */
  revision: string;
  created_at: string;
  deleted_at: string | null;
}

export interface UnitRecord {
  id: string;
  owner_id: string;
  property_id: string;
  parent_unit_id: string | null;
  label: string;
  label_folded: string;
  type: UnitType;
  floor_label: string | null;
  /** Equal for floor labels that name one floor. Empty for a unit with no floor. */
  floor_key: string;
  /** JSON: the dated terms, always read and written whole. */
  terms_history: string;
  version: number;
  created_at: string;
  deleted_at: string | null;
  /** Set on a part that went to the Deleted list with its whole, and so comes back with it. */
  deleted_with_whole: Flag;
}

export interface TenancyRow {
  id: string;
  owner_id: string;
  property_id: string;
  unit_id: string;
  tenant_name: string;
  tenant_name_folded: string;
  tenant_phone: string | null;
  tenant_email: string | null;
  id_note: string | null;
  tenant_user_id: string | null;
  start_date: string;
  end_date: string | null;
  billing_start: string | null;
  state: 'active' | 'ended';
  ended_at: string | null;
  version: number;
  created_at: string;
}

export interface InviteCodeRow {
  code: string;
  tenancy_id: string;
  expires_at: string;
  voided_at: string | null;
  used_by: string | null;
  used_at: string | null;
  created_at: string;
}

export interface RentLogRecord {
  id: string;
  owner_id: string;
  unit_id: string;
  tenancy_id: string;
  period_start: string;
  period_end: string;
  /** JSON: the log's own copy of the terms that priced it. */
  terms: string;
  prev_reading: string | null;
  curr_reading: string | null;
  amount_due: string;
  amount_paid: string;
  paid_on: string;
  method: 'cash' | 'bank' | 'other';
  note: string | null;
  created_by: string | null;
  creator_role: Role;
  status: 'pending' | 'confirmed' | 'rejected';
  reject_reason: string | null;
  reviewed_at: string | null;
  corrects_log_id: string | null;
  superseded_by: string | null;
  created_at: string;
}

export interface InvoiceRecord {
  id: string;
  owner_id: string;
  unit_id: string;
  tenancy_id: string;
  number: string;
  period_start: string;
  period_end: string;
  /** JSON: the invoice's own copy of its figures. */
  lines: string;
  total: string;
  currency: string;
  state: 'draft' | 'issued';
  replaces_invoice_id: string | null;
  issued_at: string | null;
  created_at: string;
}

export interface FileRow {
  id: string;
  owner_id: string;
  parent_type: 'unit' | 'tenancy' | 'rent_log';
  parent_id: string;
  /** The unit and the tenancy that the parent is or belongs to, so that deletions cascade. */
  unit_id: string;
  tenancy_id: string | null;
  kind: 'photo' | 'document';
  name: string;
  object_key: string;
  mime: string;
  size_bytes: number;
  shared_with_tenant: Flag;
  created_at: string;
}

export interface Tables {
  accounts: AccountRow;
  sessions: SessionRow;
  attempts: AttemptRow;
  properties: PropertyRow;
  units: UnitRecord;
  tenancies: TenancyRow;
  invite_codes: InviteCodeRow;
  rent_logs: RentLogRecord;
  invoices: InvoiceRecord;
  files: FileRow;
}

export type Database = Kysely<Tables>;

/** Inside a transaction, use only this handle: on SQLite the outer one would wait for ever. */
export type Trx = Transaction<Tables>;
