import { latestDay, type DayRange, type Tenancy } from '@landlord-tenant/domain';
import { expressionBuilder, sql } from 'kysely';
import type { Database, Tables } from '../database/tables';

/** The id and the version are renamed, so that a row can hold its unit's too. */
export interface TenancyColumns extends Omit<Tenancy, 'id' | 'version' | 'recorded_through'> {
  tenancy_id: string;
  tenancy_version: number;
  logged_through: string | null;
  invoiced_through: string | null;
}

const eb = expressionBuilder<Tables, 'tenancies'>();

export const TENANCY_COLUMNS = [
  'tenancies.id as tenancy_id',
  'tenancies.version as tenancy_version',
  'tenancies.unit_id',
  'tenancies.tenant_name',
  'tenancies.tenant_phone',
  'tenancies.tenant_email',
  'tenancies.id_note',
  'tenancies.tenant_user_id',
  'tenancies.start_date',
  'tenancies.billing_start',
  'tenancies.end_date',
  'tenancies.state',
  'tenancies.ended_at',
  eb
    .selectFrom('rent_logs')
    .select('period_end')
    .whereRef('tenancy_id', '=', 'tenancies.id')
    .where('status', '!=', sql.lit('rejected'))
    .where('superseded_by', 'is', null)
    .orderBy('period_end', 'desc')
    .limit(sql.lit(1))
    .as('logged_through'),
  eb
    .selectFrom('invoices')
    .select('period_end')
    .whereRef('tenancy_id', '=', 'tenancies.id')
    .orderBy('period_end', 'desc')
    .limit(sql.lit(1))
    .as('invoiced_through'),
] as const;

/** As the landlord sees it. */
export function toTenancy(row: TenancyColumns): Tenancy {
  return {
    id: row.tenancy_id,
    unit_id: row.unit_id,
    version: row.tenancy_version,
    tenant_name: row.tenant_name,
    tenant_phone: row.tenant_phone,
    tenant_email: row.tenant_email,
    id_note: row.id_note,
    tenant_user_id: row.tenant_user_id,
    start_date: row.start_date,
    billing_start: row.billing_start,
    end_date: row.end_date,
    state: row.state,
    ended_at: row.ended_at,
    recorded_through: latestDay('', row.logged_through, row.invoiced_through) || null,
  };
}

/** As its tenant sees it. */
export function toTenantsCopy(row: TenancyColumns): Tenancy {
  return { ...toTenancy(row), id_note: null };
}

/** The days that each tenancy's invoices, and its logs that still count, cover. */
export async function recordedRanges(
  db: Database,
  tenancyIds: string[]
): Promise<Map<string, DayRange[]>> {
  const ranges = new Map<string, DayRange[]>(tenancyIds.map((id) => [id, []]));
  if (tenancyIds.length === 0) return ranges;
  const columns = ['tenancy_id', 'period_start as start', 'period_end as end'] as const;
  const rows = await db
    .selectFrom('rent_logs')
    .select(columns)
    .where('tenancy_id', 'in', tenancyIds)
    .where('status', '!=', sql.lit('rejected'))
    .where('superseded_by', 'is', null)
    .union(db.selectFrom('invoices').select(columns).where('tenancy_id', 'in', tenancyIds))
    .orderBy('start')
    .execute();
  for (const { tenancy_id, ...range } of rows) ranges.get(tenancy_id)?.push(range);
  return ranges;
}
