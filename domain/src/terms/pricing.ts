import { dayCount, type DayRange } from '../calendar';
import { Exact, figureProblem, sumAmounts, toAmount, type DecimalText } from '../numbers/decimal';
import { invalid } from '../refusal';
import type { ChargeLine, RentTerms } from '../schemas/terms';
import { rentOf } from './figures';

export interface Readings {
  prev_reading?: DecimalText | null;
  curr_reading?: DecimalText | null;
}

export interface Charge {
  lines: ChargeLine[];
  total: DecimalText;
}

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
      return [chargeLine('Daily rent', String(dayCount(range)), rentOf(terms))];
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
