import type { Page, RentLog, RentLogQuery } from '@landlord-tenant/domain';
import type { InferResult } from 'kysely';
import { recordsVisibleTo } from '../access/record-lists';
import { tenancyVisibleTo } from '../access/standing';
import type { Database } from '../database/tables';
import type { Caller } from '../http/context';
import { notFound } from '../http/failures';
import { readPage } from '../http/paging';
import { namedTenancies, presentNames } from '../tenancies/names';

function namedLogs(db: Database) {
  return namedTenancies(db)
    .innerJoin('rent_logs', 'rent_logs.tenancy_id', 'tenancies.id')
    .selectAll('rent_logs')
    .select('tenancies.state as tenancy_state');
}

type NamedLog = InferResult<ReturnType<typeof namedLogs>>[number];

function presentLog(caller: Caller, row: NamedLog): RentLog {
  return Object.assign(row, presentNames(caller.id, row), { lines: JSON.parse(row.lines) });
}

export async function readLog(db: Database, caller: Caller, id: string): Promise<RentLog> {
  const row = await namedLogs(db)
    .where('rent_logs.id', '=', id)
    .where(tenancyVisibleTo(caller))
    .executeTakeFirstOrThrow(() => notFound('rent log'));
  return presentLog(caller, row);
}

export async function listLogs(
  db: Database,
  caller: Caller,
  query: RentLogQuery
): Promise<Page<RentLog>> {
  let logs = namedLogs(db).where(await recordsVisibleTo(db, caller, 'rent_logs', query));
  if (query.status) logs = logs.where('rent_logs.status', '=', query.status);
  const page = await readPage(logs, query, {
    by: ['rent_logs.period_start', 'rent_logs.created_at', 'rent_logs.id'],
    direction: 'desc',
    position: (log) => [log.period_start, log.created_at, log.id],
  });
  return { ...page, items: page.items.map((row) => presentLog(caller, row)) };
}
