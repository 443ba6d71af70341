import { plusDays } from '../calendar';
import { Exact, toAmount } from '../numbers/decimal';
import { formatMoney, formatMoneyBriefly } from '../numbers/format';
import { attempt, Refusal } from '../refusal';
import type { RentTerms } from '../schemas/terms';
import { MONTHS_IN, type BillingPeriod } from '../tenancies/periods';
import { rentOf } from './figures';
import { chargeFor } from './pricing';

export const PERIOD_NOUNS = { monthly: 'month', quarterly: 'quarter' } as const;

/** What `rentOf` is charged for: a day, a month or a quarter. */
export function rentBasis({ rent_type, period }: RentTerms): string {
  return rent_type === 'daily' ? 'day' : PERIOD_NOUNS[period];
}

/** "₹12,000 / month", "₹300 / day", "₹9,000 + ₹8 per unit". */
export function describeRent(terms: RentTerms): string {
  const rent = formatMoneyBriefly(rentOf(terms), terms.currency);
  if (terms.meter_rate === null) return `${rent} / ${rentBasis(terms)}`;
  const base = terms.period === 'monthly' ? rent : `${rent} / ${rentBasis(terms)}`;
  return `${base} + ${formatMoneyBriefly(terms.meter_rate, terms.currency)} per unit`;
}

/** A period's total, or its terms where it has none: before the meter is read, or past the limit. */
export function describeDue({ terms, ...days }: BillingPeriod): string {
  const charge = attempt(() => chargeFor(terms, days));
  return charge instanceof Refusal
    ? describeRent(terms)
    : formatMoney(charge.total, terms.currency);
}

const EXAMPLE_USAGE = '50';
const EXAMPLE_START = '2000-01-01';

/** One period priced as a log would price it, so that a slip shows before it is saved. */
export function workedExample(terms: RentTerms): { caption: string; sum: string } {
  const { currency } = terms;
  const period = PERIOD_NOUNS[terms.period];
  const days = 30 * MONTHS_IN[terms.period];
  const { total } = chargeFor(
    terms,
    { start: EXAMPLE_START, end: plusDays(EXAMPLE_START, days - 1) },
    { prev_reading: '0', curr_reading: EXAMPLE_USAGE }
  );
  const rent = formatMoneyBriefly(rentOf(terms), currency);
  const due = formatMoney(total, currency);
  switch (terms.rent_type) {
    case 'fixed': {
      const yearly = toAmount(new Exact(total).times(12 / MONTHS_IN[terms.period]));
      return {
        caption: `Each ${period}, or ${formatMoneyBriefly(yearly, currency)} a year`,
        sum: due,
      };
    }
    case 'daily':
      return { caption: `A ${period} of ${days} days`, sum: `${days} × ${rent} = ${due}` };
    case 'metered': {
      const rate = formatMoneyBriefly(terms.meter_rate ?? '0', currency);
      return {
        caption: `A ${period} that uses ${EXAMPLE_USAGE} units`,
        sum: `${rent} + ${EXAMPLE_USAGE} × ${rate} = ${due}`,
      };
    }
  }
}
