import * as z from 'zod';

export const UNIT_TYPES = ['floor', 'room', 'flat', 'shutter', 'house'] as const;
export type UnitType = (typeof UNIT_TYPES)[number];

export const unitTypeSchema = z.enum(UNIT_TYPES, 'Choose floor, room, flat, shutter or house.');
