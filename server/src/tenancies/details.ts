import {
  termsOfTenancy,
  unitName,
  type Page,
  type TenancyDetail,
  type TenancyQuery,
} from '@landlord-tenant/domain';
import { tenancyVisibleTo } from '../access/standing';
import { inOrderOf } from '../database/batches';
import type { Database } from '../database/tables';
import type { Caller } from '../http/context';
import { notFound } from '../http/failures';
import { readPage } from '../http/paging';
import { lastReading } from '../rent-logs/ledger';
import { selectTenancies, toTenancy, toTenantsCopy } from './records';

function selectDetails(db: Database, caller: Caller) {
  return selectTenancies(db)
    .innerJoin('units', 'units.id', 'tenancies.unit_id')
    .innerJoin('properties', 'properties.id', 'tenancies.property_id')
    .where(tenancyVisibleTo(caller))
    .innerJoin('accounts as landlords', 'landlords.id', 'tenancies.owner_id')
    .leftJoin('units as wholes', 'wholes.id', 'units.parent_unit_id')
    .select([
      'landlords.display_name as landlord_name',
      'properties.name as property_name',
      'properties.address as property_address',
      'units.label as unit_label',
      'units.type as unit_type',
      'units.floor_label',
      'units.terms_history',
      'wholes.label as whole_label',
    ])
    .select((eb) =>
      lastReading(db, eb.ref('tenancies.unit_id'), eb.ref('tenancies.start_date')).as(
        'opening_reading'
      )
    );
}

type DetailRow = Awaited<ReturnType<ReturnType<typeof selectDetails>['execute']>>[number];

function toDetail(caller: Caller, row: DetailRow): TenancyDetail {
  const isLandlord = row.owner_id === caller.id;
  // In V8, fields that follow a leading spread cost many times as much.
  return Object.assign(isLandlord ? toTenancy(row) : toTenantsCopy(row), {
    role: isLandlord ? ('landlord' as const) : ('tenant' as const),
    landlord_name: row.landlord_name,
    property_id: row.property_id,
    property_name: row.property_name,
    property_address: row.property_address,
    unit_name: unitName({ label: row.unit_label, floor_label: row.floor_label }, row.whole_label),
    unit_label: row.unit_label,
    unit_type: row.unit_type,
    terms_history: termsOfTenancy(JSON.parse(row.terms_history), row),
    opening_reading: row.opening_reading,
  });
}

export async function readTenancy(
  db: Database,
  caller: Caller,
  id: string
): Promise<TenancyDetail> {
  const row = await selectDetails(db, caller)
    .where('tenancies.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('tenancy'));
  return toDetail(caller, row);
}

export async function listTenancies(
  db: Database,
  caller: Caller,
  { unit_id, role, state, ...page }: TenancyQuery
): Promise<Page<TenancyDetail>> {
  // The page is chosen first, so that details are worked out only for the tenancies on it.
  let query = db
    .selectFrom('tenancies')
    .innerJoin('units', 'units.id', 'tenancies.unit_id')
    .innerJoin('properties', 'properties.id', 'tenancies.property_id')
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
  const rows = ids.length
    ? await selectDetails(db, caller).where('tenancies.id', 'in', ids).execute()
    : [];
  return { items: inOrderOf(chosen, rows).map((row) => toDetail(caller, row)), next_cursor };
}
