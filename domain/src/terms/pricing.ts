import { dayCount, type DayRange } from '../calendar';
import { Exact, figureProblem, sumAmounts, toAmount, type DecimalText } from '../numbers/decimal';
import { invalid } from '../refusal';
import type { RentLog } from '../schemas/rent-logs';
import type { ChargeLine, RentTerms } from '../schemas/terms';
import { completeTerms, rentOf } from './figures';

export interface Readings {
  prev_reading?: DecimalText | null;
  curr_reading?: DecimalText | null;
}

export interface Charge {
  lines: ChargeLine[];
  total: DecimalText;
}

const DAILY_RENT = 'Daily rent';

function chargeLine(label: string, qty: DecimalText, rate: DecimalText): ChargeLine {
  return { label, qty, rate, total: toAmount(new Exact(qty).times(rate)) };
}

function usageLine(terms: RentTerms, { prev_reading, curr_reading }: Readings): ChargeLine {
  if (!prev_reading) throw invalid('prev_reading', 'Enter the previous meter reading.');
  if (!curr_reading) throw invalid('curr_reading', 'Enter the current meter reading.');
  const used = new Exact(curr_reading).minus(prev_reading);
  if (used.lessThan(0)) {
    throw invalid(
      'curr_reading',
      `The current reading can’t be below the previous one, ${prev_reading}.`
    );
  }
  const label = `${terms.meter_name} (${prev_reading} to ${curr_reading})`;
  return chargeLine(label, used.toFixed(), terms.meter_rate ?? '0');
}

function linesFor(terms: RentTerms, range: DayRange, readings: Readings): ChargeLine[] {
  switch (terms.rent_type) {
    case 'fixed':
      return [chargeLine('Rent', '1', rentOf(terms))];
    case 'daily':
      return [chargeLine(DAILY_RENT, String(dayCount(range)), rentOf(terms))];
    case 'metered':
      return [chargeLine('Base rent', '1', rentOf(terms)), usageLine(terms, readings)];
  }
}

/** What a range of days costs. Each line is rounded once; fixed and base rent are not prorated. */
export function chargeFor(terms: RentTerms, range: DayRange, readings: Readings = {}): Charge {
  const lines = linesFor(terms, range, readings);
  const total = sumAmounts(lines.map((line) => line.total));
  if (figureProblem(total, 'amount')) {
    const field = terms.rent_type === 'metered' ? 'curr_reading' : 'period_end';
    throw invalid(field, 'That comes to more than 999,999,999,999.99, the largest amount.');
  }
  return { lines, total };
}

/** The figures that a charge was made with, read back from its lines. */
export function termsCharged({ lines, currency }: Pick<RentLog, 'lines' | 'currency'>): RentTerms {
  const [rent, usage] = lines;
  return completeTerms({
    rent_type: usage ? 'metered' : rent?.label === DAILY_RENT ? 'daily' : 'fixed',
    amount: rent?.rate,
    daily_rate: rent?.rate,
    base_amount: rent?.rate,
    meter_rate: usage?.rate,
    meter_name: usage?.label.slice(0, usage.label.lastIndexOf(' (')),
    currency,
  });
}
