import { presentUnit, type Day, type RentedUnit, type Unit } from '@landlord-tenant/domain';
import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables, UnitRecord } from '../database/tables';
import { TENANCY_COLUMNS, toTenancy, type TenancyColumns } from '../tenancies/records';

// prettier-ignore
const SHOWN_COLUMNS = [
  'id', 'property_id', 'version', 'label', 'type', 'floor_label', 'parent_unit_id', 'terms_history',
] as const;

export const UNIT_COLUMNS = SHOWN_COLUMNS.map((column) => `units.${column}` as const);

type UnitColumns = Pick<UnitRecord, (typeof SHOWN_COLUMNS)[number]>;

type UnitRow = UnitColumns & Nullable<TenancyColumns> & { last_let_on: Day | null };

type UnitQuery<Row> = SelectQueryBuilder<
  Omit<Tables, 'tenancies'> & { tenancies: Nullable<Tables['tenancies']> },
  'units' | 'tenancies',
  Row
>;

/** Occupancy is never stored: a unit is occupied while this join finds a tenancy. */
export function unitsWithTenants(db: Database): UnitQuery<object> {
  return db.selectFrom('units').leftJoin('tenancies', (join) =>
    // A literal, so that both databases can tell that the partial index applies.
    join.onRef('tenancies.unit_id', '=', 'units.id').on('tenancies.state', '=', sql.lit('active'))
  );
}

export function selectUnits(db: Database): UnitQuery<UnitRow> {
  return unitsWithTenants(db)
    .select(UNIT_COLUMNS)
    .select(TENANCY_COLUMNS)
    .select((eb) =>
      eb
        .selectFrom('tenancies as past')
        .select((past) => past.fn.max('past.ended_at').as('day'))
        .whereRef('past.unit_id', '=', 'units.id')
        .as('last_let_on')
    );
}

export function toUnit(row: UnitColumns, rented: RentedUnit, today: Day): Unit {
  const { id, property_id, version, label, type, floor_label, parent_unit_id } = row;
  return presentUnit(
    { id, property_id, version, label, type, floor_label, parent_unit_id, ...rented },
    today
  );
}

const isLet = (row: UnitRow): row is UnitRow & TenancyColumns => row.tenancy_id !== null;

/** The rows of `selectUnits`, as their landlord sees them. */
export function toUnits(rows: readonly UnitRow[], today: Day): Unit[] {
  return rows.map((row) => {
    const terms_history = JSON.parse(row.terms_history);
    const tenancy = isLet(row) ? toTenancy(row) : null;
    return toUnit(row, { terms_history, tenancy, last_let_on: row.last_let_on }, today);
  });
}
