import type { NewUnit, Unit } from '../schemas/units';
import { pickTerms } from '../terms/figures';
import { freeLabel } from './labels';
import { kinOf } from './parts';

export type UnitCopy = NewUnit & Pick<Unit, 'id' | 'floor_label' | 'parent_unit_id'>;

/**
 * New, vacant twins of the units with the terms that they show. A part goes into the twin of its
 * whole, or stays in the same whole if that is not being copied.
 */
export function copiesOf(units: readonly Unit[], newId: () => string): UnitCopy[] {
  const pairs = units.map((unit) => ({ unit, id: newId() }));
  const twinIds = new Map<string | null, string>(pairs.map(({ unit, id }) => [unit.id, id]));
  return pairs.map(({ unit, id }) => ({
    id,
    label: unit.label,
    type: unit.type,
    floor_label: unit.floor_label,
    parent_unit_id: twinIds.get(unit.parent_unit_id) ?? unit.parent_unit_id,
    ...pickTerms(unit),
  }));
}

/** A twin of the unit and its parts, beside it under the next free label. */
export function duplicateUnit(units: readonly Unit[], unit: Unit, newId: () => string): UnitCopy[] {
  return copiesOf([unit, ...kinOf(units).partsOf(unit)], newId).map((copy, index) =>
    index === 0 ? { ...copy, label: freeLabel(units, unit) } : copy
  );
}
