import * as z from 'zod';
import { readNumber, writeNumber, type NumberMarks } from '../numbers/typed';
import type { FieldMessages } from '../refusal';
import {
  termsChangesSchema,
  type RentPeriod,
  type RentTerms,
  type RentType,
  type TermsChanges,
} from '../schemas/terms';
import { FIGURES_OF, IF_MISSING, completeTerms, type Figure } from './figures';

/** Terms as a form holds them. Every type's figures are kept, so switching type loses nothing. */
export interface TypedTerms extends Record<Figure | 'deposit' | 'currency', string> {
  rent_type: RentType;
  period: RentPeriod;
}

export type TermsRead =
  { terms: RentTerms; problems?: undefined } | { terms?: undefined; problems: FieldMessages };

/** A form's starting text: the given terms, or blank ones in the given currency. */
export function writeTerms(
  terms: Partial<RentTerms> & Pick<RentTerms, 'currency'>,
  marks: NumberMarks
): TypedTerms {
  return {
    rent_type: terms.rent_type ?? 'fixed',
    period: terms.period ?? 'monthly',
    amount: writeNumber(terms.amount ?? null, marks),
    daily_rate: writeNumber(terms.daily_rate ?? null, marks),
    base_amount: writeNumber(terms.base_amount ?? null, marks),
    meter_rate: writeNumber(terms.meter_rate ?? null, marks),
    meter_name: terms.meter_name ?? 'Electricity',
    deposit: writeNumber(terms.deposit ?? null, marks),
    currency: terms.currency,
  };
}

/** Reads only what the chosen rent type asks for, and reports every field at fault. */
export function readTerms(typed: TypedTerms, marks: NumberMarks): TermsRead {
  const { rent_type, period, currency } = typed;
  const draft: TermsChanges = { period, currency };
  const problems: FieldMessages = {};
  for (const field of [...FIGURES_OF[rent_type], 'deposit'] as const) {
    if (typed[field].trim() === '') {
      if (field !== 'deposit') problems[field] = IF_MISSING[field];
    } else if (field === 'meter_name') {
      draft[field] = typed[field];
    } else {
      const read = readNumber(typed[field], field === 'meter_rate' ? 'rate' : 'amount', marks);
      if (read.value === undefined) problems[field] = read.problem;
      draft[field] = read.value;
    }
  }
  const { data, error } = termsChangesSchema.safeParse(draft);
  for (const { path, message } of error?.issues ?? []) problems[path.join('.')] = message;
  return data && Object.keys(problems).length === 0
    ? { terms: completeTerms({ ...data, rent_type }) }
    : { problems };
}

/** `readTerms` as a field of a form's schema. */
export function typedTermsField(marks: NumberMarks): z.ZodType<RentTerms, TypedTerms> {
  return z.custom<TypedTerms>().transform((typed, context) => {
    const { terms, problems = {} } = readTerms(typed, marks);
    for (const [field, message] of Object.entries(problems)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
    return terms ?? z.NEVER;
  });
}
