import { unitName, type DeletedItem, type Page, type PageQuery } from '@landlord-tenant/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/tables';
import type { Caller } from '../http/context';
import { readPage } from '../http/paging';

type Tally = Pick<
  DeletedItem,
  'unit_count' | 'tenancy_count' | 'log_count' | 'invoice_count' | 'file_count'
>;

const NOTHING: Tally = {
  unit_count: 0,
  tenancy_count: 0,
  log_count: 0,
  invoice_count: 0,
  file_count: 0,
};

type Entry = Record<'id' | 'property_id' | 'property_name' | 'deleted_at', string> &
  // Null for a property.
  Record<'label' | 'floor_label' | 'parent_unit_id' | 'whole_label', string | null>;

/** A unit is listed while it could be restored: not under a deleted whole or property. */
function selectEntries(
  db: Database,
  caller: Caller
): SelectQueryBuilder<{ entries: Entry }, 'entries', Entry> {
  const owned = db.selectFrom('properties').where('properties.owner_id', '=', caller.id);
  const shared = ['properties.id as property_id', 'properties.name as property_name'] as const;
  const units = owned
    .innerJoin('units', 'units.property_id', 'properties.id')
    .leftJoin('units as wholes', 'wholes.id', 'units.parent_unit_id')
    .where('properties.deleted_at', 'is', null)
    .where('units.deleted_at', 'is not', null)
    .where('wholes.deleted_at', 'is', null)
    .select([
      ...shared,
      'units.id',
      'units.deleted_at',
      'units.floor_label',
      'units.parent_unit_id',
      'wholes.label as whole_label',
    ])
    .select((eb) => eb.ref('units.label').$castTo<string | null>().as('label'));
  const properties = owned
    .where('deleted_at', 'is not', null)
    .select([...shared, 'id', 'deleted_at'])
    .select((eb) => [
      eb.lit(null).as('floor_label'),
      eb.lit(null).as('parent_unit_id'),
      eb.lit(null).as('whole_label'),
      eb.lit(null).as('label'),
    ]);
  return db
    .selectFrom(units.unionAll(properties).$narrowType<{ deleted_at: string }>().as('entries'))
    .selectAll();
}

/** What would go with each of these properties and units, by its id. */
async function tallyContents(db: Database, ids: string[]): Promise<Map<string | null, Tally>> {
  const tallies = new Map<string | null, Tally>(ids.map((id) => [id, { ...NOTHING }]));
  if (ids.length === 0) return tallies;
  const countIn = (table: 'tenancies' | 'invoices' | 'files') =>
    sql<number>`(select count(*) from ${sql.table(table)} where unit_id = units.id)`;
  const logCount = sql<number>`(select count(*) from rent_logs
    where tenancy_id in (select id from tenancies where unit_id = units.id))`;
  const units = await db
    .selectFrom('units')
    .select(['id', 'parent_unit_id', 'property_id'])
    .select([
      countIn('tenancies').as('tenancies'),
      logCount.as('logs'),
      countIn('invoices').as('invoices'),
      countIn('files').as('files'),
    ])
    .where((eb) => eb('id', 'in', ids).or('parent_unit_id', 'in', ids).or('property_id', 'in', ids))
    .execute();
  for (const unit of units) {
    const tally =
      tallies.get(unit.id) ?? tallies.get(unit.parent_unit_id) ?? tallies.get(unit.property_id);
    if (!tally) continue;
    tally.unit_count += 1;
    tally.tenancy_count += unit.tenancies;
    tally.log_count += unit.logs;
    tally.invoice_count += unit.invoices;
    tally.file_count += unit.files;
  }
  return tallies;
}

export async function listDeleted(
  db: Database,
  caller: Caller,
  page: PageQuery
): Promise<Page<DeletedItem>> {
  const { items: entries, next_cursor } = await readPage(selectEntries(db, caller), page, {
    by: ['deleted_at', 'id'],
    direction: 'desc',
    position: (entry) => [entry.deleted_at, entry.id],
  });
  const tallies = await tallyContents(
    db,
    entries.map(({ id }) => id)
  );
  const items = entries.map(
    ({ label, floor_label, parent_unit_id, whole_label, ...entry }): DeletedItem => {
      const place = label === null ? null : { label, floor_label, parent_unit_id };
      return {
        ...entry,
        ...(tallies.get(entry.id) ?? NOTHING),
        kind: place ? 'unit' : 'property',
        name: place ? unitName(place, whole_label) : entry.property_name,
        place,
      };
    }
  );
  return { items, next_cursor };
}
