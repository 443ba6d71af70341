import type { Page, RentLog, RentLogQuery } from '@landlord-tenant/domain';

import { sql } from 'kysely';
import { recordsVisibleTo } from '../access/record-lists';
import { tenancyVisibleTo, type SeenBy } from '../access/standing';
import { prepared } from '../database/prepared';
import type { Database, RentLogRecord, TenancyRow } from '../database/tables';
import type { Caller } from '../http/context';
import { found } from '../http/failures';
import { readPage } from '../http/paging';
import {
  namedTenancies,
  presentNames,
  type NameColumns,
  type TenancyQuery,
} from '../tenancies/names';

// prettier-ignore
const LOG_COLUMNS = [
  'id', 'period_start', 'period_end', 'prev_reading', 'curr_reading', 'lines', 'currency',
  'amount_due', 'amount_paid', 'paid_on', 'method', 'note', 'receipt_file_id', 'created_by',
  'creator_role', 'status', 'reject_reason', 'reviewed_at', 'corrects_log_id', 'superseded_by',
  'created_at',
] as const;

type NamedLog = NameColumns &
  Pick<RentLogRecord, (typeof LOG_COLUMNS)[number]> & { tenancy_state: TenancyRow['state'] };

function namedLogs(db: Database): TenancyQuery<NamedLog, 'rent_logs'> {
  return namedTenancies(db)
    .innerJoin('rent_logs', 'rent_logs.tenancy_id', 'tenancies.id')
    .select(LOG_COLUMNS.map((column) => `rent_logs.${column}` as const))
    .select('tenancies.state as tenancy_state');
}

/** Names every field, since a list is sent without a second pass through its schema. */
function presentLog(caller: Caller, row: NamedLog): RentLog {
  const { role, unit_name } = presentNames(caller.id, row);
  return {
    id: row.id,
    tenancy_id: row.tenancy_id,
    unit_id: row.unit_id,
    property_id: row.property_id,
    property_name: row.property_name,
    tenant_name: row.tenant_name,
    tenancy_state: row.tenancy_state,
    period_start: row.period_start,
    period_end: row.period_end,
    prev_reading: row.prev_reading,
    curr_reading: row.curr_reading,
    currency: row.currency,
    amount_due: row.amount_due,
    amount_paid: row.amount_paid,
    paid_on: row.paid_on,
    method: row.method,
    note: row.note,
    receipt_file_id: row.receipt_file_id,
    created_by: row.created_by,
    creator_role: row.creator_role,
    status: row.status,
    reject_reason: row.reject_reason,
    reviewed_at: row.reviewed_at,
    corrects_log_id: row.corrects_log_id,
    superseded_by: row.superseded_by,
    created_at: row.created_at,
    role,
    unit_name,
    lines: JSON.parse(row.lines),
  };
}

const findLog = prepared((db, { id, caller }: SeenBy) =>
  namedLogs(db).where('rent_logs.id', '=', id).where(tenancyVisibleTo(caller))
);

export async function readLog(db: Database, caller: Caller, id: string): Promise<RentLog> {
  return presentLog(caller, found(await findLog(db, { id, caller }), 'rent log'));
}

export async function listLogs(
  db: Database,
  caller: Caller,
  query: RentLogQuery
): Promise<Page<RentLog>> {
  let logs = namedLogs(db).where(await recordsVisibleTo(db, caller, 'rent_logs', query));
  if (query.status) logs = logs.where('rent_logs.status', '=', sql.lit(query.status));
  // SQLite uses the index of unconfirmed logs only where the query repeats its condition.
  if (query.status && query.status !== 'confirmed') {
    logs = logs.where('rent_logs.status', '!=', sql.lit('confirmed'));
  }
  const page = await readPage(logs, query, {
    by: ['rent_logs.period_end', 'rent_logs.created_at', 'rent_logs.id'],
    direction: 'desc',
    position: (log) => [log.period_end, log.created_at, log.id],
  });
  return { ...page, items: page.items.map((row) => presentLog(caller, row)) };
}
