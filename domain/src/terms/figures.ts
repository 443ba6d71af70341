import { invalid, invalidFields, type FieldMessages } from '../refusal';
import type { DecimalText } from '../numbers/decimal';
import {
  rentTermsSchema,
  type RentTerms,
  type RentType,
  type TermsChanges,
} from '../schemas/terms';

export const TERMS_FIELDS = rentTermsSchema.keyof().options;

/** What each rent type asks for. The first is its rent, which a raise acts on. */
export const FIGURES_OF = {
  fixed: ['amount'],
  daily: ['daily_rate'],
  metered: ['base_amount', 'meter_rate', 'meter_name'],
} as const satisfies Record<RentType, readonly (keyof RentTerms)[]>;

export type Figure = (typeof FIGURES_OF)[RentType][number];

export const IF_MISSING: Record<Figure, string> = {
  amount: 'Enter the rent.',
  daily_rate: 'Enter the daily rate.',
  base_amount: 'Enter the base amount, or 0 if there is none.',
  meter_rate: 'Enter the rate per unit.',
  meter_name: 'Name the meter, like Electricity.',
};

/** The fixed amount, the daily rate or the base. */
export function rentOf(terms: RentTerms): DecimalText {
  return terms[FIGURES_OF[terms.rent_type][0]] ?? '0.00';
}

/** Just the terms of a unit or of a dated entry. */
export function pickTerms(source: RentTerms): RentTerms {
  return {
    rent_type: source.rent_type,
    period: source.period,
    amount: source.amount,
    daily_rate: source.daily_rate,
    base_amount: source.base_amount,
    meter_rate: source.meter_rate,
    meter_name: source.meter_name,
    deposit: source.deposit,
    currency: source.currency,
  };
}

export function sameTerms(a: RentTerms, b: RentTerms): boolean {
  return TERMS_FIELDS.every((field) => a[field] === b[field]);
}

/**
 * What an edit of the terms has to send. The rent's figures mean nothing apart, so they go together.
 * A new deposit goes alone, and leaves in place any rent that is scheduled for the same day.
 */
export function editedTerms(opened: RentTerms, { deposit, ...rent }: RentTerms): TermsChanges {
  return {
    ...(!sameTerms(opened, { ...rent, deposit: opened.deposit }) && rent),
    ...(deposit !== opened.deposit && { deposit }),
  };
}

export function touchesTerms(changes: TermsChanges): boolean {
  return TERMS_FIELDS.some((field) => changes[field] !== undefined);
}

/** Requires the figures of the chosen rent type, and drops those of the others. */
export function completeTerms(draft: TermsChanges & { rent_type: RentType }): RentTerms {
  const terms: RentTerms = {
    rent_type: draft.rent_type,
    period: draft.period ?? 'monthly',
    amount: null,
    daily_rate: null,
    base_amount: null,
    meter_rate: null,
    meter_name: null,
    deposit: draft.deposit ?? null,
    currency: draft.currency ?? '',
  };
  const missing: FieldMessages = {};
  for (const figure of FIGURES_OF[draft.rent_type]) {
    terms[figure] = draft[figure] ?? null;
    if (terms[figure] === null) missing[figure] = IF_MISSING[figure];
  }
  if (!terms.currency) missing.currency = 'Choose a currency.';
  if (Object.keys(missing).length > 0) throw invalidFields(missing);
  return terms;
}

export function mergeTerms(base: RentTerms, changes: TermsChanges): RentTerms {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const terms = completeTerms({ ...base, ...Object.fromEntries(given) });
  // With no rent type named, another type's figure would be accepted and then change nothing.
  const ignored = TERMS_FIELDS.find((field) => changes[field] && terms[field] === null);
  if (ignored && !changes.rent_type) {
    throw invalid(
      ignored,
      `This is not part of ${terms.rent_type} rent. Change the rent type too.`
    );
  }
  return terms;
}
