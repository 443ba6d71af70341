import {
  arrangeUnits,
  countUnits,
  type Countable,
  type Page,
  type PageQuery,
  type Property,
  type PropertyWithUnits,
  type UnitCounts,
} from '@landlord-tenant/domain';
import { LRUCache } from 'lru-cache';
import type { PropertyAccess } from '../access/standing';
import type { Database, PropertyRow } from '../database/tables';
import type { Caller } from '../http/context';
import { readPage } from '../http/paging';
import { loadLiveUnits, loadTenantsUnits } from '../units/reading';
import { unitsWithTenants } from '../units/records';

/** A revision names one state of one property, so an entry is never stale, whoever writes. */
const countsByRevision = new LRUCache<string, UnitCounts>({ max: 10_000 });

function toProperty(row: PropertyRow, counts: UnitCounts): Property {
  const { id, owner_id, version, name, address, notes, created_at } = row;
  return { id, owner_id, version, name, address, notes, created_at, ...counts };
}

async function loadCountables(
  db: Database,
  propertyIds: string[]
): Promise<Map<string, Countable[]>> {
  const byProperty = new Map<string, Countable[]>(propertyIds.map((id) => [id, []]));
  if (propertyIds.length === 0) return byProperty;
  const units = await unitsWithTenants(db)
    .select(['units.id', 'units.property_id', 'parent_unit_id', 'type', 'state'])
    .where('units.property_id', 'in', propertyIds)
    .where('deleted_at', 'is', null)
    .execute();
  for (const unit of units) {
    byProperty.get(unit.property_id)?.push({ status: unit.state ? 'occupied' : 'vacant', ...unit });
  }
  return byProperty;
}

/** For the owner. */
export async function summarize(db: Database, row: PropertyRow): Promise<Property> {
  const units = await loadCountables(db, [row.id]);
  return toProperty(row, countUnits(units.get(row.id) ?? []));
}

export async function listProperties(
  db: Database,
  caller: Caller,
  page: PageQuery
): Promise<Page<Property>> {
  const owned = db
    .selectFrom('properties')
    .selectAll()
    .where('owner_id', '=', caller.id)
    .where('deleted_at', 'is', null);
  const { items, next_cursor } = await readPage(owned, page, {
    by: ['name_key', 'id'],
    direction: 'asc',
    position: (row) => [row.name_key, row.id],
  });
  const entries = items.map((row) => ({ row, known: countsByRevision.get(row.revision) }));
  const units = await loadCountables(
    db,
    entries.filter(({ known }) => !known).map(({ row }) => row.id)
  );
  const properties = entries.map(({ row, known }) => {
    const counts = known ?? countUnits(units.get(row.id) ?? []);
    countsByRevision.set(row.revision, counts);
    return toProperty(row, counts);
  });
  return { items: properties, next_cursor };
}

export async function readProperty(
  db: Database,
  caller: Caller,
  { property, standing, today }: PropertyAccess
): Promise<PropertyWithUnits> {
  const isOwner = standing === 'owner';
  const units = isOwner
    ? await loadLiveUnits(db, property.id, today)
    : await loadTenantsUnits(db, caller, { column: 'property_id', id: property.id }, today);
  return {
    ...toProperty(isOwner ? property : { ...property, notes: null }, countUnits(units)),
    ...arrangeUnits(units, JSON.parse(property.floor_order)),
  };
}
