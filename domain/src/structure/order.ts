import type { Unit } from '../schemas/units';
import { naturalKey, sortByKey } from '../text';
import { orderFloors } from './floors';
import type { Place } from './labels';
import { kinOf } from './parts';

/** List order: floors bottom to top, then no floor; labels in natural order, parts after wholes. */
export function arrangeUnits<Listed extends Place & Pick<Unit, 'id'>>(
  units: readonly Listed[],
  ownOrder: readonly string[] = []
): { floors: string[]; units: Listed[] } {
  const floors = orderFloors(
    units.map(({ floor_label }) => floor_label),
    ownOrder
  );
  const storeys = new Map<string | null, number>(floors.map((label, index) => [label, index]));
  const { wholeOf } = kinOf(units);
  // The id keeps each whole's parts together where two labels sort alike, as "01" and "1" do.
  const keyOf = (unit: Listed): string => `${naturalKey(unit.label)}\0${unit.id}`;
  const listed = sortByKey(units, (unit) => {
    const storey = String(storeys.get(unit.floor_label) ?? floors.length).padStart(4, '0');
    const whole = wholeOf(unit);
    return storey + (whole ? `${keyOf(whole)}\0` : '') + keyOf(unit);
  });
  return { floors, units: listed };
}
