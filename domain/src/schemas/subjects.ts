import * as z from 'zod';
import { roleSchema } from './accounts';

/** Where a record belongs, which is all that the app needs to open it. */
export const tenancyLinkSchema = z.object({
  /** Which party the reader is. */
  role: roleSchema,
  tenancy_id: z.string(),
  unit_id: z.string(),
  property_id: z.string(),
});
export type TenancyLink = z.infer<typeof tenancyLinkSchema>;

/** What names a tenancy in a list that mixes several. */
export const tenancyNamesSchema = z.object({
  /** The unit with its whole and floor: "Room 1, Flat 2C, 2nd floor". */
  unit_name: z.string(),
  property_name: z.string(),
  tenant_name: z.string(),
});
export type TenancyNames = z.infer<typeof tenancyNamesSchema>;

/** "Flat 2A, 2nd floor, Lake View". */
export function unitWithProperty(names: Omit<TenancyNames, 'tenant_name'>): string {
  return `${names.unit_name}, ${names.property_name}`;
}
