import { Exact, figureProblem, toAmount, type DecimalText } from '../numbers/decimal';
import { invalid } from '../refusal';
import type { RentTerms } from '../schemas/terms';
import { FIGURES_OF, pickTerms, rentOf } from './figures';

export interface RentAdjustment {
  direction: 'raise' | 'lower';
  by: 'percent' | 'amount';
  value: DecimalText;
}

/** Acts on the fixed amount, daily rate or base, and never on the meter's rate or the deposit. */
export function adjustRent(terms: RentTerms, { direction, by, value }: RentAdjustment): RentTerms {
  const rent = new Exact(rentOf(terms));
  const step = by === 'percent' ? rent.times(value).dividedBy(100) : value;
  const adjusted = direction === 'raise' ? rent.plus(step) : rent.minus(step);
  if (adjusted.lessThan(0)) throw invalid('value', 'That would take the rent below zero.');
  const problem = figureProblem(toAmount(adjusted), 'amount');
  if (problem) throw invalid('value', problem);
  return { ...pickTerms(terms), [FIGURES_OF[terms.rent_type][0]]: toAmount(adjusted) };
}
