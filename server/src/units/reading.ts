import { termsOfTenancy, type Day, type Unit } from '@landlord-tenant/domain';
import { unitAccess } from '../access/standing';
import type { Database } from '../database/tables';
import type { Caller } from '../http/context';
import { notFound } from '../http/failures';
import { selectTenancies, toTenantsCopy } from '../tenancies/records';
import { loadUnits, selectUnits, toUnit } from './records';

export async function loadUnitsById(db: Database, ids: string[], today: Day): Promise<Unit[]> {
  return ids.length ? loadUnits(db, selectUnits(db).where('id', 'in', ids), today) : [];
}

export function theUnit([unit]: Unit[]): Unit {
  if (!unit) throw notFound('unit');
  return unit;
}

export async function loadUnit(db: Database, id: string, today: Day): Promise<Unit> {
  return theUnit(await loadUnitsById(db, [id], today));
}

/** The units that the caller rents or rented, each showing nothing but their latest tenancy of it. */
export async function loadTenantsUnits(
  db: Database,
  caller: Caller,
  within: { column: 'property_id' | 'unit_id'; id: string },
  today: Day
): Promise<Unit[]> {
  const tenancies = await selectTenancies(db)
    .where('tenant_user_id', '=', caller.id)
    .where(within.column, '=', within.id)
    .orderBy('start_date')
    .execute();
  const latest = new Map(tenancies.map((tenancy) => [tenancy.unit_id, tenancy]));
  if (latest.size === 0) return [];
  const records = await db
    .selectFrom('units')
    .selectAll()
    .where('id', 'in', [...latest.keys()])
    .execute();
  return records.flatMap((record) => {
    const own = latest.get(record.id);
    if (!own) return [];
    const terms_history = termsOfTenancy(JSON.parse(record.terms_history), own);
    const tenancy = own.state === 'active' ? toTenantsCopy(own) : null;
    return toUnit(record, { terms_history, tenancy, last_let_on: own.ended_at }, today);
  });
}

export async function readUnit(db: Database, caller: Caller, id: string): Promise<Unit> {
  const { standing, today } = await unitAccess(db, caller, id, 'see');
  if (standing === 'owner') return loadUnit(db, id, today);
  return theUnit(await loadTenantsUnits(db, caller, { column: 'unit_id', id }, today));
}
