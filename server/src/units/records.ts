import {
  floorKey,
  presentUnit,
  searchText,
  type Day,
  type RentedUnit,
  type Unit,
} from '@landlord-tenant/domain';
import { expressionBuilder, sql, type SelectQueryBuilder } from 'kysely';
import { inBatches } from '../database/batches';
import type { Database, Tables, Trx, UnitRecord } from '../database/tables';
import type { Caller } from '../http/context';
import { idTaken } from '../http/failures';
import { selectTenancies, toTenancy } from '../tenancies/records';

type UnitQuery = SelectQueryBuilder<
  Tables,
  'units',
  UnitRecord & { tenancy_id: string | null; last_let_on: Day | null }
>;

const unitsTenancies = expressionBuilder<Tables, 'units'>()
  .selectFrom('tenancies')
  .whereRef('unit_id', '=', 'units.id');

/** Occupancy is never stored: a unit is occupied while this finds a tenancy. */
export const ACTIVE_TENANCY_ID = unitsTenancies
  .select('tenancies.id')
  // A literal, so that both databases can tell that the partial index applies.
  .where('state', '=', sql.lit('active'))
  .as('tenancy_id');

const LAST_LET_ON = unitsTenancies
  .select((eb) => eb.fn.max('ended_at').as('day'))
  .as('last_let_on');

export function selectUnits(db: Database): UnitQuery {
  return db.selectFrom('units').selectAll().select([ACTIVE_TENANCY_ID, LAST_LET_ON]);
}

/** A property's units, leaving out those in the Deleted list. */
export function selectLiveUnits(db: Database, propertyId: string): UnitQuery {
  return selectUnits(db).where('property_id', '=', propertyId).where('deleted_at', 'is', null);
}

export function toUnit(record: UnitRecord, rented: RentedUnit, today: Day): Unit {
  const { id, property_id, version, label, type, floor_label, parent_unit_id } = record;
  return presentUnit(
    { id, property_id, version, label, type, floor_label, parent_unit_id, ...rented },
    today
  );
}

/** The query's units as their landlord sees them, in two queries however many there are. */
export async function loadUnits(db: Database, query: UnitQuery, today: Day): Promise<Unit[]> {
  const rows = await query.execute();
  const tenancyIds = rows.flatMap(({ tenancy_id }) => tenancy_id ?? []);
  const tenancies = tenancyIds.length
    ? await selectTenancies(db).where('id', 'in', tenancyIds).execute()
    : [];
  const tenancyOf = new Map(tenancies.map((row) => [row.unit_id, toTenancy(row)]));
  return rows.map((row) => {
    const terms_history = JSON.parse(row.terms_history);
    return toUnit(
      row,
      { terms_history, tenancy: tenancyOf.get(row.id) ?? null, last_let_on: row.last_let_on },
      today
    );
  });
}

function toRecords(caller: Caller, units: readonly Unit[]): UnitRecord[] {
  // Wholes go first, since a part's whole may otherwise fall in a later statement.
  const ordered = [
    ...units.filter((unit) => !unit.parent_unit_id),
    ...units.filter((unit) => unit.parent_unit_id),
  ];
  return ordered.map((unit) => ({
    id: unit.id,
    owner_id: caller.id,
    property_id: unit.property_id,
    parent_unit_id: unit.parent_unit_id,
    label: unit.label,
    label_folded: searchText(unit.label),
    type: unit.type,
    floor_label: unit.floor_label,
    floor_key: floorKey(unit.floor_label),
    terms_history: JSON.stringify(unit.terms_history),
    version: unit.version,
    created_at: caller.now,
    deleted_at: null,
    deleted_with_whole: 0,
  }));
}

export async function insertUnits(trx: Trx, caller: Caller, units: readonly Unit[]): Promise<void> {
  for (const records of inBatches(toRecords(caller, units))) {
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('units')
      .values(records)
      .onConflict((row) => row.column('id').doNothing())
      .executeTakeFirstOrThrow();
    if (Number(numInsertedOrUpdatedRows) < records.length) throw idTaken('units');
  }
}

const REWRITTEN_COLUMNS = [
  'parent_unit_id',
  'label',
  'label_folded',
  'type',
  'floor_label',
  'floor_key',
  'terms_history',
  'version',
  'deleted_at',
  'deleted_with_whole',
] as const;

/** Stores units that were loaded from the locked property, as live ones. */
export async function updateUnits(trx: Trx, caller: Caller, units: readonly Unit[]): Promise<void> {
  // An upsert is the one statement that gives many rows their own values on both databases.
  for (const records of inBatches(toRecords(caller, units))) {
    await trx
      .insertInto('units')
      .values(records)
      .onConflict((row) =>
        row
          .column('id')
          .doUpdateSet((eb) =>
            Object.fromEntries(REWRITTEN_COLUMNS.map((name) => [name, eb.ref(`excluded.${name}`)]))
          )
      )
      .execute();
  }
}
