import {
  termsOfTenancy,
  unitName,
  type Page,
  type TenancyDetail,
  type TenancyQuery,
} from '@landlord-tenant/domain';
import { tenancyVisibleTo } from '../access/standing';
import { inOrderOf } from '../database/batches';
import { prepared, type Blank } from '../database/prepared';
import type { Database } from '../database/tables';
import type { Caller } from '../http/context';
import { found } from '../http/failures';
import { readPage } from '../http/paging';
import { lastReading } from '../rent-logs/ledger';
import { roleOf, tenanciesInPlace } from './names';
import { TENANCY_COLUMNS, toTenancy, toTenantsCopy } from './records';

const findDetails = prepared((db, { ids, caller }: { ids: Blank[]; caller: { id: Blank } }) =>
  tenanciesInPlace(db)
    .where('tenancies.id', 'in', ids)
    .where(tenancyVisibleTo(caller))
    .innerJoin('accounts as landlords', 'landlords.id', 'tenancies.owner_id')
    .leftJoin('units as wholes', 'wholes.id', 'units.parent_unit_id')
    .select(TENANCY_COLUMNS)
    .select([
      'tenancies.owner_id',
      'tenancies.property_id',
      'landlords.display_name as landlord_name',
      'properties.name as property_name',
      'properties.address as property_address',
      'units.label',
      'units.type as unit_type',
      'units.floor_label',
      'units.terms_history',
      'wholes.label as whole_label',
    ])
    .select((eb) =>
      lastReading(db, eb.ref('tenancies.unit_id'), eb.ref('tenancies.start_date')).as(
        'opening_reading'
      )
    )
);

/** In no particular order. */
async function loadDetails(db: Database, caller: Caller, ids: string[]): Promise<TenancyDetail[]> {
  const rows = ids.length ? await findDetails(db, { ids, caller }) : [];
  return rows.map((row) => {
    const role = roleOf(caller.id, row);
    // In V8, fields that follow a leading spread cost many times as much.
    return Object.assign(role === 'landlord' ? toTenancy(row) : toTenantsCopy(row), {
      role,
      landlord_name: row.landlord_name,
      property_id: row.property_id,
      property_name: row.property_name,
      property_address: row.property_address,
      unit_name: unitName(row, row.whole_label),
      unit_label: row.label,
      unit_type: row.unit_type,
      terms_history: termsOfTenancy(JSON.parse(row.terms_history), row),
      opening_reading: row.opening_reading,
    });
  });
}

export async function readTenancy(
  db: Database,
  caller: Caller,
  id: string
): Promise<TenancyDetail> {
  return found(await loadDetails(db, caller, [id]), 'tenancy');
}

export async function listTenancies(
  db: Database,
  caller: Caller,
  { unit_id, role, state, ...page }: TenancyQuery
): Promise<Page<TenancyDetail>> {
  // The page is chosen first, so that details are worked out only for the tenancies on it.
  let query = tenanciesInPlace(db)
    .select(['tenancies.id', 'tenancies.start_date'])
    .where(tenancyVisibleTo(caller, role));
  if (unit_id) query = query.where('tenancies.unit_id', '=', unit_id);
  if (state) query = query.where('tenancies.state', '=', state);
  const { items: chosen, next_cursor } = await readPage(query, page, {
    by: ['tenancies.start_date', 'tenancies.id'],
    direction: 'desc',
    position: (row) => [row.start_date, row.id],
  });
  const ids = chosen.map(({ id }) => id);
  return { items: inOrderOf(chosen, await loadDetails(db, caller, ids)), next_cursor };
}
