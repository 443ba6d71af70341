import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { currencyField, figureField, optionalLine } from './fields';

export const RENT_TYPES = ['fixed', 'daily', 'metered'] as const;
export type RentType = (typeof RENT_TYPES)[number];

export const RENT_PERIODS = ['monthly', 'quarterly'] as const;
export type RentPeriod = (typeof RENT_PERIODS)[number];

export const rentTypeSchema = z.enum(RENT_TYPES, 'Choose fixed, daily or metered rent.');
const rentPeriodSchema = z.enum(RENT_PERIODS, 'Choose monthly or quarterly.');

/** The figures of the other rent types are null. */
export const rentTermsSchema = z.object({
  rent_type: rentTypeSchema,
  period: rentPeriodSchema,
  amount: z.string().nullable(),
  daily_rate: z.string().nullable(),
  base_amount: z.string().nullable(),
  meter_rate: z.string().nullable(),
  meter_name: z.string().nullable(),
  deposit: z.string().nullable(),
  currency: z.string(),
});
export type RentTerms = z.infer<typeof rentTermsSchema>;

export const datedTermsSchema = rentTermsSchema.extend({ effective_from: z.string().nullable() });
export type DatedTerms = z.infer<typeof datedTermsSchema>;

/** Oldest first and never empty. Only the first terms have no start date. */
export type TermsHistory = readonly DatedTerms[];

export const termsChangesSchema = z
  .object({
    rent_type: rentTypeSchema,
    period: rentPeriodSchema.nullable(),
    amount: figureField('amount').nullable(),
    daily_rate: figureField('amount').nullable(),
    base_amount: figureField('amount').nullable(),
    meter_rate: figureField('rate').nullable(),
    meter_name: optionalLine(TEXT_LIMITS.label),
    deposit: figureField('amount').nullable(),
    currency: currencyField,
  })
  .partial();
export type TermsChanges = z.infer<typeof termsChangesSchema>;

export const chargeLineSchema = z.object({
  label: z.string(),
  qty: z.string(),
  rate: z.string(),
  total: z.string(),
});
export type ChargeLine = z.infer<typeof chargeLineSchema>;
