import {
  searchWords,
  unitName,
  type Page,
  type PageQuery,
  type SearchHit,
} from '@landlord-tenant/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/tables';
import type { Caller } from '../http/context';
import { readPage } from '../http/paging';
import { unitsWithTenants } from '../units/records';

// Neither column holds a space, so no word matches across the two.
const SEARCHED = sql`units.label_folded || ' ' || coalesce(tenancies.tenant_name_folded, '')`;

const contains = (word: string): Expression<SqlBool> =>
  sql<SqlBool>`${SEARCHED} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** The caller's live units whose label and present tenant hold every word. */
export async function findUnits(
  db: Database,
  caller: Caller,
  { q, ...page }: PageQuery & { q: string }
): Promise<Page<SearchHit>> {
  const query = unitsWithTenants(db)
    .innerJoin('properties', 'properties.id', 'units.property_id')
    .leftJoin('units as wholes', 'wholes.id', 'units.parent_unit_id')
    .select([
      'units.id',
      'units.label',
      'units.label_folded',
      'units.floor_label',
      'units.type',
      'units.property_id',
    ])
    .select([
      'properties.name as property_name',
      'tenancies.tenant_name',
      'wholes.label as whole_label',
    ])
    .where('units.owner_id', '=', caller.id)
    .where('units.deleted_at', 'is', null)
    .where('properties.deleted_at', 'is', null)
    .where((eb) => eb.and(searchWords(q).map(contains)));
  const { items: rows, next_cursor } = await readPage(query, page, {
    by: ['units.label_folded', 'units.id'],
    direction: 'asc',
    position: (row) => [row.label_folded, row.id],
  });
  const items = rows.map((row): SearchHit => ({
    unit_id: row.id,
    unit_name: unitName(row, row.whole_label),
    unit_type: row.type,
    status: row.tenant_name === null ? 'vacant' : 'occupied',
    tenant_name: row.tenant_name,
    property_id: row.property_id,
    property_name: row.property_name,
  }));
  return { items, next_cursor };
}
