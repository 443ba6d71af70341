import type { Property } from '../schemas/properties';
import { UNIT_TYPES } from '../schemas/unit-types';
import type { Unit } from '../schemas/units';
import { kinOf, type Kin } from './parts';

export type Countable = Pick<Unit, 'id' | 'parent_unit_id' | 'type' | 'status'>;
export type UnitCounts = Pick<Property, 'unit_count' | 'occupied_count' | 'unit_types'>;

/** A divided unit counts as its parts, except while it is let whole, when it counts as one. */
export function isCounted(unit: Countable, kin: Kin<Countable>): boolean {
  if (unit.parent_unit_id) return kin.wholeOf(unit)?.status !== 'occupied';
  return unit.status === 'occupied' || kin.partsOf(unit).length === 0;
}

/** Counts some of a property's units, such as one floor's, given the kin of all of them. */
export function countAmong(units: readonly Countable[], kin: Kin<Countable>): UnitCounts {
  const ofType = { floor: 0, room: 0, flat: 0, shutter: 0, house: 0 };
  let unit_count = 0;
  let occupied_count = 0;
  for (const unit of units) {
    if (!isCounted(unit, kin)) continue;
    unit_count += 1;
    ofType[unit.type] += 1;
    if (unit.status === 'occupied') occupied_count += 1;
  }
  const unit_types = UNIT_TYPES.filter((type) => ofType[type]).sort(
    (a, b) => ofType[b] - ofType[a]
  );
  return { unit_count, occupied_count, unit_types };
}

export function countUnits(units: readonly Countable[]): UnitCounts {
  return countAmong(units, kinOf(units));
}
