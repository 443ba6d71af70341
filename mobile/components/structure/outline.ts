import {
  countAmong,
  sharesFloorWithParts,
  type Kin,
  type Unit,
  type UnitCounts,
} from '@landlord-tenant/domain';

/** A floor's shown units, with the counts of all that are on it. */
export interface FloorGroup {
  label: string | null;
  units: Unit[];
  counts: UnitCounts;
}

export type OutlineRow = { key: string } & (
  | { kind: 'floor'; floor: FloorGroup; first: boolean }
  | { kind: 'unit'; unit: Unit; first: boolean; last: boolean; underWhole: boolean }
  | { kind: 'tiles'; units: Unit[]; last: boolean; box?: TileBox }
);

/** The frame around a divided unit's tiles, which may run over several lines. */
export interface TileBox {
  whole: Unit;
  opens: boolean;
  closes: boolean;
}

/** Splits a list wherever `keyOf` changes. */
function runsOf<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): [Item, ...Item[]][] {
  const runs: [Item, ...Item[]][] = [];
  for (const item of items) {
    const run = runs[runs.length - 1];
    if (run && keyOf(run[0]) === keyOf(item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** Both lists are in list order. Floors with nothing to show are left out. */
export function groupByFloor(
  all: readonly Unit[],
  shown: readonly Unit[],
  kin: Kin<Unit>
): FloorGroup[] {
  const floorOf = (unit: Unit): string | null => unit.floor_label;
  const allOn = new Map(runsOf(all, floorOf).map((units) => [floorOf(units[0]), units]));
  return runsOf(shown, floorOf).map((units) => ({
    label: floorOf(units[0]),
    units,
    counts: countAmong(allOn.get(floorOf(units[0])) ?? [], kin),
  }));
}

/** A property with no floors at all needs no heading to say so. */
function headingFor(floor: FloorGroup, index: number, floors: readonly FloorGroup[]): OutlineRow[] {
  if (floor.label === null && floors.length === 1) return [];
  return [{ kind: 'floor', key: `floor:${floor.label ?? ''}`, floor, first: index === 0 }];
}

/** Bottom to top, a row for each unit. */
export function listRows(floors: readonly FloorGroup[]): OutlineRow[] {
  const rows: OutlineRow[] = [];
  floors.forEach((floor, index) => {
    rows.push(...headingFor(floor, index, floors));
    let wholeAbove: string | null = null;
    floor.units.forEach((unit, at) => {
      if (!unit.parent_unit_id) wholeAbove = unit.id;
      const underWhole = unit.parent_unit_id !== null && unit.parent_unit_id === wholeAbove;
      rows.push({
        kind: 'unit',
        key: unit.id,
        unit,
        first: at === 0,
        last: at === floor.units.length - 1,
        underWhole,
      });
    });
  });
  return rows;
}

/** As few lines as the columns allow, and none much shorter than the others. */
function evenLines(units: readonly Unit[], columns: number): Unit[][] {
  const lines = Math.max(1, Math.ceil(units.length / columns));
  const edge = (line: number): number =>
    line * Math.floor(units.length / lines) + Math.min(line, units.length % lines);
  return Array.from({ length: lines }, (_, line) => units.slice(edge(line), edge(line + 1)));
}

/** Top to bottom as the building stands, with units that have no floor below the rest. */
export function buildingRows(
  floors: readonly FloorGroup[],
  kin: Kin<Unit>,
  columns: number
): OutlineRow[] {
  const standing = [
    ...floors.filter(({ label }) => label !== null).reverse(),
    ...floors.filter(({ label }) => label === null),
  ];
  const boxOf = (unit: Unit): Unit | undefined =>
    kin.wholeOf(unit) ??
    (sharesFloorWithParts(unit) && kin.partsOf(unit).length > 0 ? unit : undefined);

  return standing.flatMap((floor, index) => {
    const lines = runsOf(floor.units, boxOf).flatMap((run) => {
      const whole = boxOf(run[0]);
      const tiles = whole ? run.filter((unit) => unit !== whole) : run;
      return evenLines(tiles, columns).map((units, line, all) => ({
        key: `tiles:${(units[0] ?? run[0]).id}`,
        units,
        box: whole && { whole, opens: line === 0, closes: line === all.length - 1 },
      }));
    });
    const rows = lines.map((line, at): OutlineRow => ({
      kind: 'tiles',
      ...line,
      last: at === lines.length - 1,
    }));
    return [...headingFor(floor, index, standing), ...rows];
  });
}
