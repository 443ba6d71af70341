import {
  plusDays,
  wallClock,
  type Day,
  type LedgerEntry,
  type RemindedLog,
  type RemindedTenancy,
} from '@landlord-tenant/domain';
import { inBatches } from '../database/batches';
import { prepared, type Blank } from '../database/prepared';
import type { Database, TenancyRow, UnitRecord } from '../database/tables';
import { IS_PENDING, LEDGER_COLUMNS } from '../rent-logs/ledger';
import {
  namedTenancies,
  presentNames,
  type NameColumns,
  type TenancyQuery,
} from '../tenancies/names';

export type SubjectRow = NameColumns &
  Pick<TenancyRow, 'state' | 'start_date' | 'billing_start' | 'end_date' | 'ended_at'> &
  Pick<UnitRecord, 'terms_history'>;

type RecentLog = LedgerEntry & { tenancy_id: string; submitted_at: string };

export type LogsByTenancy = Map<string, RecentLog[]>;

/** No period is longer, so no log that ended before that can touch the present one. */
const LONGEST_PERIOD_DAYS = 92;

export function reminderSubjects(db: Database): TenancyQuery<SubjectRow> {
  return namedTenancies(db).select([
    'tenancies.state',
    'tenancies.start_date',
    'tenancies.billing_start',
    'tenancies.end_date',
    'tenancies.ended_at',
    'units.terms_history',
  ]);
}

const findRecentLogs = prepared((db, { ids, since }: { ids: Blank[]; since: Blank }) => {
  const logs = db
    .selectFrom('rent_logs')
    .select([...LEDGER_COLUMNS, 'tenancy_id', 'submitted_at'])
    .where('tenancy_id', 'in', ids);
  return logs.where('period_end', '>=', since).union(logs.where(IS_PENDING));
});

/** The logs that reminders depend on: those that wait for review, and those from the present period on. */
export async function readRecentLogs(
  db: Database,
  tenancies: readonly SubjectRow[],
  today: Day
): Promise<LogsByTenancy> {
  const byTenancy: LogsByTenancy = new Map(tenancies.map(({ tenancy_id }) => [tenancy_id, []]));
  const since = plusDays(today, -LONGEST_PERIOD_DAYS);
  for (const ids of inBatches([...byTenancy.keys()])) {
    for (const log of await findRecentLogs(db, { ids, since }))
      byTenancy.get(log.tenancy_id)?.push(log);
  }
  return byTenancy;
}

/** A tenancy and its logs as one party sees them, in the form that the rules take. */
export function asSeenBy(
  reader: { id: string; timeZone: string },
  row: SubjectRow,
  logs: LogsByTenancy
): [RemindedTenancy, RemindedLog[]] {
  const { tenancy_id: id, state, start_date, billing_start, end_date, ended_at } = row;
  const terms_history = JSON.parse(row.terms_history);
  const withDay = (log: RecentLog): RemindedLog =>
    log.status === 'pending'
      ? { submitted_on: wallClock(new Date(log.submitted_at), reader.timeZone).day, ...log }
      : log;
  return [
    {
      id,
      state,
      start_date,
      billing_start,
      end_date,
      ended_at,
      terms_history,
      ...presentNames(reader.id, row),
    },
    (logs.get(id) ?? []).map(withDay),
  ];
}
