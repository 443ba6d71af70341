import type { NotificationKind, Role, UnitType } from '@landlord-tenant/domain';
import type {
  Expression,
  ExpressionBuilder,
  Kysely,
  SelectQueryBuilder,
  SqlBool,
  Transaction,
} from 'kysely';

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
  /** Tells a repeated request from one for a new code. */
  id: string;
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
  /** Indexed only where there is a meter reading. Find a unit's other logs through its tenancies. */
  unit_id: string;
  tenancy_id: string;
  period_start: string;
  period_end: string;
  /** JSON: the log's own copy of its figures. */
  lines: string;
  currency: string;
  prev_reading: string | null;
  curr_reading: string | null;
  amount_due: string;
  amount_paid: string;
  paid_on: string;
  method: 'cash' | 'bank' | 'other';
  note: string | null;
  receipt_file_id: string | null;
  /** Null once that account is deleted. */
  created_by: string | null;
  creator_role: Role;
  status: 'pending' | 'confirmed' | 'rejected';
  reject_reason: string | null;
  /** When it was made, or last resubmitted. */
  submitted_at: string;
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
  landlord_name: string;
  tenant_name: string;
  unit_name: string;
  property_name: string;
  property_address: string | null;
  prev_reading: string | null;
  curr_reading: string | null;
  period_start: string;
  period_end: string;
  /** JSON: the invoice's own copy of its figures. */
  lines: string;
  total: string;
  currency: string;
  state: 'draft' | 'issued';
  replaces_invoice_id: string | null;
  replaces_number: string | null;
  issued_on: string | null;
  created_at: string;
}

/** Apart from the invoices, so that deleting one frees no number. */
export interface InvoiceCounterRow {
  owner_id: string;
  count: number;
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
  /** Null while unshared. A former tenant sees the file if this is not after their last day. */
  shared_from: string | null;
  uploaded_by: string | null;
  created_at: string;
}

/** Bytes that may be on disk with no record: an upload under way, or a deletion to finish. */
export interface LooseFileRow {
  object_key: string;
  remove_after: string;
}

export interface NotificationRow {
  id: string;
  user_id: string;
  /** Unique for its user, which is what sends a reminder only once. */
  key: string;
  kind: NotificationKind;
  role: Role;
  ref_id: string;
  tenancy_id: string;
  unit_id: string;
  property_id: string;
  title: string;
  body: string;
  read: Flag;
  created_at: string;
}

/** The last day whose reminders have all gone out in a time zone. */
export interface ReminderSweepRow {
  time_zone: string;
  day: string;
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
  invoice_counters: InvoiceCounterRow;
  files: FileRow;
  loose_files: LooseFileRow;
  notifications: NotificationRow;
  reminder_sweeps: ReminderSweepRow;
}

/** A condition to pass to `where`. */
export type Filter<Table extends keyof Tables> = (
  eb: ExpressionBuilder<Tables, Table>
) => Expression<SqlBool>;

export type Query<Table extends keyof Tables, Row> = SelectQueryBuilder<Tables, Table, Row>;

export type Database = Kysely<Tables>;

/** Inside a transaction, use only this handle: on SQLite the outer one would wait for ever. */
export type Trx = Transaction<Tables>;
