import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { roleSchema } from './accounts';
import { pageQuerySchema } from './envelopes';
import {
  dayField,
  idField,
  optionalEmailField,
  optionalParagraph,
  optionalPhoneField,
  requiredLine,
  versionField,
} from './fields';
import { datedTermsSchema } from './terms';
import { unitTypeSchema } from './unit-types';

const tenancyStateSchema = z.enum(['active', 'ended']);

export const tenancySchema = z.object({
  id: z.string(),
  unit_id: z.string(),
  version: z.number(),
  tenant_name: z.string(),
  tenant_phone: z.string().nullable(),
  tenant_email: z.string().nullable(),
  /** Always null for the tenant. */
  id_note: z.string().nullable(),
  tenant_user_id: z.string().nullable(),
  start_date: z.string(),
  /** The day that periods are counted from, where it is not the start date. */
  billing_start: z.string().nullable(),
  /** The lease's end. Passing it does not end the tenancy. */
  end_date: z.string().nullable(),
  state: tenancyStateSchema,
  /** The last day charged. */
  ended_at: z.string().nullable(),
  /** The last day that an invoice, or a log that still counts, covers. */
  recorded_through: z.string().nullable(),
});
export type Tenancy = z.infer<typeof tenancySchema>;

/** A tenancy with all that either party needs to name it and to price its periods. */
export const tenancyDetailSchema = tenancySchema.extend({
  /** Which party the reader is. */
  role: roleSchema,
  landlord_name: z.string(),
  property_id: z.string(),
  property_name: z.string(),
  property_address: z.string().nullable(),
  /** The unit with its whole and floor: "Room 1, Flat 2C, 2nd floor". */
  unit_name: z.string(),
  unit_label: z.string(),
  unit_type: unitTypeSchema,
  /** Only the terms that apply to this tenancy. */
  terms_history: z.array(datedTermsSchema),
  /** The unit's last confirmed meter reading before this tenancy. */
  opening_reading: z.string().nullable(),
});
export type TenancyDetail = z.infer<typeof tenancyDetailSchema>;

export const tenancyFieldsSchema = z.object({
  tenant_name: requiredLine(TEXT_LIMITS.name, 'Enter the tenant’s name.'),
  tenant_phone: optionalPhoneField,
  tenant_email: optionalEmailField,
  id_note: optionalParagraph(TEXT_LIMITS.note),
  start_date: dayField,
  billing_start: dayField.nullish(),
  end_date: dayField.nullish(),
});
export type TenancyFields = z.infer<typeof tenancyFieldsSchema>;

export const newTenancySchema = tenancyFieldsSchema.extend({
  id: idField.optional(),
  unit_id: idField,
});
export type NewTenancy = z.infer<typeof newTenancySchema>;

export const tenancyChangesSchema = tenancyFieldsSchema.extend({ version: versionField }).partial();
export type TenancyChanges = z.infer<typeof tenancyChangesSchema>;

export const tenancyEndingSchema = z.object({ ended_at: dayField.optional() });

export const tenancyQuerySchema = pageQuerySchema.extend({
  unit_id: idField.optional(),
  role: roleSchema.optional(),
  state: tenancyStateSchema.optional(),
});
export type TenancyQuery = z.infer<typeof tenancyQuerySchema>;
