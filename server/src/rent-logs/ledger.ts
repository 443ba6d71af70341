// The rules take a tenancy's logs. The server hands them only those that bear on one range of
// days, so a write costs the same after years of records.
import type { Day, DayRange, LedgerEntry, MeteredSchedule } from '@landlord-tenant/domain';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { TenancyAccess } from '../access/standing';
import type { Database, Tables } from '../database/tables';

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

/** A literal, not a parameter, so that the index of pending logs can serve it. */
export const IS_PENDING = sql<SqlBool>`rent_logs.status = 'pending'`;

export function scheduleOf({ tenancy, unit }: TenancyAccess): MeteredSchedule {
  return { ...tenancy, terms_history: JSON.parse(unit.terms_history) };
}

/** The unit's last confirmed reading before a day. Takes values, or columns of an outer query. */
export function lastReading(
  db: Database,
  unitId: string | Expression<string>,
  before: Day | Expression<string>
): SelectQueryBuilder<Tables, 'rent_logs', { curr_reading: string | null }> {
  return db
    .selectFrom('rent_logs')
    .select('rent_logs.curr_reading')
    .where('rent_logs.unit_id', '=', unitId)
    .where('rent_logs.period_start', '<', before)
    .where('rent_logs.status', '=', 'confirmed')
    .where('rent_logs.superseded_by', 'is', null)
    .where('rent_logs.curr_reading', 'is not', null)
    .orderBy('rent_logs.period_start', 'desc')
    .limit(1);
}

export interface LedgerWindow {
  range: DayRange;
  correctedId?: string | null;
  needsReading: boolean;
}

/** The logs that overlap a range, the one being corrected with its open correction, and the meter. */
export async function readLedger(
  db: Database,
  { tenancy }: TenancyAccess,
  { range, correctedId, needsReading }: LedgerWindow
): Promise<{ logs: LedgerEntry[]; opening_reading: string | null }> {
  const ofTenancy = db
    .selectFrom('rent_logs')
    .select(LEDGER_COLUMNS)
    .where('tenancy_id', '=', tenancy.id);
  let near = ofTenancy
    .where('period_end', '>=', range.start)
    .where('period_start', '<=', range.end);
  let reading = needsReading ? lastReading(db, tenancy.unit_id, range.start) : undefined;
  if (correctedId) {
    near = near.union(ofTenancy.where('id', '=', correctedId)).union(ofTenancy.where(IS_PENDING));
    reading = reading?.where('id', '!=', correctedId);
  }
  const last = await reading
    ?.where((eb) => eb('tenancy_id', '=', tenancy.id).or('period_start', '<', tenancy.start_date))
    .executeTakeFirst();
  return { logs: await near.execute(), opening_reading: last?.curr_reading ?? null };
}
