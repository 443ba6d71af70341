import * as z from 'zod';
import { roleSchema } from './accounts';
import { pageQuerySchema } from './envelopes';
import { dayField, idField } from './fields';
import { readingsSchema } from './rent-logs';
import { tenancyLinkSchema, tenancyNamesSchema } from './subjects';
import { chargeLineSchema } from './terms';

/** Holds all that its PDF shows. Once it is issued, none of that changes. */
export const invoiceSchema = z.object({
  id: z.string(),
  ...tenancyLinkSchema.shape,
  ...tenancyNamesSchema.shape,
  landlord_name: z.string(),
  property_address: z.string().nullable(),
  number: z.string(),
  period_start: z.string(),
  period_end: z.string(),
  prev_reading: z.string().nullable(),
  curr_reading: z.string().nullable(),
  lines: z.array(chargeLineSchema),
  total: z.string(),
  currency: z.string(),
  state: z.enum(['draft', 'issued']),
  replaces_invoice_id: z.string().nullable(),
  replaces_number: z.string().nullable(),
  /** The landlord's calendar day. Null on a draft. */
  issued_on: z.string().nullable(),
  created_at: z.string(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** The readings serve a metered period that has no log. */
export const newInvoiceSchema = readingsSchema.extend({
  id: idField.optional(),
  tenancy_id: idField,
  period_start: dayField,
});
export type NewInvoice = z.infer<typeof newInvoiceSchema>;

export const invoiceQuerySchema = pageQuerySchema.extend({
  tenancy_id: idField.optional(),
  unit_id: idField.optional(),
  role: roleSchema.optional(),
});
export type InvoiceQuery = z.infer<typeof invoiceQuerySchema>;
