import { unitName, type Role, type TenancyLink, type TenancyNames } from '@landlord-tenant/domain';
import type { Database, Query, Tables } from '../database/tables';

export interface NameColumns {
  tenancy_id: string;
  owner_id: string;
  unit_id: string;
  property_id: string;
  tenant_name: string;
  label: string;
  floor_label: string | null;
  whole_label: string | null;
  property_name: string;
}

export type TenancyQuery<Row, Joined extends keyof Tables = never> = Query<
  'tenancies' | 'units' | 'properties' | Joined,
  Row
>;

/** The joins that `tenancyVisibleTo` needs. */
export function tenanciesInPlace(db: Database): TenancyQuery<object> {
  return db
    .selectFrom('tenancies')
    .innerJoin('units', 'units.id', 'tenancies.unit_id')
    .innerJoin('properties', 'properties.id', 'tenancies.property_id');
}

/** The start of any query whose rows are shown away from their unit. */
export function namedTenancies(db: Database): TenancyQuery<NameColumns> {
  return tenanciesInPlace(db).select((eb) => [
    'tenancies.id as tenancy_id',
    'tenancies.owner_id',
    'tenancies.unit_id',
    'tenancies.property_id',
    'tenancies.tenant_name',
    'units.label',
    'units.floor_label',
    'properties.name as property_name',
    eb
      .selectFrom('units as wholes')
      .select('wholes.label')
      .whereRef('wholes.id', '=', 'units.parent_unit_id')
      .as('whole_label'),
  ]);
}

export const roleOf = (readerId: string, { owner_id }: { owner_id: string }): Role =>
  owner_id === readerId ? 'landlord' : 'tenant';

export function presentNames(readerId: string, row: NameColumns): TenancyLink & TenancyNames {
  return {
    role: roleOf(readerId, row),
    tenancy_id: row.tenancy_id,
    unit_id: row.unit_id,
    property_id: row.property_id,
    unit_name: unitName(row, row.whole_label),
    property_name: row.property_name,
    tenant_name: row.tenant_name,
  };
}
