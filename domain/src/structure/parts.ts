import { conflict, type Refusal } from '../refusal';
import type { UnitType } from '../schemas/unit-types';
import type { Unit } from '../schemas/units';

export const PART_TYPES: Record<UnitType, readonly UnitType[]> = {
  house: ['floor', 'flat', 'room', 'shutter'],
  floor: ['flat', 'room', 'shutter'],
  flat: ['room'],
  room: [],
  shutter: [],
};

/** A house's parts have floors of their own. Those of a floor or flat are on its floor. */
export function sharesFloorWithParts(whole: Pick<Unit, 'type'>): boolean {
  return whole.type !== 'house';
}

type Related = Pick<Unit, 'id' | 'parent_unit_id'>;

export interface Kin<Member> {
  byId: ReadonlyMap<string, Member>;
  wholeOf: (unit: Related) => Member | undefined;
  partsOf: (unit: Related) => readonly Member[];
  /** The unit with its whole or its parts: all that can't be let while it is. */
  familyOf(unit: Member): Member[];
}

/** Indexes units once, so that wholes and parts are found without searching. */
export function kinOf<Member extends Related>(units: readonly Member[]): Kin<Member> {
  const byId = new Map<string, Member>();
  const parts = new Map<string, Member[]>();
  for (const unit of units) {
    byId.set(unit.id, unit);
    if (!unit.parent_unit_id) continue;
    const siblings = parts.get(unit.parent_unit_id) ?? [];
    siblings.push(unit);
    parts.set(unit.parent_unit_id, siblings);
  }
  const wholeOf = (unit: Related): Member | undefined => byId.get(unit.parent_unit_id ?? '');
  const partsOf = (unit: Related): Member[] => parts.get(unit.id) ?? [];
  const familyOf = (unit: Member): Member[] => {
    const whole = wholeOf(unit);
    return whole ? [unit, whole] : [unit, ...partsOf(unit)];
  };
  return { byId, wholeOf, partsOf, familyOf };
}

/** The unit itself, its whole or one of its parts, whichever has an active tenancy. */
export function letRelative(unit: Unit, kin: Kin<Unit>): Unit | undefined {
  return kin.familyOf(unit).find(({ tenancy }) => tenancy);
}

/** Names the tenancy that stands in the way of something, such as "delete Flat 2C". */
export function tenancyInTheWay(occupied: Unit, action: string, field?: string): Refusal {
  return conflict(
    'active_tenancy',
    `${occupied.label} is let to ${occupied.tenancy?.tenant_name}. End that tenancy before you ${action}.`,
    field
  );
}
