import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { pageQuerySchema } from './envelopes';
import { idField, optionalParagraph, requiredLine, versionField } from './fields';
import { unitTypeSchema } from './unit-types';
import { floorOrderField, unitSchema, unitStatusSchema } from './units';

export const propertySchema = z.object({
  id: z.string(),
  owner_id: z.string(),
  version: z.number(),
  name: z.string(),
  address: z.string().nullable(),
  /** Always null for a tenant. */
  notes: z.string().nullable(),
  created_at: z.string(),
  unit_count: z.number(),
  occupied_count: z.number(),
  /** The types among its counted units, commonest first. */
  unit_types: z.array(unitTypeSchema),
});
export type Property = z.infer<typeof propertySchema>;

export const propertyWithUnitsSchema = propertySchema.extend({
  /** Bottom to top. */
  floors: z.array(z.string()),
  /** All of them, parts too, in list order. */
  units: z.array(unitSchema),
});
export type PropertyWithUnits = z.infer<typeof propertyWithUnitsSchema>;

export const propertyFieldsSchema = z.object({
  name: requiredLine(TEXT_LIMITS.name, 'Enter a name.'),
  address: optionalParagraph(TEXT_LIMITS.address),
  notes: optionalParagraph(TEXT_LIMITS.notes),
});

export const newPropertySchema = propertyFieldsSchema.extend({
  id: idField.optional(),
  /** A property whose floors, units and terms the new one starts with. */
  copy_of: idField.optional(),
});
export type NewProperty = z.infer<typeof newPropertySchema>;

export const propertyChangesSchema = propertyFieldsSchema
  .extend({ version: versionField, floors: floorOrderField })
  .partial();
export type PropertyChanges = z.infer<typeof propertyChangesSchema>;

export const searchQuerySchema = pageQuerySchema.extend({
  q: requiredLine(TEXT_LIMITS.search, 'Type something to look for.'),
});

/** A unit found by its label or its tenant's name. */
export const searchHitSchema = z.object({
  unit_id: z.string(),
  unit_name: z.string(),
  unit_type: unitTypeSchema,
  status: unitStatusSchema,
  tenant_name: z.string().nullable(),
  property_id: z.string(),
  property_name: z.string(),
});
export type SearchHit = z.infer<typeof searchHitSchema>;

/** An entry of the Deleted list, with what deleting it for good would take along. */
export const deletedItemSchema = z.object({
  kind: z.enum(['property', 'unit']),
  id: z.string(),
  /** A property's name, or a unit's with its whole and floor. */
  name: z.string(),
  property_id: z.string(),
  property_name: z.string(),
  /** Where a unit would return to. Null for a property. */
  place: unitSchema.pick({ label: true, floor_label: true, parent_unit_id: true }).nullable(),
  deleted_at: z.string(),
  unit_count: z.number(),
  tenancy_count: z.number(),
  log_count: z.number(),
  invoice_count: z.number(),
  file_count: z.number(),
});
export type DeletedItem = z.infer<typeof deletedItemSchema>;
