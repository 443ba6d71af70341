import {
  attempt,
  clashRefusal,
  orderFloors,
  planUnits,
  plural,
  Refusal,
  type PlannedUnit,
  type PlanRow,
  type PlanSite,
  type PlanTarget,
  type PropertyWithUnits,
} from '@landlord-tenant/domain';

export interface PlanCell {
  text: string;
  kind: 'existing' | 'new' | 'clash' | 'gap';
}

export interface PlanFloor {
  label: string | null;
  cells: PlanCell[];
}

const MOST_CELLS = 6;

/** A crowded floor shows how it starts and ends, or its first clashes if it has any. */
function cellsFor(existing: readonly string[], planned: readonly PlannedUnit[]): PlanCell[] {
  const fresh = planned.map(({ label, clashes }): PlanCell => ({
    text: label,
    kind: clashes ? 'clash' : 'new',
  }));
  const crowded = existing.length > 1 && existing.length + fresh.length > MOST_CELLS;
  const old = (crowded ? [plural(existing.length, 'unit')] : existing).map((text): PlanCell => ({
    text,
    kind: 'existing',
  }));
  const room = MOST_CELLS - old.length;
  if (fresh.length <= room) return [...old, ...fresh];

  const clashes = fresh.filter(({ kind }) => kind === 'clash').slice(0, room - 1);
  const [head, tail] = clashes.length > 0 ? [clashes, []] : [fresh.slice(0, 2), fresh.slice(-1)];
  const gap: PlanCell = { text: `+${fresh.length - head.length - tail.length}`, kind: 'gap' };
  return [...old, ...head, gap, ...tail];
}

function byFloor<Item extends { floor_label: string | null }>(
  items: readonly Item[]
): Map<string | null, Item[]> {
  const floors = new Map<string | null, Item[]>();
  for (const item of items) {
    const onFloor = floors.get(item.floor_label) ?? [];
    onFloor.push(item);
    floors.set(item.floor_label, onFloor);
  }
  return floors;
}

/** The building, or the whole being divided, from top to bottom as it would stand. */
function planFloors(
  property: PropertyWithUnits,
  target: PlanTarget,
  planned: readonly PlannedUnit[]
): PlanFloor[] {
  const existing = byFloor(
    property.units.filter((unit) => unit.parent_unit_id === target.parent_unit_id)
  );
  const added = byFloor(planned);
  const floors = orderFloors([...existing.keys(), ...added.keys()], property.floors);
  return [...floors.reverse(), null]
    .map((label) => ({
      label,
      cells: cellsFor(
        (existing.get(label) ?? []).map((unit) => unit.label),
        added.get(label) ?? []
      ),
    }))
    .filter(({ cells }) => cells.length > 0);
}

/** The building as the rows would leave it, with whatever stands in the way of saving. */
export function previewPlan(
  property: PropertyWithUnits,
  site: PlanSite,
  rows: readonly PlanRow[]
): { floors: PlanFloor[]; refusal: Refusal | null } {
  const planned = attempt(() => planUnits(site, rows));
  return planned instanceof Refusal
    ? { floors: planFloors(property, site, []), refusal: planned }
    : { floors: planFloors(property, site, planned), refusal: clashRefusal(planned) };
}
