import {
  capitalize,
  isCounted,
  kinOf,
  unitName,
  type Kin,
  type PropertyWithUnits,
  type Unit,
} from '@landlord-tenant/domain';

const kinByUnits = new WeakMap<readonly Unit[], Kin<Unit>>();

/** A property's index of wholes and parts, made once for each version of its units. */
export function kinIn({ units }: Pick<PropertyWithUnits, 'units'>): Kin<Unit> {
  const kin = kinByUnits.get(units) ?? kinOf(units);
  kinByUnits.set(units, kin);
  return kin;
}

export function fullUnitName(property: PropertyWithUnits, unit: Unit): string {
  return unitName(unit, kinIn(property).wholeOf(unit)?.label);
}

/** A unit's status in words. A whole in parts, or a part of a let whole, has none of its own. */
export function standingOf(
  unit: Unit,
  kin: Kin<Unit>
): { label: string; tone: 'good' | 'warn' | 'muted' } {
  if (isCounted(unit, kin)) {
    return { label: capitalize(unit.status), tone: unit.tenancy ? 'good' : 'warn' };
  }
  return { label: unit.parent_unit_id ? 'Let whole' : 'In parts', tone: 'muted' };
}
