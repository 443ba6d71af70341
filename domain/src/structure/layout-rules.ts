import { LIMITS } from '../limits';
import { conflict, invalid, Refusal } from '../refusal';
import type { Unit } from '../schemas/units';
import { plural } from '../text';
import { placeKey } from './labels';
import { PART_TYPES, tenancyInTheWay, type Kin } from './parts';

export function checkRoomForUnits(total: number): void {
  if (total <= LIMITS.unitsInProperty) return;
  const limit = plural(LIMITS.unitsInProperty, 'unit');
  throw new Refusal('conflict', 'limit', `A property holds at most ${limit}.`);
}

/** Why `part` can't be a part of `whole`, or null if it can. */
export function partRefusal(part: Unit, whole: Unit, kin: Kin<Unit>): Refusal | null {
  const field = 'parent_unit_id';
  if (whole.parent_unit_id) {
    return invalid(field, `${whole.label} is itself a part, so it can’t be divided.`);
  }
  if (kin.partsOf(part).length > 0) {
    return invalid(field, `${part.label} has parts of its own, so it can’t be a part.`);
  }
  if (!PART_TYPES[whole.type].includes(part.type)) {
    return invalid(
      'type',
      `A ${part.type} (${part.label}) can’t be part of a ${whole.type} (${whole.label}).`
    );
  }
  if (part.tenancy && whole.tenancy) {
    return tenancyInTheWay(whole, `make ${part.label}, which is also let, a part of it`, field);
  }
  return null;
}

export function checkParts(unit: Unit, kin: Kin<Unit>): void {
  const whole = kin.wholeOf(unit);
  if (unit.parent_unit_id && !whole) {
    throw invalid('parent_unit_id', 'That unit is not in this property.');
  }
  const refusal = whole
    ? partRefusal(unit, whole, kin)
    : kin
        .partsOf(unit)
        .map((part) => partRefusal(part, unit, kin))
        .find(Boolean);
  if (refusal) throw refusal;
}

/** Takes the unit's place among the keys, unless another unit has it. */
export function claimPlace(unit: Unit, takenKeys: Set<string>, kin: Kin<Unit>): void {
  const key = placeKey(unit);
  if (takenKeys.has(key)) {
    const where = kin.wholeOf(unit)?.label ?? unit.floor_label ?? 'This property';
    throw conflict('label_taken', `${where} already has a unit labelled ${unit.label}.`, 'label');
  }
  takenKeys.add(key);
}
