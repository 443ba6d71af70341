import { LIMITS } from '../limits';
import { conflict, invalid, type Refusal } from '../refusal';
import type { Unit } from '../schemas/units';
import { plural } from '../text';
import { floorTitle } from './floors';
import { placeKey } from './labels';
import { PART_TYPES, tenancyInTheWay, type Kin } from './parts';

export function checkRoomForUnits(total: number): void {
  if (total <= LIMITS.unitsInProperty) return;
  const limit = plural(LIMITS.unitsInProperty, 'unit');
  throw conflict('limit', `A property holds at most ${limit}.`);
}

const alreadyDivided = ({ label }: Unit): Refusal =>
  invalid('parent_unit_id', `${label} has parts of its own, so it can’t be a part.`);

/** Why `part` can't be a part of `whole`, or null if it can. */
function partRefusal(part: Unit, whole: Unit, kin: Kin<Unit>): Refusal | null {
  const field = 'parent_unit_id';
  if (whole.parent_unit_id) {
    return invalid(field, `${whole.label} is itself a part, so it can’t be divided.`);
  }
  if (kin.partsOf(part).length > 0) return alreadyDivided(part);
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

/** The units that could take `part`. A let one is among them, so that its refusal can be shown. */
export function wholesFor(part: Unit, kin: Kin<Unit>): Unit[] | Refusal {
  if (kin.partsOf(part).length > 0) return alreadyDivided(part);
  const fitting = [...kin.byId.values()].filter(
    (whole) => partRefusal(part, whole, kin)?.kind !== 'invalid'
  );
  return fitting.length > 0 ? fitting : invalid('type', `No unit here can hold a ${part.type}.`);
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
    const where = kin.wholeOf(unit)?.label ?? floorTitle(unit.floor_label ?? 'This property');
    throw conflict('label_taken', `${where} already has a unit labelled ${unit.label}.`, 'label');
  }
  takenKeys.add(key);
}
