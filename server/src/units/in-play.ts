// A change is judged against the few units that can bear on it, so that its cost does not grow
// with the property.
import { floorKey, searchText, type Day, type Place, type Unit } from '@landlord-tenant/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { PropertyAccess } from '../access/standing';
import type { Database, Tables } from '../database/tables';
import { loadUnits, selectUnits } from './records';

type IdQuery = SelectQueryBuilder<Tables, 'units', { id: string }>;

const distinct = (values: (string | null | undefined)[]): string[] => [
  ...new Set(values.flatMap((value) => value || [])),
];

/** The ids of some units, of their wholes and of their parts. */
export function familiesOf(db: Database, ids: string[]): IdQuery {
  const units = db.selectFrom('units');
  return units
    .select('id')
    .where('id', 'in', ids)
    .union(units.select('id').where('parent_unit_id', 'in', ids))
    .union(units.select('parent_unit_id as id').where('id', 'in', ids).$castTo<{ id: string }>());
}

/** The live units among these ids, with their wholes and parts. */
export async function loadFamilies(
  db: Database,
  { property, today }: PropertyAccess,
  ids: string[]
): Promise<Unit[]> {
  if (ids.length === 0) return [];
  return loadLive(db, property.id, familiesOf(db, ids), today);
}

/** Filters by property after loading: given that condition, a planner may scan the property. */
async function loadLive(
  db: Database,
  propertyId: string,
  ids: IdQuery,
  today: Day
): Promise<Unit[]> {
  const query = selectUnits(db).where('id', 'in', ids).where('deleted_at', 'is', null);
  return (await loadUnits(db, query, today)).filter((unit) => unit.property_id === propertyId);
}

/**
 * The units that a batch edits or makes its wholes, with their families; every unit whose label
 * could clash with one of those; and one more from each floor concerned, for its spelling.
 */
export async function loadInPlay(
  db: Database,
  access: PropertyAccess,
  batch: readonly Partial<Place>[],
  editedIds: string[] = []
): Promise<Unit[]> {
  const { property, today } = access;
  const wholeIds = batch.map((unit) => unit.parent_unit_id);
  const families = await loadFamilies(db, access, distinct([...editedIds, ...wholeIds]));

  const places = [...batch, ...families];
  const labels = [...new Set(places.flatMap(({ label }) => (label ? searchText(label) : [])))];
  if (labels.length === 0) return families;
  const floors = distinct(places.map(({ floor_label }) => floorKey(floor_label)));
  let others = db
    .selectFrom('units')
    .where('property_id', '=', property.id)
    .where('deleted_at', 'is', null);
  if (families.length)
    others = others.where(
      'id',
      'not in',
      families.map(({ id }) => id)
    );

  let neighbours = others.select('id').where('label_folded', 'in', labels);
  if (floors.length) {
    neighbours = neighbours.union(
      others
        .select((eb) => eb.fn.min('id').as('id'))
        .where('floor_key', 'in', floors)
        .groupBy('floor_key')
    );
  }
  return [...families, ...(await loadLive(db, property.id, neighbours, today))];
}
