// The rules take a tenancy's logs. The server hands them only those that bear on one range of
// days, so a write costs the same after years of records.
import {
  scheduleToCorrect,
  type Day,
  type DayRange,
  type LedgerEntry,
  type LogSchedule,
  type MeteredSchedule,
} from '@landlord-tenant/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { TenancyAccess } from '../access/standing';
import { prepared, type Blank } from '../database/prepared';
import type { Database, Query } from '../database/tables';

export const LEDGER_COLUMNS = [
  'id',
  'period_start',
  'period_end',
  'status',
  'prev_reading',
  'curr_reading',
  'corrects_log_id',
  'superseded_by',
] as const;

/**
 * A status is always a literal. The index of pending logs can't serve a parameter, and SQLite would
 * plan the query again on every run to see whether it might.
 */
export const IS_PENDING = sql<SqlBool>`rent_logs.status = 'pending'`;

export function scheduleOf({ tenancy, unit }: TenancyAccess): MeteredSchedule {
  const { start_date, billing_start, ended_at } = tenancy;
  return { start_date, billing_start, ended_at, terms_history: JSON.parse(unit.terms_history) };
}

/** The unit's last confirmed reading before a day. Takes blanks, or columns of an outer query. */
export function lastReading(
  db: Database,
  unitId: Expression<string>,
  before: Expression<Day>
): Query<'rent_logs', { curr_reading: string | null }> {
  return db
    .selectFrom('rent_logs')
    .select('rent_logs.curr_reading')
    .where('rent_logs.unit_id', '=', unitId)
    .where('rent_logs.period_start', '<', before)
    .where('rent_logs.status', '=', sql.lit('confirmed'))
    .where('rent_logs.superseded_by', 'is', null)
    .where('rent_logs.curr_reading', 'is not', null)
    .orderBy('rent_logs.period_start', 'desc')
    .limit(sql.lit(1));
}

export interface LedgerWindow {
  range: DayRange;
  correctedId?: string | null;
  needsReading: boolean;
}

interface WindowBlanks {
  tenancy: Record<'id' | 'unit_id' | 'start_date', Blank>;
  start: Blank;
  end: Blank;
  correctedId?: Blank | null;
}

const findNearLogs = prepared((db, { tenancy, start, end, correctedId }: WindowBlanks) => {
  const logs = db
    .selectFrom('rent_logs')
    .select(LEDGER_COLUMNS)
    .where('tenancy_id', '=', tenancy.id);
  const near = logs.where('period_end', '>=', start).where('period_start', '<=', end);
  if (!correctedId) return near;
  return near.union(logs.where('id', '=', correctedId)).union(logs.where(IS_PENDING));
});

const findReading = prepared((db, { tenancy, start, correctedId }: WindowBlanks) => {
  const reading = lastReading(db, tenancy.unit_id, start).where((eb) =>
    eb('tenancy_id', '=', tenancy.id).or('period_start', '<', tenancy.start_date)
  );
  return correctedId ? reading.where('id', '!=', correctedId) : reading;
});

/** The logs that overlap a range, the one being corrected with its open correction, and the meter. */
export async function readLedger(
  db: Database,
  { tenancy: { id, unit_id, start_date } }: TenancyAccess,
  { range: { start, end }, correctedId, needsReading }: LedgerWindow
): Promise<{ logs: LedgerEntry[]; opening_reading: string | null }> {
  const window = { tenancy: { id, unit_id, start_date }, start, end, correctedId };
  const [last] = needsReading ? await findReading(db, window) : [];
  return { logs: await findNearLogs(db, window), opening_reading: last?.curr_reading ?? null };
}

const findCorrected = prepared((db, log: Record<'id' | 'tenancy_id', Blank>) =>
  db
    .selectFrom('rent_logs')
    .select(['period_start', 'period_end', 'lines', 'currency'])
    .where('id', '=', log.id)
    .where('tenancy_id', '=', log.tenancy_id)
);

/** The schedule that a log is judged by. Only after the tenancy's end does a correction change it. */
export async function readSchedule(
  db: Database,
  access: TenancyAccess,
  correctedId?: string | null
): Promise<MeteredSchedule & LogSchedule> {
  const { id: tenancy_id, ended_at } = access.tenancy;
  const [log] =
    correctedId && ended_at ? await findCorrected(db, { id: correctedId, tenancy_id }) : [];
  return scheduleToCorrect(scheduleOf(access), log && { ...log, lines: JSON.parse(log.lines) });
}
