import {
  floorName,
  plannedCount,
  plural,
  typedTermsField,
  usesFloorRange,
  type PlanRow,
  type PlanTarget,
} from '@landlord-tenant/domain';
import * as z from 'zod';
import { DEVICE_MARKS } from '../../utils/device';

/** A row's layout needs no checks here: its controls bound it, and planning refuses the rest. */
export const planFormSchema = z.object({
  rows: z.array(z.object({ layout: z.custom<PlanRow>(), terms: typedTermsField(DEVICE_MARKS) })),
});

export type TypedPlan = z.input<typeof planFormSchema>;

/** "1st floor to 4th floor · 24 flats". */
export function describeRow(row: PlanRow, target: PlanTarget): string {
  const units = plural(plannedCount(row, target), row.type);
  if (!usesFloorRange(row, target)) return units;
  const floors = new Set([row.from_level, row.to_level].sort((a, b) => a - b).map(floorName));
  return `${[...floors].join(' to ')} · ${units}`;
}
