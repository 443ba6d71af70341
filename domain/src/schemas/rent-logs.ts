import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { roleSchema } from './accounts';
import { pageQuerySchema } from './envelopes';
import { dayField, figureField, idField, optionalParagraph, requiredLine } from './fields';
import { tenancyLinkSchema, tenancyNamesSchema } from './subjects';
import { tenancySchema } from './tenancies';
import { chargeLineSchema } from './terms';

export const LOG_STATUSES = ['pending', 'confirmed', 'rejected'] as const;
export type LogStatus = (typeof LOG_STATUSES)[number];

export const PAYMENT_METHODS = ['cash', 'bank', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const logStatusSchema = z.enum(LOG_STATUSES, 'Choose pending, confirmed or rejected.');
const paymentMethodSchema = z.enum(PAYMENT_METHODS, 'Choose cash, bank or other.');

export const rentLogSchema = z.object({
  id: z.string(),
  ...tenancyLinkSchema.shape,
  ...tenancyNamesSchema.shape,
  tenancy_state: tenancySchema.shape.state,
  period_start: z.string(),
  period_end: z.string(),
  prev_reading: z.string().nullable(),
  curr_reading: z.string().nullable(),
  /** The log's own copy of the figures, which no change of terms alters. */
  lines: z.array(chargeLineSchema),
  currency: z.string(),
  amount_due: z.string(),
  amount_paid: z.string(),
  paid_on: z.string(),
  method: paymentMethodSchema,
  note: z.string().nullable(),
  receipt_file_id: z.string().nullable(),
  /** Null once that account is deleted. */
  created_by: z.string().nullable(),
  creator_role: roleSchema,
  status: logStatusSchema,
  reject_reason: z.string().nullable(),
  reviewed_at: z.string().nullable(),
  corrects_log_id: z.string().nullable(),
  /** The confirmed correction that counts in this log's place. */
  superseded_by: z.string().nullable(),
  created_at: z.string(),
});
export type RentLog = z.infer<typeof rentLogSchema>;

export const readingsSchema = z.object({
  /** Left out, it is the unit's last confirmed reading. */
  prev_reading: figureField('reading').nullish(),
  curr_reading: figureField('reading').nullish(),
});

export const logFieldsSchema = z.object({
  period_start: dayField,
  /** Only daily rent has a choice. Left out, it is the period's last day. */
  period_end: dayField.nullish(),
  ...readingsSchema.shape,
  amount_paid: figureField('amount'),
  paid_on: dayField,
  method: paymentMethodSchema,
  note: optionalParagraph(TEXT_LIMITS.note),
  corrects_log_id: idField.nullish(),
});
export type LogFields = z.infer<typeof logFieldsSchema>;

export const newRentLogSchema = logFieldsSchema.extend({
  id: idField.optional(),
  tenancy_id: idField,
});
export type NewRentLog = z.infer<typeof newRentLogSchema>;

export const rentLogChangesSchema = logFieldsSchema.partial();
export type RentLogChanges = z.infer<typeof rentLogChangesSchema>;

export const logRejectionSchema = z.object({
  reason: requiredLine(TEXT_LIMITS.note, 'Give a reason, so that the tenant can put it right.'),
});

export const rentLogQuerySchema = pageQuerySchema.extend({
  tenancy_id: idField.optional(),
  unit_id: idField.optional(),
  role: roleSchema.optional(),
  status: logStatusSchema.optional(),
});
export type RentLogQuery = z.infer<typeof rentLogQuerySchema>;
