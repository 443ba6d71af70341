import { termsOfTenancy, type Day, type Unit } from '@landlord-tenant/domain';
import { unitAccess } from '../access/standing';
import { prepared, type Blank } from '../database/prepared';
import type { Database } from '../database/tables';
import type { Caller } from '../http/context';
import { found } from '../http/failures';
import { TENANCY_COLUMNS, toTenantsCopy } from '../tenancies/records';
import { selectUnits, toUnit, toUnits, UNIT_COLUMNS } from './records';

const findById = prepared((db, ids: Blank[]) => selectUnits(db).where('units.id', 'in', ids));

export async function loadUnitsById(db: Database, ids: string[], today: Day): Promise<Unit[]> {
  return ids.length ? toUnits(await findById(db, ids), today) : [];
}

export async function loadUnit(db: Database, id: string, today: Day): Promise<Unit> {
  return found(await loadUnitsById(db, [id], today), 'unit');
}

const findLive = prepared((db, propertyId: Blank) =>
  selectUnits(db).where('units.property_id', '=', propertyId).where('deleted_at', 'is', null)
);

/** A property's units, leaving out those in the Deleted list. */
export async function loadLiveUnits(db: Database, propertyId: string, today: Day): Promise<Unit[]> {
  return toUnits(await findLive(db, propertyId), today);
}

/** The units that the caller rents or rented, each showing nothing but their latest tenancy of it. */
export async function loadTenantsUnits(
  db: Database,
  caller: Caller,
  within: { column: 'property_id' | 'unit_id'; id: string },
  today: Day
): Promise<Unit[]> {
  const rows = await db
    .selectFrom('tenancies')
    .innerJoin('units', 'units.id', 'tenancies.unit_id')
    .select(UNIT_COLUMNS)
    .select(TENANCY_COLUMNS)
    .where('tenant_user_id', '=', caller.id)
    .where(`tenancies.${within.column}`, '=', within.id)
    .orderBy('start_date')
    .execute();
  const latest = new Map(rows.map((row) => [row.id, row]));
  return Array.from(latest.values(), (row) => {
    const terms_history = termsOfTenancy(JSON.parse(row.terms_history), row);
    const tenancy = row.state === 'active' ? toTenantsCopy(row) : null;
    return toUnit(row, { terms_history, tenancy, last_let_on: row.ended_at }, today);
  });
}

export async function readUnit(db: Database, caller: Caller, id: string): Promise<Unit> {
  const { standing, today } = await unitAccess(db, caller, id, 'see');
  if (standing === 'owner') return loadUnit(db, id, today);
  return found(await loadTenantsUnits(db, caller, { column: 'unit_id', id }, today), 'unit');
}
