import type { Role } from '@landlord-tenant/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database, Filter } from '../database/tables';
import type { Caller } from '../http/context';
import { tenancyAccess, tenancyVisibleTo, unitAccess } from './standing';

export interface RecordScope {
  tenancy_id?: string;
  unit_id?: string;
  role?: Role;
}

async function onlyRole(db: Database, caller: Caller): Promise<Role | undefined> {
  const rented = await db
    .selectFrom('tenancies')
    .select('id')
    .where('tenant_user_id', '=', caller.id)
    .limit(1)
    .executeTakeFirst();
  return rented ? undefined : 'landlord';
}

/**
 * The filter for a list of logs or invoices, in a query that starts from `tenanciesInPlace`. A
 * tenancy or unit that the caller can't see is refused as missing.
 */
export async function recordsVisibleTo(
  db: Database,
  caller: Caller,
  table: 'rent_logs' | 'invoices',
  { tenancy_id, unit_id, role }: RecordScope
): Promise<Filter<'tenancies' | 'units' | 'properties'>> {
  if (tenancy_id) await tenancyAccess(db, caller, tenancy_id, 'see');
  if (unit_id) await unitAccess(db, caller, unit_id, 'see');
  const isNarrow = Boolean(tenancy_id ?? unit_id);
  const party = role ?? (isNarrow ? undefined : await onlyRole(db, caller));
  const equals = (column: string, value?: string): Expression<SqlBool>[] =>
    value ? [sql<SqlBool>`${sql.ref(column)} = ${value}`] : [];
  return (eb) =>
    eb.and([
      tenancyVisibleTo(caller, party)(eb),
      ...equals(`${table}.tenancy_id`, tenancy_id),
      ...equals('tenancies.unit_id', unit_id),
      // Adds nothing to the rule, but lets a landlord's whole list be read in order from an index.
      ...equals(`${table}.owner_id`, party === 'landlord' && !isNarrow ? caller.id : undefined),
    ]);
}
