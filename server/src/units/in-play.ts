// A change is judged against the few units that can bear on it, so that its cost does not grow
// with the property.
import { floorKey, searchText, type Place, type Unit } from '@landlord-tenant/domain';
import type { PropertyAccess } from '../access/standing';
import { prepared, type Blank, type Value } from '../database/prepared';
import type { Database, Query } from '../database/tables';
import { selectUnits, toUnits } from './records';

const distinct = (values: (string | null | undefined)[]): string[] => [
  ...new Set(values.flatMap((value) => value || [])),
];

/** The ids of some units, of their wholes and of their parts. */
export function familiesOf(db: Database, ids: Value[]): Query<'units', { id: string }> {
  const units = db.selectFrom('units');
  return units
    .select('id')
    .where('id', 'in', ids)
    .union(units.select('id').where('parent_unit_id', 'in', ids))
    .union(units.select('parent_unit_id as id').where('id', 'in', ids).$castTo<{ id: string }>());
}

const findLiveFamilies = prepared((db, ids: Blank[]) =>
  selectUnits(db).where('units.id', 'in', familiesOf(db, ids)).where('deleted_at', 'is', null)
);

/** The property's live units among these ids, with their wholes and parts. */
export async function loadFamilies(
  db: Database,
  { property, today }: PropertyAccess,
  ids: string[]
): Promise<Unit[]> {
  if (ids.length === 0) return [];
  // Filtered after loading: given that condition, a planner may scan the property.
  const rows = (await findLiveFamilies(db, ids)).filter((row) => row.property_id === property.id);
  return toUnits(rows, today);
}

interface Neighbourhood {
  propertyId: Blank;
  labels: Blank[];
  floors: Blank[];
  knownIds: Blank[];
}

const findNeighbours = prepared((db, { propertyId, labels, floors, knownIds }: Neighbourhood) => {
  const live = db
    .selectFrom('units')
    .where('property_id', '=', propertyId)
    .where('deleted_at', 'is', null);
  const others = knownIds.length ? live.where('id', 'not in', knownIds) : live;
  const namesakes = others.select('id').where('label_folded', 'in', labels);
  const oneOfEachFloor = others
    .select((eb) => eb.fn.min('id').as('id'))
    .where('floor_key', 'in', floors)
    .groupBy('floor_key');
  return selectUnits(db).where(
    'units.id',
    'in',
    floors.length ? namesakes.union(oneOfEachFloor) : namesakes
  );
});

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
  const knownIds = families.map(({ id }) => id);
  const neighbours = await findNeighbours(db, {
    propertyId: property.id,
    labels,
    floors,
    knownIds,
  });
  return [...families, ...toUnits(neighbours, today)];
}
