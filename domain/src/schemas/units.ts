import * as z from 'zod';
import { LIMITS, TEXT_LIMITS } from '../limits';
import { plural } from '../text';
import { dayField, idField, optionalLine, requiredLine, versionField } from './fields';
import { tenancySchema } from './tenancies';
import { datedTermsSchema, rentTermsSchema, rentTypeSchema, termsChangesSchema } from './terms';
import { unitTypeSchema } from './unit-types';

export const unitStatusSchema = z.enum(['vacant', 'occupied']);
export type UnitStatus = z.infer<typeof unitStatusSchema>;

/** Its own rent fields are the terms that `shownTerms` picks from its history. */
export const unitSchema = z.object({
  id: z.string(),
  property_id: z.string(),
  version: z.number(),
  label: z.string(),
  type: unitTypeSchema,
  floor_label: z.string().nullable(),
  parent_unit_id: z.string().nullable(),
  ...rentTermsSchema.shape,
  terms_history: z.array(datedTermsSchema),
  /** Whether this unit itself has an active tenancy. */
  status: unitStatusSchema,
  tenancy: tenancySchema.nullable(),
  /** The last day of this unit's latest ended tenancy. */
  last_let_on: z.string().nullable(),
});
export type Unit = z.infer<typeof unitSchema>;

export const unitListSchema = z.object({ items: z.array(unitSchema) });

const labelField = requiredLine(TEXT_LIMITS.label, 'Enter a label.');
export const floorLabelField = requiredLine(TEXT_LIMITS.label, 'Enter the floor’s name.');

export const placementSchema = z.object({
  label: labelField,
  type: unitTypeSchema,
  floor_label: optionalLine(TEXT_LIMITS.label),
  parent_unit_id: idField.nullish(),
});

export const newUnitSchema = z.object({
  id: idField.optional(),
  ...placementSchema.shape,
  ...termsChangesSchema.shape,
  rent_type: rentTypeSchema,
});
export type NewUnit = z.infer<typeof newUnitSchema>;

export const unitEditSchema = z.object({
  id: idField,
  version: versionField,
  ...placementSchema.partial().shape,
  ...termsChangesSchema.shape,
  effective_from: dayField.nullish(),
});
export type UnitEdit = z.infer<typeof unitEditSchema>;

function batchOf<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z
    .array(item, 'Send a list of units.')
    .min(1, 'Send at least one unit.')
    .max(LIMITS.unitsInProperty, `Send at most ${plural(LIMITS.unitsInProperty, 'unit')} at once.`);
}

/** Floor labels from bottom to top. An empty list returns to the default order. */
export const floorOrderField = z.array(floorLabelField).max(LIMITS.unitsInProperty);

export const newUnitsSchema = z.object({
  units: batchOf(newUnitSchema),
  floors: floorOrderField.optional(),
});
export type NewUnits = z.infer<typeof newUnitsSchema>;

export const unitEditsSchema = z.object({
  units: batchOf(unitEditSchema),
  floors: floorOrderField.optional(),
});
export type UnitEdits = z.infer<typeof unitEditsSchema>;

export const unitIdsSchema = z.object({ ids: batchOf(idField) });

/** A restored unit takes a new label when its own has since been taken. */
export const relabelSchema = z.object({ label: labelField.optional() });
export const unitRestoresSchema = z.object({
  units: batchOf(relabelSchema.extend({ id: idField })),
});
export type UnitRestores = z.infer<typeof unitRestoresSchema>;
