import type { UnitType } from '../schemas/unit-types';
import { PLAN_LIMITS, type PlanRow } from './plan';

const USUAL: Record<UnitType, Omit<PlanRow, 'type' | 'prefix' | 'first_number'>> = {
  house: { from_level: 0, to_level: 0, count: 1, pattern: 'running' },
  floor: { from_level: 0, to_level: 2, count: 1, pattern: 'running' },
  shutter: { from_level: 0, to_level: 0, count: 2, pattern: 'running' },
  flat: { from_level: 1, to_level: 2, count: 2, pattern: 'numbered' },
  room: { from_level: 0, to_level: 1, count: 3, pattern: 'running' },
};

/** A row as such units usually stand, or on one floor, the one above the rows before it. */
export function usualRow(type: UnitType, before: readonly PlanRow[] = []): PlanRow {
  const row = { type, ...USUAL[type], prefix: '', first_number: '' };
  if (before.length === 0 || type === 'shutter') return row;
  const top = Math.max(...before.flatMap(({ from_level, to_level }) => [from_level, to_level]));
  const level = Math.min(top + 1, PLAN_LIMITS.highestLevel);
  return { ...row, from_level: level, to_level: level };
}

/** The common kinds of building that an empty property offers, as the types of their rows. */
export const STARTING_POINTS = {
  house: ['house'],
  floors: ['floor'],
  flats: ['flat'],
  rooms: ['room'],
  shopsAndHomes: ['shutter', 'flat'],
} as const satisfies Record<string, readonly UnitType[]>;

export type StartingPoint = keyof typeof STARTING_POINTS;

/** Of the types that a place can hold, the one to offer first. Whatever holds any holds rooms. */
export function likeliestType(types: readonly UnitType[]): UnitType {
  return types.includes('flat') ? 'flat' : 'room';
}
