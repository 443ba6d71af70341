import type { PropertyWithUnits } from '../schemas/properties';
import type { NewUnits, Unit, UnitEdit, UnitEdits } from '../schemas/units';
import { identityKey } from '../text';
import { copiesOf } from './copies';
import { floorKey, floorLevel, floorName } from './floors';
import { freeLabelAmong, nextLabel, placeKey } from './labels';
import {
  codedLabelPattern,
  floorCode,
  nextRunning,
  noteRunning,
  runningNumbers,
  splitRunning,
} from './numbering';
import { kinOf, sharesFloorWithParts } from './parts';

type Structure = Pick<PropertyWithUnits, 'floors' | 'units'>;

export function unitsOnFloor({ units }: Structure, floor: string | null): Unit[] {
  return units.filter(({ floor_label }) => floor_label === floor);
}

/** The property's floor of that name, whatever its case and spacing. */
export function findFloor({ floors }: Pick<Structure, 'floors'>, name: string): string | undefined {
  return floors.find((floor) => floorKey(floor) === floorKey(name));
}

/** A name for the storey above the highest numbered one, in the style of that one's name. */
export function nextFloorName({ floors }: Pick<Structure, 'floors'>): string {
  const levels = floors.map((floor) => floorLevel(floor) ?? -Infinity);
  const top = Math.max(-1, ...levels);
  const inStyle = nextLabel(floors[levels.indexOf(top)] ?? '');
  return top > 0 && floorLevel(inStyle) === top + 1 ? inStyle : floorName(top + 1);
}

/** Parts go along with their floor or flat, so they need no edit when that moves too. */
export function moveToFloor(
  { units }: Structure,
  moving: readonly Unit[],
  floor_label: string | null
): UnitEdit[] {
  const { wholeOf } = kinOf(units);
  const movingIds = new Set(moving.map(({ id }) => id));
  return moving
    .filter((unit) => {
      const whole = wholeOf(unit);
      return !(whole && sharesFloorWithParts(whole) && movingIds.has(whole.id));
    })
    .map(({ id, version }) => ({ id, version, floor_label }));
}

/** Merges the floor into another when that has the name already. */
export function renameFloor(property: Structure, from: string, to: string): UnitEdits {
  const onFloor = unitsOnFloor(property, from);
  const merges = (findFloor(property, to) ?? from) !== from;
  const namedAfterIt = new Set(
    onFloor.filter(({ label }) => identityKey(label) === floorKey(from)).map(({ id }) => id)
  );
  const units = moveToFloor(property, onFloor, to).map((edit) =>
    namedAfterIt.has(edit.id) && !merges ? { ...edit, label: to } : edit
  );
  // A name that says which storey it is finds its own place. Any other keeps the old one's.
  const findsOwnPlace = floorLevel(to) !== null && floorLevel(to) !== floorLevel(from);
  if (merges || findsOwnPlace) return { units };
  return { units, floors: property.floors.map((floor) => (floor === from ? to : floor)) };
}

/** 201 → 301, Flat 2A → Flat 3A, and a running Shutter 3 → the next free Shutter. */
function relabeller(property: Structure, from: string, to: string): (label: string) => string {
  const [fromCode, toCode] = [floorCode(floorLevel(from)), floorCode(floorLevel(to))];
  const coded = codedLabelPattern(fromCode);
  const running = runningNumbers(property.units.map(({ label }) => label));
  const usedOnOtherFloors = new Set(
    property.units
      .filter((unit) => unit.floor_label !== from && !unit.parent_unit_id)
      .map(({ label }) => identityKey(label))
  );
  return (label) => {
    if (identityKey(label) === floorKey(from)) return to;
    // A label that each floor repeats, such as Room 1, is repeated once more.
    if (usedOnOtherFloors.has(identityKey(label))) return label;
    const [, before, counter] = (fromCode && coded.exec(label)) || [];
    if (counter) return toCode ? `${before}${toCode}${counter}` : label;
    const stem = splitRunning(label)?.stem;
    if (stem === undefined) return label;
    const next = stem + nextRunning(running, stem);
    noteRunning(running, next);
    return next;
  };
}

export function copyFloor(
  property: Structure,
  { from, to }: { from: string; to: string },
  newId: () => string
): NewUnits {
  const floor_label = findFloor(property, to) ?? to;
  const relabel = relabeller(property, from, floor_label);
  const takenKeys = new Set(property.units.map(placeKey));
  const copies = copiesOf(unitsOnFloor(property, from), newId);
  const { wholeOf } = kinOf(copies);
  const units = copies.map((copy) => {
    const wanted = {
      ...copy,
      floor_label,
      label: wholeOf(copy) ? copy.label : relabel(copy.label),
    };
    const placed = { ...wanted, label: freeLabelAmong(takenKeys, wanted) };
    takenKeys.add(placeKey(placed));
    return placed;
  });
  return { units };
}
