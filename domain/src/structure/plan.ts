import { TEXT_LIMITS } from '../limits';
import { conflict, invalid, within, type Refusal } from '../refusal';
import type { UnitType } from '../schemas/unit-types';
import type { Unit } from '../schemas/units';
import { asciiDigits, capitalize, plural, tidy } from '../text';
import { floorKey, floorLevel, floorName } from './floors';
import { lettersOf, placeKey, type Place } from './labels';
import { checkRoomForUnits } from './layout-rules';
import {
  advanceDigits,
  floorCode,
  highestCoded,
  nextRunning,
  noteRunning,
  runningNumbers,
  type RunningNumbers,
} from './numbering';

export const LABEL_PATTERNS = ['numbered', 'lettered', 'running', 'own'] as const;
export type LabelPattern = (typeof LABEL_PATTERNS)[number];

export const PLAN_LIMITS = { lowestLevel: -9, highestLevel: 200, perFloor: 99 } as const;

/** Alike units on a range of floors. Level 0 is the ground, and basements are below it. */
export interface PlanRow {
  type: UnitType;
  from_level: number;
  to_level: number;
  count: number;
  pattern: LabelPattern;
  /** For the landlord's own pattern. With no first number, it continues from what exists. */
  prefix: string;
  first_number: string;
}

/** Where a plan builds: in a whole or not, and on one given floor or on each row's own range. */
export interface PlanTarget {
  parent_unit_id: string | null;
  floor_label?: string | null;
}

/** What a plan needs to know of the units that exist, worked out once for all its keystrokes. */
export interface PlanSite extends PlanTarget {
  unitCount: number;
  takenKeys: ReadonlySet<string>;
  floorsByLevel: ReadonlyMap<number | null, string>;
  labelsByFloor: ReadonlyMap<string, readonly string[]>;
  running: RunningNumbers;
}

export interface PlannedUnit extends Place, Pick<Unit, 'type'> {
  /** The index of the row that makes it. */
  row: number;
  /** Whether a unit that exists, or an earlier planned one, has its label. */
  clashes: boolean;
}

export function surveySite(
  property: { floors: readonly string[]; units: readonly Place[] },
  target: PlanTarget
): PlanSite {
  const siblings = property.units.filter((unit) => unit.parent_unit_id === target.parent_unit_id);
  const labelsByFloor = new Map<string, string[]>();
  for (const { floor_label, label } of siblings) {
    const labels = labelsByFloor.get(floorKey(floor_label)) ?? [];
    labels.push(label);
    labelsByFloor.set(floorKey(floor_label), labels);
  }
  return {
    ...target,
    unitCount: property.units.length,
    takenKeys: new Set(siblings.map(placeKey)),
    floorsByLevel: new Map(property.floors.map((label) => [floorLevel(label), label])),
    labelsByFloor,
    running: runningNumbers(siblings.map(({ label }) => label)),
  };
}

/** Whether the row's own range says where its units go. A house stands on no floor. */
export function usesFloorRange(row: Pick<PlanRow, 'type'>, target: PlanTarget): boolean {
  return row.type !== 'house' && target.floor_label === undefined;
}

function floorsOf(row: PlanRow, site: PlanSite): (string | null)[] {
  if (!usesFloorRange(row, site)) return [site.floor_label ?? null];
  const lowest = Math.min(row.from_level, row.to_level);
  return Array.from(
    { length: Math.abs(row.to_level - row.from_level) + 1 },
    (_, index) => site.floorsByLevel.get(lowest + index) ?? floorName(lowest + index)
  );
}

/** A floor let as a whole is the only one of its kind there, and takes the floor's name. */
const countPerFloor = (row: PlanRow): number => (row.type === 'floor' ? 1 : row.count);

export function plannedCount(row: PlanRow, target: PlanTarget): number {
  const floors = usesFloorRange(row, target) ? Math.abs(row.to_level - row.from_level) + 1 : 1;
  return floors * countPerFloor(row);
}

function stemOf({ pattern, prefix, type }: PlanRow): string {
  if (pattern !== 'own') return `${capitalize(type)} `;
  const stem = tidy(prefix);
  // "Shop 1", but "A1" and "A-1" unless a space was typed.
  const joinsDirectly = /^.?$|[-/#.\d]$/.test(stem) && !/\S\s$/.test(prefix);
  return joinsDirectly ? stem : `${stem} `;
}

function firstDigitsOf(row: PlanRow, running: RunningNumbers): string {
  const typed = row.pattern === 'own' ? row.first_number.trim() : '';
  if (typed === '') return nextRunning(running, stemOf(row));
  if (!/^\d{1,6}$/.test(asciiDigits(typed))) {
    throw invalid('first_number', 'Use a whole number of up to 6 digits.');
  }
  return typed;
}

/** The labels of one row on one floor. `made` is how many the row has put on lower floors. */
function labelsFor(
  row: PlanRow,
  floor: { label: string | null; labels: readonly string[] },
  run: { firstDigits: string; made: number }
): string[] {
  if (row.type === 'floor' && floor.label) return [floor.label];
  const steps = Array.from({ length: countPerFloor(row) }, (_, step) => step);
  if (row.pattern === 'running' || row.pattern === 'own') {
    const stem = stemOf(row);
    return steps.map((step) => stem + advanceDigits(run.firstDigits, run.made + step));
  }
  const code = floorCode(floor.label === null ? null : floorLevel(floor.label));
  const first = highestCoded(floor.labels, code, row.pattern) + 1;
  const counter = row.pattern === 'lettered' ? lettersOf : (n: number) => `${n}`.padStart(2, '0');
  return steps.map((step) => code + counter(first + step));
}

/** The units that the rows would add, numbered on from those that exist. */
export function planUnits(site: PlanSite, rows: readonly PlanRow[]): PlannedUnit[] {
  checkRoomForUnits(rows.reduce((sum, row) => sum + plannedCount(row, site), site.unitCount));

  const planned: PlannedUnit[] = [];
  const takenKeys = new Set(site.takenKeys);
  const labelsByFloor = new Map(site.labelsByFloor);
  const running = new Map(site.running);

  const addRow = (row: PlanRow, index: number): void => {
    const run = { firstDigits: firstDigitsOf(row, running), made: 0 };
    for (const floor_label of floorsOf(row, site)) {
      const before = labelsByFloor.get(floorKey(floor_label)) ?? [];
      const labels = labelsFor(row, { label: floor_label, labels: before }, run);
      labelsByFloor.set(floorKey(floor_label), [...before, ...labels]);
      run.made += labels.length;
      for (const label of labels) {
        if (label.length > TEXT_LIMITS.label) {
          throw invalid('prefix', `A label has at most ${TEXT_LIMITS.label} characters.`);
        }
        const place = { label, floor_label, parent_unit_id: site.parent_unit_id };
        const key = placeKey(place);
        planned.push({ ...place, type: row.type, row: index, clashes: takenKeys.has(key) });
        takenKeys.add(key);
      }
      noteRunning(running, labels[labels.length - 1] ?? '');
    }
  };
  rows.forEach((row, index) => within(`rows.${index}`, () => addRow(row, index)));
  return planned;
}

/** Why a plan can't be saved as it is, or null if none of its labels clashes. */
export function clashRefusal(planned: readonly PlannedUnit[]): Refusal | null {
  const [first, ...others] = planned.filter(({ clashes }) => clashes);
  if (!first) return null;
  const labels = others.length
    ? `${first.label} and ${plural(others.length, 'other label')} are`
    : `${first.label} is`;
  return conflict('label_taken', `${labels} already taken. Change the labels or the floors.`);
}
